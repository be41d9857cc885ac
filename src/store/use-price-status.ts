import { useStore } from 'zustand';

import type { Portfolio } from '@/domain/portfolio';
import { getPriceFreshness, type PriceFreshness } from '@/domain/price-freshness';

import { getSeriesKey, type Series } from './series';
import { listRequirements, listSecurityUsages } from './series-requirements';
import { useIsDemo, useIsRefreshing, useSession, useStores } from './store-hooks';
import { useValuations } from './valuation-hooks';

export type PriceStatus = PriceFreshness & {
  problem: 'offline' | 'refresh_failed' | null;
  isRefreshing: boolean;
  /** Requests what is due or has failed. */
  retryRefresh: () => Promise<void>;
};

/** The provider is expected to know nothing about a closed fund, so that is no failure. */
function hasFailed(series: Series | undefined, staleSymbols: string[]): boolean {
  if (!series?.errorCode) return false;
  const isUnknownToProvider = series.errorCode === 'not_found' || series.errorCode === 'no_history';
  return !(isUnknownToProvider && staleSymbols.includes(series.name));
}

export function usePriceStatus(portfolios: Portfolio[]): PriceStatus {
  const { marketStore, refreshStore } = useStores();
  const cache = useStore(marketStore, (state) => state.cache);
  const isOnline = useSession((session) => session.isOnline);
  const isDemo = useIsDemo();
  const isRefreshing = useIsRefreshing();
  const freshness = getPriceFreshness(
    useValuations(portfolios).flatMap(({ holdings }) => holdings),
  );

  function findProblem(): PriceStatus['problem'] {
    if (isDemo) return null;
    if (!isOnline) return 'offline';
    const requirements = listRequirements(listSecurityUsages(portfolios), cache);
    const hasFailure = requirements.some((requirement) =>
      hasFailed(cache[getSeriesKey(requirement)], freshness.staleSymbols),
    );
    return hasFailure ? 'refresh_failed' : null;
  }

  return {
    ...freshness,
    problem: findProblem(),
    isRefreshing,
    retryRefresh: () => refreshStore.getState().refreshPrices({ retriesFailures: true }),
  };
}
