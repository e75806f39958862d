import { screen } from '@testing-library/react-native';

import {
  createCounterEventFixture,
  createCounterFixture,
  createProjectFixture,
  createSettingsFixture,
} from '../../fixtures/records';
import { fillFields, pressButton, selectOption } from '../../support/interactions';
import { renderProjectScreen } from '../../support/projectScreens';
import { advanceTimers, renderApp } from '../../support/renderApp';

// The fake clock reads 09:00 on 2027-01-08.
function createTimerTables(localStartTime, projectId = 'project-1') {
  return {
    projects: [createProjectFixture(), createProjectFixture({ id: 'project-2', name: 'Ember Hat' })],
    settings: createSettingsFixture({
      runningTimer: { projectId, startedAt: new Date(localStartTime).toISOString() },
    }),
  };
}

test('a running timer advances without writing', async () => {
  const { repository, clock } = await renderApp(createTimerTables('2027-01-08T08:50'));

  clock.advanceMinutes(5);
  await advanceTimers(1000);

  expect(screen.getByText('0:15:00')).toBeVisible();
  expect(repository.writeCount).toBe(0);
});

test('a run under 30 seconds logs nothing and says so', async () => {
  const { repository } = await renderApp(createTimerTables('2027-01-08T08:59:40'));

  await pressButton('Stop and save');

  expect(screen.getByText(/nothing was logged/)).toBeVisible();
  expect(repository.loadDatabase()).toMatchObject({ timeEntries: [], settings: { runningTimer: null } });
});

test('starting a second timer logs the first', async () => {
  const { repository } = await renderProjectScreen(createTimerTables('2027-01-08T08:30', 'project-2'));

  await pressButton('Start timer');
  await pressButton('Switch');

  expect(repository.loadDatabase()).toMatchObject({
    timeEntries: [{ projectId: 'project-2', minutes: 30 }],
    settings: { runningTimer: { projectId: 'project-1' } },
  });
});

test.each([
  ['Stop and save', [{ minutes: 30 }]],
  ['Keep running', []],
])('finishing with a running timer and choosing %s logs %j', async (buttonName, expectedEntries) => {
  const { repository, clock } = await renderProjectScreen();
  await pressButton('Start timer');
  clock.advanceMinutes(30);

  await pressButton('Mark finished');
  await pressButton(buttonName);

  expect(repository.loadDatabase()).toMatchObject({
    projects: [{ status: 'finished' }],
    timeEntries: expectedEntries,
  });
});

test('a clock that was set back asks for the minutes', async () => {
  const { repository } = await renderApp(createTimerTables('2027-01-08T11:00'));

  await pressButton('Stop and save');
  await fillFields({ 'Minutes to log': '45' });
  await pressButton('Log time');

  expect(repository.loadDatabase().timeEntries).toMatchObject([{ minutes: 45 }]);
});

describe('a timer started at 23:00 with a last count at 00:10', () => {
  let repository;

  beforeEach(async () => {
    ({ repository } = await renderApp({
      ...createTimerTables('2027-01-07T23:00'),
      counters: [createCounterFixture()],
      counterEvents: [createCounterEventFixture({ createdAt: new Date('2027-01-08T00:10').toISOString() })],
    }));
    await pressButton('Stop and save');
  });

  test('logs until the last count by default', async () => {
    await pressButton('Log time');

    expect(repository.loadDatabase().timeEntries).toMatchObject([{ minutes: 70 }]);
  });

  test('can log the whole run', async () => {
    await selectOption(/^The whole time/);
    await pressButton('Log time');

    expect(repository.loadDatabase().timeEntries).toMatchObject([{ minutes: 600 }]);
  });

  test('can be stopped with 0 minutes', async () => {
    await fillFields({ 'Minutes to log': '0' });
    await pressButton('Log time');

    expect(repository.loadDatabase()).toMatchObject({ timeEntries: [], settings: { runningTimer: null } });
  });

  test('can be left running', async () => {
    await pressButton('Keep running');

    expect(screen.getByText('10:00:00')).toBeVisible();
  });
});
