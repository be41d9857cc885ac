import type { ComponentProps, ReactNode } from 'react';

import { Spacer } from './flex';
import { Page } from './page';
import { StatusPanel } from './status-panel';

type StatusPageProps = ComponentProps<typeof StatusPanel> & { header?: ReactNode };

/** A screen that holds nothing but a StatusPanel, slightly above its middle. */
export function StatusPage({ header, ...panelProps }: StatusPageProps): ReactNode {
  return (
    <Page header={header}>
      <Spacer />
      <StatusPanel {...panelProps} />
      <Spacer />
      <Spacer />
    </Page>
  );
}
