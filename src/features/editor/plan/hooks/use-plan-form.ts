import { useState } from 'react';

import type { AmountChange, Plan } from '@/domain/plan/plan';
import { getCurrentAmount } from '@/domain/plan/schedule';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { MAX_AMOUNT_CENTS, MAX_NOTE_LENGTH, MIN_AMOUNT_CENTS } from '@/domain/util/limits';
import { getEarliestStartDate } from '@/domain/valuation/market-data';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';
import { useMarketData, useToday } from '@/store/hooks/store-hooks';

import { formatAmountInput } from '../../input/amount-input';
import type { PlanDraft } from '../plan-draft';
import {
  validatePlanDraft,
  validateStartDate,
  type PlanError,
  type PlanErrors,
  type ValidatedDraft,
} from '../plan-validation';

export type PlanForm = {
  draft: PlanDraft;
  isDirty: boolean;
  /** Null while a field is invalid. */
  validated: ValidatedDraft | null;
  /** The id of a new plan, or of the successor of the stored one. It makes saving idempotent. */
  newPlanId: string;
  errors: PlanErrors;
  updateDraft: (changes: Partial<PlanDraft>) => void;
  setAmountChanges: (amountChanges: AmountChange[]) => void;
  /** An empty or half-typed field shows its message only after this. */
  revealErrors: (...fields: (keyof PlanErrors)[]) => void;
  getErrorMessage: (field: keyof PlanErrors) => string | undefined;
  getStartDateMessage: (plan: Plan) => string | undefined;
};

export function usePlanForm(
  { currency }: Portfolio,
  initialDraft: PlanDraft,
  storedPlan: Plan | undefined,
): PlanForm {
  const { t, decimalSeparator, formatDate, formatShortMoney } = useI18n();
  const today = useToday();
  const { priceHistories } = useMarketData();
  const [newPlanId] = useState(useServices().crypto.createUuid);
  const [draft, setDraft] = useState(initialDraft);
  const [revealedFields, setRevealedFields] = useState<(keyof PlanErrors)[]>([
    'startDate',
    'endDate',
    'note',
  ]);

  const firstCloseDate = draft.fund
    ? priceHistories[draft.fund.symbol]?.points[0]?.date
    : undefined;
  const context = {
    planId: storedPlan?.id ?? newPlanId,
    storedPlan,
    today,
    currency,
    decimalSeparator,
    firstCloseDate,
  };
  const result = validatePlanDraft(draft, context);
  const errors = result.ok ? {} : result.error;

  function updateDraft(changes: Partial<PlanDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function formatCurrentAmount(amountChanges: AmountChange[]): string {
    return storedPlan
      ? formatAmountInput(
          getCurrentAmount({ ...storedPlan, amountChanges }, today),
          decimalSeparator,
        )
      : '';
  }

  function describeError(error: PlanError | undefined): string | undefined {
    if (!error) return undefined;
    return t(`planError.${error}`, {
      currency,
      min: formatShortMoney(MIN_AMOUNT_CENTS, currency),
      max: formatShortMoney(MAX_AMOUNT_CENTS, currency),
      earliestDate: formatDate(getEarliestStartDate(today)),
      firstCloseDate: formatDate(firstCloseDate ?? today),
      limit: MAX_NOTE_LENGTH,
    });
  }

  return {
    draft,
    isDirty: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    validated: result.ok ? result.value : null,
    newPlanId,
    errors,
    updateDraft,
    setAmountChanges: (amountChanges) => {
      // An untouched amount field follows the list. A typed amount is kept.
      const isUntouched = draft.amountText === formatCurrentAmount(draft.amountChanges);
      updateDraft({
        amountChanges,
        amountText: isUntouched ? formatCurrentAmount(amountChanges) : draft.amountText,
      });
    },
    revealErrors: (...fields) => setRevealedFields((current) => [...current, ...fields]),
    getErrorMessage: (field) =>
      revealedFields.includes(field) ? describeError(errors[field]) : undefined,
    getStartDateMessage: (plan) => describeError(validateStartDate(plan, context)),
  };
}
