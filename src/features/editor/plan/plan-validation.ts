import { hasExcessiveFee, type Plan, type RecurringTerms } from '@/domain/plan/plan';
import type { Grandchild } from '@/domain/portfolio/portfolio';
import { getMonth } from '@/domain/util/iso-month';

import type { PlanDraft } from './plan-draft';
import { readTermsDraft, type TermsErrors } from './terms-draft';
import type { EditorContext } from '../hooks/use-editor-context';
import { checkFirstClose, getEarliestStartDate } from '../input/date-validation';
import { readNoteInput } from '../input/name-validation';

/** `remedy` is what would allow the date. */
export type StartDateError = { message: string; remedy?: 'birth_date' | 'opening_balance' };

export type PlanErrors = TermsErrors & {
  startDate?: StartDateError;
  endDate?: string;
  note?: string;
};

export type PlanTarget = { planId: string; grandchild: Grandchild; storedPlan?: Plan };

/** A stored start date stays valid as it ages. */
function checkStartDate(
  { startDate, security }: PlanDraft,
  { grandchild, storedPlan }: PlanTarget,
  context: EditorContext,
): StartDateError | undefined {
  const { t, formatDate, formatMonth } = context.i18n;
  const isNewDate = startDate !== storedPlan?.startDate;
  if (security && (isNewDate || security.symbol !== storedPlan.symbol)) {
    const message = checkFirstClose(security.symbol, startDate, context);
    if (message) return { message, remedy: 'opening_balance' };
  }
  if (!isNewDate) return undefined;

  const earliestDate = getEarliestStartDate(grandchild, context.today);
  if (startDate < earliestDate) {
    const values = { earliestDate: formatDate(earliestDate), name: grandchild.name };
    return grandchild.birthDate
      ? { message: t('planError.start_too_early', values) }
      : { message: t('planError.start_too_old', values), remedy: 'birth_date' };
  }
  const firstChange = storedPlan?.kind === 'monthly' ? storedPlan.changes[0] : undefined;
  const isLater = storedPlan && startDate > storedPlan.startDate;
  if (isLater && firstChange && firstChange.effectiveMonth <= getMonth(startDate))
    return {
      message: t('planError.start_after_change', {
        month: formatMonth(firstChange.effectiveMonth),
      }),
    };
  return undefined;
}

/** The changes and pauses of a stored plan stay as they are. */
function buildPlan(
  draft: PlanDraft,
  terms: RecurringTerms,
  note: string | null,
  { planId, storedPlan }: PlanTarget,
): Plan {
  const { kind, startDate, endDate, reinvestsDistributions } = draft;
  const { dayOfMonth, intervalMonths, ...purchaseTerms } = terms;
  const fields = { ...purchaseTerms, id: planId, startDate, note, reinvestsDistributions };
  if (kind === 'oneoff') return { ...(storedPlan?.kind === kind && storedPlan), ...fields, kind };
  const history = storedPlan?.kind === kind ? storedPlan : { changes: [], pauses: [] };
  return { ...history, ...fields, kind, dayOfMonth, intervalMonths, endDate };
}

/** `plan` is undefined while a field is invalid. */
export function validatePlanDraft(
  draft: PlanDraft,
  target: PlanTarget,
  context: EditorContext,
): { plan?: Plan; errors: PlanErrors } {
  const { t } = context.i18n;
  const { kind, startDate, endDate } = draft;
  const { terms, errors: termsErrors } = readTermsDraft(draft, context);
  const note = readNoteInput(draft.noteText, t);
  const plan = terms && note.ok ? buildPlan(draft, terms, note.value, target) : undefined;
  const endsBeforeStart = kind === 'monthly' && endDate !== null && endDate < startDate;

  const errors: PlanErrors = {
    ...termsErrors,
    fee: plan && hasExcessiveFee(plan) ? t('planError.fee_too_high') : termsErrors.fee,
    startDate: checkStartDate(draft, target, context),
    endDate: endsBeforeStart ? t('planError.end_before_start') : undefined,
    note: note.ok ? undefined : note.error,
  };
  return { plan: Object.values(errors).some(Boolean) ? undefined : plan, errors };
}
