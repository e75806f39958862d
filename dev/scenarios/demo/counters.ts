import type { Database } from '@/domain/database';
import { counterSchema } from '@/domain/schemas/counter';
import dayjs from 'dayjs';

const COUNTERS = [
  {
    id: 'left-sleeve',
    projectId: 'harbor-cardigan',
    label: 'Left sleeve',
    value: 42,
    target: 68,
    repeatLength: 8,
    firstRowSide: 'right',
    ageMinutes: 2,
  },
  { id: 'body', projectId: 'harbor-cardigan', label: 'Body', value: 124, target: 124, ageMinutes: 14_000 },
  {
    id: 'right-sleeve',
    projectId: 'harbor-cardigan',
    label: 'Right sleeve',
    value: 0,
    target: 68,
    repeatLength: 8,
    firstRowSide: 'right',
    ageMinutes: 9000,
  },
  { id: 'hat', projectId: 'ember-hat', label: 'Rounds', value: 24, target: 60, ageMinutes: 3000 },
  { id: 'first-sock', projectId: 'night-socks', label: 'First sock', value: 88, ageMinutes: 7000 },
  { id: 'vest', projectId: 'orchard-vest', label: 'Rows', value: 0, ageMinutes: 20_000 },
  {
    id: 'mittens',
    projectId: 'marigold-mittens',
    label: 'Rounds',
    value: 128,
    target: 128,
    ageMinutes: 59_000,
  },
  { id: 'shawl', projectId: 'thistle-shawl', label: 'Rows', value: 57, ageMinutes: 70_000 },
];
const SLEEVE_HISTORY_VALUES = [35, 36, 37, 38, 39, 40, 41, 42];

export function createDemoCounters(now: Date): Pick<Database, 'counters' | 'counterEvents' | 'rowReminders'> {
  const getPastTimestamp = (ageMinutes: number): string =>
    dayjs(now).subtract(ageMinutes, 'minute').toISOString();

  return {
    counters: COUNTERS.map((counter) =>
      counterSchema.parse({ ...counter, step: 1, updatedAt: getPastTimestamp(counter.ageMinutes) }),
    ),
    counterEvents: SLEEVE_HISTORY_VALUES.map((value) => ({
      id: `event-${value}`,
      counterId: 'left-sleeve',
      kind: 'increment',
      previousValue: value - 1,
      value,
      createdAt: getPastTimestamp(2 + 4 * (42 - value)),
    })),
    rowReminders: [
      {
        id: 'decrease',
        counterId: 'left-sleeve',
        label: 'Decrease both ends',
        firstRow: 7,
        intervalRows: 6,
        occurrenceCount: 10,
      },
      {
        id: 'cuff',
        counterId: 'left-sleeve',
        label: 'Change to 3.5 mm needles',
        firstRow: 61,
        intervalRows: null,
        occurrenceCount: null,
      },
    ],
  };
}
