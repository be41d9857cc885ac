import type { ReactNode } from 'react';

import { ContentWidthContext, useLayout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';

import { Column, Row } from './flex';

/** Lets the Page inside it use the width that two columns need. */
export function WideLayout({ children }: { children: ReactNode }): ReactNode {
  const { hasTwoColumns, paneWidth } = useLayout();
  const width = Math.min(paneWidth - 2 * spacing.xxl, sizes.maxTwoColumnWidth);
  return <ContentWidthContext value={hasTwoColumns ? width : null}>{children}</ContentWidthContext>;
}

export function TwoColumns({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  const width = (useLayout().contentWidth - spacing.xl) / 2;
  return (
    <ContentWidthContext value={width}>
      <Row gap="xl" align="flex-start">
        <Column gap="lg" isFlexible>
          {left}
        </Column>
        <Column gap="lg" isFlexible>
          {right}
        </Column>
      </Row>
    </ContentWidthContext>
  );
}
