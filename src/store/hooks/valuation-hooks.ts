import type { Grandchild, Portfolio } from '@/domain/portfolio/portfolio';
import type { Valuation, ValuationInput } from '@/domain/valuation/valuation';

import { useMarketData, useToday } from './store-hooks';
import { getFigures, type History } from '../valuation-cache';

export function useValuationInput({ grandchildren, currency }: Portfolio): ValuationInput {
  return { grandchildren, currency, marketData: useMarketData(), today: useToday() };
}

/** Values `grandchild`, or the whole of `portfolio` without one. */
export function useValuation(portfolio: Portfolio, grandchild?: Grandchild): Valuation {
  return getFigures(useValuationInput(portfolio), grandchild).getValuation();
}

export function useValueHistory(portfolio: Portfolio, grandchild?: Grandchild): History {
  return getFigures(useValuationInput(portfolio), grandchild).getHistory();
}
