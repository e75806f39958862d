import { countDays, getLocalDate } from '@/domain/dates';

test('18:00 on March 1 in Los Angeles is March 1', () => {
  expect(getLocalDate('2027-03-02T02:00:00.000Z')).toBe('2027-03-01');
});

test.each([
  ['2026-11-02', '2027-01-08', 68],
  ['2027-01-08', '2027-01-08', 1],
  ['2027-03-13', '2027-03-15', 3],
])('countDays from %s to %s is %d', (startDate, endDate, expectedCount) => {
  expect(countDays(startDate, endDate)).toBe(expectedCount);
});
