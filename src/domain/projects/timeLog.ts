import { addDays, getLocalDate } from '../dates';
import { sumValues } from '../numbers';
import { groupRecords } from '../records';
import type { TimeEntry } from '../schemas/project';

const DAYS_PER_WEEK = 7;

export interface DailyTotal {
  date: string;
  minutes: number;
}

export function sumMinutes(entries: readonly { minutes: number }[]): number {
  return sumValues(entries, (entry) => entry.minutes);
}

/** Returns the seven days that end with `today`. An entry counts toward the local date on which it started. */
export function calculateDailyTotals(entries: readonly TimeEntry[], today: string): DailyTotal[] {
  const entriesByDate = groupRecords(entries, (entry) => entry.startedAt && getLocalDate(entry.startedAt));

  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(today, dayIndex + 1 - DAYS_PER_WEEK);
    return { date, minutes: sumMinutes(entriesByDate.get(date) ?? []) };
  });
}
