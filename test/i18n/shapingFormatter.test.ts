import { createI18n } from '@/i18n/createI18n';
import { formatShapingInstruction, formatShapingLegend } from '@/i18n/shapingFormatter';

import { createShapingPlan } from '../fixtures/shaping';

function formatPlan(plan, language = 'en') {
  return formatShapingInstruction(plan.steps, createI18n(language).t).replaceAll('\u00A0', ' ');
}

test.each([
  [50, -8, '[(K4, k2tog) 3 times, k5, k2tog] 2 times.'],
  [100, -8, '(K10, k2tog, k11, k2tog) 4 times.'],
  [60, 40, '(K1, M1, k2, M1) 20 times.'],
  [10, -6, '(K2tog, k3tog) 2 times.'],
  [10, -5, '(K2tog) 5 times.'],
  [10, -9, 'K10tog.'],
  [10, 1, 'K10, M1.'],
  [54, -8, '[(K5, k2tog) 3 times, k4, k2tog] 2 times.'],
  [54, 10, '[(K5, M1) 2 times, k6, M1] 2 times, (k5, M1, k6, M1) 2 times.'],
  [10, 20, '(M1, k1, M1) 10 times.'],
])('%d stitches changed by %d in the round is "%s"', (stitchCount, stitchDelta, expected) => {
  expect(formatPlan(createShapingPlan(stitchCount, stitchDelta))).toBe(expected);
});

test.each([
  [48, 12, 'K2, (M1, k4) 11 times, M1, k2.'],
  [11, -1, 'K5, k2tog, k4.'],
  [11, -5, 'K1, (k2tog) 5 times.'],
  [10, -6, '(K2tog, k3tog) 2 times.'],
  [10, 9, 'K1, (M1, k1) 8 times, M1, k1.'],
])('%d stitches changed by %d flat is "%s"', (stitchCount, stitchDelta, expected) => {
  expect(formatPlan(createShapingPlan(stitchCount, stitchDelta, 'flat'))).toBe(expected);
});

test.each([
  ['zhHans', '【（下针 4 针，左上二并一）重复 3 次，下针 5 针，左上二并一】重复 2 次。'],
  ['zhHant', '【（下針 4 針，左上二併針）重複 3 次，下針 5 針，左上二併針】重複 2 次。'],
])('%s has its own terms and punctuation', (language, expected) => {
  expect(formatPlan(createShapingPlan(50, -8), language)).toBe(expected);
});

test.each([
  [50, -8, 'k = knit · k2tog = knit two together'],
  [7, -5, 'k3tog = knit three together · k4tog = knit 4 together'],
])(
  'the legend for %d stitches changed by %d defines only the stitches used',
  (stitchCount, stitchDelta, expected) => {
    expect(formatShapingLegend(createShapingPlan(stitchCount, stitchDelta).steps, createI18n('en').t)).toBe(
      expected,
    );
  },
);
