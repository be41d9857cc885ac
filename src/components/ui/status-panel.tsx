import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';

import { Column } from './flex';
import { PageTitle } from './heading';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Paragraph } from './paragraph';

type StatusPanelProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
};

/** The layout of every empty and error state. */
export function StatusPanel({ icon, title, message, tone, children }: StatusPanelProps): ReactNode {
  return (
    <Column gap="lg">
      <Column gap="md" align="center">
        <IconTile icon={icon} tone={tone} size={96} />
        <PageTitle isCentered>{title}</PageTitle>
        <Paragraph isCentered>{message}</Paragraph>
      </Column>
      {children}
    </Column>
  );
}
