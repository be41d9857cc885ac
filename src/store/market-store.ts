import { createStore, type StoreApi } from 'zustand/vanilla';

import { getHistoryStartDate, type MarketData, type PriceHistory } from '@/domain/market-data';
import type { KeyValueStorage } from '@/services/app-services';

import type { PortfolioStore } from './portfolio-store';
import { loadRecords, removeRecord, saveRecord } from './records';
import {
  buildMarketData,
  getSeriesKey,
  SERIES_KEY_PREFIX,
  seriesSchema,
  type Series,
  type SeriesCache,
} from './series';
import { chooseSeries } from './series-download';
import {
  listRequirements,
  listSecurityUsages,
  type SeriesRequirement,
} from './series-requirements';
import type { SessionStore } from './session-store';

type MarketState = {
  cache: SeriesCache;
  /** Changes identity only when prices change, so that a failed request recomputes nothing. */
  marketData: MarketData;
  loadSeries: () => Promise<void>;
  removeUnusedSeries: () => Promise<void>;
  /** Writes to storage without changing the state. */
  persistSeries: (series: Series) => Promise<void>;
  /** Changes the state once for all of `seriesList`. */
  publishSeries: (seriesList: Series[]) => void;
  /** Caches the result of a lookup as today's fetch of its symbol. */
  cacheLookupResult: (history: PriceHistory) => Promise<void>;
};

export type MarketStore = StoreApi<MarketState>;

function indexSeries(seriesList: Series[]): SeriesCache {
  return Object.fromEntries(seriesList.map((series) => [getSeriesKey(series), series]));
}

export function createMarketStore(
  storage: KeyValueStorage,
  portfolioStore: PortfolioStore,
  session: SessionStore,
): MarketStore {
  let storedKeys: string[] = [];

  return createStore<MarketState>((set, get) => {
    function listStoredRequirements(): SeriesRequirement[] {
      return listRequirements(
        listSecurityUsages(portfolioStore.getState().portfolios),
        get().cache,
      );
    }

    return {
      cache: {},
      marketData: buildMarketData({}),

      loadSeries: async () => {
        const records = await loadRecords(storage, SERIES_KEY_PREFIX, seriesSchema);
        storedKeys = records.map((record) => record.key);
        if (records.some((record) => !record.ok))
          session.getState().reportFault('series_unreadable');
        get().publishSeries(records.flatMap((record) => (record.ok ? record.value : [])));
      },

      removeUnusedSeries: async () => {
        // An unreadable portfolio may use any series.
        if (portfolioStore.getState().unreadableRecords.length > 0) return;
        const usedKeys = listStoredRequirements().map(getSeriesKey);
        const cache = indexSeries(usedKeys.flatMap((key) => get().cache[key] ?? []));
        set({ cache, marketData: buildMarketData(cache) });
        const unusedKeys = storedKeys.filter((key) => !usedKeys.includes(key));
        await Promise.all(unusedKeys.map((key) => removeRecord(storage, key)));
      },

      persistSeries: async (series) => {
        const isSaved = await saveRecord(storage, getSeriesKey(series), series);
        if (!isSaved) session.getState().reportFault('series_write_failed');
      },

      publishSeries: (seriesList) => {
        const previous = get();
        const cache = { ...previous.cache, ...indexSeries(seriesList) };
        const hasNewData = seriesList.some(
          (series) => series.data && series.data !== previous.cache[getSeriesKey(series)]?.data,
        );
        set({ cache, marketData: hasNewData ? buildMarketData(cache) : previous.marketData });
      },

      cacheLookupResult: async (history) => {
        const { today } = session.getState();
        const lastRequest = { sentOn: today, from: getHistoryStartDate(today) };
        const answer: Series = {
          kind: 'price',
          name: history.security.symbol,
          data: history,
          lastRequest,
          errorCode: null,
        };
        const key = getSeriesKey(answer);
        const requirement = listStoredRequirements().find((entry) => getSeriesKey(entry) === key);
        // A lookup covers ten years, so it must not replace the longer history of an older plan.
        if (chooseSeries(get().cache[key], answer, requirement?.startDate ?? today) !== answer)
          return;
        get().publishSeries([answer]);
        await get().persistSeries(answer);
      },
    };
  });
}
