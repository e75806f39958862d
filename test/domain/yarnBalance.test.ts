import { calculateYarnBalance } from '@/domain/stash/balance';

import { createUsageFixture, createYarnFixture } from '../fixtures/records';

test('1.15 skeins of 100 g with 115 g used has exactly 0 g remaining', () => {
  const balance = calculateYarnBalance(createYarnFixture({ skeinCount: 1.15 }), [
    createUsageFixture({ gramsUsed: 115 }),
  ]);

  expect(balance.remainingGrams).toBe(0);
});

test('remainingLengthM follows gramsUsed, not an overridden lengthUsedM', () => {
  const balance = calculateYarnBalance(createYarnFixture(), [
    createUsageFixture({ gramsUsed: 150, lengthUsedM: 1 }),
  ]);

  expect(balance.remainingLengthM).toBe(200);
});
