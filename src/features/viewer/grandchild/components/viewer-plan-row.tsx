import type { ReactNode } from 'react';

import { PlanRow } from '@/components/portfolio/plan-row';
import { usePlanTextContext } from '@/components/portfolio/use-plan-text-context';
import type { Plan } from '@/domain/plan/plan';
import { getCurrentSymbol } from '@/domain/plan/schedule';
import { getShortSecurityName, type Portfolio } from '@/domain/portfolio/portfolio';
import { describeInactivity, describeOutlook } from '@/lib/plan-text';
import { useMarketData } from '@/store/hooks/store-hooks';

export function ViewerPlanRow({
  portfolio,
  plan,
}: {
  portfolio: Portfolio;
  plan: Plan;
}): ReactNode {
  const context = usePlanTextContext(portfolio.currency);
  const { t, formatDate } = context.i18n;
  const symbol = getCurrentSymbol(plan, context.today);
  const staleSince = useMarketData().priceHistories[symbol]?.staleSince;
  const isRunning = plan.kind === 'monthly' && !describeInactivity(plan, context);
  const outlook =
    isRunning && staleSince
      ? t('prices.noneSince', { date: formatDate(staleSince) })
      : describeOutlook(plan, context);
  return (
    <PlanRow
      plan={plan}
      context={context}
      details={[
        [plan.note, outlook].filter(Boolean).join(' · '),
        getShortSecurityName(portfolio, symbol),
      ]}
    />
  );
}
