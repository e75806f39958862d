import { calculateYarnBalance } from '@/domain/stash/balance';
import { buildYarnSearchText } from '@/domain/stash/search';
import { EMPTY_STASH_FILTER, filterStash, sortStash, sumStock } from '@/domain/stash/stashList';

import { createFiberPartFixture, createYarnFixture } from '../../fixtures/records';

const collator = new Intl.Collator('en', { numeric: true });

function createEntry({ gramsUsed = 0, fiber = 'wool', ...overrides }) {
  const yarn = createYarnFixture(overrides);
  return {
    yarn,
    balance: calculateYarnBalance(yarn, [{ gramsUsed }]),
    searchText: buildYarnSearchText(yarn, [createFiberPartFixture({ fiber })]),
  };
}

function getYarnIds(entries) {
  return entries.map((entry) => entry.yarn.id);
}

const ENTRIES = [
  createEntry({
    id: 'moss',
    brand: 'Fernhill',
    colorway: 'Lichen',
    colorHex: '#7F9B63',
    dyeLot: '2041',
    storageLocation: 'Cedar chest',
    fiber: 'silk',
    gramsUsed: 150,
    createdAt: '2026-04-01T00:00:00Z',
  }),
  createEntry({
    id: 'ecru',
    name: 'écru Bouclé',
    weightClass: 'dk',
    gramsUsed: 212,
    createdAt: '2026-03-01T00:00:00Z',
  }),
  createEntry({
    id: 'night',
    name: 'Night Merino',
    weightClass: 'aran',
    gramsUsed: 200,
    createdAt: '2026-01-01T00:00:00Z',
  }),
];

test.each([
  [{}, ['moss', 'ecru', 'night']],
  [{ query: 'MERINO' }, ['moss', 'night']],
  [{ query: 'merino lichen' }, ['moss']],
  [{ query: 'merino cashmere' }, []],
  [{ query: 'fernhill' }, ['moss']],
  [{ query: '#7f9b' }, ['moss']],
  [{ query: 'silk' }, ['moss']],
  [{ query: '２０４１' }, ['moss']],
  [{ query: 'cedar' }, ['moss']],
  [{ query: 'boucle' }, ['ecru']],
  [{ query: '.*' }, []],
  [{ stock: 'inStock' }, ['moss']],
  [{ stock: 'usedUp' }, ['ecru', 'night']],
  [{ weightClasses: ['fingering', 'dk'] }, ['moss', 'ecru']],
  [{ query: 'merino', stock: 'usedUp', weightClasses: ['aran', 'dk'] }, ['night']],
])('filterStash with %j returns %j', (filter, expectedIds) => {
  expect(getYarnIds(filterStash(ENTRIES, { ...EMPTY_STASH_FILTER, ...filter }))).toEqual(expectedIds);
});

test.each([
  ['newest', ['moss', 'ecru', 'night']],
  ['oldest', ['night', 'ecru', 'moss']],
  ['nameAscending', ['ecru', 'moss', 'night']],
  ['nameDescending', ['night', 'moss', 'ecru']],
  ['mostGrams', ['moss', 'night', 'ecru']],
  ['fewestGrams', ['ecru', 'night', 'moss']],
])('sortStash by %s returns %j', (order, expectedIds) => {
  expect(getYarnIds(sortStash(Object.freeze(ENTRIES), order, collator))).toEqual(expectedIds);
});

test('sortStash orders yarns of the same name by colorway', () => {
  const entries = [
    createEntry({ id: 'plum', colorway: 'Plum' }),
    createEntry({ id: 'oat', colorway: 'Oat' }),
  ];

  expect(getYarnIds(sortStash(entries, 'nameAscending', collator))).toEqual(['oat', 'plum']);
});

test('sumStock excludes the negative balance of an over-used yarn', () => {
  expect(sumStock(ENTRIES)).toEqual({ grams: 50, lengthM: 200 });
});
