import {
  getTermsInMonth,
  hasExcessiveFee,
  type PlanChange,
  type RecurringPlan,
  type RecurringTerms,
} from '@/domain/plan/plan';
import { addChange, removeChange } from '@/domain/plan/plan-edits';
import { findNextPurchase, getFirstOpenMonth, getPurchaseDate } from '@/domain/plan/schedule';
import { hasSameContent } from '@/domain/util/content';
import { getEarlierDate, type IsoDate } from '@/domain/util/iso-date';
import { addMonths, getDateInMonth, getMonth, type IsoMonth } from '@/domain/util/iso-month';
import { MAX_DATE } from '@/domain/util/limits';

import { readTermsDraft, type TermsDraft, type TermsErrors } from './terms-draft';
import type { EditorContext } from '../hooks/use-editor-context';
import { checkFirstClose } from '../input/date-validation';

/** Returns the month of the next purchase, or the following one if `newDayOfMonth` has passed in it. */
export function getDefaultMonth(
  plan: RecurringPlan,
  today: IsoDate,
  newDayOfMonth?: number,
): IsoMonth {
  const nextDate = findNextPurchase(plan, today)?.date;
  if (!nextDate)
    return getEarlierDate(getFirstOpenMonth(plan, today), getMonth(plan.endDate ?? MAX_DATE));
  const month = getMonth(nextDate);
  return newDayOfMonth && getDateInMonth(month, newDayOfMonth) <= today
    ? addMonths(month, 1)
    : month;
}

/** Returns the message for a month in which `plan` does not run. */
export function checkPlanMonth(
  { startDate, endDate }: RecurringPlan,
  month: IsoMonth,
  { i18n }: EditorContext,
): string | undefined {
  if (month < getMonth(startDate))
    return i18n.t('planError.month_before_start', { date: i18n.formatDate(startDate) });
  if (endDate && month > getMonth(endDate))
    return i18n.t('planError.month_after_end', { date: i18n.formatDate(endDate) });
  return undefined;
}

/** The ISIN belongs to the symbol, so it is set exactly when the symbol is. */
function selectNewTerms(
  { isin, ...terms }: RecurringTerms,
  previousTerms: RecurringTerms,
): Omit<PlanChange, 'effectiveMonth'> {
  const newTerms = Object.fromEntries(
    Object.entries(terms).filter(
      ([key, value]) => !hasSameContent(value, previousTerms[key as keyof typeof terms]),
    ),
  );
  return newTerms.symbol ? { ...newTerms, isin } : newTerms;
}

type ChangeResult = { editedPlan?: RecurringPlan; errors: TermsErrors & { month?: string } };

/** `draft` holds all terms of `effectiveMonth`. The change stores those that differ from the month before. */
export function validateChangeDraft(
  plan: RecurringPlan,
  effectiveMonth: IsoMonth,
  draft: TermsDraft,
  context: EditorContext,
): ChangeResult {
  const { t } = context.i18n;
  const { terms, errors } = readTermsDraft(draft, context);
  const monthError = checkPlanMonth(plan, effectiveMonth, context);
  if (!terms || monthError) return { errors: { ...errors, month: monthError } };

  const otherChangesPlan = removeChange(plan, effectiveMonth);
  const newTerms = selectNewTerms(terms, getTermsInMonth(otherChangesPlan, effectiveMonth));
  if (Object.keys(newTerms).length === 0) return { editedPlan: otherChangesPlan, errors };
  const editedPlan = addChange(otherChangesPlan, { ...newTerms, effectiveMonth });
  if (hasExcessiveFee(editedPlan)) return { errors: { fee: t('planError.fee_too_high') } };
  const month =
    newTerms.symbol &&
    checkFirstClose(newTerms.symbol, getPurchaseDate(editedPlan, effectiveMonth), context);
  return month ? { errors: { month } } : { editedPlan, errors };
}
