import { addDays, getLocalDate, getLocalNoon } from '@/domain/dates';
import type { TimeEntry } from '@/domain/schemas/project';

/** Minutes by project id and by age in days. */
const MINUTES_BY_AGE = {
  'harbor-cardigan': {
    1: 75,
    2: 45,
    3: 30,
    5: 60,
    6: 95,
    10: 120,
    14: 80,
    20: 65,
    27: 110,
    33: 90,
    41: 70,
    50: 100,
    58: 85,
    67: 95,
  },
  'ember-hat': { 2: 60, 9: 75 },
  'night-socks': { 5: 125, 12: 140, 21: 130, 30: 150 },
  'marigold-mittens': { 41: 210, 48: 240, 60: 180 },
  'thistle-shawl': { 50: 170, 55: 120 },
};

export function createDemoTimeEntries(now: Date): TimeEntry[] {
  return Object.entries(MINUTES_BY_AGE).flatMap(([projectId, minutesByAge]) =>
    Object.entries(minutesByAge).map(([ageDays, minutes]) => ({
      id: `${projectId}-time-${ageDays}`,
      projectId,
      startedAt: getLocalNoon(addDays(getLocalDate(now), -Number(ageDays))).toISOString(),
      minutes,
    })),
  );
}
