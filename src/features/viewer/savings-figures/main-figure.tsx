import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { ThemedText } from '@/components/ui/themed-text';
import { useLayout } from '@/theme/layout';
import { useTheme } from '@/theme/theme-context';
import { estimateTextWidth, typography } from '@/theme/typography';

/** A currency code such as CHF is set smaller, so that the digits stay the largest text. */
const CODE_SCALE = 0.5;

function splitAtCurrencyCode(amount: string): (string | undefined)[] {
  return amount.split(/(\s?[A-Z]{3}\s?)/);
}

export function getFittingScale(amount: string, maxWidth: number): number {
  const codeWidth = estimateTextWidth(splitAtCurrencyCode(amount)[1] ?? '', 'display');
  return maxWidth / (estimateTextWidth(amount, 'display') - (1 - CODE_SCALE) * codeWidth);
}

export function MainFigure({ amount }: { amount: string }): ReactNode {
  const scale = Math.min(
    useTheme().fontScale,
    getFittingScale(amount, useLayout().cardContentWidth),
  );
  const [prefix, code, suffix] = splitAtCurrencyCode(amount);
  const fontSize = typography.display.fontSize * scale * CODE_SCALE;
  return (
    <ThemedText variant="display" maxScale={scale}>
      {prefix}
      {code && <Text style={{ fontSize, letterSpacing: 0 }}>{code}</Text>}
      {suffix}
    </ThemedText>
  );
}
