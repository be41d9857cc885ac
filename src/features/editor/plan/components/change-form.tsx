import { useState, type ReactNode } from 'react';

import { MonthField } from '@/components/ui/month-field';
import { Notice } from '@/components/ui/notice';
import type { PlanChange } from '@/domain/plan/plan';
import { removeChange } from '@/domain/plan/plan-edits';
import { getLaterDate } from '@/domain/util/iso-date';
import { addMonths, getDateInMonth, getMonth } from '@/domain/util/iso-month';
import { describePlanChange } from '@/lib/plan-history-text';

import { addsDistributions } from '../reinvestment-choice';
import { HistoryForm, type StoredPlanProps } from './history-form';
import { MoreOptions } from './more-options';
import { ReinvestmentField } from './reinvestment-field';
import { AmountAndDayFields, FeeFields, IntervalField } from './terms-fields';
import { useDraft } from '../../hooks/use-draft';
import { SecurityField } from '../../security-search/security-field';
import { getDefaultMonth, validateChange } from '../change-draft';
import type { TermsDraft } from '../terms-draft';

export function ChangeForm({
  storedChange,
  ...props
}: StoredPlanProps & { storedChange?: PlanChange }): ReactNode {
  const { context, plan } = props;
  const { portfolio, currency, today } = context;
  const { t } = context.i18n;
  const [chosenMonth, setChosenMonth] = useState(storedChange?.effectiveMonth);
  // A field that the user has not touched shows the terms of the chosen month.
  const [enteredTerms, updateTerms] = useDraft<Partial<TermsDraft>>(() => ({}));

  const [reinvestmentChoice, setReinvestmentChoice] = useState<boolean | null>(null);

  const secondMonth = addMonths(getMonth(plan.startDate), 1);
  const month =
    chosenMonth ?? getLaterDate(getDefaultMonth(plan, today, enteredTerms.dayOfMonth), secondMonth);
  const planWithoutLine = storedChange && removeChange(plan, storedChange.effectiveMonth);
  const { draft, editedPlan, errors } = validateChange(
    plan,
    { month, enteredTerms, storedChange },
    context,
  );
  const change = editedPlan?.changes.find(({ effectiveMonth }) => effectiveMonth === month);
  const needsChoice = addsDistributions(plan, draft.security, context);
  const reinvestsDistributions = needsChoice ? reinvestmentChoice : plan.reinvestsDistributions;
  const termsProps = { draft, errors, currency, onChange: updateTerms };

  return (
    <HistoryForm
      {...props}
      action="change"
      draft={{ month, ...draft }}
      editedPlan={
        editedPlan && reinvestsDistributions !== null
          ? { ...editedPlan, reinvestsDistributions }
          : undefined
      }
      formError={errors.form}
      planWithoutLine={planWithoutLine}
      security={draft.security}
    >
      <MonthField
        label={t('planHistory.fromMonth')}
        value={month}
        firstMonth={getMonth(plan.startDate)}
        error={errors.month}
        onChange={setChosenMonth}
      />
      <AmountAndDayFields {...termsProps} hasDay />
      <SecurityField
        startDate={getDateInMonth(month, draft.dayOfMonth)}
        portfolio={portfolio}
        value={draft.security}
        error={errors.security}
        onChange={(security) => updateTerms({ security })}
      />
      {needsChoice && (
        <ReinvestmentField value={reinvestmentChoice} onChange={setReinvestmentChoice} />
      )}
      <MoreOptions
        isInUse={draft.intervalMonths !== 1 || draft.fee.text !== '' || errors.fee !== undefined}
      >
        <IntervalField {...termsProps} />
        <FeeFields {...termsProps} />
      </MoreOptions>
      {editedPlan && change && (
        <Notice
          tone="neutral"
          icon="pencil-outline"
          title={describePlanChange(editedPlan, change, portfolio, context)}
          message={t(change.symbol ? 'planHistory.unitsStay' : 'planHistory.earlierPurchasesStay')}
        />
      )}
    </HistoryForm>
  );
}
