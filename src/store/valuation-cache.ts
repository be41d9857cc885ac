import type { Grandchild } from '@/domain/portfolio/portfolio';
import { memoize } from '@/domain/util/memoize';
import { createQuoteSelector, type GetQuotes } from '@/domain/valuation/quotes';
import {
  computeValuation,
  summarizePositions,
  type Valuation,
  type ValuationInput,
} from '@/domain/valuation/valuation';
import { computeValueHistory, type HistoryPoint } from '@/domain/valuation/value-history';

/** More than a screenful of portfolio cards. The least recently used entry is evicted. */
const MAX_CACHE_SIZE = 10;

/** getValuation and getHistory take a grandchild's id, or undefined for the whole portfolio. */
type Figures = {
  input: ValuationInput;
  getQuotes: GetQuotes;
  getValuation: (grandchildId: string | undefined) => Valuation;
  getHistory: (grandchildId: string | undefined) => HistoryPoint[];
};

/** Keyed by the immutable list of grandchildren, so that all screens share one valuation. */
const cache = new Map<Grandchild[], Figures>();

function hasSameQuotes(left: ValuationInput, right: ValuationInput): boolean {
  return (
    left.marketData === right.marketData &&
    left.today === right.today &&
    left.currency === right.currency
  );
}

/** Computes nothing until a getter is called. */
function createFigures(input: ValuationInput): Figures {
  const { grandchildren, marketData, currency, today } = input;
  const getQuotes =
    [...cache.values()].find((figures) => hasSameQuotes(figures.input, input))?.getQuotes ??
    createQuoteSelector(marketData, currency, today);
  const getValuation: Figures['getValuation'] = memoize((grandchildId) =>
    grandchildId
      ? computeValuation(
          { ...input, grandchildren: grandchildren.filter(({ id }) => id === grandchildId) },
          getQuotes,
        )
      : summarizePositions(grandchildren.flatMap(({ id }) => getValuation(id).positions)),
  );
  const getHistory: Figures['getHistory'] = memoize((grandchildId) =>
    computeValueHistory(input, getValuation(grandchildId)),
  );
  return { input, getQuotes, getValuation, getHistory };
}

export function getFigures(input: ValuationInput): Figures {
  const cached = cache.get(input.grandchildren);
  const figures = cached && hasSameQuotes(cached.input, input) ? cached : createFigures(input);
  cache.delete(input.grandchildren);
  cache.set(input.grandchildren, figures);
  if (cache.size > MAX_CACHE_SIZE) cache.delete(cache.keys().next().value!);
  return figures;
}
