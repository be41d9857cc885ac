import { startTransition, useEffect, useState } from 'react';

import { runAfterPaint } from './after-paint';

/** False for the first frame, so that a screen can appear before its slow parts render. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => runAfterPaint(() => startTransition(() => setHasPainted(true))), []);
  return hasPainted;
}

/** Returns only the first `firstPaintCount` of `items` for the first frame. */
export function useItemsAfterPaint<Item>(items: Item[], firstPaintCount: number): Item[] {
  return useHasPainted() ? items : items.slice(0, firstPaintCount);
}
