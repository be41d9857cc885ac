import { roundUnits } from './ledger';
import type { MarketData } from './market-data';
import { computePositions, type Position } from './positions';
import type { PriceAge } from './price-freshness';
import { createQuoteSelector, type GetQuotes } from './quotes';
import type { Grandchild } from '../portfolio/portfolio';
import { groupItems, sumBy } from '../util/collections';
import type { IsoDate } from '../util/iso-date';

const MAX_UNNOTED_ESTIMATE_RATIO = 0.1;

export type ValuationInput = {
  grandchildren: Grandchild[];
  currency: string;
  marketData: MarketData;
  today: IsoDate;
};

/** gainCents = valueCents + withdrawnCents − paidInCents */
export type Totals = {
  valueCents: number;
  paidInCents: number;
  withdrawnCents: number;
  gainCents: number;
};

/** For one security, a switch into it counts as paid in, and a switch out of it as withdrawn. */
export type Holding = Totals &
  PriceAge &
  Pick<Position, 'symbol' | 'units' | 'reinvestedUnits' | 'estimatedCents' | 'isRepaired'> & {
    /** Distributions that were not reinvested. They are outside value and gain. */
    distributedCents: number;
  };

export type SecurityAmount = { symbol: string; amountCents: number };

export type Valuation = Totals & {
  positions: Position[];
  /** The date of the first entry; undefined while nothing is counted. */
  firstDate: IsoDate | undefined;
  /** The securities that are still held, in descending order of value. */
  holdings: Holding[];
  unpricedAmounts: SecurityAmount[];
  /** For each security that is held or has an overdue purchase. */
  priceAges: (PriceAge & Pick<Position, 'symbol' | 'overdueCents'>)[];
  pendingCount: number;
};

function sumTotals(positions: Position[], { countsSwitches }: { countsSwitches: boolean }): Totals {
  const sumCashFlows = (kind: keyof Position['cashFlows']): number =>
    sumBy(positions, (position) => position.cashFlows[kind]);
  const valueCents = sumBy(positions, (position) => position.valueCents);
  const paidInCents =
    sumCashFlows('purchase') +
    sumCashFlows('statement') +
    (countsSwitches ? sumCashFlows('switch_in') : 0);
  const withdrawnCents =
    sumCashFlows('withdrawal') + (countsSwitches ? sumCashFlows('switch_out') : 0);
  return {
    valueCents,
    paidInCents,
    withdrawnCents,
    gainCents: valueCents + withdrawnCents - paidInCents,
  };
}

function buildHolding(symbol: string, positions: Position[], priceAge: PriceAge): Holding {
  return {
    ...sumTotals(positions, { countsSwitches: true }),
    ...priceAge,
    symbol,
    units: roundUnits(sumBy(positions, (position) => position.units)),
    reinvestedUnits: roundUnits(sumBy(positions, (position) => position.reinvestedUnits)),
    distributedCents: sumBy(positions, (position) => position.cashFlows.distribution),
    estimatedCents: sumBy(positions, (position) => position.estimatedCents),
    isRepaired: positions.some((position) => position.isRepaired),
  };
}

/** Totals any subset of a valuation's positions, such as those of one grandchild. */
export function summarizePositions(positions: Position[]): Valuation {
  const holdings: Holding[] = [];
  const priceAges: Valuation['priceAges'] = [];
  const unpricedAmounts: SecurityAmount[] = [];

  for (const [symbol, group] of groupItems(positions, (position) => position.symbol)) {
    const { priceAge } = group[0]!;
    const isHeld = group.some((position) => position.units > 0);
    const overdueCents = sumBy(group, (position) => position.overdueCents);
    const amountCents = sumBy(group, (position) => position.unpricedCents);
    if (priceAge && isHeld) holdings.push(buildHolding(symbol, group, priceAge));
    if (priceAge && (isHeld || overdueCents > 0))
      priceAges.push({ ...priceAge, symbol, overdueCents });
    if (amountCents > 0) unpricedAmounts.push({ symbol, amountCents });
  }

  return {
    ...sumTotals(positions, { countsSwitches: false }),
    positions,
    firstDate: positions.flatMap((position) => position.firstDate ?? []).sort()[0],
    holdings: holdings.sort((left, right) => right.valueCents - left.valueCents),
    unpricedAmounts,
    priceAges,
    pendingCount: sumBy(positions, (position) => position.pendingCount),
  };
}

/** Valuations of the same market data, currency and date can share `getQuotes` and its cache. */
export function computeValuation(
  { grandchildren, currency, marketData, today }: ValuationInput,
  getQuotes: GetQuotes = createQuoteSelector(marketData, currency, today),
): Valuation {
  return summarizePositions(
    grandchildren.flatMap((grandchild) => computePositions(grandchild, getQuotes, today)),
  );
}

export function isLargelyEstimated({ estimatedCents, paidInCents }: Holding): boolean {
  return estimatedCents > paidInCents * MAX_UNNOTED_ESTIMATE_RATIO;
}

/** True when money that has fallen due is missing from the totals for lack of prices. */
export function hasUncountedAmounts({ unpricedAmounts, priceAges }: Valuation): boolean {
  return unpricedAmounts.length > 0 || priceAges.some((age) => age.overdueCents > 0);
}

/** False when the value would read as zero only because nothing is bought or priced yet. */
export function hasFigures(valuation: Valuation): boolean {
  return (
    valuation.holdings.length > 0 ||
    (valuation.firstDate !== undefined && !hasUncountedAmounts(valuation))
  );
}
