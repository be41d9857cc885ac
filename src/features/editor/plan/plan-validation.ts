import {
  hasExcessiveFee,
  listPlanSecurities,
  MAX_DAY_OF_MONTH,
  type Plan,
  type RecurringTerms,
} from '@/domain/plan/plan';
import type { Grandchild } from '@/domain/portfolio/portfolio';
import { isOpeningBalance } from '@/domain/portfolio/transaction';
import { isDistributing } from '@/domain/security/distribution-policy';
import { getDateInMonth, getMonth } from '@/domain/util/iso-month';

import { getDayOfMonth, getStartDate, startsBeforeBirth, type PlanDraft } from './plan-draft';
import { readTermsDraft, type TermsErrors } from './terms-draft';
import { getChosenSecurity, type ChosenSecurity } from '../fund-search/chosen-security';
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

  const openingBalance = grandchild.transactions
    .filter(isOpeningBalance)
    .find(({ symbol, date }) => symbol === security?.symbol && date >= startDate);
  if (openingBalance && (!storedPlan || storedPlan.startDate > openingBalance.date))
    return {
      message: t('planError.start_in_opening_balance', { date: formatDate(openingBalance.date) }),
    };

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

function hasDistributions(
  securities: (ChosenSecurity | null)[],
  { marketData }: EditorContext,
): boolean {
  return securities.some(
    (security) => security && isDistributing(security, marketData.priceHistories[security.symbol]),
  );
}

function listChosenSecurities(plan: Plan, { portfolio }: EditorContext): ChosenSecurity[] {
  return listPlanSecurities(plan).map((id) => getChosenSecurity(portfolio, id));
}

/** True when the first security or a later one of `storedPlan` distributes. */
export function needsReinvestmentChoice(
  security: ChosenSecurity | null,
  storedPlan: Plan | undefined,
  context: EditorContext,
): boolean {
  const laterSecurities = storedPlan ? listChosenSecurities(storedPlan, context).slice(1) : [];
  return hasDistributions([security, ...laterSecurities], context);
}

/** True when `security` distributes and no security of `plan` has done so. */
export function addsDistributions(
  plan: Plan,
  security: ChosenSecurity | null,
  context: EditorContext,
): boolean {
  return (
    hasDistributions([security], context) &&
    !hasDistributions(listChosenSecurities(plan, context), context)
  );
}

/** The changes and pauses of a stored plan stay as they are. */
function buildPlan(
  draft: PlanDraft,
  terms: RecurringTerms,
  note: string | null,
  { planId, storedPlan }: PlanTarget,
): Plan {
  const { kind, endDate } = draft;
  const { dayOfMonth, intervalMonths, ...purchaseTerms } = terms;
  // A date after the 28th moves back to that day, so that its purchase stays in its month.
  const isDayMoved = draft.dayOfMonth === null && dayOfMonth === MAX_DAY_OF_MONTH;
  const startDate = isDayMoved
    ? getDateInMonth(getMonth(draft.startDate), dayOfMonth)
    : draft.startDate;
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
  const { terms, errors: termsErrors } = readTermsDraft(
    { ...draft, dayOfMonth: getDayOfMonth(draft.occasion === 'birthday' ? draft : sharedDraft) },
    context,
  );
  const note = readNoteInput(draft.noteText, t);
  const plan = terms && note.ok ? buildPlan(draft, terms, note.value, target) : undefined;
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
