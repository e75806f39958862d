import { calculateNextRow } from '@/domain/counter/nextRow';

import { createCounterFixture } from '../../fixtures/records';

test.each([
  [0, 1, 1],
  [7, 8, 1],
  [8, 1, 2],
  [19, 4, 3],
])('with a repeat of 8, value %d precedes row %d of repeat %d', (value, rowInRepeat, repeatNumber) => {
  expect(calculateNextRow(createCounterFixture({ value, repeatLength: 8 })).repeat).toMatchObject({
    rowInRepeat,
    repeatNumber,
  });
});

test.each([
  ['right', 0, 'right'],
  ['right', 19, 'wrong'],
  ['wrong', 19, 'right'],
  [null, 19, null],
])('with firstRowSide %s, the row after value %d has side %s', (firstRowSide, value, expectedSide) => {
  expect(calculateNextRow(createCounterFixture({ value, firstRowSide })).side).toBe(expectedSide);
});
