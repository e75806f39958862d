import { screen } from '@testing-library/react-native';

import { createCounterFixture, createProjectFixture, createTimeEntryFixture } from '../../fixtures/records';
import { openTab, pressButton, selectOption } from '../../support/interactions';
import { openRecentCounter, renderProjectScreen } from '../../support/projectScreens';
import { renderApp } from '../../support/renderApp';

test.each([
  ['Active', 'Nothing on the needles'],
  ['Planned', 'Nothing planned yet'],
  ['Finished', 'No finished pieces yet'],
  ['Frogged', 'Nothing frogged'],
])('the empty %s segment shows "%s"', async (segmentName, expectedTitle) => {
  await renderApp();
  await openTab('Projects');

  await selectOption(segmentName);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('a card shows progress, time and rows', async () => {
  await renderApp({
    projects: [createProjectFixture()],
    counters: [createCounterFixture({ value: 24, target: 60 })],
    timeEntries: [createTimeEntryFixture({ minutes: 135 })],
  });

  await openTab('Projects');

  expect(screen.getByRole('button', { name: 'Harbor Cardigan' })).toHaveTextContent(
    /Active · 40%.*2 h 15 min24rows/,
  );
});

test('Keep counting opens the most recent counter of an active project', async () => {
  await renderApp({
    projects: [createProjectFixture(), createProjectFixture({ id: 'project-2', status: 'finished' })],
    counters: [
      createCounterFixture({ id: 'older', label: 'Body', updatedAt: '2027-01-02T00:00:00Z' }),
      createCounterFixture({ id: 'newer', label: 'Collar', updatedAt: '2027-01-03T00:00:00Z' }),
      createCounterFixture({ id: 'finished', projectId: 'project-2', updatedAt: '2027-01-04T00:00:00Z' }),
    ],
  });

  await openRecentCounter();

  expect(screen.getByRole('heading', { name: 'Collar' })).toBeVisible();
});

test('the segment follows a project that changes status', async () => {
  await renderProjectScreen({ projects: [createProjectFixture({ status: 'planned' })] }, 'Planned');

  await pressButton('Cast on');
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Active' })).toBeChecked();
});
