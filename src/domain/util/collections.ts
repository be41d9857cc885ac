export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Like flatMap, which copies element by element and is several times slower on long lists. */
export function concatBy<Item, Entry>(
  items: readonly Item[],
  getEntries: (item: Item) => Entry[],
): Entry[] {
  return ([] as Entry[]).concat(...items.map(getEntries));
}

export function listUnique<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Replaces the entry that has the id of `item`, or appends `item`. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((entry) => (entry.id === item.id ? item : entry))
    : [...items, item];
}
