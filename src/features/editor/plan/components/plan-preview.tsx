import type { ReactNode } from 'react';

import { usePlanTextContext } from '@/components/portfolio/use-plan-text-context';
import { Notice } from '@/components/ui/notice';
import { listPlanSymbols, type Plan } from '@/domain/plan/plan';
import { listScheduledPurchases } from '@/domain/plan/schedule';
import type { Grandchild } from '@/domain/portfolio/portfolio';
import { sumBy } from '@/domain/util/collections';
import { computeValuation, hasUncountedAmounts } from '@/domain/valuation/valuation';
import { describeFirstPurchase, describeNextPurchase } from '@/lib/plan-text';
import { useMarketData } from '@/store/hooks/store-hooks';

type PlanPreviewProps = {
  plans: Plan[];
  grandchild: Grandchild;
  currency: string;
  showsNextPurchase?: boolean;
};

export function PlanPreview({
  plans,
  grandchild,
  currency,
  showsNextPurchase = true,
}: PlanPreviewProps): ReactNode {
  const context = usePlanTextContext(currency);
  const { today, i18n } = context;
  const { t, formatMoney } = i18n;
  const grandchildren = [{ ...grandchild, plans, transactions: [] }];
  const valuation = computeValuation({
    grandchildren,
    currency,
    marketData: useMarketData(),
    today,
  });
  const duePurchases = plans.flatMap((plan) => listScheduledPurchases(plan, today));
  const isIncomplete = hasUncountedAmounts(valuation);
  const count = duePurchases.length - (isIncomplete ? 0 : valuation.pendingCount);
  if (count === 0)
    return (
      <Notice
        title={t('empty.noPurchasesTitle')}
        message={describeFirstPurchase(plans, valuation.pendingCount, context)}
      />
    );

  // A transaction applies to a whole position, so it leaves no value that belongs to one plan.
  const symbols = plans.flatMap(listPlanSymbols);
  const hasTransactions = grandchild.transactions.some(({ symbol }) => symbols.includes(symbol));
  const paidInCents = isIncomplete
    ? sumBy(duePurchases, ({ terms }) => terms.amountCents)
    : valuation.paidInCents;
  return (
    <Notice
      title={t('planEditor.previewCount', { count })}
      message={t(
        isIncomplete || hasTransactions ? 'planEditor.previewPaidIn' : 'planEditor.previewResult',
        {
          paidIn: formatMoney(paidInCents, currency),
          value: formatMoney(valuation.valueCents, currency),
        },
      )}
      details={[
        isIncomplete && !hasTransactions && t('planEditor.previewUnpriced'),
        showsNextPurchase && (describeNextPurchase(plans, context) ?? t('empty.nothingScheduled')),
      ]}
    />
  );
}
