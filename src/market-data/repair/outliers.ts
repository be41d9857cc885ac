import type { PricePoint } from '@/domain/market-data';

export const PRICE_OUTLIER_FACTOR = 1.25;
export const FX_OUTLIER_FACTOR = 1.08;

/** Removes each close that is above both adjacent closes, or below both, by `factor` or more. */
export function removeOutliers(points: PricePoint[], factor: number): PricePoint[] {
  const keptPoints: PricePoint[] = [];
  points.forEach((point, index) => {
    // The first and the last close are compared with themselves, so they are always kept.
    const previousClose = (keptPoints.at(-1) ?? point).close;
    const nextClose = (points[index + 1] ?? point).close;
    const isAboveBoth = point.close >= Math.max(previousClose, nextClose) * factor;
    const isBelowBoth = point.close * factor <= Math.min(previousClose, nextClose);
    if (!isAboveBoth && !isBelowBoth) keptPoints.push(point);
  });
  return keptPoints;
}
