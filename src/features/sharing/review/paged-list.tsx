import { useState, type ReactNode } from 'react';

import { GroupedList } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/heading';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import { useItemsAfterPaint } from '@/lib/use-has-painted';

const PAGE_SIZE = 12;
const FIRST_PAINT_COUNT = 3;

type PagedListProps<Item> = {
  heading: string;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactNode;
};

/** Renders nothing without `items`. */
export function PagedList<Item>({ heading, items, renderItem }: PagedListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleItems = useItemsAfterPaint(items.slice(0, visibleCount), FIRST_PAINT_COUNT);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <GroupedList>{visibleItems.map(renderItem)}</GroupedList>
      <ShowMoreButton
        hiddenCount={items.length - visibleCount}
        onPress={() => setVisibleCount(visibleCount + 2 * PAGE_SIZE)}
      />
    </>
  );
}
