import { calculateStashCoverage, calculateYarnAmount, estimateYarnLength } from '@/domain/tools/yarnEstimate';

const skein = { gramsPerSkein: 100, lengthPerSkeinM: 400 };

test('estimateYarnLength scales by area and adds no margin', () => {
  expect(estimateYarnLength({ swatchLengthM: 20, swatchAreaCm2: 100, pieceAreaCm2: 3000 })).toBe(600);
});

test('calculateYarnAmount converts a length to grams and skeins', () => {
  expect(calculateYarnAmount(600, skein)).toEqual({ grams: 150, skeinCount: 1.5 });
});

describe('calculateStashCoverage', () => {
  test('reports the surplus', () => {
    expect(calculateStashCoverage(150, 200, skein)).toEqual({ kind: 'surplus', grams: 50 });
  });

  test('rounds a shortfall up to whole skeins', () => {
    expect(calculateStashCoverage(160, 50, skein)).toEqual({
      kind: 'shortfall',
      grams: 110,
      wholeSkeinCount: 2,
    });
  });

  test('adds no skein for float error', () => {
    expect(calculateStashCoverage(2.1, 0, { ...skein, gramsPerSkein: 0.7 }).wholeSkeinCount).toBe(3);
  });

  test('treats a difference that displays as 0 g as exact', () => {
    expect(calculateStashCoverage(150.01, 150, skein)).toEqual({ kind: 'exact' });
  });

  test('treats a negative remainingGrams as 0', () => {
    expect(calculateStashCoverage(100, -12, skein).grams).toBe(100);
  });
});
