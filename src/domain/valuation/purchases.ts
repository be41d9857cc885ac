import { isOutdated } from './price-freshness';
import { findExecution, type Execution, type Quotes } from './quotes';
import type { Plan } from '../plan/plan';
import { listScheduledPurchases } from '../plan/schedule';
import type { IsoDate } from '../util/iso-date';

export type Purchase = Execution & {
  planId: string;
  symbol: string;
  /** The scheduled date. */
  date: IsoDate;
  amountCents: number;
  units: number;
};

export type PlanPurchases = {
  purchases: Purchase[];
  /** Due, but the close that they will execute at does not exist yet. */
  pendingCount: number;
  /** The part of the pending purchases that fell due more than a week ago. */
  overdueCents: number;
  /** Due, but the cache has no close or no exchange rate for them. */
  unpricedCents: number;
};

export function roundUnits(units: number): number {
  return Math.round(units * 1e6) / 1e6;
}

export function computePurchases(plan: Plan, quotes: Quotes, today: IsoDate): PlanPurchases {
  const result: PlanPurchases = {
    purchases: [],
    pendingCount: 0,
    overdueCents: 0,
    unpricedCents: 0,
  };

  for (const { date, amountCents } of listScheduledPurchases(plan, today)) {
    const execution = findExecution(quotes, date);
    if (execution === 'unpriced') {
      result.unpricedCents += amountCents;
    } else if (execution === 'pending') {
      result.pendingCount += 1;
      if (isOutdated(date, today)) result.overdueCents += amountCents;
    } else {
      const units = roundUnits(amountCents / 100 / execution.fxRate / execution.close);
      result.purchases.push({
        ...execution,
        planId: plan.id,
        symbol: plan.symbol,
        date,
        amountCents,
        units,
      });
    }
  }
  return result;
}
