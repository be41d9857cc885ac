import type { ReactNode } from 'react';

import { FittedText } from '@/components/ui/fitted-text';
import { ThemedText } from '@/components/ui/themed-text';
import { isPaidOut } from '@/domain/valuation/gain';
import { hasFigures, hasUncountedAmounts, type Valuation } from '@/domain/valuation/valuation';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { TextVariant } from '@/theme/typography';

import { GainLabel, type GainLabelProps } from './gain-label';
import { useDatedValueLabel } from './use-dated-value-label';

type ValueWithGainProps = Omit<GainLabelProps, 'totals'> & {
  valuation: Valuation;
  variant: TextVariant;
};

/** The figures of a list entry. Without a priced purchase it gives the reason, never €0. */
export function ValueWithGain({
  valuation,
  currency,
  variant,
  figure,
}: ValueWithGainProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const isIncomplete = hasUncountedAmounts(valuation);
  const datedLabel = useDatedValueLabel(valuation);
  const [label, cents] = isPaidOut(valuation)
    ? [t('summary.paidOut'), valuation.withdrawnCents]
    : [datedLabel, valuation.valueCents];
  if (!hasFigures(valuation)) {
    return (
      <ThemedText variant="label" color="onSurfaceVariant">
        {t(isIncomplete ? 'prices.waitingTitle' : 'empty.noPurchasesTitle')}
      </ThemedText>
    );
  }
  return (
    <>
      {label !== undefined && (
        <ThemedText variant="label" color="onSurfaceVariant">
          {label}
        </ThemedText>
      )}
      <FittedText variant={variant}>{formatMoney(cents, currency)}</FittedText>
      <GainLabel totals={valuation} currency={currency} figure={figure} />
      {isIncomplete && datedLabel === undefined && (
        <ThemedText variant="label" color="warning">
          {t('prices.someMissing')}
        </ThemedText>
      )}
    </>
  );
}
