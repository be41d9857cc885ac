import { hasSameContent } from './content';
/** Both entries are set for a match. */
export type Pair<Item> = { previous?: Item; next?: Item };

export type IsMatch<Item> = (previous: Item, next: Item) => boolean;

/**
 * Pairs the items of two lists. Each of `criteria` pairs what the ones before it left over.
 * The result has the order of `nextItems`, followed by the unmatched previous items.
 */
export function pairItems<Item>(
  previousItems: Item[],
  nextItems: Item[],
  criteria: IsMatch<Item>[],
): Pair<Item>[] {
  const unmatchedItems = [...previousItems];
  const pairs: { previous?: Item; next: Item }[] = nextItems.map((next) => ({ next }));
  for (const isMatch of criteria) {
    for (const pair of pairs.filter(({ previous }) => !previous)) {
      const index = unmatchedItems.findIndex((previous) => isMatch(previous, pair.next));
      if (index !== -1) [pair.previous] = unmatchedItems.splice(index, 1);
    }
  }
  return [...pairs, ...unmatchedItems.map((previous) => ({ previous }))];
}

/** Unchanged items are paired first, because two items can meet the same criterion. */
export function listDifferingPairs<Item>(
  previousItems: Item[],
  nextItems: Item[],
  criteria: IsMatch<Item>[],
): Pair<Item>[] {
  return pairItems(previousItems, nextItems, [hasSameContent, ...criteria]).filter(
    ({ previous, next }) => !hasSameContent(previous, next),
  );
}
