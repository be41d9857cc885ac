import {
  getTermsInMonth,
  type Plan,
  type PurchaseTerms,
  type RecurringPlan,
  type RecurringTerms,
} from './plan';
import { addCalendarDays, getEarlierDate, type IsoDate } from '../util/iso-date';
import {
  fromMonthIndex,
  getDateAtMonthIndex,
  getDateInMonth,
  getMonth,
  toMonthIndex,
  type IsoMonth,
} from '../util/iso-month';
import { MIN_DATE } from '../util/limits';

const MAX_INTERVAL_MONTHS = 12;
const DAY_BEFORE_MIN_DATE = addCalendarDays(MIN_DATE, -1);

export type ScheduledPurchase = { date: IsoDate; terms: PurchaseTerms };

/** Returns the day on which `plan` buys in `month`, if it buys in that month at all. */
export function getPurchaseDate(plan: RecurringPlan, month: IsoMonth): IsoDate {
  return getDateInMonth(month, getTermsInMonth(plan, month).dayOfMonth);
}

/** Returns the index of the month from which the interval that applies in `month` counts. */
function getAnchorIndex(plan: RecurringPlan, month: IsoMonth): number {
  const intervalChange = plan.changes
    .filter((change) => change.intervalMonths && change.effectiveMonth <= month)
    .at(-1);
  if (intervalChange) return toMonthIndex(intervalChange.effectiveMonth);
  const hasDayPassed = getPurchaseDate(plan, getMonth(plan.startDate)) < plan.startDate;
  return toMonthIndex(plan.startDate) + (hasDayPassed ? 1 : 0);
}

/** Returns the indexes of the paused months up to `lastIndex`. */
function getPausedMonthIndexes({ pauses }: RecurringPlan, lastIndex: number): Set<number> {
  const monthIndexes = new Set<number>();
  for (const { firstMonth, lastMonth } of pauses) {
    const endIndex = lastMonth ? Math.min(toMonthIndex(lastMonth), lastIndex) : lastIndex;
    for (let index = toMonthIndex(firstMonth); index <= endIndex; index += 1)
      monthIndexes.add(index);
  }
  return monthIndexes;
}

/** Walks the calendar months, so no month can have two purchases. */
function listRecurringPurchases(
  plan: RecurringPlan,
  untilDate: IsoDate,
  afterDate: IsoDate,
): ScheduledPurchase[] {
  const lastDate = getEarlierDate(plan.endDate ?? untilDate, untilDate);
  const firstIndex = Math.max(toMonthIndex(plan.startDate), toMonthIndex(afterDate));
  const lastIndex = toMonthIndex(lastDate);
  const firstMonth = fromMonthIndex(firstIndex);
  const changes = new Map(
    plan.changes.map((change) => [toMonthIndex(change.effectiveMonth), change]),
  );
  const pausedIndexes = getPausedMonthIndexes(plan, lastIndex);
  let terms = getTermsInMonth(plan, firstMonth);
  let anchorIndex = getAnchorIndex(plan, firstMonth);

  const purchases: ScheduledPurchase[] = [];
  for (let monthIndex = firstIndex; monthIndex <= lastIndex; monthIndex += 1) {
    const change = changes.get(monthIndex);
    if (change) {
      terms = { ...terms, ...change };
      if (change.intervalMonths) anchorIndex = monthIndex;
    }
    if ((monthIndex - anchorIndex) % terms.intervalMonths !== 0 || pausedIndexes.has(monthIndex))
      continue;
    const date = getDateAtMonthIndex(monthIndex, terms.dayOfMonth);
    const isInnerMonth = monthIndex > firstIndex && monthIndex < lastIndex;
    if (isInnerMonth || (date >= plan.startDate && date > afterDate && date <= lastDate))
      purchases.push({ date, terms });
  }
  return purchases;
}

/** Lists the purchases after `afterDate`, up to and including `untilDate`. */
export function listScheduledPurchases(
  plan: Plan,
  untilDate: IsoDate,
  afterDate: IsoDate = DAY_BEFORE_MIN_DATE,
): ScheduledPurchase[] {
  if (plan.kind === 'monthly') return listRecurringPurchases(plan, untilDate, afterDate);
  return plan.startDate > afterDate && plan.startDate <= untilDate
    ? [{ date: plan.startDate, terms: plan }]
    : [];
}

/** After this date a plan only repeats itself, so a search for a purchase can end there. */
function getSearchEndDate(plan: Plan, date: IsoDate): IsoDate {
  const { changes, pauses } = plan.kind === 'monthly' ? plan : { changes: [], pauses: [] };
  const lastEvents = [
    date,
    plan.startDate,
    changes.at(-1)?.effectiveMonth,
    pauses.at(-1)?.lastMonth ?? pauses.at(-1)?.firstMonth,
  ];
  const lastIndex = Math.max(...lastEvents.map((event) => toMonthIndex(event ?? date)));
  return getDateAtMonthIndex(lastIndex + MAX_INTERVAL_MONTHS + 1, 1);
}

/** Lists the purchases after `date`, at least until the last change of `plan` has taken effect. */
export function listUpcomingPurchases(plan: Plan, date: IsoDate): ScheduledPurchase[] {
  return listScheduledPurchases(plan, getSearchEndDate(plan, date), date);
}

export function findNextPurchase(plan: Plan, date: IsoDate): ScheduledPurchase | undefined {
  return listUpcomingPurchases(plan, date)[0];
}

export function findNextPurchaseDate(plans: readonly Plan[], date: IsoDate): IsoDate | undefined {
  return plans.flatMap((plan) => findNextPurchase(plan, date)?.date ?? []).sort()[0];
}

/** Returns the first month whose purchase day is after `date`. */
export function getFirstOpenMonth(plan: RecurringPlan, date: IsoDate): IsoMonth {
  const hasDayPassed = getPurchaseDate(plan, getMonth(date)) <= date;
  return fromMonthIndex(toMonthIndex(date) + (hasDayPassed ? 1 : 0));
}

export function hasEnded({ endDate }: RecurringPlan, today: IsoDate): boolean {
  return endDate !== null && endDate <= today;
}

/** Returns the terms of the next purchase, or the latest terms of a paused or ended plan. */
export function getCurrentTerms(plan: RecurringPlan, today: IsoDate): RecurringTerms {
  const date = findNextPurchase(plan, today)?.date ?? plan.endDate;
  return getTermsInMonth(plan, date ? getMonth(date) : getFirstOpenMonth(plan, today));
}

export function getCurrentSymbol(plan: Plan, today: IsoDate): string {
  return plan.kind === 'monthly' ? getCurrentTerms(plan, today).symbol : plan.symbol;
}
