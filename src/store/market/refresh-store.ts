import { createStore, type StoreApi } from 'zustand/vanilla';

import { listSecurityUsages, type SecurityUsage } from '@/domain/portfolio/security-usages';
import { getHistoryStartDate } from '@/domain/valuation/market-data';
import { createTaskQueue } from '@/lib/task-queue';
import { HTTP_TOO_MANY_REQUESTS, type PriceSource } from '@/market-data/price-source';

import type { MarketStore } from './market-store';
import type { PortfolioStore } from '../portfolio-store';
import { getSeriesKey, type Series, type SeriesId } from './series';
import { downloadSeries } from './series-download';
import { isSeriesDue, listRequirements, type SeriesRequirement } from './series-requirements';
import type { SessionStore } from '../session-store';

type RefreshOptions = {
  /** Repeats the requests that failed today, and ignores the network state. */
  isUserInitiated?: boolean;
  /** The security of a plan that is being edited and is not stored yet. */
  draftUsage?: SecurityUsage;
};

export type RefreshState = {
  /** Refreshes that are running or queued. */
  activeRefreshCount: number;
  /** Null unless a request is in flight. */
  progress: { completedCount: number; totalCount: number } | null;
  /** Requests every due series, one at a time. */
  refreshPrices: (options?: RefreshOptions) => Promise<void>;
  /** Loads the prices and exchange rates of a security that a form has chosen. */
  loadDraftSecurity: (symbol: string, currency: string) => Promise<void>;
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
  const { recordDownload, recordSkippedRequest, publishMarketData } = marketStore.getState();
  const getCachedSeries = (id: SeriesId): Series | undefined =>
    marketStore.getState().cache[getSeriesKey(id)];

  function listDueRequirements(
    { isUserInitiated, draftUsage }: RefreshOptions,
    completedKeys: string[] = [],
  ): SeriesRequirement[] {
    const { today, isOnline, isInBackground, demo } = sessionStore.getState();
    if ((!isOnline && !isUserInitiated) || isInBackground || demo) return [];
    const usages = listSecurityUsages(portfolioStore.getState().portfolios);
    if (draftUsage) usages.push(draftUsage);

    return listRequirements(usages, marketStore.getState().cache)
      .filter((requirement) => !completedKeys.includes(getSeriesKey(requirement)))
      .filter((requirement) => {
        const cached = getCachedSeries(requirement);
        return isSeriesDue(requirement, cached, today) || (isUserInitiated && cached?.errorCode);
      });
  }

  async function refreshSeries({
    kind,
    name,
    startDate,
  }: SeriesRequirement): Promise<'completed' | 'interrupted' | 'rate_limited'> {
    const { today, backgroundedAt } = sessionStore.getState();
    const request = { kind, name, sentOn: today, from: getHistoryStartDate(today, startDate) };
    const seriesBeforeRequest = getCachedSeries(request);
    const result = await downloadSeries(priceSource, request);
    if (result.ok) {
      await recordDownload(request, result);
      return 'completed';
    }
    // The system aborts a request when it suspends the app. That must not count for the day.
    if (sessionStore.getState().backgroundedAt !== backgroundedAt) return 'interrupted';
    // A lookup that succeeded during the request supersedes its failure.
    if (getCachedSeries(request) === seriesBeforeRequest) await recordDownload(request, result);
    return result.error.httpStatus === HTTP_TOO_MANY_REQUESTS ? 'rate_limited' : 'completed';
  }

  return createStore<RefreshState>((set, get) => {
    async function runRefresh(options: RefreshOptions): Promise<void> {
      const completedKeys: string[] = [];
      let dueRequirements = listDueRequirements(options);

      while (dueRequirements[0]) {
        const completedCount = completedKeys.length;
        set({ progress: { completedCount, totalCount: completedCount + dueRequirements.length } });
        const outcome = await refreshSeries(dueRequirements[0]);
        if (outcome !== 'interrupted') completedKeys.push(getSeriesKey(dueRequirements[0]));
        // The list is rebuilt after each response, because a price history can add a currency pair.
        dueRequirements = listDueRequirements(options, completedKeys);
        if (outcome === 'rate_limited') break;
      }

      dueRequirements.forEach(recordSkippedRequest);
      publishMarketData();
    }

    return {
      activeRefreshCount: 0,
      progress: null,

      loadDraftSecurity: (symbol, currency) => {
        const draftUsage = {
          symbol,
          currency,
          startDate: sessionStore.getState().today,
          closedOn: null,
        };
        return get().refreshPrices({ draftUsage });
      },

      refreshPrices: async (options = {}) => {
        if (listDueRequirements(options).length === 0) return;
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
