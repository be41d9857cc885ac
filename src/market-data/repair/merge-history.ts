import type { IsoDate } from '@/domain/util/iso-date';
import type {
  CachedFxHistory,
  CachedPriceHistory,
  FxPoint,
  PriceHistory,
  PricePoint,
} from '@/domain/valuation/market-data';
import { isStaleOn } from '@/domain/valuation/price-freshness';

import { mergeSeries } from './merge-series';
import type { PriceSeries } from './price-series';
import { getLatestNewCloseDate } from './repeated-closes';

function findStaleDate(points: PricePoint[], responseDate: IsoDate): IsoDate | null {
  const date = getLatestNewCloseDate(points);
  return isStaleOn(date, responseDate) ? date : null;
}

/** Returns what the cache holds after `response`, which arrived on `responseDate`. */
export function mergePriceHistory(
  cached: PriceHistory | null,
  response: PriceHistory,
  responseDate: IsoDate,
): CachedPriceHistory {
  const { points, distributions } = cached
    ? mergeSeries(cached, response, { instrument: response.security.instrument })
    : response;
  return { ...response, points, distributions, staleSince: findStaleDate(points, responseDate) };
}

function toPriceSeries(fxPoints: FxPoint[]): PriceSeries {
  return { points: fxPoints.map(({ date, rate }) => ({ date, close: rate })), distributions: [] };
}

export function toFxPoints(points: PricePoint[]): FxPoint[] {
  return points.map(({ date, close }) => ({ date, rate: close }));
}

/** Like mergePriceHistory, for exchange rates. */
export function mergeFxHistory(
  cached: CachedFxHistory | null,
  response: FxPoint[],
  responseDate: IsoDate,
): CachedFxHistory {
  const { points } = mergeSeries(toPriceSeries(cached?.points ?? []), toPriceSeries(response), {
    instrument: 'currency',
  });
  return { points: toFxPoints(points), staleSince: findStaleDate(points, responseDate) };
}
