import { concatBy, sumBy } from './collections';
import type { IsoDate } from './iso-date';
import type { MarketData } from './market-data';
import { computePayouts, type Lot } from './payouts';
import type { Plan } from './plan';
import { listSymbols } from './portfolio';
import { computePurchases, roundUnits, type PlanPurchases, type Purchase } from './purchases';
import { findFxRate, selectQuotes, type Quotes } from './quotes';

export type ValuationInput = {
  plans: Plan[];
  currency: string;
  marketData: MarketData;
  today: IsoDate;
};

export type Totals = { valueCents: number; paidInCents: number; gainCents: number };

export type Holding = Totals & {
  symbol: string;
  units: number;
  /** The part of `units` that was bought with distributions. */
  reinvestedUnits: number;
  /** Distributions that were not reinvested. They are outside value and gain. */
  paidOutCents: number;
  latestCloseDate: IsoDate;
  lots: Lot[];
};

export type UnpricedAmount = { symbol: string; amountCents: number };

export type Valuation = Totals & {
  /** Plan by plan, each in ascending date order. */
  purchases: Purchase[];
  /** The earliest priceDate; undefined without purchases. */
  firstPurchaseDate: IsoDate | undefined;
  /** In descending order of value. */
  holdings: Holding[];
  unpricedAmounts: UnpricedAmount[];
  pendingCount: number;
};

type Position = PlanPurchases &
  Pick<
    Holding,
    'valueCents' | 'paidInCents' | 'units' | 'reinvestedUnits' | 'paidOutCents' | 'lots'
  >;

/** Rounds to cents once per plan, so that any grouping of plans adds up to the same total. */
function computePosition(plan: Plan, quotes: Quotes, today: IsoDate): Position {
  const planPurchases = computePurchases(plan, quotes, today);
  const { paidOutCents, reinvestedLots } = computePayouts(plan, planPurchases.purchases, quotes);
  const lots = [...planPurchases.purchases, ...reinvestedLots];
  const units = sumBy(lots, (lot) => lot.units);
  // Without a close or a rate no purchase is priced, so `units` is zero as well.
  const unitValue = (quotes.points.at(-1)?.close ?? 0) * (findFxRate(quotes, today) ?? 0);
  return {
    ...planPurchases,
    lots,
    units,
    reinvestedUnits: sumBy(reinvestedLots, (lot) => lot.units),
    paidOutCents,
    valueCents: Math.round(units * unitValue * 100),
    paidInCents: sumBy(planPurchases.purchases, (purchase) => purchase.amountCents),
  };
}

function sumTotals(positions: Position[]): Totals {
  const valueCents = sumBy(positions, (position) => position.valueCents);
  const paidInCents = sumBy(positions, (position) => position.paidInCents);
  return { valueCents, paidInCents, gainCents: valueCents - paidInCents };
}

function buildHolding(symbol: string, positions: Position[], latestCloseDate: IsoDate): Holding {
  return {
    ...sumTotals(positions),
    symbol,
    units: roundUnits(sumBy(positions, (position) => position.units)),
    reinvestedUnits: roundUnits(sumBy(positions, (position) => position.reinvestedUnits)),
    paidOutCents: sumBy(positions, (position) => position.paidOutCents),
    latestCloseDate,
    lots: concatBy(positions, (position) => position.lots),
  };
}

export function computeValuation({
  plans,
  currency,
  marketData,
  today,
}: ValuationInput): Valuation {
  const allPositions: Position[] = [];
  const holdings: Holding[] = [];
  const unpricedAmounts: UnpricedAmount[] = [];

  for (const symbol of listSymbols(plans)) {
    const quotes = selectQuotes(marketData, symbol, currency, today);
    const positions = plans
      .filter((plan) => plan.symbol === symbol)
      .map((plan) => computePosition(plan, quotes, today));
    allPositions.push(...positions);

    const latestPoint = quotes.points.at(-1);
    if (latestPoint && positions.some((position) => position.purchases.length > 0)) {
      holdings.push(buildHolding(symbol, positions, latestPoint.date));
    }
    const amountCents = sumBy(positions, (position) => position.unpricedCents);
    if (amountCents > 0) unpricedAmounts.push({ symbol, amountCents });
  }

  return {
    ...sumTotals(allPositions),
    purchases: concatBy(allPositions, (position) => position.purchases),
    firstPurchaseDate: allPositions
      .flatMap(({ purchases }) => purchases[0]?.priceDate ?? [])
      .sort()[0],
    holdings: holdings.sort((left, right) => right.valueCents - left.valueCents),
    unpricedAmounts,
    pendingCount: sumBy(allPositions, (position) => position.pendingCount),
  };
}
