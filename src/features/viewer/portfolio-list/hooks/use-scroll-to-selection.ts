import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type Ref } from 'react';

type ScrollProps<Item> = { ref: Ref<FlashListRef<Item>>; onLoad: () => void };

/** Returns the props that scroll a FlashList to `selectedIndex` when that is off screen; -1 is no selection. */
export function useScrollToSelection<Item>(selectedIndex: number): ScrollProps<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  // computeVisibleIndices throws before the first layout.
  const [hasLoaded, setHasLoaded] = useState(false);
  useEffect(() => {
    if (!hasLoaded || selectedIndex === -1 || !listRef.current) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (selectedIndex < startIndex || selectedIndex > endIndex)
      void listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [hasLoaded, selectedIndex]);
  return { ref: listRef, onLoad: () => setHasLoaded(true) };
}
