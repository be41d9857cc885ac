import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/task-queue';
import type { PriceSource } from '@/market-data/price-source';

import type { MarketStore } from './market-store';
import type { PortfolioStore } from './portfolio-store';
import { getSeriesKey, type Series, type SeriesCache, type SeriesId } from './series';
import { downloadSeries, markSeriesFailed } from './series-download';
import {
  isSeriesDue,
  listRequirements,
  listSecurityUsages,
  type SecurityUsage,
  type SeriesRequirement,
} from './series-requirements';
import type { SessionStore } from './session-store';

type RefreshOptions = {
  /** Also requests the series whose request failed today. */
  retriesFailures?: boolean;
  /** The security of a plan that is being edited and is not stored yet. */
  draftUsage?: SecurityUsage;
};

export type RefreshState = {
  /** Refreshes that are running or waiting for their turn. */
  activeRefreshCount: number;
  /** Null unless a request is in flight. */
  progress: { completedCount: number; totalCount: number } | null;
  /** Requests every due series, one at a time. Sends nothing when none is due or while offline. */
  refreshPrices: (options?: RefreshOptions) => Promise<void>;
};

type RefreshDependencies = {
  portfolioStore: PortfolioStore;
  marketStore: MarketStore;
  sessionStore: SessionStore;
};

export function createRefreshStore(
  priceSource: PriceSource,
  { portfolioStore, marketStore, sessionStore }: RefreshDependencies,
): StoreApi<RefreshState> {
  const enqueueRefresh = createTaskQueue();
  const { persistSeries, publishSeries } = marketStore.getState();
  const getCachedSeries = (id: SeriesId): Series | undefined =>
    marketStore.getState().cache[getSeriesKey(id)];

  function listDueRequirements(results: SeriesCache, options: RefreshOptions): SeriesRequirement[] {
    const { today, isOnline, isInBackground, demo } = sessionStore.getState();
    if (!isOnline || isInBackground || demo) return [];
    const usages = listSecurityUsages(portfolioStore.getState().portfolios);
    if (options.draftUsage) usages.push(options.draftUsage);

    return listRequirements(usages, { ...marketStore.getState().cache, ...results })
      .filter((requirement) => !results[getSeriesKey(requirement)])
      .filter((requirement) => {
        const cached = getCachedSeries(requirement);
        return (
          isSeriesDue(requirement, cached, today) || (options.retriesFailures && cached?.errorCode)
        );
      });
  }

  return createStore<RefreshState>((set, get) => {
    async function runRefresh(options: RefreshOptions): Promise<void> {
      const results: SeriesCache = {};
      let isRateLimited = false;
      // The list is rebuilt after each answer, because a price history can reveal a currency pair.
      let dueRequirements = listDueRequirements(results, options);

      while (dueRequirements[0] && !isRateLimited) {
        const requirement = dueRequirements[0];
        const completedCount = Object.keys(results).length;
        set({ progress: { completedCount, totalCount: completedCount + dueRequirements.length } });

        const { today, backgroundedAt } = sessionStore.getState();
        const download = await downloadSeries(
          priceSource,
          requirement,
          getCachedSeries(requirement),
          today,
        );
        // The system breaks a request when it suspends the app. That must not use up the day.
        const stayedInForeground = sessionStore.getState().backgroundedAt === backgroundedAt;
        if (stayedInForeground || download.series.errorCode === null) {
          await persistSeries(download.series);
          results[getSeriesKey(requirement)] = download.series;
          isRateLimited = download.isRateLimited;
        }
        dueRequirements = listDueRequirements(results, options);
      }

      // Series skipped after a 429 show as failed, but stay due: no request was sent for them.
      const skippedSeries = dueRequirements.map((requirement) =>
        markSeriesFailed(requirement, getCachedSeries(requirement), 'http_error'),
      );
      const changedSeries = [...Object.values(results), ...skippedSeries];
      if (changedSeries.length > 0) publishSeries(changedSeries);
    }

    return {
      activeRefreshCount: 0,
      progress: null,

      refreshPrices: async (options = {}) => {
        if (listDueRequirements({}, options).length === 0) return;
        set({ activeRefreshCount: get().activeRefreshCount + 1 });
        try {
          await enqueueRefresh(() => runRefresh(options));
        } finally {
          set({ activeRefreshCount: get().activeRefreshCount - 1, progress: null });
        }
      },
    };
  });
}
