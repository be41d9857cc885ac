import { Children, type ReactNode } from 'react';

import { useLayout } from '@/theme/layout';

import { Column, Row } from './flex';

/** Gives each child an equal part of the width, or stacks them when the layout is too narrow. */
export function SideBySide({ children }: { children: ReactNode }): ReactNode {
  const { isStacked } = useLayout();
  const Container = isStacked ? Column : Row;
  return (
    <Container gap="md" align="stretch">
      {Children.map(children, (child) => child && <Column isFlexible={!isStacked}>{child}</Column>)}
    </Container>
  );
}
