import type { ReactNode } from 'react';

import { TwoColumns } from '@/components/ui/two-columns';
import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { MIN_CARD_WIDTH } from './grandchild-list';

type Section = 'summary' | 'grandchildren' | 'upcoming' | 'chart' | 'holdingsLink';

/** On a tablet, the grandchildren share the right column if one row holds them all. */
export function OverviewLayout(
  props: Record<Section, ReactNode> & { grandchildCount: number },
): ReactNode {
  const { summary, grandchildren, upcoming, chart, holdingsLink } = props;
  const { hasTwoColumns, contentWidth } = useLayout();
  const rowWidth = props.grandchildCount * (MIN_CARD_WIDTH * useTheme().fontScale + spacing.md);
  if (!hasTwoColumns)
    return (
      <>
        {summary}
        {grandchildren}
        {upcoming}
        {chart}
        {holdingsLink}
      </>
    );

  const fitsInColumn = rowWidth <= contentWidth / 2;
  return (
    <>
      {!fitsInColumn && summary}
      {!fitsInColumn && grandchildren}
      <TwoColumns
        left={
          <>
            {fitsInColumn && summary}
            {chart}
          </>
        }
        right={
          <>
            {fitsInColumn && grandchildren}
            {upcoming}
            {holdingsLink}
          </>
        }
      />
    </>
  );
}
