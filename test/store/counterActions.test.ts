import {
  createCounterEventFixture,
  createCounterFixture,
  createProjectFixture,
  createReminderFixture,
} from '../fixtures/records';
import { createTestStore } from '../support/createTestStore';

function createCounterStore(counterOverrides = {}, tables = {}) {
  return createTestStore({
    projects: [createProjectFixture()],
    counters: [createCounterFixture(counterOverrides)],
    ...tables,
  });
}

test('stepCounter clamps value at 0', () => {
  const store = createCounterStore({ value: 3, step: 4 });

  store.getState().stepCounter('counter-1', 'decrement');

  expect(store.getState().counters[0].value).toBe(0);
});

test('stepCounter clamps value at 99,999', () => {
  const store = createCounterStore({ value: 99_998, step: 4 });

  store.getState().stepCounter('counter-1', 'increment');

  expect(store.getState().counters[0].value).toBe(99_999);
});

test('a decrement at 0 writes nothing', () => {
  const store = createCounterStore({ value: 0 });

  store.getState().stepCounter('counter-1', 'decrement');

  expect(store.services.repository.writeCount).toBe(0);
});

test('a failed write leaves the store unchanged', () => {
  const store = createCounterStore();
  const initialState = store.getState();
  store.services.repository.isFailing = true;

  expect(() => initialState.stepCounter('counter-1', 'increment')).toThrow('isFailing');
  expect(store.getState()).toBe(initialState);
});

test('a full event table drops its oldest event', () => {
  const counterEvents = Array.from({ length: 500 }, (_, index) =>
    createCounterEventFixture({ id: `event-${index}` }),
  );
  const store = createCounterStore({}, { counterEvents });

  store.getState().stepCounter('counter-1', 'increment');

  expect(store.getState().counterEvents.slice(0, -1)).toEqual(counterEvents.slice(1));
});

test('undoCounterEvent reverts only the newest event of its own counter', () => {
  const store = createCounterStore(
    {},
    { counters: [createCounterFixture(), createCounterFixture({ id: 'counter-2' })] },
  );
  const { stepCounter, undoCounterEvent } = store.getState();
  stepCounter('counter-1', 'increment');
  stepCounter('counter-1', 'increment');
  stepCounter('counter-2', 'increment');

  undoCounterEvent('counter-1');

  expect(store.getState().counters.map(({ value }) => value)).toEqual([1, 1]);
});

test('updateCounter appends an edit event for a new value', () => {
  const store = createCounterStore({ value: 5 });

  store.getState().updateCounter('counter-1', { value: 9 });

  expect(store.getState().counterEvents).toMatchObject([{ kind: 'edit', previousValue: 5, value: 9 }]);
});

test('updateCounter appends no event for a new label', () => {
  const store = createCounterStore();

  store.getState().updateCounter('counter-1', { label: 'Body' });

  expect(store.getState()).toMatchObject({ counters: [{ label: 'Body' }], counterEvents: [] });
});

test('duplicateCounter copies the options with value 0', () => {
  const options = { step: 2, repeatLength: 8, firstRowSide: 'wrong' };
  const store = createCounterStore({ ...options, value: 42 });

  store.getState().duplicateCounter('counter-1');

  expect(store.getState().counters[1]).toMatchObject({ ...options, value: 0 });
});

test('duplicateCounter gives the copy its own reminders', () => {
  const store = createCounterStore({}, { rowReminders: [createReminderFixture()] });

  store.getState().duplicateCounter('counter-1');

  expect(store.getState().rowReminders[1]).toEqual(
    createReminderFixture({ id: 'generated-2', counterId: 'generated-1' }),
  );
});

test('deleteCounter removes its events and reminders', () => {
  const store = createCounterStore(
    {},
    { counterEvents: [createCounterEventFixture()], rowReminders: [createReminderFixture()] },
  );

  store.getState().deleteCounter('counter-1');

  expect(store.getState()).toMatchObject({ counters: [], counterEvents: [], rowReminders: [] });
});
