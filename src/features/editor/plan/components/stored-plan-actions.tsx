import type { ReactNode } from 'react';

import { Divider } from '@/components/ui/card';
import type { Plan } from '@/domain/plan/plan';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';

import { AmountChangeList, PauseButton } from './amount-changes';
import { CopyPlanButton } from './copy-plan-button';
import { DeleteButton } from '../../components/delete-button';
import type { PlanForm } from '../hooks/use-plan-form';

type StoredPlanActionsProps = {
  portfolio: Portfolio;
  storedPlan: Plan;
  form: PlanForm;
  onDelete: () => Promise<boolean>;
};

export function StoredPlanActions({
  portfolio,
  storedPlan,
  form,
  onDelete,
}: StoredPlanActionsProps): ReactNode {
  const { t } = useI18n();
  const { kind, amountChanges, endDate, grandchildId } = form.draft;
  const isRecurring = storedPlan.kind === 'monthly' && kind === 'monthly';
  const changeProps = {
    plan: { ...storedPlan, amountChanges, endDate },
    currency: portfolio.currency,
    onChange: form.setAmountChanges,
  };
  return (
    <>
      {isRecurring && <AmountChangeList {...changeProps} />}
      {isRecurring && <PauseButton {...changeProps} />}
      <CopyPlanButton
        portfolio={portfolio}
        planId={storedPlan.id}
        ownerId={grandchildId}
        hasUnsavedInput={form.isDirty}
      />
      <Divider />
      <DeleteButton
        label={t('planEditor.delete')}
        title={t('planEditor.deleteTitle')}
        message={t(isRecurring ? 'planEditor.deleteRecurringMessage' : 'planEditor.deleteMessage')}
        onDelete={onDelete}
      />
    </>
  );
}
