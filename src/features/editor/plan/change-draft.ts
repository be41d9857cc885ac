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

import { createTermsDraft, readTermsDraft, type TermsDraft, type TermsErrors } from './terms-draft';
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

const TERM_KEYS = {
  security: 'symbol',
  amountText: 'amountCents',
  fee: 'fee',
  dayOfMonth: 'dayOfMonth',
  intervalMonths: 'intervalMonths',
} as const;

/**
 * Returns the terms that differ from the month before. If none does, the entered ones count: the
 * same interval can count from a new month, and the same amount can end an earlier, temporary raise.
 */
function selectStatedTerms(
  terms: RecurringTerms,
  previousTerms: RecurringTerms,
  enteredKeys: string[],
): Omit<PlanChange, 'effectiveMonth'> {
  const allKeys = Object.values(TERM_KEYS);
  const differingKeys = allKeys.filter((key) => !hasSameContent(terms[key], previousTerms[key]));
  const keys =
    differingKeys.length > 0 ? differingKeys : allKeys.filter((key) => enteredKeys.includes(key));
  const statedTerms = Object.fromEntries(keys.map((key) => [key, terms[key]]));
  return keys.includes('symbol') ? { ...statedTerms, isin: terms.isin } : statedTerms;
}

type ChangeResult = {
  /** The entered terms, and those of the chosen month for every field that is untouched. */
  draft: TermsDraft;
  editedPlan?: RecurringPlan;
  errors: TermsErrors & { month?: string; form?: string };
};

type ChangeInput = {
  month: IsoMonth;
  enteredTerms: Partial<TermsDraft>;
  storedChange?: PlanChange;
};

function checkChangeMonth(
  plan: RecurringPlan,
  { month, storedChange }: ChangeInput,
  context: EditorContext,
): string | undefined {
  if (month === storedChange?.effectiveMonth) return undefined;
  if (month === getMonth(plan.startDate)) return context.i18n.t('planError.change_in_first_month');
  if (storedChange && plan.changes.some(({ effectiveMonth }) => effectiveMonth === month))
    return context.i18n.t('planError.month_taken');
  return checkPlanMonth(plan, month, context);
}

export function validateChange(
  plan: RecurringPlan,
  input: ChangeInput,
  context: EditorContext,
): ChangeResult {
  const { t } = context.i18n;
  const { month, enteredTerms } = input;
  const previousChange =
    input.storedChange ?? plan.changes.find(({ effectiveMonth }) => effectiveMonth === month);
  const basePlan = removeChange(plan, previousChange?.effectiveMonth ?? month);
  const previousTerms = getTermsInMonth(basePlan, month);
  const draft = {
    ...createTermsDraft({ ...previousTerms, ...previousChange }, context),
    ...enteredTerms,
  };
  const { terms, errors } = readTermsDraft(draft, context);
  const monthError = checkChangeMonth(plan, input, context);
  if (!terms || monthError) return { draft, errors: { ...errors, month: monthError } };

  const enteredKeys = Object.entries(TERM_KEYS).flatMap(([field, key]) =>
    field in enteredTerms ? key : [],
  );
  const statedTerms = selectStatedTerms(terms, previousTerms, [
    ...enteredKeys,
    ...Object.keys(previousChange ?? {}),
  ]);
  if (Object.keys(statedTerms).length === 0)
    return { draft, errors: { form: t('planError.nothing_changed') } };
  const editedPlan = addChange(basePlan, { ...statedTerms, effectiveMonth: month });
  if (hasExcessiveFee(editedPlan)) return { draft, errors: { fee: t('planError.fee_too_high') } };
  const priceError =
    statedTerms.symbol &&
    checkFirstClose(statedTerms.symbol, getPurchaseDate(editedPlan, month), context);
  return priceError ? { draft, errors: { month: priceError } } : { draft, editedPlan, errors };
}
