import { createCounterCopy } from '@/domain/counter/duplication';

import { createCounterFixture } from '../../fixtures/records';

test.each([
  [42, 68, 68],
  [42, null, 42],
  [0, null, null],
])('a copy of value %d and target %s has target %s', (value, target, expectedTarget) => {
  expect(createCounterCopy(createCounterFixture({ value, target }), []).target).toBe(expectedTarget);
});

test('the label takes the first unused number', () => {
  const siblings = [createCounterFixture({ label: 'Sock' }), createCounterFixture({ label: 'Sock 2' })];

  expect(createCounterCopy(siblings[1], siblings).label).toBe('Sock 3');
});

test('the label of a copy stays within 100 characters', () => {
  expect(createCounterCopy(createCounterFixture({ label: 'x'.repeat(100) }), []).label).toHaveLength(100);
});
