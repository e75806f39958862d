import { splitOverTwoRows } from '@/domain/tools/shaping';

import { createShapingPlan } from '../../fixtures/shaping';

test.each([-10, -11])('planShaping rejects a change of %d to 10 stitches', (stitchDelta) => {
  expect(() => createShapingPlan(10, stitchDelta)).toThrow('changeCount must be less than stitchCount=10');
});

test.each([
  [-5, false],
  [-6, true],
  [10, false],
  [11, true],
])('a change of %d to 10 stitches has isSteep=%s', (stitchDelta, expected) => {
  expect(createShapingPlan(10, stitchDelta).isSteep).toBe(expected);
});

test.each([
  [9, 'flat', false],
  [10, 'flat', true],
  [10, 'round', false],
])('an increase of %d to 10 stitches, %s, has hasEdgeIncrease=%s', (stitchDelta, construction, expected) => {
  expect(createShapingPlan(10, stitchDelta, construction).hasEdgeIncrease).toBe(expected);
});

describe('splitOverTwoRows', () => {
  test('halves changeCount when neither row becomes steep', () => {
    expect(splitOverTwoRows(createShapingPlan(10, -6))).toEqual([3, 3]);
  });

  test('limits the first row to doubling the count', () => {
    expect(splitOverTwoRows(createShapingPlan(10, 28))).toEqual([10, 18]);
  });

  test('limits the second row to halving the count', () => {
    expect(splitOverTwoRows(createShapingPlan(40, -30))).toEqual([20, 10]);
  });

  test('returns null when two rows are insufficient', () => {
    expect(splitOverTwoRows(createShapingPlan(10, -8))).toBeNull();
  });
});
