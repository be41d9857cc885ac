import type { ReactNode } from 'react';

import { usePlanTextContext } from '@/components/portfolio/use-plan-text-context';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StatusPanel } from '@/components/ui/status-panel';
import { getEditAccess } from '@/domain/lock/edit-access';
import type { Plan } from '@/domain/plan/plan';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { describeFirstPurchase } from '@/lib/plan-text';
import { getPortfolioEditorRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useLockState } from '@/store/hooks/store-hooks';

function NoPlansPanel({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const canEdit = getEditAccess(portfolio.origin, useLockState()) === 'granted';
  return (
    <StatusPanel
      icon="sprout-outline"
      title={t('empty.noPlansTitle')}
      message={t(canEdit ? 'empty.noPlansEditor' : 'empty.noPlansViewer')}
    >
      {canEdit && (
        <Button
          label={t('empty.setUpPlan')}
          icon="plus"
          variant="primary"
          onPress={() => openRoute(getPortfolioEditorRoute(portfolio.id))}
        />
      )}
    </StatusPanel>
  );
}

type NoPurchasesCardProps = { portfolio: Portfolio; plans: Plan[]; pendingCount: number };

export function NoPurchasesCard({
  portfolio,
  plans,
  pendingCount,
}: NoPurchasesCardProps): ReactNode {
  const { t } = useI18n();
  const context = usePlanTextContext(portfolio.currency);
  return (
    <Card>
      {plans.length === 0 ? (
        <NoPlansPanel portfolio={portfolio} />
      ) : (
        <StatusPanel
          icon="calendar-clock-outline"
          title={t('empty.noPurchasesTitle')}
          message={describeFirstPurchase(plans, pendingCount, context)}
        />
      )}
    </Card>
  );
}
