import { useStore } from 'zustand';

import type { Portfolio } from '@/domain/portfolio/portfolio';
import { listSecurityUsages, type SecurityUsage } from '@/domain/portfolio/security-usages';
import { getPriceAge, type PriceAge } from '@/domain/valuation/price-freshness';
import { selectQuotes } from '@/domain/valuation/quotes';

import {
  useIsDemo,
  useIsRefreshing,
  useMarketData,
  useSession,
  useStores,
  useToday,
} from './store-hooks';
import { getSeriesKey, type Series } from '../market/series';
import { listRequirements } from '../market/series-requirements';

export type PriceStatus = {
  errorCode: 'offline' | 'refresh_failed' | null;
  isRefreshing: boolean;
  /** Requests what is due or has failed. */
  retryRefresh: () => Promise<void>;
};

/** A series that the provider has dropped has its own note, and is no connection failure. */
function hasRequestFailed(series: Series | undefined): boolean {
  if (!series?.errorCode || series.errorCode === 'not_found') return false;
  return series.errorCode !== 'no_history' || series.data?.staleSince === null;
}

/** Returns one usage for each security that is still held, and each currency that it is valued in. */
function listOpenUsages(portfolios: Portfolio[]): SecurityUsage[] {
  const usages = listSecurityUsages(portfolios).filter(({ closedOn }) => closedOn === null);
  return [...new Map(usages.map((usage) => [usage.currency + usage.symbol, usage])).values()];
}

export function usePriceStatus(portfolios: Portfolio[]): PriceStatus {
  const { marketStore, refreshStore } = useStores();
  const isOnline = useSession((session) => session.isOnline);
  const isDemo = useIsDemo();
  const usages = listOpenUsages(portfolios);
  const hasFailure = useStore(marketStore, ({ cache }) =>
    listRequirements(usages, cache).some((id) => hasRequestFailed(cache[getSeriesKey(id)])),
  );

  function getErrorCode(): PriceStatus['errorCode'] {
    if (isDemo) return null;
    if (!isOnline) return 'offline';
    return hasFailure ? 'refresh_failed' : null;
  }

  return {
    errorCode: getErrorCode(),
    isRefreshing: useIsRefreshing(),
    retryRefresh: () => refreshStore.getState().refreshPrices({ isUserInitiated: true }),
  };
}

/** The age of each security that `portfolios` use. Reads the series, and values nothing. */
export function usePriceAges(portfolios: Portfolio[]): PriceAge[] {
  const marketData = useMarketData();
  const today = useToday();
  return listOpenUsages(portfolios).flatMap(
    ({ symbol, currency }) =>
      getPriceAge(selectQuotes(marketData, symbol, currency, today), today) ?? [],
  );
}
