import { createFiberRowsSchema, suggestFibers, sumFiberRows } from '@/domain/stash/fibers';

const schema = createFiberRowsSchema('.');

function createRows(percentByFiber) {
  return Object.entries(percentByFiber).map(([fiber, percent]) => ({ fiber, percent }));
}

test('a yarn without fiber rows is valid', () => {
  expect(schema.parse([])).toEqual([]);
});

test('a blank row is dropped', () => {
  expect(schema.parse(createRows({ ' ': '', ' wool ': '100' }))).toEqual([{ fiber: 'wool', percent: 100 }]);
});

test('33.4, 33.3 and 33.3 total 100', () => {
  expect(schema.parse(createRows({ wool: '33.4', silk: '33.3', nylon: '33.3' }))).toHaveLength(3);
});

test.each([
  ['a missing percent', { wool: '100', silk: '' }, { path: [1, 'percent'], code: 'invalid_type' }],
  ['a missing name', { '': '100' }, { path: [0, 'fiber'], code: 'too_small' }],
  ['a percent below 1', { wool: '99.5', silk: '0.5' }, { path: [1, 'percent'], code: 'too_small' }],
  ['a percent above 100', { wool: '101' }, { path: [0, 'percent'], code: 'too_big' }],
  ['a non-numeric percent', { wool: '1e2' }, { params: { reason: 'notANumber' } }],
  ['three decimals', { wool: '99.999' }, { params: { reason: 'tooManyDecimals' } }],
  [
    'a total of 90',
    { wool: '70', silk: '20', '': '' },
    { path: [1, 'percent'], params: { reason: 'fiberTotal' } },
  ],
  ['a total of 110', { wool: '70', silk: '40' }, { params: { reason: 'fiberTotal' } }],
  [
    'a repeated fiber',
    { Wool: '50', '': '', ' wool ': '50' },
    { path: [2, 'fiber'], params: { reason: 'duplicateFiber' } },
  ],
])('%s is rejected', (_description, percentByFiber, expectedIssue) => {
  expect(schema.safeParse(createRows(percentByFiber)).error.issues[0]).toMatchObject(expectedIssue);
});

test('sumFiberRows ignores a percent that does not parse', () => {
  expect(sumFiberRows(createRows({ wool: '70,5', silk: 'x', nylon: '' }), ',')).toBe(70.5);
});

test('suggestFibers omits a fiber that is already listed', () => {
  expect(suggestFibers(['wool', 'silk'], createRows({ ' Wool': '50' }), '')).toEqual(['silk']);
});

test('suggestFibers matches the typed text in any case', () => {
  expect(suggestFibers(['wool', 'merino', 'cashmere'], [], 'Mer')).toEqual(['merino', 'cashmere']);
});
