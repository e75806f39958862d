import type { Database } from '../database';
import { MAX_COUNT, MAX_COUNTER_EVENTS } from '../limits';
import { clampNumber } from '../numbers';
import { getRecord, removeRecord, upsertRecord } from '../records';
import type { Counter, CounterEvent } from '../schemas/counter';

type CounterTables = Pick<Database, 'counters' | 'counterEvents'>;

export type CountDirection = 'increment' | 'decrement';

export function calculateSteppedValue(counter: Counter, direction: CountDirection): number {
  const delta = direction === 'increment' ? counter.step : -counter.step;
  return clampNumber(counter.value + delta, 0, MAX_COUNT);
}

/** Sets `counter` to `event.value` and appends `event`, keeping the newest MAX_COUNTER_EVENTS events. */
export function applyCounterEvent(
  tables: CounterTables,
  counter: Counter,
  event: CounterEvent,
): CounterTables {
  return {
    counters: upsertRecord(tables.counters, { ...counter, value: event.value, updatedAt: event.createdAt }),
    counterEvents: tables.counterEvents.concat(event).slice(-MAX_COUNTER_EVENTS),
  };
}

/** Deletes `event` and sets its counter to `event.previousValue`. */
export function revertCounterEvent(
  tables: CounterTables,
  event: CounterEvent,
  updatedAt: string,
): CounterTables {
  const counter = getRecord(tables.counters, event.counterId);
  return {
    counters: upsertRecord(tables.counters, { ...counter, value: event.previousValue, updatedAt }),
    counterEvents: removeRecord(tables.counterEvents, event.id),
  };
}

export function removeCounters(database: Database, counterIds: ReadonlySet<string>): Partial<Database> {
  return {
    counters: database.counters.filter((counter) => !counterIds.has(counter.id)),
    counterEvents: database.counterEvents.filter((event) => !counterIds.has(event.counterId)),
    rowReminders: database.rowReminders.filter((reminder) => !counterIds.has(reminder.counterId)),
  };
}
