import {
  applyCounterEvent,
  calculateSteppedValue,
  type CountDirection,
  removeCounters,
  revertCounterEvent,
} from '@/domain/counter/counting';
import { createCounterCopy } from '@/domain/counter/duplication';
import { getRecord, upsertRecord } from '@/domain/records';
import { type Counter, type CounterEvent, counterSchema } from '@/domain/schemas/counter';

import type { ActionContext } from '../ActionContext';
import {
  selectCounterEvents,
  selectCounterReminders,
  selectProjectCounters,
} from '../selectors/counterSelectors';

type CounterInput = Omit<Counter, 'id' | 'projectId' | 'updatedAt'>;

export interface CounterStoreActions {
  createCounter: (projectId: string, input: CounterInput) => void;
  /** Appends an `edit` event if `changes.value` differs from the current value. */
  updateCounter: (counterId: string, changes: Partial<CounterInput>) => void;
  /** Adds or subtracts the step, clamped to the range 0 to MAX_COUNT. */
  stepCounter: (counterId: string, direction: CountDirection) => void;
  resetCounter: (counterId: string) => void;
  /** Reverts and deletes the counter's newest event, if it has one. */
  undoCounterEvent: (counterId: string) => void;
  duplicateCounter: (counterId: string) => void;
  deleteCounter: (counterId: string) => void;
}

export function createCounterActions({
  getDatabase,
  saveChanges,
  getTimestamp,
  generateId,
}: ActionContext): CounterStoreActions {
  function getCounter(counterId: string): Counter {
    return getRecord(getDatabase().counters, counterId);
  }

  function saveValue(counter: Counter, kind: CounterEvent['kind'], value: number): void {
    if (value === counter.value) return;

    const event = {
      id: generateId(),
      counterId: counter.id,
      kind,
      previousValue: counter.value,
      value,
      createdAt: getTimestamp(),
    };
    saveChanges(applyCounterEvent(getDatabase(), counter, event));
  }

  return {
    createCounter(projectId, input) {
      const { projects, counters } = getDatabase();
      const project = getRecord(projects, projectId);
      const counter = counterSchema.parse({
        ...input,
        id: generateId(),
        projectId: project.id,
        updatedAt: getTimestamp(),
      });
      saveChanges({ counters: [...counters, counter] });
    },

    updateCounter(counterId, changes) {
      const storedCounter = getCounter(counterId);
      const counter = counterSchema.parse({ ...storedCounter, ...changes, updatedAt: getTimestamp() });

      if (counter.value === storedCounter.value) {
        saveChanges({ counters: upsertRecord(getDatabase().counters, counter) });
      } else {
        saveValue({ ...counter, value: storedCounter.value }, 'edit', counter.value);
      }
    },

    stepCounter(counterId, direction) {
      const counter = getCounter(counterId);
      saveValue(counter, direction, calculateSteppedValue(counter, direction));
    },

    resetCounter(counterId) {
      saveValue(getCounter(counterId), 'reset', 0);
    },

    undoCounterEvent(counterId) {
      const database = getDatabase();
      const newestEvent = selectCounterEvents(database, counterId).at(-1);
      if (newestEvent) saveChanges(revertCounterEvent(database, newestEvent, getTimestamp()));
    },

    duplicateCounter(counterId) {
      const database = getDatabase();
      const original = getCounter(counterId);
      const siblings = selectProjectCounters(database, original.projectId);
      const copy = { ...createCounterCopy(original, siblings), id: generateId(), updatedAt: getTimestamp() };
      const copiedReminders = selectCounterReminders(database, counterId).map((reminder) => ({
        ...reminder,
        id: generateId(),
        counterId: copy.id,
      }));

      saveChanges({
        counters: [...database.counters, copy],
        rowReminders: [...database.rowReminders, ...copiedReminders],
      });
    },

    deleteCounter(counterId) {
      saveChanges(removeCounters(getDatabase(), new Set([counterId])));
    },
  };
}
