import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/heading';
import { useI18n } from '@/lib/i18n/i18n-context';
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
  const { t, formatCount } = useI18n();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleItems = useItemsAfterPaint(items.slice(0, visibleCount), FIRST_PAINT_COUNT);
  if (items.length === 0) return null;
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <GroupedList>{visibleItems.map(renderItem)}</GroupedList>
      {hiddenCount > 0 && (
        <Button
          label={`${t('common.showMore')} (${formatCount(hiddenCount)})`}
          icon="chevron-down"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + 2 * PAGE_SIZE)}
        />
      )}
    </>
  );
}
