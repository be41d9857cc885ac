import {
  hasExcessiveFee,
  MAX_DAY_OF_MONTH,
  type Plan,
  type RecurringTerms,
} from '@/domain/plan/plan';
import type { Grandchild } from '@/domain/portfolio/portfolio';
import type { IsoDate } from '@/domain/util/iso-date';
import { getDateInMonth, getMonth } from '@/domain/util/iso-month';

import {
  getDayOfMonth,
  getFrequency,
  getStartDate,
  isDayMoved,
  startsBeforeBirth,
  type PlanDraft,
} from './plan-draft';
import { needsReinvestmentChoice } from './reinvestment-choice';
import { readTermsDraft, type TermsErrors } from './terms-draft';
import type { EditorContext } from '../hooks/use-editor-context';
import { checkFirstClose, getEarliestStartDate } from '../input/date-validation';
import { readNoteInput } from '../input/name-validation';

/** `remedy` is what would allow the date. */
export type StartDateError = { message: string; remedy?: 'birth_date' | 'opening_balance' };

type PlanErrors = TermsErrors & {
  startDate?: StartDateError;
  endDate?: string;
  note?: string;
};

export type PlanTarget = { planId: string; grandchild: Grandchild; storedPlan?: Plan };

/** A stored start date stays valid as it ages. */
function checkStartDate(
  draft: PlanDraft,
  { grandchild, storedPlan }: PlanTarget,
  context: EditorContext,
): StartDateError | undefined {
  const { t, formatDate, formatMonth } = context.i18n;
  const { startDate, security } = draft;
  if (startsBeforeBirth(draft, grandchild))
    return { message: t('planError.start_before_birth', { name: grandchild.name }) };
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

/** A start moves back to the 28th, unless that puts it before the birth or a transaction of its position. */
function getStoredStartDate(
  draft: PlanDraft,
  sharedDraft: PlanDraft,
  grandchild: Grandchild,
): IsoDate {
  const { startDate, security } = draft;
  const movedDate = getDateInMonth(getMonth(startDate), MAX_DAY_OF_MONTH);
  const startsAtBirth =
    getFrequency(draft) === 'monthly' && startsBeforeBirth(sharedDraft, grandchild);
  const crossesTransaction = grandchild.transactions.some(
    ({ symbol, date }) => symbol === security?.symbol && date >= movedDate && date < startDate,
  );
  return isDayMoved(draft) && !startsAtBirth && !crossesTransaction ? movedDate : startDate;
}

/** The changes and pauses of a stored plan stay as they are. */
function buildPlan(
  draft: PlanDraft,
  terms: RecurringTerms,
  note: string | null,
  { planId, storedPlan }: PlanTarget,
): Plan {
  const { kind, startDate, endDate } = draft;
  const { dayOfMonth, intervalMonths, ...purchaseTerms } = terms;
  const fields = {
    ...purchaseTerms,
    id: planId,
    startDate,
    note,
    reinvestsDistributions: draft.reinvestsDistributions ?? false,
  };
  if (kind === 'oneoff') return { ...(storedPlan?.kind === kind && storedPlan), ...fields, kind };
  const history = storedPlan?.kind === kind ? storedPlan : { changes: [], pauses: [] };
  return { ...history, ...fields, kind, dayOfMonth, intervalMonths, endDate };
}

/** `plan` is undefined while a field is invalid. */
export type PlanResult = { grandchild: Grandchild; plan?: Plan; errors: PlanErrors };

export function validatePlanDraft(
  sharedDraft: PlanDraft,
  target: PlanTarget,
  context: EditorContext,
): PlanResult {
  const { t } = context.i18n;
  const { grandchild, storedPlan } = target;
  const startDate = getStartDate(sharedDraft, grandchild, context.today);
  const draft = { ...sharedDraft, startDate: startDate ?? sharedDraft.startDate };
  const dayOfMonth = getDayOfMonth(draft.occasion === 'birthday' ? draft : sharedDraft);
  const { terms, errors: termsErrors } = readTermsDraft({ ...draft, dayOfMonth }, context);
  const firstDate = getStoredStartDate(draft, sharedDraft, grandchild);
  const note = readNoteInput(draft.noteText, t);
  const plan =
    terms && note.ok
      ? buildPlan({ ...draft, startDate: firstDate }, terms, note.value, target)
      : undefined;
  const endsBeforeStart =
    draft.kind === 'monthly' && draft.endDate !== null && draft.endDate < draft.startDate;

  const errors: PlanErrors = {
    ...termsErrors,
    fee: plan && hasExcessiveFee(plan) ? t('planError.fee_too_high') : termsErrors.fee,
    startDate: startDate
      ? checkStartDate(draft, target, context)
      : { message: t('planError.birthday_missing'), remedy: 'birth_date' },
    endDate: endsBeforeStart ? t('planError.end_before_start') : undefined,
    note: note.ok ? undefined : note.error,
  };
  const lacksChoice =
    draft.reinvestsDistributions === null &&
    needsReinvestmentChoice(draft.security, storedPlan, context);
  return {
    grandchild,
    plan: lacksChoice || Object.values(errors).some(Boolean) ? undefined : plan,
    errors,
  };
}
