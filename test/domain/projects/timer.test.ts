import { assessTimer } from '@/domain/projects/timer';

const STARTED_AT = '2027-01-07T21:00:00.000Z';

test.each([
  ['2027-01-07T21:00:29.000Z', 0],
  ['2027-01-07T21:00:30.000Z', 1],
  ['2027-01-07T21:10:10.000Z', 10],
])('stopping at %s gives %d minutes', (stoppedAt, expectedMinutes) => {
  expect(assessTimer(STARTED_AT, stoppedAt, null).elapsedMinutes).toBe(expectedMinutes);
});

test('a last count more than 2 hours before the stop gives both durations', () => {
  expect(assessTimer(STARTED_AT, '2027-01-08T07:00:00.000Z', '2027-01-07T22:10:00.000Z')).toEqual({
    reviewReason: 'idle',
    activeMinutes: 70,
    elapsedMinutes: 600,
  });
});

test.each([
  ['a count before the start', '2027-01-08T07:00:00.000Z', '2027-01-07T20:00:00.000Z', null],
  ['a count exactly 2 hours before the stop', '2027-01-08T00:00:00.000Z', '2027-01-07T22:00:00.000Z', null],
  ['exactly 24 hours', '2027-01-08T21:00:00.000Z', null, null],
  ['more than 24 hours', '2027-01-08T21:01:00.000Z', null, 'longEntry'],
  ['a stop before the start', '2027-01-07T20:00:00.000Z', null, 'clockSetBack'],
])('reviewReason for %s', (_description, stoppedAt, lastCountAt, expectedReason) => {
  expect(assessTimer(STARTED_AT, stoppedAt, lastCountAt).reviewReason).toBe(expectedReason);
});
