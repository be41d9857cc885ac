import { compareDates, countDaysBetween, type IsoDate } from './iso-date';

/** No exchange closes for longer, so a longer distance between two points is missing data. */
const MAX_POINT_DISTANCE_DAYS = 10;

export type DatedPoint = { date: IsoDate };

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

export function countPointsBefore(points: readonly DatedPoint[], date: IsoDate): number {
  let pointCount = countPointsUntil(points, date);
  while (points[pointCount - 1]?.date === date) pointCount -= 1;
  return pointCount;
}

export function findPointOnOrBefore<Point extends DatedPoint>(
  points: readonly Point[],
  date: IsoDate,
): Point | undefined {
  return points[countPointsUntil(points, date) - 1];
}

export function isGap(previous: DatedPoint, next: DatedPoint): boolean {
  return countDaysBetween(previous.date, next.date) > MAX_POINT_DISTANCE_DAYS;
}

/** Returns a copy in ascending order. Entries with the same date keep their order. */
export function sortByDate<Point extends DatedPoint>(points: readonly Point[]): Point[] {
  return [...points].sort((left, right) => compareDates(left.date, right.date));
}

/**
 * Returns one point for each date, preferring `points`. Both ascend, and neither has a date twice.
 * It copies `points` in runs, because two series usually share most of their dates.
 */
export function addMissingPoints<Point extends DatedPoint>(
  points: Point[],
  otherPoints: Point[],
): Point[] {
  const runs: Point[][] = [];
  const pointCount = points.length;
  const otherCount = otherPoints.length;
  let runStartIndex = 0;
  let index = 0;
  let otherIndex = 0;
  while (index < pointCount && otherIndex < otherCount) {
    const { date } = points[index]!;
    const otherPoint = otherPoints[otherIndex]!;
    if (date === otherPoint.date) {
      index += 1;
      otherIndex += 1;
    } else if (date < otherPoint.date) {
      index += 1;
    } else {
      runs.push(points.slice(runStartIndex, index), [otherPoint]);
      runStartIndex = index;
      otherIndex += 1;
    }
  }
  return ([] as Point[]).concat(
    ...runs,
    points.slice(runStartIndex),
    otherPoints.slice(otherIndex),
  );
}
