import type { Database } from '@/domain/database';
import type { Counter, CounterEvent, RowReminder } from '@/domain/schemas/counter';
import { findNewest } from '@/domain/sorting';

import { createChildLookup, findRecordById } from './tableIndexes';

const findCountersByProject = createChildLookup<Counter>((counter) => counter.projectId);
const findEventsByCounter = createChildLookup<CounterEvent>((event) => event.counterId);
const findRemindersByCounter = createChildLookup<RowReminder>((reminder) => reminder.counterId);

export function selectCounter(database: Database, counterId: string): Counter | undefined {
  return findRecordById(database.counters, counterId);
}

export function selectProjectCounters(database: Database, projectId: string): readonly Counter[] {
  return findCountersByProject(database.counters, projectId);
}

/** Ordered from oldest to newest. */
export function selectCounterEvents(database: Database, counterId: string): readonly CounterEvent[] {
  return findEventsByCounter(database.counterEvents, counterId);
}

export function selectCounterReminders(database: Database, counterId: string): readonly RowReminder[] {
  return findRemindersByCounter(database.rowReminders, counterId);
}

/** Returns the time of the counter's newest event, or its `updatedAt` if it has none. */
export function selectLastUsedTime(database: Database, counter: Counter): string {
  return selectCounterEvents(database, counter.id).at(-1)?.createdAt ?? counter.updatedAt;
}

/** Returns the most recently used counter of an active project. */
export function selectRecentCounter(database: Database): Counter | undefined {
  const activeCounters = database.projects
    .filter((project) => project.status === 'active')
    .flatMap((project) => selectProjectCounters(database, project.id));
  return findNewest(activeCounters, (counter) => selectLastUsedTime(database, counter));
}

/** Returns the time of the newest increment or decrement of any counter of the project. */
export function selectLastCountTime(database: Database, projectId: string): string | null {
  const countEvents = selectProjectCounters(database, projectId)
    .flatMap((counter) => selectCounterEvents(database, counter.id))
    .filter((event) => event.kind === 'increment' || event.kind === 'decrement');
  return findNewest(countEvents, (event) => event.createdAt)?.createdAt ?? null;
}
