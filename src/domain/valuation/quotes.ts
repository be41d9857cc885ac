import {
  getFxPair,
  type Distribution,
  type FxPoint,
  type MarketData,
  type PricePoint,
  type Split,
} from './market-data';
import {
  countPointsUntil,
  findPointOnOrBefore,
  isGap,
  type DatedPoint,
} from '../util/dated-points';
import { countDaysBetween, type IsoDate } from '../util/iso-date';
import { memoize } from '../util/memoize';

/** A purchase this many days before a security's first close still executes at that close. */
const FIRST_CLOSE_TOLERANCE_DAYS = 10;
/** The length of a long weekend. A point this near to a date is no estimate, even beside a gap. */
const MAX_HOLIDAY_DAYS = 4;

/** The market data that values one security in one portfolio currency, up to today. */
export type Quotes = {
  points: PricePoint[];
  distributions: Distribution[];
  splits: Split[];
  /** Null when the security is quoted in the portfolio currency. */
  fxPoints: FxPoint[] | null;
  staleSince: IsoDate | null;
  rateStaleSince: IsoDate | null;
  lastRepairDate: IsoDate | null;
  /** The results of findExecution by date. Plans often share their dates. */
  executions: Map<IsoDate, ExecutionResult>;
};

type Quote = { value: number; isEstimated: boolean };

/** The terms on which an order executes. */
export type Execution = {
  priceDate: IsoDate;
  close: number;
  fxRate: number;
  /** True when the close or the rate is interpolated across a gap. */
  isEstimated: boolean;
};

type ExecutionResult = Execution | 'pending' | 'unpriced';

export type GetQuotes = (symbol: string) => Quotes;

function slicePointsUntil<Point extends DatedPoint>(points: Point[], date: IsoDate): Point[] {
  const pointCount = countPointsUntil(points, date);
  return pointCount === points.length ? points : points.slice(0, pointCount);
}

/** A security without a cached history has no points. */
export function selectQuotes(
  marketData: MarketData,
  symbol: string,
  currency: string,
  today: IsoDate,
): Quotes {
  const history = marketData.priceHistories[symbol];
  const pair = history && getFxPair(history.security.currency, currency);
  const fxHistory = pair ? marketData.fxHistories[pair] : undefined;
  return {
    points: slicePointsUntil(history?.points ?? [], today),
    distributions: history?.distributions ?? [],
    splits: history?.splits ?? [],
    fxPoints: pair ? slicePointsUntil(fxHistory?.points ?? [], today) : null,
    staleSince: history?.staleSince ?? null,
    rateStaleSince: fxHistory?.staleSince ?? null,
    lastRepairDate: history?.lastRepairDate ?? null,
    executions: new Map(),
  };
}

export function createQuoteSelector(
  marketData: MarketData,
  currency: string,
  today: IsoDate,
): GetQuotes {
  return memoize((symbol) => selectQuotes(marketData, symbol, currency, today));
}

export function isTooEarlyToPrice(date: IsoDate, firstCloseDate: IsoDate): boolean {
  return (
    date < firstCloseDate && countDaysBetween(date, firstCloseDate) > FIRST_CLOSE_TOLERANCE_DAYS
  );
}

function interpolateValue<Point extends DatedPoint>(
  [previous, next]: [Point, Point],
  date: IsoDate,
  getValue: (point: Point) => number,
): Quote {
  const progress =
    countDaysBetween(previous.date, date) / countDaysBetween(previous.date, next.date);
  const value = getValue(previous) + (getValue(next) - getValue(previous)) * progress;
  return { value, isEstimated: true };
}

/** Returns the latest rate on or before `date`. A missing rate is undefined, never 1. */
function findFxRate({ fxPoints }: Quotes, date: IsoDate): Quote | undefined {
  if (fxPoints === null) return { value: 1, isEstimated: false };
  const index = countPointsUntil(fxPoints, date);
  const previous = fxPoints[index - 1];
  const next = fxPoints[index];
  if (!previous) return undefined;
  const isMissing =
    previous.date !== date && countDaysBetween(previous.date, date) > MAX_HOLIDAY_DAYS;
  return isMissing && next && isGap(previous, next)
    ? interpolateValue([previous, next], date, (point) => point.rate)
    : { value: previous.rate, isEstimated: false };
}

function computeExecution(quotes: Quotes, date: IsoDate): ExecutionResult {
  const { points } = quotes;
  if (!points[0] || isTooEarlyToPrice(date, points[0].date)) return 'unpriced';
  const index = countPointsUntil(points, date);
  const previous = points[index - 1];
  const next = previous?.date === date ? previous : points[index];
  if (!next) return 'pending';

  const isMissing = next.date !== date && countDaysBetween(date, next.date) > MAX_HOLIDAY_DAYS;
  const estimate =
    isMissing && previous && isGap(previous, next)
      ? interpolateValue([previous, next], date, (point) => point.close)
      : undefined;
  const priceDate = estimate ? date : next.date;
  const fxRate = findFxRate(quotes, priceDate);
  if (!fxRate) return 'unpriced';
  return {
    priceDate,
    close: estimate?.value ?? next.close,
    fxRate: fxRate.value,
    isEstimated: estimate !== undefined || fxRate.isEstimated,
  };
}

/**
 * An order executes at the close of `date`, or the next one. It is 'pending' until that close
 * exists, and 'unpriced' when the cache has no close or no exchange rate for it.
 */
export function findExecution(quotes: Quotes, date: IsoDate): ExecutionResult {
  const cached = quotes.executions.get(date);
  if (cached) return cached;
  const execution = computeExecution(quotes, date);
  quotes.executions.set(date, execution);
  return execution;
}

/** A transaction is a stated fact, so it counts at the latest close until its own close exists. */
export function findTransactionExecution(quotes: Quotes, date: IsoDate): Execution | null {
  const execution = findExecution(quotes, date);
  if (typeof execution !== 'string') return execution;
  const fxRate = findFxRate(quotes, date);
  if (execution === 'unpriced' || !fxRate) return null;
  return {
    priceDate: date,
    close: quotes.points.at(-1)!.close,
    fxRate: fxRate.value,
    isEstimated: false,
  };
}

/** Returns what one unit is worth at the latest close and rate on or before `date`. */
export function getUnitValueCents(quotes: Quotes, date: IsoDate): number | undefined {
  const point = findPointOnOrBefore(quotes.points, date);
  const fxRate = findFxRate(quotes, date);
  return point && fxRate && point.close * fxRate.value * 100;
}
