import { noteSchema, type Plan } from '@/domain/plan/plan';
import { correctPlan, needsEffectiveDate, type PlanEdit } from '@/domain/plan/plan-edits';
import { getCurrentAmount } from '@/domain/plan/schedule';
import type { IsoDate } from '@/domain/util/iso-date';
import type { Result } from '@/domain/util/result';
import { sanitizeLine } from '@/domain/util/text';
import { getEarliestStartDate } from '@/domain/valuation/market-data';
import { isTooEarlyToPrice } from '@/domain/valuation/quotes';

import type { Fund, PlanDraft } from './plan-draft';
import { parseAmountInput, type AmountContext, type AmountError } from '../input/amount-input';

type StartDateError = 'start_too_old' | 'start_before_first_close';

export type PlanErrors = {
  fund?: 'fund_missing';
  amount?: AmountError;
  startDate?: StartDateError;
  endDate?: 'end_before_start';
  note?: 'note_too_long';
};

export type PlanError = NonNullable<PlanErrors[keyof PlanErrors]>;

export type ValidationContext = AmountContext & {
  planId: string;
  storedPlan: Plan | undefined;
  today: IsoDate;
  /** Of the draft's fund; undefined while its prices are not cached. */
  firstCloseDate: IsoDate | undefined;
};

export type ValidatedDraft = {
  /** The draft applied from the start. */
  plan: Plan;
  /** Set when `plan` would rewrite past purchases, so the user must choose an effective date. */
  undatedEdit: PlanEdit | null;
};

/** A stored start date stays valid as it ages. */
export function validateStartDate(
  { startDate, symbol }: { startDate: IsoDate; symbol: string | undefined },
  { storedPlan, today, firstCloseDate }: ValidationContext,
): StartDateError | undefined {
  const isNewDate = startDate !== storedPlan?.startDate;
  const isNewFund = symbol !== storedPlan?.symbol;
  if ((isNewDate || isNewFund) && firstCloseDate && isTooEarlyToPrice(startDate, firstCloseDate)) {
    // A lookup covers ten years, so an earlier first close is only the start of the download.
    if (firstCloseDate > getEarliestStartDate(today)) return 'start_before_first_close';
  }
  return isNewDate && startDate < getEarliestStartDate(today) ? 'start_too_old' : undefined;
}

function buildPlan(draft: PlanDraft, fund: Fund, amountCents: number, id: string): Plan {
  const isRecurring = draft.kind === 'monthly';
  return {
    id,
    symbol: fund.symbol,
    isin: fund.isin,
    kind: draft.kind,
    amountCents,
    dayOfMonth: isRecurring ? draft.dayOfMonth : null,
    startDate: draft.startDate,
    endDate: isRecurring ? draft.endDate : null,
    intervalMonths: isRecurring ? draft.intervalMonths : 1,
    amountChanges: isRecurring ? draft.amountChanges : [],
    note: sanitizeLine(draft.noteText) || null,
    reinvestsDistributions: draft.reinvestsDistributions,
  };
}

function compareWithStoredPlan(
  plan: Plan,
  { storedPlan, today }: ValidationContext,
): ValidatedDraft {
  if (storedPlan?.kind !== 'monthly' || plan.kind !== 'monthly') return { plan, undatedEdit: null };
  const displayedCents = getCurrentAmount(
    { ...storedPlan, amountChanges: plan.amountChanges },
    today,
  );
  const edit: PlanEdit = {
    storedPlan,
    today,
    editedPlan: { ...plan, amountCents: storedPlan.amountCents },
    newAmountCents: plan.amountCents === displayedCents ? null : plan.amountCents,
  };
  return { plan: correctPlan(edit), undatedEdit: needsEffectiveDate(edit) ? edit : null };
}

export function validatePlanDraft(
  draft: PlanDraft,
  context: ValidationContext,
): Result<ValidatedDraft, PlanErrors> {
  const { fund, kind, startDate, endDate } = draft;
  const amount = parseAmountInput(draft.amountText, context);
  const note = sanitizeLine(draft.noteText);
  const validated =
    fund && amount.ok
      ? compareWithStoredPlan(buildPlan(draft, fund, amount.value, context.planId), context)
      : null;
  // A new fund that takes over later is checked against the effective date instead.
  const symbolAtStart = validated?.undatedEdit?.storedPlan.symbol ?? fund?.symbol;

  const errors: PlanErrors = {
    fund: fund ? undefined : 'fund_missing',
    amount: amount.ok ? undefined : amount.error,
    startDate: validateStartDate({ startDate, symbol: symbolAtStart }, context),
    endDate:
      kind === 'monthly' && endDate !== null && endDate < startDate
        ? 'end_before_start'
        : undefined,
    note: note === '' || noteSchema.safeParse(note).success ? undefined : 'note_too_long',
  };
  return validated && !Object.values(errors).some(Boolean)
    ? { ok: true, value: validated }
    : { ok: false, error: errors };
}
