import type { Counter, RowReminder } from '../schemas/counter';

export type ReminderSchedule = Pick<RowReminder, 'firstRow' | 'intervalRows' | 'occurrenceCount'>;

export interface DueReminder {
  reminder: RowReminder;
  rowNumber: number;
  /** 1 for the occurrence at `firstRow`. */
  occurrenceNumber: number;
}

/** Returns Infinity for a reminder that repeats without end. */
export function countOccurrences(schedule: ReminderSchedule): number {
  return schedule.intervalRows === null ? 1 : (schedule.occurrenceCount ?? Infinity);
}

export function calculateOccurrenceRow(schedule: ReminderSchedule, occurrenceNumber: number): number {
  return schedule.firstRow + (occurrenceNumber - 1) * (schedule.intervalRows ?? 0);
}

function findOccurrenceNumber(schedule: ReminderSchedule, rowNumber: number): number | null {
  const occurrenceNumber = (rowNumber - schedule.firstRow) / (schedule.intervalRows ?? 1) + 1;
  const isInRange = occurrenceNumber >= 1 && occurrenceNumber <= countOccurrences(schedule);
  return isInRange && Number.isInteger(occurrenceNumber) ? occurrenceNumber : null;
}

/** Returns the reminders for the rows that the next increment completes, in row order. */
export function findDueReminders(counter: Counter, reminders: readonly RowReminder[]): DueReminder[] {
  const dueReminders: DueReminder[] = [];
  for (let rowNumber = counter.value + 1; rowNumber <= counter.value + counter.step; rowNumber++) {
    for (const reminder of reminders) {
      const occurrenceNumber = findOccurrenceNumber(reminder, rowNumber);
      if (occurrenceNumber !== null) dueReminders.push({ reminder, rowNumber, occurrenceNumber });
    }
  }
  return dueReminders;
}
