import type { ReactNode } from 'react';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { LimitedAddButton } from '@/components/portfolio/limited-add-button';
import { GroupedList, ListActions } from '@/components/ui/card';
import { getCurrentSymbol } from '@/domain/plan/schedule';
import { getShortSecurityName, listPlans, listSymbols } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getNewPlanRoute } from '@/lib/routes';
import { useItemsAfterPaint } from '@/lib/use-has-painted';
import { useNavigator } from '@/lib/use-navigator';
import { useToday } from '@/store/hooks/store-hooks';

import { EditorPlanRow } from './editor-plan-row';

export function PlanList({
  portfolio,
  grandchild,
  firstRow,
}: GrandchildProps & { firstRow?: ReactNode }): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const today = useToday();
  const plans = useItemsAfterPaint(grandchild.plans, 4);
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
