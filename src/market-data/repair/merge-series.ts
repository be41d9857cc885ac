import { countPointsUntil, addMissingPoints, sortByDate } from '@/domain/util/dated-points';
import type { IsoDate } from '@/domain/util/iso-date';
import type { Distribution, PricePoint } from '@/domain/valuation/market-data';

import { isDuplicate } from './distributions';
import { scaleSeries, type PriceSeries, type RepairContext } from './price-series';
import { repairSeries } from './repair-series';
import { getLatestNewCloseDate } from './repeated-closes';

/** An equal distribution within this distance is the same one, with a corrected ex-date. */
const MAX_EX_DATE_CORRECTION_DAYS = 14;
const MEDIAN_DATE_COUNT = 5;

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

/** Takes the median of the common dates around `date`, so that one wrong close rescales nothing. */
function getRestatementScale(restatements: Restatement[], date: IsoDate): number {
  const centerIndex = countPointsUntil(restatements, date) - Math.floor(MEDIAN_DATE_COUNT / 2);
  const firstIndex = Math.max(Math.min(centerIndex, restatements.length - MEDIAN_DATE_COUNT), 0);
  const scales = restatements
    .slice(firstIndex, firstIndex + MEDIAN_DATE_COUNT)
    .map(({ scale }) => scale);
  return scales.sort((left, right) => left - right)[Math.floor(scales.length / 2)] ?? 1;
}

/** Drops the repetitions at the end of `response` if the cache has real closes for them. */
function removeSupersededCloses(response: PriceSeries, cached: PriceSeries): PriceSeries {
  const latestDate = getLatestNewCloseDate(response.points);
  const endsInRepetitions = latestDate < response.points.at(-1)!.date;
  if (!endsInRepetitions || getLatestNewCloseDate(cached.points) <= latestDate) return response;
  return { ...response, points: response.points.filter(({ date }) => date <= latestDate) };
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
 * The response wins on every date that it has. Cached entries that it lacks are kept, and rescaled
 * like the nearest closes that both have, because the provider restates past closes after a split.
 */
export function mergeSeries(
  cached: PriceSeries,
  fullResponse: PriceSeries,
  context: RepairContext,
): PriceSeries {
  const response = removeSupersededCloses(fullResponse, cached);
  const { restatements, missingPoints } = comparePoints(cached.points, response.points);
  const exDates = new Set(response.distributions.map(({ date }) => date));
  const missingDistributions = cached.distributions.filter(({ date }) => !exDates.has(date));
  if (missingPoints.length === 0 && missingDistributions.length === 0) return response;

  const kept = scaleSeries({ points: missingPoints, distributions: missingDistributions }, (date) =>
    getRestatementScale(restatements, date),
  );
  const keptDistributions = kept.distributions.filter(
    (entry) => !isListedOnAnotherDate(entry, response),
  );
  const merged = {
    points: addMissingPoints(response.points, kept.points),
    distributions: sortByDate(keptDistributions.concat(response.distributions)),
  };
  // The cache can hold an entry that the repair has just removed from the response.
  return repairSeries(merged, context);
}
