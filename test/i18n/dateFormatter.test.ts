import { createI18n } from '@/i18n/createI18n';
import { createDateFormatter } from '@/i18n/dateFormatter';

const TODAY = '2027-01-08';
const formatter = createDateFormatter({ languageTag: 'en', uses24HourClock: true, t: createI18n('en').t });

test.each([
  ['formatDate', '2026-11-02', 'Nov 2'],
  ['formatDate', '2026-01-08', 'Jan 8, 2026'],
  ['formatDay', '2027-01-07', 'Yesterday'],
  ['formatDay', '2027-01-06', 'Wed, Jan 6'],
  ['formatTime', '2027-01-09T05:41:00.000Z', '21:41'],
  ['formatTime', '2027-01-07T05:41:00.000Z', 'Jan 6, 21:41'],
])('%s(%s) is "%s"', (methodName, value, expectedText) => {
  expect(formatter[methodName](value, TODAY)).toBe(expectedText);
});

test.each([
  ['2027-01-08T19:59:30Z', 'just now'],
  ['2027-01-08T19:58:00Z', '2 min ago'],
  ['2027-01-08T17:00:00Z', '3 h ago'],
  ['2027-01-05T20:00:00Z', 'Jan 5'],
])('formatTimeAgo(%s) is "%s"', (timestamp, expectedText) => {
  expect(formatter.formatTimeAgo(timestamp, new Date('2027-01-08T20:00:00Z'))).toBe(expectedText);
});
