import type { SecurityUsage } from '@/domain/portfolio/security-usages';
import { getEarlierDate, getLaterDate, type IsoDate } from '@/domain/util/iso-date';
import { getFxPair, getHistoryStartDate } from '@/domain/valuation/market-data';
import { isOutdated } from '@/domain/valuation/price-freshness';
import { isMissingSeriesCode } from '@/market-data/price-source';

import { getSeriesKey, type Series, type SeriesCache, type SeriesId } from './series';

/** The period that covers every usage of the series. */
export type SeriesRequirement = SeriesId & Pick<SecurityUsage, 'startDate' | 'closedOn'>;

/** A currency pair is required only once `cache` tells the currency of its security. */
export function listRequirements(usages: SecurityUsage[], cache: SeriesCache): SeriesRequirement[] {
  const requirements = new Map<string, SeriesRequirement>();

  function addRequirement(id: SeriesId, { startDate, closedOn }: SecurityUsage): void {
    const key = getSeriesKey(id);
    const known = requirements.get(key) ?? { startDate, closedOn };
    requirements.set(key, {
      ...id,
      startDate: getEarlierDate(known.startDate, startDate),
      closedOn: known.closedOn && closedOn && getLaterDate(known.closedOn, closedOn),
    });
  }

  for (const usage of usages) {
    const { symbol, currency } = usage;
    const priceId: SeriesId = { kind: 'price', name: symbol };
    addRequirement(priceId, usage);
    const series = cache[getSeriesKey(priceId)];
    const pair =
      series?.kind === 'price' && series.data && getFxPair(series.data.security.currency, currency);
    if (pair) addRequirement({ kind: 'fx', name: pair }, usage);
  }
  return [...requirements.values()];
}

/** True when the provider has responded more than a week after the last position was closed. */
function isComplete({ closedOn }: SeriesRequirement, { lastRequest, errorCode }: Series): boolean {
  const hasResponse = errorCode === null || isMissingSeriesCode(errorCode);
  return (
    hasResponse &&
    closedOn !== null &&
    lastRequest !== null &&
    isOutdated(closedOn, lastRequest.sentOn)
  );
}

/** A series is due once a calendar day until it is complete, and at once for an earlier start. */
export function isSeriesDue(
  requirement: SeriesRequirement,
  series: Series | undefined,
  today: IsoDate,
): boolean {
  if (!series?.lastRequest) return true;
  const { sentOn, from } = series.lastRequest;
  if (getHistoryStartDate(today, requirement.startDate) < from) return true;
  return sentOn !== today && !isComplete(requirement, series);
}
