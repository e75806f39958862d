import { applyStatus } from '@/domain/projects/status';

const TODAY = '2027-01-08';

test.each([
  [null, TODAY],
  ['2026-12-01', '2026-12-01'],
])('casting on with startDate %s gives %s', (startDate, expectedDate) => {
  expect(applyStatus({ status: 'planned', startDate, finishDate: null }, 'active', TODAY).startDate).toBe(
    expectedDate,
  );
});

test.each([
  [null, TODAY],
  ['2026-12-24', '2026-12-24'],
])('finishing with finishDate %s gives %s', (finishDate, expectedDate) => {
  expect(applyStatus({ status: 'active', startDate: null, finishDate }, 'finished', TODAY).finishDate).toBe(
    expectedDate,
  );
});

test('reopening clears finishDate', () => {
  const finishedFields = { status: 'finished', startDate: '2026-11-02', finishDate: '2026-12-24' };

  expect(applyStatus(finishedFields, 'active', TODAY).finishDate).toBeNull();
});
