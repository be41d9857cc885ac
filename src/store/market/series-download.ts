import { getEarlierDate, type IsoDate } from '@/domain/util/iso-date';
import type { Result } from '@/domain/util/result';
import type { FxPoint, PriceHistory } from '@/domain/valuation/market-data';
import { isStaleOn } from '@/domain/valuation/price-freshness';
import {
  PriceSourceError,
  type PriceSource,
  type PriceSourceErrorCode,
} from '@/market-data/price-source';
import { mergeFxHistory, mergePriceHistory } from '@/market-data/repair/merge-history';

import type { Series, SeriesId } from './series';

export type SeriesRequest = SeriesId & { sentOn: IsoDate; from: IsoDate };

type SeriesResponse = { kind: 'price'; history: PriceHistory } | { kind: 'fx'; points: FxPoint[] };

export type DownloadResult = Result<SeriesResponse, PriceSourceError>;

export async function downloadSeries(
  priceSource: PriceSource,
  { kind, name, from, sentOn }: SeriesRequest,
): Promise<DownloadResult> {
  try {
    const value =
      kind === 'price'
        ? { kind, history: await priceSource.fetchPriceHistory(name, from, sentOn) }
        : { kind, points: await priceSource.fetchFxHistory(name, from, sentOn) };
    return { ok: true, value };
  } catch (error) {
    if (error instanceof PriceSourceError) return { ok: false, error };
    return { ok: false, error: new PriceSourceError('invalid_response', String(error)) };
  }
}

/** Keeps the cached data, if there is any. */
export function markSeriesFailed(
  { kind, name }: SeriesId,
  cached: Series | undefined,
  errorCode: PriceSourceErrorCode,
): Series {
  return { ...(cached ?? { kind, name, data: null, lastRequest: null }), errorCode };
}

function mergeResponse(
  cached: Series | undefined,
  { name, sentOn }: SeriesRequest,
  response: SeriesResponse,
): Series {
  const status = { name, lastRequest: null, errorCode: null };
  if (response.kind === 'price') {
    const cachedData = cached?.kind === 'price' ? cached.data : null;
    return {
      ...status,
      kind: 'price',
      data: mergePriceHistory(cachedData, response.history, sentOn),
    };
  }
  const cachedData = cached?.kind === 'fx' ? cached.data : null;
  return { ...status, kind: 'fx', data: mergeFxHistory(cachedData, response.points, sentOn) };
}

/** 'not_found' and 'no_history' are responses about the series. Other errors say nothing about it. */
function updateStaleness<Failed extends Series>(series: Failed, responseDate: IsoDate): Failed {
  const { data, errorCode } = series;
  if (!data || data.staleSince) return series;
  const latestDate = data.points.at(-1)!.date;
  const isStale =
    errorCode === 'not_found' ||
    (errorCode === 'no_history' && isStaleOn(latestDate, responseDate));
  return isStale ? { ...series, data: { ...data, staleSince: latestDate } } : series;
}

/** Returns the series after `request`. No result removes cached history. */
export function applyDownloadResult(
  cached: Series | undefined,
  request: SeriesRequest,
  result: DownloadResult,
): Series {
  const { sentOn } = request;
  const series = result.ok
    ? mergeResponse(cached, request, result.value)
    : updateStaleness(markSeriesFailed(request, cached, result.error.code), sentOn);
  const coveredFrom =
    cached?.lastRequest?.sentOn === sentOn ? cached.lastRequest.from : request.from;
  return { ...series, lastRequest: { sentOn, from: getEarlierDate(request.from, coveredFrom) } };
}
