import { startTransition, useEffect, useState } from 'react';

/** False for the first frame, so that a screen can appear before its slow parts render. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    // The first callback runs before the first frame is painted, the second one after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}

/** Returns only the first `firstPaintCount` of `items` for the first frame. */
export function useItemsAfterPaint<Item>(items: Item[], firstPaintCount: number): Item[] {
  return useHasPainted() ? items : items.slice(0, firstPaintCount);
}
