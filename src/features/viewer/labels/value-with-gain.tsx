import type { ReactNode } from 'react';

import { FittedText } from '@/components/ui/fitted-text';
import { WrappingRow } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import { isPaidOut } from '@/domain/valuation/gain';
import { hasFigures, hasUncountedAmounts, type Valuation } from '@/domain/valuation/valuation';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { TextVariant } from '@/theme/typography';

import { GainLabel } from './gain-label';
import { useDatedValueLabel } from './use-dated-value-label';

type ValueWithGainProps = {
  valuation: Valuation;
  currency: string;
  variant: TextVariant;
  showsPercentage?: boolean;
  /** Shares the first line with the value, if both fit. */
  title?: ReactNode;
};

/** The figures of a list entry. Without a priced purchase it gives the reason, never €0. */
export function ValueWithGain({
  valuation,
  currency,
  variant,
  showsPercentage,
  title,
}: ValueWithGainProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const isIncomplete = hasUncountedAmounts(valuation);
  const datedLabel = useDatedValueLabel(valuation);
  if (!hasFigures(valuation)) {
    return (
      <>
        {title}
        <ThemedText variant="label" color="onSurfaceVariant">
          {t(isIncomplete ? 'prices.waitingTitle' : 'empty.noPurchasesTitle')}
        </ThemedText>
      </>
    );
  }
  const [label, cents] = isPaidOut(valuation)
    ? [t('summary.paidOut'), valuation.withdrawnCents]
    : [datedLabel, valuation.valueCents];
  return (
    <>
      <WrappingRow gap="sm" justify="space-between" style={{ rowGap: 0 }}>
        {title}
        {label !== undefined && (
          <ThemedText variant="label" color="onSurfaceVariant" style={{ width: '100%' }}>
            {label}
          </ThemedText>
        )}
        <FittedText variant={variant}>{formatMoney(cents, currency)}</FittedText>
      </WrappingRow>
      <GainLabel totals={valuation} currency={currency} showsPercentage={showsPercentage} />
      {isIncomplete && datedLabel === undefined && (
        <ThemedText variant="label" color="warning">
          {t('prices.someMissing')}
        </ThemedText>
      )}
    </>
  );
}
