import type { Plan } from './plan';
import { addCalendarMonths, getEarlierDate, getLaterDate, type IsoDate } from '../util/iso-date';

export type ScheduledPurchase = { date: IsoDate; amountCents: number };

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Months are stepped as integers: date-fns takes longer than a frame for this without a JIT. */
function buildDate(monthIndex: number, dayOfMonth: number): IsoDate {
  const year = Math.floor(monthIndex / 12);
  return `${year}-${padTwoDigits((monthIndex % 12) + 1)}-${padTwoDigits(dayOfMonth)}`;
}

function getMonthIndex(date: IsoDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

export function setDayOfMonth(date: IsoDate, dayOfMonth: number): IsoDate {
  return buildDate(getMonthIndex(date), dayOfMonth);
}

/** Lists the dates of `plan` up to and including `untilDate`, paused ones too. */
function listScheduledDates(plan: Plan, untilDate: IsoDate): IsoDate[] {
  const { dayOfMonth, startDate } = plan;
  const lastDate = getEarlierDate(plan.endDate ?? untilDate, untilDate);
  if (dayOfMonth === null) return startDate <= lastDate ? [startDate] : [];

  const dates: IsoDate[] = [];
  let monthIndex = getMonthIndex(startDate);
  if (buildDate(monthIndex, dayOfMonth) < startDate) monthIndex += 1;
  let date = buildDate(monthIndex, dayOfMonth);
  while (date <= lastDate) {
    dates.push(date);
    monthIndex += plan.intervalMonths;
    date = buildDate(monthIndex, dayOfMonth);
  }
  return dates;
}

/** Returns the amount of the last change on or before `date`; zero while the plan is paused. */
export function getAmountOn(plan: Plan, date: IsoDate): number {
  let { amountCents } = plan;
  for (const change of plan.amountChanges) {
    if (change.effectiveDate > date) break;
    amountCents = change.amountCents;
  }
  return amountCents;
}

/** Like getAmountOn, but during a pause returns the amount before that pause. */
export function getUnpausedAmountOn(plan: Plan, date: IsoDate): number {
  const amountChanges = plan.amountChanges.filter((change) => change.amountCents > 0);
  return getAmountOn({ ...plan, amountChanges }, date);
}

export function listScheduledPurchases(plan: Plan, untilDate: IsoDate): ScheduledPurchase[] {
  return listScheduledDates(plan, untilDate)
    .map((date) => ({ date, amountCents: getAmountOn(plan, date) }))
    .filter((purchase) => purchase.amountCents > 0);
}

/** One longest interval after `date`, the start and the last amount change. */
function getSearchEndDate(plan: Plan, date: IsoDate): IsoDate {
  const lastChangeDate = plan.amountChanges.at(-1)?.effectiveDate ?? date;
  return addCalendarMonths([date, plan.startDate, lastChangeDate].reduce(getLaterDate), 12);
}

/** Returns the first scheduled date after `date`, even if the plan is paused on it. */
export function findNextScheduledDate(plan: Plan, date: IsoDate): IsoDate | undefined {
  return listScheduledDates(plan, getSearchEndDate(plan, date)).find(
    (candidate) => candidate > date,
  );
}

export function findNextPurchase(plan: Plan, date: IsoDate): ScheduledPurchase | undefined {
  return listScheduledPurchases(plan, getSearchEndDate(plan, date)).find(
    (purchase) => purchase.date > date,
  );
}

export function findNextPurchaseDate(plans: readonly Plan[], date: IsoDate): IsoDate | undefined {
  return plans.flatMap((plan) => findNextPurchase(plan, date)?.date ?? []).sort()[0];
}

export function hasEnded({ endDate }: Plan, today: IsoDate): boolean {
  return endDate !== null && endDate < today;
}

/** Returns the date of the next purchase, or the last active date of a paused or ended plan. */
export function getCurrentAmountDate(plan: Plan, today: IsoDate): IsoDate {
  return findNextPurchase(plan, today)?.date ?? getEarlierDate(plan.endDate ?? today, today);
}

export function getCurrentAmount(plan: Plan, today: IsoDate): number {
  return getUnpausedAmountOn(plan, getCurrentAmountDate(plan, today));
}
