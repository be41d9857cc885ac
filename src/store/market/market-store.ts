import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Portfolio } from '@/domain/portfolio/portfolio';
import { listSecurityUsages } from '@/domain/portfolio/security-usages';
import type { Result } from '@/domain/util/result';
import {
  getHistoryStartDate,
  type MarketData,
  type PriceHistory,
} from '@/domain/valuation/market-data';
import { isConnectionError, isMissingSeriesError } from '@/market-data/price-source';
import type { AppServices } from '@/services/app-services';

import type { PortfolioStore } from '../portfolio-store';
import { loadRecords, removeRecord, saveRecord, type RecordError } from '../records';
import {
  buildMarketData,
  getSeriesKey,
  SERIES_KEY_PREFIX,
  SERIES_FORMAT,
  type Series,
  type SeriesCache,
  type SeriesId,
} from './series';
import {
  applyDownloadResult,
  markSeriesFailed,
  type DownloadResult,
  type SeriesRequest,
} from './series-download';
import { listRequirements } from './series-requirements';
import type { SessionStore } from '../session-store';

export type LookupError = 'unreachable' | 'busy';

export type LookupResult = Result<PriceHistory[], LookupError>;

type MarketState = {
  cache: SeriesCache;
  /** The data of `cache` as of the last publishMarketData. */
  marketData: MarketData;
  loadSeries: () => Promise<void>;
  removeUnusedSeries: () => Promise<void>;
  /** Merges `result` into the series as it is cached now, and stores it. */
  recordDownload: (request: SeriesRequest, result: DownloadResult) => Promise<void>;
  /** Shows a series as failed without using up its daily request. */
  recordSkippedRequest: (id: SeriesId) => void;
  /** Replaces marketData if any prices changed. Every valuation is then computed again. */
  publishMarketData: () => void;
  /** Asks the provider for the listings that match `query`. Caches nothing. */
  lookupSecurities: (query: string) => Promise<LookupResult>;
  /** Requests the one listing `symbol`; the result is empty if it has no history. Caches nothing. */
  lookupSymbol: (symbol: string) => Promise<LookupResult>;
  /** Caches the result of a lookup as today's fetch of its symbol. */
  cacheLookupResult: (history: PriceHistory) => Promise<void>;
};

export type MarketStore = StoreApi<MarketState>;

function indexSeries(seriesList: Series[]): SeriesCache {
  return Object.fromEntries(seriesList.map((series) => [getSeriesKey(series), series]));
}

/** A row that could not be loaded may hold the only copy of a dropped security's history. */
function canReplaceRow(loadError: RecordError | undefined, { data }: Series): boolean {
  return loadError === undefined || (loadError === 'unreadable' && data !== null);
}

function listUsedKeys(portfolios: Portfolio[], cache: SeriesCache): string[] {
  return listRequirements(listSecurityUsages(portfolios), cache).map(getSeriesKey);
}

async function loadPreviousVersions(portfolioStore: PortfolioStore): Promise<Portfolio[]> {
  const { idsWithPreviousVersion, loadPreviousVersion } = portfolioStore.getState();
  const results = await Promise.all(idsWithPreviousVersion.map(loadPreviousVersion));
  return results.flatMap((result) => (result.ok ? result.value : []));
}

function toLookupFailure(error: unknown): LookupResult {
  return { ok: false, error: isConnectionError(error) ? 'unreachable' : 'busy' };
}

export function createMarketStore(
  { storage, priceSource }: Pick<AppServices, 'storage' | 'priceSource'>,
  portfolioStore: PortfolioStore,
  session: SessionStore,
): MarketStore {
  const loadErrors = new Map<string, RecordError>();

  return createStore<MarketState>((set, get) => {
    function cacheSeries(series: Series): void {
      set({ cache: { ...get().cache, [getSeriesKey(series)]: series } });
    }

    return {
      cache: {},
      marketData: buildMarketData({}),

      loadSeries: async () => {
        const records = await loadRecords(storage, SERIES_KEY_PREFIX, SERIES_FORMAT);
        for (const record of records) if (!record.ok) loadErrors.set(record.key, record.error);
        if (loadErrors.size > 0) session.getState().reportFault('series_unreadable');
        set({ cache: indexSeries(records.flatMap((record) => (record.ok ? record.value : []))) });
        get().publishMarketData();
      },

      removeUnusedSeries: async () => {
        const { portfolios, unreadableRecords } = portfolioStore.getState();
        const { cache } = get();
        const usedKeys = listUsedKeys(portfolios, cache);
        // An unreadable portfolio may use any series, and an unreadable series any currency pair.
        if (unreadableRecords.length > 0 || usedKeys.some((key) => loadErrors.has(key))) return;
        // A stale series stays, because the provider may never deliver it again.
        const candidateKeys = [...Object.keys(cache), ...loadErrors.keys()].filter(
          (key) => !usedKeys.includes(key) && !cache[key]?.data?.staleSince,
        );
        if (candidateKeys.length === 0) return;
        const restorableKeys = listUsedKeys(await loadPreviousVersions(portfolioStore), cache);
        const unusedKeys = candidateKeys.filter((key) => !restorableKeys.includes(key));
        const keptSeries = Object.values(cache).filter(
          (series) => !unusedKeys.includes(getSeriesKey(series)),
        );
        set({ cache: indexSeries(keptSeries) });
        get().publishMarketData();
        loadErrors.clear();
        await Promise.all(unusedKeys.map((key) => removeRecord(storage, key)));
      },

      recordDownload: async (request, result) => {
        const key = getSeriesKey(request);
        const series = applyDownloadResult(get().cache[key], request, result);
        cacheSeries(series);
        if (!canReplaceRow(loadErrors.get(key), series)) return;
        const isSaved = await saveRecord(storage, key, SERIES_FORMAT, series);
        if (!isSaved) session.getState().reportFault('series_write_failed');
      },

      recordSkippedRequest: (id) =>
        cacheSeries(markSeriesFailed(id, get().cache[getSeriesKey(id)], 'http_error')),

      publishMarketData: () => {
        const { cache, marketData: published } = get();
        const marketData = buildMarketData(cache);
        const isUnchanged =
          shallow(marketData.priceHistories, published.priceHistories) &&
          shallow(marketData.fxHistories, published.fxHistories);
        if (!isUnchanged) set({ marketData });
      },

      lookupSecurities: async (query) => {
        try {
          return { ok: true, value: await priceSource.lookupSecurities(query) };
        } catch (error) {
          return toLookupFailure(error);
        }
      },

      lookupSymbol: async (symbol) => {
        const { today } = session.getState();
        const from = getHistoryStartDate(today);
        try {
          return { ok: true, value: [await priceSource.fetchPriceHistory(symbol, from, today)] };
        } catch (error) {
          return isMissingSeriesError(error) ? { ok: true, value: [] } : toLookupFailure(error);
        }
      },

      cacheLookupResult: async (history) => {
        const { today } = session.getState();
        const write = get().recordDownload(
          {
            kind: 'price',
            name: history.security.symbol,
            sentOn: today,
            from: getHistoryStartDate(today),
          },
          { ok: true, value: { kind: 'price', history } },
        );
        get().publishMarketData();
        await write;
      },
    };
  });
}
