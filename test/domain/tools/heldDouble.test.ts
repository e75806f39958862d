import { combineStrands, splitFinishedWeight } from '@/domain/tools/heldDouble';

test('400 and 400 m per 100 g combine to 200', () => {
  expect(combineStrands([400, 400])).toBe(200);
});

test('840 and 400 m per 100 g combine to 271', () => {
  expect(combineStrands([840, 400])).toBeCloseTo(271, 1);
});

test('380 g of 470 and 848 m per 100 g splits into 244.5 g and 135.5 g', () => {
  expect(splitFinishedWeight(380, [470, 848])).toEqual({
    lengthM: expect.closeTo(1149.1, 1),
    strandGrams: [expect.closeTo(244.5, 1), expect.closeTo(135.5, 1)],
  });
});
