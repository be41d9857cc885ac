import type { ReactNode } from 'react';

import { findCurrentAmountStep } from '@/domain/plan/amount-changes';
import type { Plan } from '@/domain/plan/plan';
import {
  applyPlanEdit,
  findNextEffectiveDate,
  getCorrectionDate,
  needsSuccessorPlan,
  restartsPlan,
  type PlanEdit,
} from '@/domain/plan/plan-edits';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { Localization } from '@/lib/i18n/localization';
import type { TranslationKey } from '@/lib/i18n/translation-types';

import { EffectiveDateSheet, type Correction } from './effective-date-sheet';
import type { PlanForm } from '../hooks/use-plan-form';

function chooseExplanation(edit: PlanEdit): TranslationKey {
  const lastChange = edit.editedPlan.amountChanges.at(-1);
  if (restartsPlan(edit)) return 'timing.restart';
  if (needsSuccessorPlan(edit)) return 'timing.successor';
  if (!lastChange) return 'timing.amount';
  return lastChange.amountCents === 0 ? 'timing.amountWhilePaused' : 'timing.amountWithChanges';
}

/** After a raise, a mistake can be in the current amount or in the first one. */
function listCorrections(
  edit: PlanEdit,
  currency: string,
  { t, formatDate, formatShortMoney }: Localization,
): Correction[] {
  const { editedPlan, newAmountCents, today } = edit;
  const fromStart = {
    date: getCorrectionDate(edit),
    label: t('timing.start'),
    detail: t('timing.startDetail'),
  };
  const step = findCurrentAmountStep(editedPlan, today);
  if (newAmountCents === null || !step) return [fromStart];

  const firstAmount = {
    ...fromStart,
    detail: t('timing.firstAmountDetail', {
      amount: formatShortMoney(editedPlan.amountCents, currency),
    }),
  };
  const currentAmount = {
    date: step.effectiveDate,
    label: t('timing.since', { date: formatDate(step.effectiveDate) }),
    detail: t('timing.currentAmountDetail'),
  };
  return step.effectiveDate > today ? [firstAmount] : [currentAmount, firstAmount];
}

type EditTimingSheetProps = {
  edit: PlanEdit;
  form: PlanForm;
  currency: string;
  onConfirm: (plans: Plan[]) => Promise<void>;
  onClose: () => void;
};

export function EditTimingSheet({ edit, form, ...sheetProps }: EditTimingSheetProps): ReactNode {
  const i18n = useI18n();
  return (
    <EffectiveDateSheet
      {...sheetProps}
      explanation={i18n.t(chooseExplanation(edit))}
      plan={edit.editedPlan}
      nextDate={findNextEffectiveDate(edit)}
      corrections={listCorrections(edit, sheetProps.currency, i18n)}
      buildPlans={(date) => applyPlanEdit(edit, date, form.newPlanId)}
      findErrorMessage={(plans) => form.getStartDateMessage(plans.at(-1)!)}
    />
  );
}
