import type { IsoDate } from '@/domain/iso-date';
import { getHistoryStartDate } from '@/domain/market-data';
import { isTooEarlyToPrice } from '@/domain/purchases';
import {
  HTTP_TOO_MANY_REQUESTS,
  PriceSourceError,
  type PriceSource,
  type PriceSourceErrorCode,
} from '@/market-data/price-source';

import type { Series, SeriesId } from './series';
import type { SeriesRequirement } from './series-requirements';

export type SeriesDownload = { series: Series; isRateLimited: boolean };

/** Keeps the cached data, if there is any. */
export function markSeriesFailed(
  { kind, name }: SeriesId,
  cached: Series | undefined,
  errorCode: PriceSourceErrorCode,
): Series {
  return { ...(cached ?? { kind, name, data: null, lastRequest: null }), errorCode };
}

/** True when `answer` cannot price a purchase since `startDate` that `cached` can. */
function losesHistory(cached: Series, answer: Series, startDate: IsoDate): boolean {
  if (!cached.data || !answer.data) return false;
  const cachedPoints = cached.data.points;
  const answerPoints = answer.data.points;
  if (answerPoints.at(-1)!.date < cachedPoints.at(-1)!.date) return true;

  const firstDate = answerPoints[0]!.date;
  const missesStart =
    answer.kind === 'price' ? isTooEarlyToPrice(startDate, firstDate) : startDate < firstDate;
  return missesStart && firstDate > cachedPoints[0]!.date;
}

/** A series is replaced as a whole, because the provider restates past closes after a split. */
export function chooseSeries(
  cached: Series | undefined,
  answer: Series,
  startDate: IsoDate,
): Series {
  if (!cached || !losesHistory(cached, answer, startDate)) return answer;
  return { ...cached, lastRequest: answer.lastRequest, errorCode: 'no_history' };
}

export async function downloadSeries(
  priceSource: PriceSource,
  requirement: SeriesRequirement,
  cached: Series | undefined,
  today: IsoDate,
): Promise<SeriesDownload> {
  const { kind, name, startDate } = requirement;
  const from = getHistoryStartDate(today, startDate);
  const lastRequest = { sentOn: today, from };
  try {
    const content =
      kind === 'price'
        ? { kind, data: await priceSource.fetchPriceHistory(name, from, today) }
        : { kind, data: { points: await priceSource.fetchFxHistory(name, from, today) } };
    const answer = { ...content, name, lastRequest, errorCode: null };
    return { series: chooseSeries(cached, answer, startDate), isRateLimited: false };
  } catch (error) {
    const sourceError = error instanceof PriceSourceError ? error : undefined;
    const errorCode = sourceError?.code ?? 'invalid_response';
    return {
      series: { ...markSeriesFailed(requirement, cached, errorCode), lastRequest },
      isRateLimited: sourceError?.httpStatus === HTTP_TOO_MANY_REQUESTS,
    };
  }
}
