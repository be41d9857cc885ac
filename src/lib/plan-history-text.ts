import {
  getTermsInMonth,
  type Fee,
  type Pause,
  type PlanChange,
  type RecurringPlan,
} from '@/domain/plan/plan';
import { getShortSecurityName, type SecurityNames } from '@/domain/portfolio/portfolio';
import { addMonths } from '@/domain/util/iso-month';

import type { PlanTextContext } from './plan-text';

export function describeFee(fee: Fee | null, { currency, i18n }: PlanTextContext): string {
  if (fee === null) return i18n.t('planTerm.noFee');
  const size =
    fee.kind === 'flat'
      ? i18n.formatShortMoney(fee.amountCents, currency)
      : i18n.formatBasisPoints(fee.basisPoints);
  return i18n.t('planTerm.fee', { size });
}

export function getAmountStep(
  plan: RecurringPlan,
  { effectiveMonth, amountCents }: PlanChange,
): 'raised' | 'lowered' | 'unchanged' {
  const previousCents = getTermsInMonth(plan, addMonths(effectiveMonth, -1)).amountCents;
  if (!amountCents || amountCents === previousCents) return 'unchanged';
  return amountCents > previousCents ? 'raised' : 'lowered';
}

/** One phrase for each term that `change` sets, such as "Raised to €75". */
export function listChangedTerms(
  plan: RecurringPlan,
  change: PlanChange,
  names: SecurityNames,
  context: PlanTextContext,
): string[] {
  const { t, formatShortMoney } = context.i18n;
  const { amountCents, symbol, dayOfMonth, intervalMonths, fee } = change;
  return [
    amountCents &&
      t(`planTerm.${getAmountStep(plan, change)}`, {
        amount: formatShortMoney(amountCents, context.currency),
      }),
    symbol && t('planTerm.fund', { name: getShortSecurityName(names, symbol) }),
    intervalMonths && t(`newInterval.${intervalMonths}`),
    dayOfMonth && t('planTerm.day', { day: dayOfMonth }),
    fee !== undefined && describeFee(fee, context),
  ].filter((phrase) => typeof phrase === 'string');
}

/** "From March 2025: Raised to €75. Moved to day 1." */
export function describePlanChange(
  plan: RecurringPlan,
  change: PlanChange,
  names: SecurityNames,
  context: PlanTextContext,
): string {
  const { t, formatMonth } = context.i18n;
  const terms = listChangedTerms(plan, change, names, context).join('. ');
  return t('planTerm.sentence', { month: formatMonth(change.effectiveMonth), terms });
}

/** "June to August 2023" */
export function describePausePeriod(
  { firstMonth, lastMonth }: Pause,
  { i18n }: PlanTextContext,
): string {
  const { t, formatDate, formatMonth } = i18n;
  if (lastMonth === null) return t('planHistory.openPeriod', { month: formatMonth(firstMonth) });
  if (lastMonth === firstMonth) return formatMonth(firstMonth);
  const isSameYear = firstMonth.slice(0, 4) === lastMonth.slice(0, 4);
  const first = isSameYear ? formatDate(`${firstMonth}-01`, 'month') : formatMonth(firstMonth);
  return t('planHistory.period', { first, last: formatMonth(lastMonth) });
}
