import type { ReactNode } from 'react';

import { FittedText } from '@/components/ui/fitted-text';
import { WrappingRow } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import type { Totals } from '@/domain/valuation/valuation';
import { describeGain } from '@/lib/gain-text';
import { useI18n } from '@/lib/i18n/i18n-context';
import { tones } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';

const WORD_SPACING = 5;

type GainLabelProps = {
  totals: Totals;
  currency: string;
  showsPercentage?: boolean;
};

/** Arrow, sign, word and colour: each alone tells a gain from a loss. */
export function GainLabel({ totals, currency, showsPercentage }: GainLabelProps): ReactNode {
  const i18n = useI18n();
  const { fontScale } = useTheme();
  const gain = describeGain(totals, currency, i18n);
  const color = tones[gain.direction].content;
  return (
    <WrappingRow
      accessible
      role="group"
      aria-label={gain.sentence}
      align="baseline"
      style={{ columnGap: WORD_SPACING * fontScale, rowGap: 0 }}
    >
      <FittedText variant="labelStrong" color={color}>{`${gain.arrow} ${gain.amount}`}</FittedText>
      <ThemedText variant="labelStrong" color={color}>
        {i18n.t(`gainWord.${gain.direction}`)}
      </ThemedText>
      {showsPercentage && (
        <ThemedText variant="label" color={color}>{`(${gain.percentage})`}</ThemedText>
      )}
    </WrappingRow>
  );
}
