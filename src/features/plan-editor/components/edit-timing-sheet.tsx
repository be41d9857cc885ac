import type { ReactNode } from 'react';

import type { Plan } from '@/domain/plan';
import {
  applyPlanEdit,
  findNextEffectiveDate,
  needsSuccessorPlan,
  type PlanEdit,
} from '@/domain/plan-edits';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { TranslationKey } from '@/lib/i18n/translation-types';
import { useToday } from '@/store/store-hooks';

import { EffectiveDateSheet } from './effective-date-sheet';
import type { PlanForm } from '../hooks/use-plan-form';

function chooseExplanation(edit: PlanEdit): TranslationKey {
  const lastChange = edit.editedPlan.amountChanges.at(-1);
  if (needsSuccessorPlan(edit)) return 'timing.successor';
  if (!lastChange) return 'timing.amount';
  return lastChange.amountCents === 0 ? 'timing.amountWhilePaused' : 'timing.amountWithChanges';
}

type EditTimingSheetProps = {
  edit: PlanEdit;
  form: PlanForm;
  currency: string;
  onConfirm: (plans: Plan[]) => Promise<void>;
  onClose: () => void;
};

export function EditTimingSheet({ edit, form, ...sheetProps }: EditTimingSheetProps): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  return (
    <EffectiveDateSheet
      {...sheetProps}
      explanation={t(chooseExplanation(edit))}
      plan={edit.editedPlan}
      nextDate={findNextEffectiveDate(edit, today)}
      allowsCorrection
      buildPlans={(date) => applyPlanEdit(edit, date, form.newPlanId)}
      findErrorMessage={(plans) => form.getStartDateMessage(plans.at(-1)!)}
    />
  );
}
