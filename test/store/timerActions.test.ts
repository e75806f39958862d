import { createProjectFixture, createSettingsFixture } from '../fixtures/records';
import { createTestStore } from '../support/createTestStore';

const runningTimer = { projectId: 'project-1', startedAt: '2027-01-08T16:00:00.000Z' };
const tables = { projects: [createProjectFixture()], settings: createSettingsFixture({ runningTimer }) };

test('stopTimer logs the entry and clears the timer in one save', () => {
  const store = createTestStore(tables);

  store.getState().stopTimer(70);

  expect(store.getState()).toMatchObject({
    timeEntries: [{ ...runningTimer, minutes: 70 }],
    settings: { runningTimer: null },
  });
  expect(store.services.repository.writeCount).toBe(1);
});

test('startTimer rejects a second timer', () => {
  expect(() => createTestStore(tables).getState().startTimer('project-1')).toThrow('already running');
});

test('updateSettings keeps the running timer', () => {
  const store = createTestStore(tables);

  store.getState().updateSettings({ theme: 'dark' });

  expect(store.getState().settings.runningTimer).toEqual(runningTimer);
});
