import { SYMBOL_PATTERN } from '@/domain/security/identifiers';
import { parseSecurityQuery } from '@/domain/security/security-query';
import { toIsoDate, type IsoDate } from '@/domain/util/iso-date';
import {
  getHistoryStartDate,
  type FxPoint,
  type PriceHistory,
} from '@/domain/valuation/market-data';

import { isMissingSeriesError, PriceSourceError, type PriceSource } from '../price-source';
import { buildChartRequest, type YahooChartMeta } from './chart-request';
import { buildSecurity } from './chart-security';
import { readSeries, type DateRange, type QuotedSeries } from './chart-series';
import { sendRequest } from './request';
import { buildSearchRequest, canSendQuery, selectCandidateSymbols } from './search-request';
import { toFxPoints } from '../repair/merge-history';
import { findLastRepairDate, repairSeries } from '../repair/repair-series';

export function createYahooPriceSource(fetchUrl: typeof fetch): PriceSource {
  async function fetchSeries(
    symbol: string,
    { from, to }: DateRange,
  ): Promise<QuotedSeries & { meta: YahooChartMeta }> {
    const chart = await sendRequest(fetchUrl, buildChartRequest(symbol, from, to));
    const quotedSeries = readSeries(chart, { from, to }, new Date());
    if (!quotedSeries)
      throw new PriceSourceError('no_history', `${symbol} has no closes in ${from}..${to}`);
    return { ...quotedSeries, meta: chart.meta };
  }

  async function fetchPriceHistory(
    symbol: string,
    from: IsoDate,
    to: IsoDate,
  ): Promise<PriceHistory> {
    if (!SYMBOL_PATTERN.test(symbol)) {
      throw new PriceSourceError(
        'not_found',
        `symbol must match ${SYMBOL_PATTERN}, received ${symbol}`,
      );
    }
    const { series, splits, quoteUnit, meta } = await fetchSeries(symbol, { from, to });
    const security = buildSecurity(symbol, quoteUnit.currency, meta);
    const { instrument } = security;
    const repaired = repairSeries(series, { instrument, splits, minorUnit: quoteUnit.minorUnit });
    return { security, ...repaired, splits, lastRepairDate: findLastRepairDate(series, repaired) };
  }

  async function fetchFxHistory(pair: string, from: IsoDate, to: IsoDate): Promise<FxPoint[]> {
    const { series } = await fetchSeries(`${pair}=X`, { from, to });
    return toFxPoints(repairSeries(series, { instrument: 'currency' }).points);
  }

  async function lookupSecurities(queryText: string): Promise<PriceHistory[]> {
    const query = parseSecurityQuery(queryText);
    if (!canSendQuery(query)) return [];

    const quotes = await sendRequest(fetchUrl, buildSearchRequest(query));
    const symbols = selectCandidateSymbols(query, quotes);
    const today = toIsoDate(new Date());
    const results = await Promise.allSettled(
      symbols.map((symbol) => fetchPriceHistory(symbol, getHistoryStartDate(today), today)),
    );

    const matches = results.flatMap((result) =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    for (const [index, result] of results.entries()) {
      if (result.status === 'fulfilled' || isMissingSeriesError(result.reason)) continue;
      // A failure must neither read as "no match" nor leave only other funds than the typed one.
      if (matches.length === 0 || symbols[index] === query.text) throw result.reason;
    }
    return matches;
  }

  return { lookupSecurities, fetchPriceHistory, fetchFxHistory };
}
