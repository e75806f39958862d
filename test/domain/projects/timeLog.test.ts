import { calculateDailyTotals } from '@/domain/projects/timeLog';

import { createTimeEntryFixture } from '../../fixtures/records';

function calculateWeekMinutes(entries) {
  return calculateDailyTotals(entries.map(createTimeEntryFixture), '2027-01-08').map(
    ({ minutes }) => minutes,
  );
}

test('entries are summed by local date', () => {
  const entries = [
    { startedAt: '2027-01-07T10:00:00-08:00', minutes: 30 },
    { startedAt: '2027-01-07T23:00:00-08:00', minutes: 45 },
  ];

  expect(calculateWeekMinutes(entries)).toEqual([0, 0, 0, 0, 0, 75, 0]);
});

test.each(['2027-01-01T12:00:00-08:00', null])(
  'an entry with startedAt %s is outside the week',
  (startedAt) => {
    expect(calculateWeekMinutes([{ startedAt }])).toEqual([0, 0, 0, 0, 0, 0, 0]);
  },
);
