import { findDueReminders } from '@/domain/counter/reminders';

import { createCounterFixture, createReminderFixture } from '../../fixtures/records';

const series = createReminderFixture({ firstRow: 7, intervalRows: 6, occurrenceCount: 10 });

function findDueRows(counterOverrides, reminder) {
  return findDueReminders(createCounterFixture(counterOverrides), [reminder]).map(
    ({ rowNumber }) => rowNumber,
  );
}

test.each([
  [0, []],
  [6, [7]],
  [42, [43]],
  [43, []],
  [60, [61]],
  [66, []],
])('from row 7, every 6 rows, 10 times: value %d has due rows %j', (value, expectedRows) => {
  expect(findDueRows({ value }, series)).toEqual(expectedRows);
});

test('every row that the next step completes is checked', () => {
  expect(findDueRows({ value: 6, step: 8 }, series)).toEqual([7, 13]);
});

test('a reminder without intervalRows does not repeat', () => {
  expect(findDueRows({ value: 0, step: 99 }, createReminderFixture({ firstRow: 7 }))).toEqual([7]);
});

test('a reminder without occurrenceCount repeats without end', () => {
  expect(findDueRows({ value: 6006 }, { ...series, occurrenceCount: null })).toEqual([6007]);
});
