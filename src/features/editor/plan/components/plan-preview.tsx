import type { ReactNode } from 'react';

import { usePlanTextContext } from '@/components/portfolio/use-plan-text-context';
import { Notice } from '@/components/ui/notice';
import type { Plan } from '@/domain/plan/plan';
import { computeValuation, hasUncountedAmounts } from '@/domain/valuation/valuation';
import { describeFirstPurchase, describeNextPurchase } from '@/lib/plan-text';
import { useIsRefreshing, useMarketData } from '@/store/hooks/store-hooks';

export function PlanPreview({ plans, currency }: { plans: Plan[]; currency: string }): ReactNode {
  const context = usePlanTextContext(currency);
  const { t, formatMoney } = context.i18n;
  const marketData = useMarketData();
  const isRefreshing = useIsRefreshing();
  const valuation = computeValuation({
    plans,
    currency,
    marketData,
    today: context.today,
  });

  const { purchases, pendingCount, paidInCents, valueCents } = valuation;

  if (hasUncountedAmounts(valuation)) {
    return (
      <Notice
        title={t(isRefreshing ? 'prices.loading' : 'prices.unavailable')}
        message={t('planEditor.previewUnpriced')}
      />
    );
  }
  if (purchases.length === 0) {
    return (
      <Notice
        title={t('empty.noPurchasesTitle')}
        message={describeFirstPurchase(plans, pendingCount, context)}
      />
    );
  }
  const result = t('planEditor.previewResult', {
    paidIn: formatMoney(paidInCents, currency),
    value: formatMoney(valueCents, currency),
  });
  return (
    <Notice
      title={t('planEditor.previewCount', { count: purchases.length })}
      message={result}
      details={[describeNextPurchase(plans, context)]}
    />
  );
}
