import type { ReactNode } from 'react';

import { PlanRow } from '@/components/portfolio/plan-row';
import { usePlanTextContext } from '@/components/portfolio/use-plan-text-context';
import type { Plan } from '@/domain/plan/plan';
import { getCurrentSymbol } from '@/domain/plan/schedule';
import { getShortSecurityName, type Portfolio } from '@/domain/portfolio/portfolio';
import { describeInactivity, describeStart } from '@/lib/plan-text';
import { getPlanRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

export function EditorPlanRow({
  portfolio,
  plan,
  showsFund,
}: {
  portfolio: Portfolio;
  plan: Plan;
  showsFund: boolean;
}): ReactNode {
  const context = usePlanTextContext(portfolio.currency);
  const { openRoute } = useNavigator();
  const symbol = getCurrentSymbol(plan, context.today);
  const occasion =
    plan.note &&
    context.i18n.t(`planOccasion.${plan.kind}`, {
      note: plan.note,
      year: plan.startDate.slice(0, 4),
    });
  return (
    <PlanRow
      plan={plan}
      context={context}
      details={[
        describeInactivity(plan, context) ?? occasion ?? describeStart(plan, context),
        showsFund && getShortSecurityName(portfolio, symbol),
      ]}
      onPress={() => openRoute(getPlanRoute(portfolio.id, plan.id))}
    />
  );
}
