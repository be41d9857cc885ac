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
  const pointCount = countPointsUntil(points, date);
  return points[pointCount - 1]?.date === date ? pointCount - 1 : pointCount;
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

/** Returns the `points` whose date is not in `knownPoints`. Both ascend, and neither has a date twice. */
export function listMissingPoints<Point extends DatedPoint>(
  points: readonly Point[],
  knownPoints: readonly DatedPoint[],
): Point[] {
  const missingPoints: Point[] = [];
  const pointCount = points.length;
  const knownCount = knownPoints.length;
  let index = 0;
  let knownIndex = 0;
  while (index < pointCount && knownIndex < knownCount) {
    const { date } = points[index]!;
    const knownDate = knownPoints[knownIndex]!.date;
    if (date === knownDate) {
      index += 1;
      knownIndex += 1;
    } else if (date > knownDate) knownIndex += 1;
    else missingPoints.push(points[index++]!);
  }
  return missingPoints.concat(points.slice(index));
}

/** Returns one point for each date, preferring `right`. Both ascend, and neither has a date twice. */
export function mergeByDate<Point extends DatedPoint>(left: Point[], right: Point[]): Point[] {
  const merged: Point[] = [];
  const leftCount = left.length;
  const rightCount = right.length;
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < leftCount && rightIndex < rightCount) {
    const leftDate = left[leftIndex]!.date;
    const rightDate = right[rightIndex]!.date;
    if (leftDate < rightDate) merged.push(left[leftIndex++]!);
    else if (leftDate === rightDate) leftIndex += 1;
    else merged.push(right[rightIndex++]!);
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
