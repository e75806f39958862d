import { dateTimeSchema, optionalLineSchema, requiredLineSchema } from '@/domain/schemas/fields';

test.each([
  [100, true],
  [101, false],
])('a line of %d emoji has success=%s', (codePointCount, expectedSuccess) => {
  expect(requiredLineSchema.safeParse('🧶'.repeat(codePointCount)).success).toBe(expectedSuccess);
});

test('a required line of only whitespace is rejected', () => {
  expect(requiredLineSchema.safeParse(' \u3000').success).toBe(false);
});

test('a blank optional line becomes null', () => {
  expect(optionalLineSchema.parse('  ')).toBeNull();
});

test('a datetime with an offset is normalized to UTC', () => {
  expect(dateTimeSchema.parse('2027-01-08T09:00:00+08:00')).toBe('2027-01-08T01:00:00.000Z');
});
