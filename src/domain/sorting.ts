/** Sorts a copy by an ISO date or datetime, descending. Items without one come last. */
export function sortNewestFirst<Item>(
  items: readonly Item[],
  getTime: (item: Item) => string | null,
): Item[] {
  return items
    .map((item) => ({ item, time: getTime(item) ?? '' }))
    .sort((first, second) => {
      if (first.time === second.time) return 0;
      return first.time > second.time ? -1 : 1;
    })
    .map(({ item }) => item);
}

/** Returns the item with the latest ISO datetime; the first such item if several share it. */
export function findNewest<Item>(items: readonly Item[], getTime: (item: Item) => string): Item | undefined {
  let newestItem: Item | undefined;
  let newestTime = '';
  for (const item of items) {
    const time = getTime(item);
    if (time > newestTime) {
      newestItem = item;
      newestTime = time;
    }
  }
  return newestItem;
}
