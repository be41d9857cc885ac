import { findCurrentAmountStep, findPauseOn } from '@/domain/plan/amount-changes';
import type { AmountChange, Plan } from '@/domain/plan/plan';
import {
  findNextPurchaseDate,
  getCurrentAmount,
  getCurrentAmountDate,
  hasEnded,
} from '@/domain/plan/schedule';
import type { IsoDate } from '@/domain/util/iso-date';

import type { Localization } from './i18n/localization';

export type PlanTextContext = { currency: string; today: IsoDate; i18n: Localization };

/** "€50 a month", "€300 once" */
export function describeAmount(plan: Plan, { currency, today, i18n }: PlanTextContext): string {
  const amount = i18n.formatShortMoney(getCurrentAmount(plan, today), currency);
  return i18n.t(plan.kind === 'oneoff' ? 'plan.once' : `planAmount.${plan.intervalMonths}`, {
    amount,
  });
}

/** "since March 2025, before that €25" */
export function describePreviousAmount(
  plan: Plan,
  { currency, today, i18n }: PlanTextContext,
): string | undefined {
  const step = findCurrentAmountStep(plan, today);
  if (!step) return undefined;
  return i18n.t(step.effectiveDate > today ? 'plan.amountFrom' : 'plan.amountSince', {
    month: i18n.formatDate(step.effectiveDate, 'monthYear'),
    amount: i18n.formatShortMoney(step.previousAmountCents, currency),
  });
}

/** "€50 from 15 March 2025", "Paused from 1 May 2026" */
export function describeAmountChange(
  change: AmountChange,
  { currency, i18n }: PlanTextContext,
): string {
  return i18n.t(change.amountCents === 0 ? 'plan.pausedFrom' : 'plan.changedFrom', {
    date: i18n.formatDate(change.effectiveDate),
    amount: i18n.formatShortMoney(change.amountCents, currency),
  });
}

/** "Started on 1 March 2022", "On 12 May 2026" */
export function describeStart(plan: Plan, { today, i18n }: PlanTextContext): string {
  const date = i18n.formatDate(plan.startDate);
  const isFuture = plan.startDate > today;
  if (plan.kind === 'oneoff') return i18n.t(isFuture ? 'plan.plannedFor' : 'plan.on', { date });
  return i18n.t(isFuture ? 'plan.startsOn' : 'plan.startedOn', { date });
}

export function describeNextPurchase(
  plans: Plan[],
  { today, i18n }: PlanTextContext,
): string | undefined {
  const date = findNextPurchaseDate(plans, today);
  if (!date) return undefined;
  return i18n.t('plan.nextPurchase', {
    date: i18n.formatNearDate(date, today),
  });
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

export function describeEnd(plan: Plan, { today, i18n }: PlanTextContext): string | undefined {
  if (plan.endDate === null) return undefined;
  return i18n.t(hasEnded(plan, today) ? 'plan.endedOn' : 'plan.endsOn', {
    date: i18n.formatDate(plan.endDate),
  });
}

/** Describes a running pause, the next amount change and the end, as far as they exist. */
export function listStatusLines(plan: Plan, context: PlanTextContext): (string | undefined)[] {
  const { today, i18n } = context;
  if (hasEnded(plan, today)) return [describeEnd(plan, context)];

  const currentAmountDate = getCurrentAmountDate(plan, today);
  const pause = findPauseOn(plan, today);
  const upcomingChange = plan.amountChanges.find(
    ({ effectiveDate, amountCents }) =>
      effectiveDate > (amountCents === 0 ? today : currentAmountDate),
  );
  return [
    pause
      ? i18n.t('plan.pausedSince', {
          month: i18n.formatDate(pause.effectiveDate, 'monthYear'),
        })
      : undefined,
    upcomingChange && describeAmountChange(upcomingChange, context),
    describeEnd(plan, context),
  ];
}
