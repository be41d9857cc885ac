import type { FxPoint } from './market-data';
import type { Quotes } from './quotes';
import { groupItems } from '../util/collections';
import { countPointsUntil } from '../util/dated-points';
import type { IsoDate } from '../util/iso-date';

/** A smaller sum of changes is floating-point noise after a position was closed. */
const MIN_UNITS = 5e-7;

/** `unitChanges` is the change in the security's units, by day index. */
export type SecurityUnits = { quotes: Quotes; unitChanges: Map<number, number> };

/** Adds the security's value to `values`. `dates` has the date of every close after its first one. */
function addSecurityValues(
  values: Float64Array,
  dates: IsoDate[],
  { quotes: { points }, unitChanges }: SecurityUnits,
): void {
  if (points.length === 0) return;
  const changeIndexes = Int32Array.from(unitChanges.keys()).sort();
  let units = 0;
  let dayIndex = -1;
  let pointIndex = 0;
  let close = 0;
  for (let index = 0; index < changeIndexes.length; index += 1) {
    const startIndex = changeIndexes[index]!;
    const endIndex = changeIndexes[index + 1] ?? dates.length;
    units += unitChanges.get(startIndex)!;
    if (units < MIN_UNITS) continue;
    if (dayIndex !== startIndex) {
      pointIndex = countPointsUntil(points, dates[startIndex]!);
      close = points[Math.max(pointIndex - 1, 0)]!.close;
    }
    for (dayIndex = startIndex; dayIndex < endIndex; dayIndex += 1) {
      const point = points[pointIndex];
      if (point && point.date === dates[dayIndex]) {
        close = point.close;
        pointIndex += 1;
      }
      values[dayIndex]! += units * close;
    }
  }
}

/** Adds `foreignValues` to `values`, each at the latest rate on or before its day. */
function addConvertedValues(
  values: Float64Array,
  dates: IsoDate[],
  foreignValues: Float64Array,
  fxPoints: FxPoint[],
): void {
  let rateIndex = 0;
  let nextPoint = fxPoints[0];
  let rate = nextPoint?.rate ?? 0;
  const dayCount = dates.length;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const date = dates[dayIndex]!;
    while (nextPoint && nextPoint.date <= date) {
      rate = nextPoint.rate;
      rateIndex += 1;
      nextPoint = fxPoints[rateIndex];
    }
    values[dayIndex]! += foreignValues[dayIndex]! * rate;
  }
}

/** Returns the value of all units on each day, in major units. Each currency is converted once. */
export function computeDailyValues(securities: SecurityUnits[], dates: IsoDate[]): Float64Array {
  const values = new Float64Array(dates.length);
  for (const [fxPoints, group] of groupItems(securities, ({ quotes }) => quotes.fxPoints)) {
    const groupValues = fxPoints ? new Float64Array(dates.length) : values;
    for (const security of group) addSecurityValues(groupValues, dates, security);
    if (fxPoints) addConvertedValues(values, dates, groupValues, fxPoints);
  }
  return values;
}
