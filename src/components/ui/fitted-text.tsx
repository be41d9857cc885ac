import type { ReactNode } from 'react';

import { useLayout } from '@/theme/layout';
import { estimateTextWidth } from '@/theme/typography';

import { ThemedText, type ThemedTextProps } from './themed-text';

type FittedTextProps = Pick<ThemedTextProps, 'variant' | 'color' | 'maxScale'> & {
  children: string;
};

/** Shrinks to the width inside a card instead of wrapping. Every stand-alone amount uses it. */
export function FittedText({
  children,
  variant = 'bodyStrong',
  color,
  maxScale = Infinity,
}: FittedTextProps): ReactNode {
  const fittingScale = useLayout().cardContentWidth / estimateTextWidth(children, variant);
  return (
    <ThemedText variant={variant} color={color} maxScale={Math.min(maxScale, fittingScale)}>
      {children}
    </ThemedText>
  );
}
