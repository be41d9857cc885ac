import { listPlans, type Portfolio } from '@/domain/portfolio/portfolio';
import { getEarlierDate, type IsoDate } from '@/domain/util/iso-date';
import { getFxPair, getHistoryStartDate } from '@/domain/valuation/market-data';

import { getSeriesKey, type Series, type SeriesCache, type SeriesId } from './series';

/** A security that is valued in `currency` from `startDate` on. */
export type SecurityUsage = { symbol: string; currency: string; startDate: IsoDate };

/** `startDate` is the earliest start among the plans that need the series. */
export type SeriesRequirement = SeriesId & { startDate: IsoDate };

export function listSecurityUsages(portfolios: Portfolio[]): SecurityUsage[] {
  return portfolios.flatMap(({ grandchildren, currency }) =>
    listPlans(grandchildren).map(({ symbol, startDate }) => ({ symbol, currency, startDate })),
  );
}

/** A currency pair is required only once `cache` tells the currency of its security. */
export function listRequirements(usages: SecurityUsage[], cache: SeriesCache): SeriesRequirement[] {
  const requirements = new Map<string, SeriesRequirement>();

  function addRequirement(id: SeriesId, startDate: IsoDate): void {
    const key = getSeriesKey(id);
    const knownStartDate = requirements.get(key)?.startDate ?? startDate;
    requirements.set(key, { ...id, startDate: getEarlierDate(knownStartDate, startDate) });
  }

  for (const { symbol, currency, startDate } of usages) {
    const priceId: SeriesId = { kind: 'price', name: symbol };
    addRequirement(priceId, startDate);
    const series = cache[getSeriesKey(priceId)];
    const pair =
      series?.kind === 'price' && series.data && getFxPair(series.data.security.currency, currency);
    if (pair) addRequirement({ kind: 'fx', name: pair }, startDate);
  }
  return [...requirements.values()];
}

/** A series is due once a calendar day, and at once when a plan needs an earlier start. */
export function isSeriesDue(
  requirement: SeriesRequirement,
  series: Series | undefined,
  today: IsoDate,
): boolean {
  if (series?.lastRequest?.sentOn !== today) return true;
  return getHistoryStartDate(today, requirement.startDate) < series.lastRequest.from;
}
