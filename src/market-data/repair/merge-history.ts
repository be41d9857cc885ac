import { addMissingPoints } from '@/domain/util/dated-points';
import { isWithinDays, type IsoDate } from '@/domain/util/iso-date';
import type {
  CachedFxHistory,
  CachedPriceHistory,
  FxPoint,
  PriceHistory,
  PricePoint,
  Split,
} from '@/domain/valuation/market-data';
import { isStaleOn } from '@/domain/valuation/price-freshness';

import { MAX_SPLIT_DISTANCE_DAYS } from './level-shifts';
import { mergeSeries } from './merge-series';
import { scaleSeries, type PriceSeries } from './price-series';
import { getLatestNewCloseDate } from './repeated-closes';

function findStaleDate(points: PricePoint[], responseDate: IsoDate): IsoDate | null {
  const date = getLatestNewCloseDate(points);
  return isStaleOn(date, responseDate) ? date : null;
}

/** Without a common date, a listing that changed its currency is joined at its adjacent closes. */
function convertToResponseCurrency(cached: PriceHistory, response: PriceHistory): PriceSeries {
  if (cached.security.currency === response.security.currency) return cached;
  return scaleSeries(cached, () => response.points[0]!.close / cached.points.at(-1)!.close);
}

/** A cached split with the ratio of a near one in the response is that split under a corrected date. */
function mergeSplits(cachedSplits: Split[], responseSplits: Split[]): Split[] {
  const otherSplits = cachedSplits.filter(
    ({ date, ratio }) =>
      !responseSplits.some(
        (split) => split.ratio === ratio && isWithinDays(split.date, date, MAX_SPLIT_DISTANCE_DAYS),
      ),
  );
  return addMissingPoints(responseSplits, otherSplits);
}

/** Returns what the cache holds after `response`, which arrived on `responseDate`. */
export function mergePriceHistory(
  cached: PriceHistory | null,
  response: PriceHistory,
  responseDate: IsoDate,
): CachedPriceHistory {
  const splits = mergeSplits(cached?.splits ?? [], response.splits);
  const { instrument } = response.security;
  const { points, distributions } = cached
    ? mergeSeries(convertToResponseCurrency(cached, response), response, { instrument, splits })
    : response;
  return {
    ...response,
    points,
    distributions,
    splits,
    staleSince: findStaleDate(points, responseDate),
  };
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
  const { points } = cached
    ? mergeSeries(toPriceSeries(cached.points), toPriceSeries(response), { instrument: 'currency' })
    : toPriceSeries(response);
  return { points: toFxPoints(points), staleSince: findStaleDate(points, responseDate) };
}
