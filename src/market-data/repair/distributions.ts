import { getMoveFactor } from '@/domain/security/split-ratios';
import { countPointsBefore } from '@/domain/util/dated-points';
import { isWithinDays } from '@/domain/util/iso-date';
import type { Distribution, PricePoint } from '@/domain/valuation/market-data';

import { keepEntries, roundPrice, type PriceSeries, type RepairContext } from './price-series';

const MAX_DUPLICATE_DISTANCE_DAYS = 3;
const MAX_DUPLICATE_AMOUNT_FACTOR = 1.1;
/** A distribution above this fraction of the close must show as a fall of the close. */
const MAX_UNCONFIRMED_YIELD = 0.15;

export function isDuplicate(left: Distribution, right: Distribution, dayCount: number): boolean {
  return (
    getMoveFactor(left.amountPerUnit, right.amountPerUnit) <= MAX_DUPLICATE_AMOUNT_FACTOR &&
    isWithinDays(left.date, right.date, dayCount)
  );
}

export function removeDuplicateDistributions(series: PriceSeries): PriceSeries {
  const distributions = series.distributions.filter((distribution, index) => {
    const previous = series.distributions[index - 1];
    return !previous || !isDuplicate(previous, distribution, MAX_DUPLICATE_DISTANCE_DAYS);
  });
  return keepEntries(series, { distributions });
}

function isOversized({ date, amountPerUnit }: Distribution, points: PricePoint[]): boolean {
  const index = countPointsBefore(points, date);
  const previous = points[index - 1];
  if (!previous || amountPerUnit <= previous.close * MAX_UNCONFIRMED_YIELD) return false;
  const fall = previous.close - (points[index] ?? previous).close;
  return fall < amountPerUnit / 2;
}

export function removeOversizedDistributions(series: PriceSeries): PriceSeries {
  const distributions = series.distributions.filter((entry) => !isOversized(entry, series.points));
  return keepEntries(series, { distributions });
}

/** True when dividing once by `divisor` fits the adjacent amounts better than never or twice. */
function fitsWhenDivided(distributions: Distribution[], index: number, divisor: number): boolean {
  const previous = distributions[index - 1] ?? distributions[index + 1];
  const next = distributions[index + 1] ?? previous;
  if (!previous || !next) return false;
  const typicalAmount = Math.sqrt(previous.amountPerUnit * next.amountPerUnit);
  const dividedAmount = distributions[index]!.amountPerUnit / divisor;
  return getMoveFactor(dividedAmount, typicalAmount) < Math.sqrt(getMoveFactor(divisor, 1));
}

function findDivisor(
  { points, distributions }: PriceSeries,
  index: number,
  { splits = [], minorUnit }: RepairContext,
): number | undefined {
  const distribution = distributions[index]!;
  const split = splits.find(({ date }) => date === distribution.date);
  if (split && fitsWhenDivided(distributions, index, split.ratio)) return split.ratio;
  return isOversized(distribution, points) ? minorUnit?.countPerMajorUnit : undefined;
}

/** Divides a distribution that is still per old unit on a split's date, or is in the minor unit. */
export function rescaleDistributions(series: PriceSeries, context: RepairContext): PriceSeries {
  const distributions = series.distributions.map((distribution, index) => {
    const divisor = findDivisor(series, index, context);
    const { date, amountPerUnit } = distribution;
    return divisor ? { date, amountPerUnit: roundPrice(amountPerUnit / divisor) } : distribution;
  });
  const isUnchanged = distributions.every((entry, index) => entry === series.distributions[index]);
  return isUnchanged ? series : { ...series, distributions };
}
