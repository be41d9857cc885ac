import type { Grandchild } from '@/domain/portfolio/portfolio';
import { memoize } from '@/domain/util/memoize';
import { listCarryOvers, type CarryOver } from '@/domain/valuation/carry-overs';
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

export type History = { points: HistoryPoint[]; carryOvers: CarryOver[] };

/** Each getter computes its result on the first call. */
type Figures = { getValuation: () => Valuation; getHistory: () => History };

type CacheEntry = {
  input: ValuationInput;
  getQuotes: GetQuotes;
  totalFigures: Figures;
  figuresByGrandchild: Map<Grandchild, Figures>;
};

/** Keyed by the immutable list of grandchildren, so that all screens share one valuation. */
const cache = new Map<Grandchild[], CacheEntry>();

function hasSameQuotes(left: ValuationInput, right: ValuationInput): boolean {
  return (
    left.marketData === right.marketData &&
    left.today === right.today &&
    left.currency === right.currency
  );
}

function createFigures(input: ValuationInput, compute: () => Valuation): Figures {
  const getValuation = memoize<void, Valuation>(compute);
  const getHistory = memoize<void, History>(() => ({
    points: computeValueHistory(input, getValuation()),
    carryOvers: listCarryOvers(input, getValuation()),
  }));
  return { getValuation, getHistory };
}

function createGrandchildFigures(input: ValuationInput, getQuotes: GetQuotes): Figures {
  return createFigures(input, () => computeValuation(input, getQuotes));
}

function createTotalFigures(input: ValuationInput, parts: Figures[]): Figures {
  return createFigures(input, () =>
    summarizePositions(parts.flatMap(({ getValuation }) => getValuation().positions)),
  );
}

/** Takes over the quotes of other entries, and the figures of the grandchildren that an edit left alone. */
function createEntry(input: ValuationInput): CacheEntry {
  const { grandchildren, marketData, currency, today } = input;
  const relatedEntries = [...cache.values()].filter((entry) => hasSameQuotes(entry.input, input));
  const getQuotes =
    relatedEntries[0]?.getQuotes ?? createQuoteSelector(marketData, currency, today);
  const knownFigures = new Map(relatedEntries.flatMap((entry) => [...entry.figuresByGrandchild]));
  const figuresByGrandchild = new Map(
    grandchildren.map((grandchild) => [
      grandchild,
      knownFigures.get(grandchild) ??
        createGrandchildFigures({ ...input, grandchildren: [grandchild] }, getQuotes),
    ]),
  );
  const totalFigures = createTotalFigures(input, [...figuresByGrandchild.values()]);
  return { input, getQuotes, totalFigures, figuresByGrandchild };
}

/** Without `grandchild`, the figures are those of all of `input.grandchildren`. */
export function getFigures(input: ValuationInput, grandchild?: Grandchild): Figures {
  const cached = cache.get(input.grandchildren);
  const entry = cached && hasSameQuotes(cached.input, input) ? cached : createEntry(input);
  cache.delete(input.grandchildren);
  cache.set(input.grandchildren, entry);
  if (cache.size > MAX_CACHE_SIZE) cache.delete(cache.keys().next().value!);
  if (!grandchild) return entry.totalFigures;
  // A deleted grandchild is still rendered while their screen closes.
  return entry.figuresByGrandchild.get(grandchild) ?? createTotalFigures(input, []);
}
