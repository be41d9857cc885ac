import type { HistoryPoint } from '@/domain/valuation/value-history';

const BUCKET_COUNT = 49;

/** Keeps at most 100 points: the first, the last, and the lowest and highest value of each bucket. */
export function downsampleHistory(points: HistoryPoint[]): HistoryPoint[] {
  if (points.length <= 2 * BUCKET_COUNT + 2) return points;
  const keptPoints = new Set([points[0], points.at(-1)]);
  const bucketSize = points.length / BUCKET_COUNT;
  for (let bucketIndex = 0; bucketIndex < BUCKET_COUNT; bucketIndex += 1) {
    const bucket = points.slice(
      Math.round(bucketIndex * bucketSize),
      Math.round((bucketIndex + 1) * bucketSize),
    );
    keptPoints.add(
      bucket.reduce((lowest, point) => (point.valueCents < lowest.valueCents ? point : lowest)),
    );
    keptPoints.add(
      bucket.reduce((highest, point) => (point.valueCents > highest.valueCents ? point : highest)),
    );
  }
  return points.filter((point) => keptPoints.has(point));
}
