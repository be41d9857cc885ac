import { memo, type ReactNode } from 'react';

import { PlanRow } from '@/components/portfolio/plan-row';
import { usePlanTextContext } from '@/components/portfolio/use-plan-text-context';
import type { Plan } from '@/domain/plan/plan';
import { describeInactivity, describeStart } from '@/lib/plan-text';
import { getPlanRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

type EditorPlanRowProps = {
  portfolioId: string;
  currency: string;
  plan: Plan;
  securityName?: string;
};

/** Memoized, because the editor has a row for every plan, and an edit changes one. */
export const EditorPlanRow = memo(function EditorPlanRow({
  portfolioId,
  currency,
  plan,
  securityName,
}: EditorPlanRowProps): ReactNode {
  const context = usePlanTextContext(currency);
  const { openRoute } = useNavigator();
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
        securityName,
      ]}
      onPress={() => openRoute(getPlanRoute(portfolioId, plan.id))}
    />
  );
});
