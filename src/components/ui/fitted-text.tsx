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

/** A word that needs less than this is broken after all, because it would be hard to read. */
const MIN_UNBROKEN_SCALE = 0.7;

type UnbrokenTextProps = Omit<ThemedTextProps, 'children'> & { maxWidth: number; children: string };

/** Wraps between words, and shrinks until its longest word fits into `maxWidth`. */
export function UnbrokenText({
  maxWidth,
  maxScale = Infinity,
  ...props
}: UnbrokenTextProps): ReactNode {
  const wordWidths = props.children
    .split(/[ \u00AD-]/)
    .map((word) => estimateTextWidth(`${word}.`, props.variant ?? 'body'));
  const fittingScale = Math.max(maxWidth / Math.max(...wordWidths), MIN_UNBROKEN_SCALE);
  return <ThemedText {...props} maxScale={Math.min(maxScale, fittingScale)} />;
}
