import { sumValues } from '../numbers';
import type { YarnBalance } from './balance';
import { searchEntries } from './search';
import type { StashOrder } from '../schemas/settings';
import type { WeightClass, Yarn } from '../schemas/yarn';

export const STOCK_FILTERS = ['all', 'inStock', 'usedUp'] as const;

export interface StashEntry {
  yarn: Yarn;
  balance: YarnBalance;
  searchText: string;
}

export interface StashFilter {
  query: string;
  stock: (typeof STOCK_FILTERS)[number];
  /** An empty list matches every weight class. */
  weightClasses: readonly WeightClass[];
}

export const EMPTY_STASH_FILTER: StashFilter = { query: '', stock: 'all', weightClasses: [] };

type EntryComparator = (first: StashEntry, second: StashEntry) => number;

/** An over-used yarn counts as used up. */
function isInStock({ balance }: StashEntry): boolean {
  return balance.remainingGrams > 0;
}

export function filterStash(
  entries: readonly StashEntry[],
  { query, stock, weightClasses }: StashFilter,
): StashEntry[] {
  return searchEntries(entries, query).filter((entry) => {
    const matchesStock = stock === 'all' || isInStock(entry) === (stock === 'inStock');
    const matchesWeight = weightClasses.length === 0 || weightClasses.includes(entry.yarn.weightClass);
    return matchesStock && matchesWeight;
  });
}

/** Sorts a copy. Yarns of the same name are ordered by colorway. */
export function sortStash(
  entries: readonly StashEntry[],
  order: StashOrder,
  collator: Intl.Collator,
): StashEntry[] {
  const compareDates: EntryComparator = ({ yarn: first }, { yarn: second }) => {
    if (first.createdAt === second.createdAt) return 0;
    return first.createdAt < second.createdAt ? -1 : 1;
  };
  const compareNames: EntryComparator = ({ yarn: first }, { yarn: second }) =>
    collator.compare(first.name, second.name) ||
    collator.compare(first.colorway ?? '', second.colorway ?? '');
  const compareGrams: EntryComparator = (first, second) =>
    first.balance.remainingGrams - second.balance.remainingGrams;

  switch (order) {
    case 'oldest':
      return [...entries].sort(compareDates);
    case 'newest':
      return [...entries].sort(compareDates).reverse();
    case 'nameAscending':
      return [...entries].sort(compareNames);
    case 'nameDescending':
      return [...entries].sort(compareNames).reverse();
    case 'fewestGrams':
      return [...entries].sort(compareGrams);
    case 'mostGrams':
      return [...entries].sort(compareGrams).reverse();
  }
}

/** Sums the yarns in stock, so that an over-used yarn does not reduce the total. */
export function sumStock(entries: readonly StashEntry[]): { grams: number; lengthM: number } {
  const stockedEntries = entries.filter(isInStock);
  return {
    grams: sumValues(stockedEntries, ({ balance }) => balance.remainingGrams),
    lengthM: sumValues(stockedEntries, ({ balance }) => balance.remainingLengthM),
  };
}

/** Sorts a copy by name, with the yarns in stock before the others. */
export function sortInStockFirst(entries: readonly StashEntry[], collator: Intl.Collator): StashEntry[] {
  const entriesByName = sortStash(entries, 'nameAscending', collator);
  return [...entriesByName.filter(isInStock), ...entriesByName.filter((entry) => !isInStock(entry))];
}
