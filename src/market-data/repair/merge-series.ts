import { countPointsUntil, sortByDate } from '@/domain/util/dated-points';
import { countDaysBetween, type IsoDate } from '@/domain/util/iso-date';
import type { Distribution, PricePoint } from '@/domain/valuation/market-data';

import { isDuplicate } from './distributions';
import { scaleSeries, type PriceSeries, type RepairContext } from './price-series';
import { repairSeries } from './repair-series';

/** An equal distribution within this distance is the same one, with a corrected ex-date. */
const MAX_EX_DATE_CORRECTION_DAYS = 14;

/** On a date that both series have, the response's close divided by the cached one. */
type Restatement = { date: IsoDate; scale: number };

function comparePoints(
  cachedPoints: PricePoint[],
  responsePoints: PricePoint[],
): { restatements: Restatement[]; missingPoints: PricePoint[] } {
  const restatements: Restatement[] = [];
  const missingPoints: PricePoint[] = [];
  let index = 0;
  for (const point of cachedPoints) {
    const { date, close } = point;
    while (index < responsePoints.length && responsePoints[index]!.date < date) index += 1;
    const responsePoint = responsePoints[index];
    if (responsePoint?.date === date)
      restatements.push({ date, scale: responsePoint.close / close });
    else missingPoints.push(point);
  }
  return { restatements, missingPoints };
}

function findNearestRestatement(
  restatements: Restatement[],
  date: IsoDate,
): Restatement | undefined {
  const index = countPointsUntil(restatements, date);
  const earlier = restatements[index - 1];
  const later = restatements[index];
  if (!earlier || !later) return earlier ?? later;
  return countDaysBetween(earlier.date, date) <= countDaysBetween(date, later.date)
    ? earlier
    : later;
}

function isListedOnAnotherDate(
  distribution: Distribution,
  { distributions }: PriceSeries,
): boolean {
  return distributions.some((listed) =>
    isDuplicate(listed, distribution, MAX_EX_DATE_CORRECTION_DAYS),
  );
}

/**
 * `response` wins on every date that it has. Cached entries that it lacks are kept, and rescaled
 * like the nearest close that both have, because the provider restates past closes after a split.
 */
export function mergeSeries(
  cached: PriceSeries,
  response: PriceSeries,
  context: RepairContext,
): PriceSeries {
  const { restatements, missingPoints } = comparePoints(cached.points, response.points);
  const exDates = new Set(response.distributions.map(({ date }) => date));
  const missingDistributions = cached.distributions.filter(({ date }) => !exDates.has(date));
  if (missingPoints.length === 0 && missingDistributions.length === 0) return response;

  const kept = scaleSeries(
    { points: missingPoints, distributions: missingDistributions },
    (date) => findNearestRestatement(restatements, date)?.scale ?? 1,
  );
  const keptDistributions = kept.distributions.filter(
    (entry) => !isListedOnAnotherDate(entry, response),
  );
  const merged = {
    points: sortByDate(kept.points.concat(response.points)),
    distributions: sortByDate(keptDistributions.concat(response.distributions)),
  };
  // The cache can hold an entry that the repair has just removed from the response.
  return repairSeries(merged, context);
}
