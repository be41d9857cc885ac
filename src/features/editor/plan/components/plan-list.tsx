import { useState, type ReactNode } from 'react';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { LimitedAddButton } from '@/components/portfolio/limited-add-button';
import { GroupedList, ListActions } from '@/components/ui/card';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import type { Plan } from '@/domain/plan/plan';
import { getCurrentSymbol, hasEnded } from '@/domain/plan/schedule';
import { getShortSecurityName, listPlans, listSymbols } from '@/domain/portfolio/portfolio';
import { listUnique } from '@/domain/util/collections';
import type { IsoDate } from '@/domain/util/iso-date';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getNewPlanRoute } from '@/lib/routes';
import { useItemsAfterPaint } from '@/lib/use-has-painted';
import { useNavigator } from '@/lib/use-navigator';
import { useToday } from '@/store/hooks/store-hooks';

import { EditorPlanRow } from './editor-plan-row';

const COLLAPSED_PLAN_COUNT = 6;

/** Selects the plan that was entered last, then the running, the ended and the other recent ones. */
function selectMainPlans(plans: Plan[], today: IsoDate): Plan[] {
  const recurringPlans = plans.filter((plan) => plan.kind === 'monthly');
  const runningPlans = recurringPlans.filter((plan) => !hasEnded(plan, today));
  const mainPlans = listUnique([
    ...plans.slice(-1),
    ...runningPlans,
    ...recurringPlans,
    ...[...plans].reverse(),
  ]).slice(0, COLLAPSED_PLAN_COUNT);
  return plans.filter((plan) => mainPlans.includes(plan));
}

export function PlanList({
  portfolio,
  grandchild,
  firstRow,
  isInitiallyCollapsed = false,
}: GrandchildProps & { firstRow?: ReactNode; isInitiallyCollapsed?: boolean }): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const today = useToday();
  const [isCollapsed, setIsCollapsed] = useState(isInitiallyCollapsed);
  const listedPlans = isCollapsed ? selectMainPlans(grandchild.plans, today) : grandchild.plans;
  const plans = useItemsAfterPaint(listedPlans, 4);
  const planCount = listPlans(portfolio.grandchildren).length;
  const hasSeveralSecurities = listSymbols([grandchild]).length > 1;
  return (
    <GroupedList>
      {firstRow}
      {plans.map((plan) => (
        <EditorPlanRow
          key={plan.id}
          portfolioId={portfolio.id}
          currency={portfolio.currency}
          plan={plan}
          securityName={
            hasSeveralSecurities
              ? getShortSecurityName(portfolio, getCurrentSymbol(plan, today))
              : undefined
          }
        />
      ))}
      <ListActions>
        <ShowMoreButton
          hiddenCount={grandchild.plans.length - listedPlans.length}
          onPress={() => setIsCollapsed(false)}
        />
        <LimitedAddButton
          label={t('editor.addPlan')}
          spokenLabel={t('editor.addPlanFor', { name: grandchild.name })}
          icon="plus"
          variant={planCount > 0 ? 'tonal' : 'primary'}
          isCompact
          limit="plan_limit"
          currentCount={planCount}
          onPress={() => openRoute(getNewPlanRoute(portfolio.id, { grandchildId: grandchild.id }))}
        />
      </ListActions>
    </GroupedList>
  );
}
