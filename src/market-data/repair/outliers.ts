import { getMoveFactor } from '@/domain/security/split-ratios';
import { isGap } from '@/domain/util/dated-points';
import type { PricePoint } from '@/domain/valuation/market-data';

import { keepEntries, type PriceSeries, type RepairContext } from './price-series';

const OUTLIER_FACTORS = { fund: 1.25, leveraged_fund: 1.8, share: 1.25, currency: 1.08 };
const GAP_OUTLIER_FACTOR = 4;

function isOutlier(
  previous: PricePoint,
  point: PricePoint,
  next: PricePoint,
  factor: number,
): boolean {
  const { close } = point;
  const isAboveBoth = close >= previous.close * factor && close >= next.close * factor;
  const isBelowBoth = close * factor <= previous.close && close * factor <= next.close;
  return (isAboveBoth || isBelowBoth) && !(isGap(previous, point) && isGap(point, next));
}

/** Removes each close that is above both adjacent closes, or below both, by the outlier factor. */
export function removeOutliers(series: PriceSeries, { instrument }: RepairContext): PriceSeries {
  const factor = OUTLIER_FACTORS[instrument];
  const points: PricePoint[] = [];
  series.points.forEach((point, index) => {
    const previous = points[points.length - 1];
    const next = series.points[index + 1];
    if (!previous || !next || !isOutlier(previous, point, next, factor)) points.push(point);
  });
  return keepEntries(series, { points });
}

/** Removes a latest close that moves by the outlier factor: only the next close can confirm it. */
export function withholdUnconfirmedClose(
  series: PriceSeries,
  { instrument }: RepairContext,
): PriceSeries {
  const [previous, latest] = series.points.slice(-2);
  if (!previous || !latest) return series;
  const maxFactor = isGap(previous, latest) ? GAP_OUTLIER_FACTOR : OUTLIER_FACTORS[instrument];
  if (getMoveFactor(previous.close, latest.close) < maxFactor) return series;
  return { ...series, points: series.points.slice(0, -1) };
}
