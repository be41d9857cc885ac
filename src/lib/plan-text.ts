import { findPauseInMonth, type Plan, type RecurringPlan } from '@/domain/plan/plan';
import {
  findNextPurchase,
  findNextPurchaseDate,
  getCurrentTerms,
  getFirstOpenMonth,
  hasEnded,
} from '@/domain/plan/schedule';
import type { IsoDate } from '@/domain/util/iso-date';

import type { Localization } from './i18n/localization';

export type PlanTextContext = { currency: string; today: IsoDate; i18n: Localization };

/** "€50 a month", "€300 once" */
export function describeAmount(plan: Plan, { currency, today, i18n }: PlanTextContext): string {
  const { t, formatShortMoney } = i18n;
  if (plan.kind === 'oneoff')
    return t('plan.once', { amount: formatShortMoney(plan.amountCents, currency) });
  const { amountCents, intervalMonths } = getCurrentTerms(plan, today);
  return t(`planAmount.${intervalMonths}`, { amount: formatShortMoney(amountCents, currency) });
}

/** "Since March 2022", "12 May 2026" */
export function describeStart({ kind, startDate }: Plan, { today, i18n }: PlanTextContext): string {
  const { t, formatDate, formatMonth } = i18n;
  if (startDate > today)
    return t(kind === 'oneoff' ? 'plan.plannedFor' : 'plan.startsOn', {
      date: formatDate(startDate),
    });
  return kind === 'oneoff'
    ? formatDate(startDate)
    : t('plan.since', { month: formatMonth(startDate) });
}

export function describeEnd(
  plan: RecurringPlan,
  { today, i18n }: PlanTextContext,
): string | undefined {
  if (plan.endDate === null) return undefined;
  return i18n.t(hasEnded(plan, today) ? 'plan.endedOn' : 'plan.endsOn', {
    date: i18n.formatDate(plan.endDate),
  });
}

/** Returns undefined unless `plan` has ended, or its next purchase day is in a pause. */
export function describeInactivity(plan: Plan, context: PlanTextContext): string | undefined {
  const { today, i18n } = context;
  if (plan.kind === 'oneoff') return undefined;
  if (hasEnded(plan, today)) return describeEnd(plan, context);
  const pause = findPauseInMonth(plan, getFirstOpenMonth(plan, today));
  if (!pause) return undefined;
  return pause.lastMonth
    ? i18n.t('plan.pausedUntil', { month: i18n.formatMonth(pause.lastMonth) })
    : i18n.t('planHistory.paused');
}

/** "Next on 1 February", or the reason why there is no next purchase. */
export function describeOutlook(plan: Plan, context: PlanTextContext): string {
  const { today, i18n } = context;
  if (plan.kind === 'oneoff') return describeStart(plan, context);
  const inactivity = describeInactivity(plan, context);
  if (inactivity) return inactivity;
  const nextDate = findNextPurchase(plan, today)?.date;
  if (nextDate) return i18n.t('plan.nextOn', { date: i18n.formatNearDate(nextDate, today) });
  return describeEnd(plan, context) ?? i18n.t('planHistory.paused');
}

export function describeNextPurchase(
  plans: Plan[],
  { today, i18n }: PlanTextContext,
): string | undefined {
  const date = findNextPurchaseDate(plans, today);
  return date && i18n.t('plan.nextPurchase', { date: i18n.formatNearDate(date, today) });
}

/** Explains why `plans` have no executed purchase yet. */
export function describeFirstPurchase(
  plans: Plan[],
  pendingCount: number,
  { today, i18n }: PlanTextContext,
): string {
  if (pendingCount > 0) return i18n.t('empty.firstPurchasePending');
  const date = findNextPurchaseDate(plans, today);
  return date
    ? i18n.t('empty.firstPurchaseOn', { date: i18n.formatDate(date) })
    : i18n.t('empty.nothingScheduled');
}
