import { countDaysBetween, type IsoDate } from './iso-date';
import type { Plan } from './plan';
import { findFxRate, findPointOnOrAfter, type Quotes } from './quotes';
import { listScheduledPurchases } from './schedule';

/** A purchase this many days before a security's first close still executes at that close. */
const FIRST_CLOSE_TOLERANCE_DAYS = 10;

export type Purchase = {
  planId: string;
  symbol: string;
  /** The scheduled date. */
  date: IsoDate;
  /** The first date with a close on or after the scheduled date. */
  priceDate: IsoDate;
  amountCents: number;
  units: number;
  close: number;
  fxRate: number;
};

export type PlanPurchases = {
  purchases: Purchase[];
  /** Due, but the close that they will execute at does not exist yet. */
  pendingCount: number;
  /** Due, but the cache has no close or no exchange rate for them. */
  unpricedCents: number;
};

export function roundUnits(units: number): number {
  return Math.round(units * 1e6) / 1e6;
}

export function isTooEarlyToPrice(date: IsoDate, firstCloseDate: IsoDate): boolean {
  return (
    date < firstCloseDate && countDaysBetween(date, firstCloseDate) > FIRST_CLOSE_TOLERANCE_DAYS
  );
}

export function computePurchases(plan: Plan, quotes: Quotes, today: IsoDate): PlanPurchases {
  const result: PlanPurchases = { purchases: [], pendingCount: 0, unpricedCents: 0 };
  const firstCloseDate = quotes.points[0]?.date;

  for (const { date, amountCents } of listScheduledPurchases(plan, today)) {
    if (firstCloseDate === undefined || isTooEarlyToPrice(date, firstCloseDate)) {
      result.unpricedCents += amountCents;
      continue;
    }
    const point = findPointOnOrAfter(quotes.points, date);
    if (!point) {
      result.pendingCount += 1;
      continue;
    }
    const fxRate = findFxRate(quotes, point.date);
    if (fxRate === undefined) {
      result.unpricedCents += amountCents;
      continue;
    }
    result.purchases.push({
      planId: plan.id,
      symbol: plan.symbol,
      date,
      priceDate: point.date,
      amountCents,
      units: roundUnits(amountCents / 100 / fxRate / point.close),
      close: point.close,
      fxRate,
    });
  }
  return result;
}
