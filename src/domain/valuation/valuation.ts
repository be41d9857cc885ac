import { computePayouts, type Lot } from './distributions';
import type { MarketData } from './market-data';
import { getPriceAge, type PriceAge } from './price-freshness';
import { computePurchases, roundUnits, type PlanPurchases, type Purchase } from './purchases';
import { findFxRate, selectQuotes, type Quotes } from './quotes';
import type { Plan } from '../plan/plan';
import { listSymbols } from '../portfolio/portfolio';
import { concatBy, sumBy } from '../util/collections';
import type { IsoDate } from '../util/iso-date';

export type ValuationInput = {
  plans: Plan[];
  currency: string;
  marketData: MarketData;
  today: IsoDate;
};

export type Totals = { valueCents: number; paidInCents: number; gainCents: number };

export type Holding = Totals &
  PriceAge & {
    symbol: string;
    units: number;
    /** The part of `units` that was bought with distributions. */
    reinvestedUnits: number;
    /** Distributions that were not reinvested. They are outside value and gain. */
    paidOutCents: number;
    /** The part of paidInCents that was priced across a gap in the series. */
    estimatedCents: number;
    /** True when a repair of the provider's data affects this holding. */
    isRepaired: boolean;
    lots: Lot[];
  };

export type SecurityAmount = { symbol: string; amountCents: number };

/** `overdueCents` fell due after the latest close, more than a week ago, and is not counted. */
type SecurityPriceAge = PriceAge & { symbol: string; overdueCents: number };

const MAX_UNNOTED_ESTIMATE_RATIO = 0.1;

export type Valuation = Totals & {
  /** Plan by plan, each in ascending date order. */
  purchases: Purchase[];
  /** The earliest priceDate; undefined without purchases. */
  firstPurchaseDate: IsoDate | undefined;
  /** In descending order of value. */
  holdings: Holding[];
  unpricedAmounts: SecurityAmount[];
  /** For each security that is held or has an overdue purchase. */
  priceAges: SecurityPriceAge[];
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
  const unitValue = (quotes.points.at(-1)?.close ?? 0) * (findFxRate(quotes, today)?.value ?? 0);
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

function buildHolding(
  symbol: string,
  positions: Position[],
  priceAge: PriceAge,
  { lastRepairDate }: Quotes,
): Holding {
  const purchases = concatBy(positions, (position) => position.purchases);
  return {
    ...sumTotals(positions),
    symbol,
    units: roundUnits(sumBy(positions, (position) => position.units)),
    reinvestedUnits: roundUnits(sumBy(positions, (position) => position.reinvestedUnits)),
    paidOutCents: sumBy(positions, (position) => position.paidOutCents),
    ...priceAge,
    estimatedCents: sumBy(purchases, (purchase) =>
      purchase.isEstimated ? purchase.amountCents : 0,
    ),
    isRepaired: lastRepairDate !== null && purchases.some(({ date }) => date <= lastRepairDate),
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
  const priceAges: SecurityPriceAge[] = [];
  const unpricedAmounts: SecurityAmount[] = [];

  for (const symbol of listSymbols(plans)) {
    const quotes = selectQuotes(marketData, symbol, currency, today);
    const positions = plans
      .filter((plan) => plan.symbol === symbol)
      .map((plan) => computePosition(plan, quotes, today));
    allPositions.push(...positions);

    const priceAge = getPriceAge(quotes, today);
    const isHeld = positions.some((position) => position.purchases.length > 0);
    const overdueCents = sumBy(positions, (position) => position.overdueCents);
    if (priceAge && isHeld) holdings.push(buildHolding(symbol, positions, priceAge, quotes));
    if (priceAge && (isHeld || overdueCents > 0))
      priceAges.push({ ...priceAge, symbol, overdueCents });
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
    priceAges,
    pendingCount: sumBy(allPositions, (position) => position.pendingCount),
  };
}

export function isLargelyEstimated({ estimatedCents, paidInCents }: Holding): boolean {
  return estimatedCents > paidInCents * MAX_UNNOTED_ESTIMATE_RATIO;
}

/** True when money that has fallen due is missing from the totals for lack of prices. */
export function hasUncountedAmounts({ unpricedAmounts, priceAges }: Valuation): boolean {
  return unpricedAmounts.length > 0 || priceAges.some((age) => age.overdueCents > 0);
}
