import { listPlans, type Grandchild, type Portfolio } from '@/domain/portfolio/portfolio';
import type { MarketData } from '@/domain/valuation/market-data';
import {
  computeValuation,
  type Valuation,
  type ValuationInput,
} from '@/domain/valuation/valuation';
import { computeValueHistory, type HistoryPoint } from '@/domain/valuation/value-history';

import { useMarketData, useToday } from './store-hooks';

type CacheEntry = { input: ValuationInput; valuation: Valuation; history?: HistoryPoint[] };

/**
 * Keyed by the immutable array that holds the plans, so that the list, the Overview and a
 * grandchild's screen share one result, and renaming a portfolio recomputes nothing.
 */
const cache = new WeakMap<object, CacheEntry>();

function getCacheEntry(
  portfolio: Portfolio,
  grandchild: Grandchild | undefined,
  marketData: MarketData,
  today: string,
): CacheEntry {
  const { currency, grandchildren } = portfolio;
  const key = grandchild?.plans ?? grandchildren;
  const cached = cache.get(key);
  if (
    cached?.input.marketData === marketData &&
    cached.input.today === today &&
    cached.input.currency === currency
  ) {
    return cached;
  }
  const input = {
    plans: grandchild?.plans ?? listPlans(grandchildren),
    currency,
    marketData,
    today,
  };
  const entry = { input, valuation: computeValuation(input) };
  cache.set(key, entry);
  return entry;
}

function getHistory(entry: CacheEntry): HistoryPoint[] {
  entry.history ??= computeValueHistory(entry.input, entry.valuation);
  return entry.history;
}

/** Values the plans of `grandchild`, or all plans of `portfolio` without one. */
export function useValuation(portfolio: Portfolio, grandchild?: Grandchild): Valuation {
  return getCacheEntry(portfolio, grandchild, useMarketData(), useToday()).valuation;
}

export function useValuations(portfolios: Portfolio[]): Valuation[] {
  const marketData = useMarketData();
  const today = useToday();
  return portfolios.map(
    (portfolio) => getCacheEntry(portfolio, undefined, marketData, today).valuation,
  );
}

export function useValueHistory(portfolio: Portfolio, grandchild?: Grandchild): HistoryPoint[] {
  return getHistory(getCacheEntry(portfolio, grandchild, useMarketData(), useToday()));
}
