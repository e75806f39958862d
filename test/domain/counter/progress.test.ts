import { calculateProjectPercent, countProjectRows, isAtTarget } from '@/domain/counter/progress';

import { createCounterFixture } from '../../fixtures/records';

test('project progress caps each value at its target', () => {
  const counters = [
    createCounterFixture({ value: 150, target: 100 }),
    createCounterFixture({ value: 0, target: 100 }),
  ];

  expect(calculateProjectPercent(counters)).toBe(50);
});

test('project progress is 99 while one row remains', () => {
  expect(calculateProjectPercent([createCounterFixture({ value: 999, target: 1000 })])).toBe(99);
});

test('project progress is null when no row counter has a target', () => {
  const counters = [
    createCounterFixture({ value: 5 }),
    createCounterFixture({ target: 10, isRowCounter: false }),
  ];

  expect(calculateProjectPercent(counters)).toBeNull();
});

test('the row total excludes counters that do not count rows', () => {
  const counters = [
    createCounterFixture({ value: 42 }),
    createCounterFixture({ value: 7, isRowCounter: false }),
  ];

  expect(countProjectRows(counters)).toBe(42);
});

test.each([
  [8, false],
  [12, true],
  [16, false],
])('with step 4 and target 10, isAtTarget at %d is %s', (value, expectedResult) => {
  expect(isAtTarget(createCounterFixture({ value, step: 4, target: 10 }))).toBe(expectedResult);
});
