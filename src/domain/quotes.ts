import type { IsoDate } from './iso-date';
import {
  getFxPair,
  type Distribution,
  type FxPoint,
  type MarketData,
  type PricePoint,
} from './market-data';

/** The market data that values one security in one portfolio currency, up to today. */
export type Quotes = {
  points: PricePoint[];
  distributions: Distribution[];
  /** Null when the security is quoted in the portfolio currency. */
  fxPoints: FxPoint[] | null;
};

type DatedPoint = { date: IsoDate };

/** Binary search in `points`, which ascend by date. */
export function countPointsUntil(points: readonly DatedPoint[], date: IsoDate): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (points[middle]!.date <= date) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findPointOnOrBefore<Point extends DatedPoint>(
  points: readonly Point[],
  date: IsoDate,
): Point | undefined {
  return points[countPointsUntil(points, date) - 1];
}

export function findPointOnOrAfter<Point extends DatedPoint>(
  points: readonly Point[],
  date: IsoDate,
): Point | undefined {
  const pointCount = countPointsUntil(points, date);
  const previousPoint = points[pointCount - 1];
  return previousPoint?.date === date ? previousPoint : points[pointCount];
}

/** Returns the latest rate on or before `date`. A missing rate is undefined, never 1. */
export function findFxRate({ fxPoints }: Quotes, date: IsoDate): number | undefined {
  return fxPoints === null ? 1 : findPointOnOrBefore(fxPoints, date)?.rate;
}

/** A security without a cached history has no points. */
export function selectQuotes(
  marketData: MarketData,
  symbol: string,
  currency: string,
  today: IsoDate,
): Quotes {
  const history = marketData.priceHistories[symbol];
  if (!history) return { points: [], distributions: [], fxPoints: null };
  const pair = getFxPair(history.security.currency, currency);
  return {
    points: history.points.slice(0, countPointsUntil(history.points, today)),
    distributions: history.distributions,
    fxPoints: pair === null ? null : (marketData.fxHistories[pair] ?? []),
  };
}
