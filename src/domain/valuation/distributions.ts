import { roundUnits, type Purchase } from './purchases';
import { findExecution, type Quotes } from './quotes';
import type { Plan } from '../plan/plan';
import type { IsoDate } from '../util/iso-date';

/** Units that are held from the close of `priceDate`. */
export type Lot = { priceDate: IsoDate; units: number };

export type PlanPayouts = { paidOutCents: number; reinvestedLots: Lot[] };

/** Returns a running total of `lots` that must be queried with ascending dates. */
function createUnitCounter(lots: readonly Lot[]): (beforeDate: IsoDate) => number {
  let lotIndex = 0;
  let units = 0;
  return (beforeDate) => {
    while (lotIndex < lots.length && lots[lotIndex]!.priceDate < beforeDate) {
      units += lots[lotIndex]!.units;
      lotIndex += 1;
    }
    return units;
  };
}

/** Units held before an ex-date earn its distribution, reinvested units included. */
export function computePayouts(plan: Plan, purchases: Purchase[], quotes: Quotes): PlanPayouts {
  const payouts: PlanPayouts = { paidOutCents: 0, reinvestedLots: [] };
  const countPurchasedUnits = createUnitCounter(purchases);
  const countReinvestedUnits = createUnitCounter(payouts.reinvestedLots);

  for (const { date, amountPerUnit } of quotes.distributions) {
    const payout = (countPurchasedUnits(date) + countReinvestedUnits(date)) * amountPerUnit;
    const execution = findExecution(quotes, date);
    if (payout === 0 || typeof execution === 'string') continue;

    if (plan.reinvestsDistributions) {
      payouts.reinvestedLots.push({
        priceDate: execution.priceDate,
        units: roundUnits(payout / execution.close),
      });
    } else {
      payouts.paidOutCents += Math.round(payout * execution.fxRate * 100);
    }
  }
  return payouts;
}
