import { calculateProfit, calculateProjectCost, calculateUsageCost } from '@/domain/projects/cost';
import { detachUsage } from '@/domain/projects/usage';

import { createCostLineFixture, createUsageFixture, createYarnFixture } from '../../fixtures/records';

test.each([
  [8.95, 4.48],
  [0, 0],
  [null, null],
])('50 g at %s per 100 g costs %s', (pricePerSkein, expectedCost) => {
  expect(
    calculateUsageCost(createUsageFixture({ gramsUsed: 50 }), createYarnFixture({ pricePerSkein })),
  ).toBe(expectedCost);
});

test('a usage keeps its cost after its yarn is deleted', () => {
  const usage = detachUsage(
    createUsageFixture({ gramsUsed: 150 }),
    createYarnFixture({ pricePerSkein: 8.5 }),
  );

  expect(calculateUsageCost(usage, undefined)).toBe(12.75);
});

test('cost lines are rounded to cents before they are added', () => {
  const costLines = [createCostLineFixture({ amount: 1.005 }), createCostLineFixture({ amount: 1.005 })];

  expect(calculateProjectCost([4.48, null], costLines)).toEqual({ yarnCost: 4.48, totalCost: 6.5 });
});

test('profit per hour divides by the logged time', () => {
  expect(calculateProfit(240, 77.78, 1120)).toEqual({ amount: 162.22, amountPerHour: 8.69 });
});

test('profit per hour is null without logged time', () => {
  expect(calculateProfit(240, 77.78, 0).amountPerHour).toBeNull();
});
