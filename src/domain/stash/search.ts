import type { FiberPart, Yarn } from '../schemas/yarn';

const COMBINING_MARKS = /[\u0300-\u036F]/g;
// The iOS keyboard types a typographic apostrophe by default.
const TYPOGRAPHIC_APOSTROPHES = /[‘’]/g;

/** Removes differences of case, accents and character width. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .toLowerCase();
}

export function buildYarnSearchText(yarn: Yarn, fiberParts: readonly FiberPart[]): string {
  const fibers = fiberParts.map((part) => part.fiber);
  const fields = [yarn.name, yarn.brand, yarn.colorway, yarn.colorHex, yarn.dyeLot, yarn.storageLocation];
  return normalizeSearchText([...fields, ...fibers].join(' '));
}

/** Returns the entries whose `searchText` contains every word of `query`. */
export function searchEntries<Entry extends { searchText: string }>(
  entries: readonly Entry[],
  query: string,
): Entry[] {
  const words = normalizeSearchText(query).split(/[\s,、]+/);
  return entries.filter((entry) => words.every((word) => entry.searchText.includes(word)));
}
