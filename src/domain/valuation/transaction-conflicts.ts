import { computeUnexplainedCents, computeUnitsValueCents } from './entry-values';
import { computePositions } from './positions';
import { createQuoteSelector, type GetQuotes } from './quotes';
import type { ValuationInput } from './valuation';
import type { Grandchild, Portfolio } from '../portfolio/portfolio';
import { isOpeningBalance, type Transaction } from '../portfolio/transaction';
import { hasSameContent } from '../util/content';
import type { IsoDate } from '../util/iso-date';

/** A fraction of the value that a transaction states. Fees and rounding explain a smaller difference. */
const TOLERANCE = 0.01;

/** `gainCents` is the false gain or, if negative, the false loss that would result. */
export type TransactionConflict = {
  transaction: Transaction;
  grandchild: Grandchild;
  gainCents: number;
};

type Discrepancy = Omit<TransactionConflict, 'gainCents'> & {
  statedCents: number;
  unexplainedCents: number;
};

function listDiscrepancies(
  grandchild: Grandchild,
  getQuotes: GetQuotes,
  today: IsoDate,
): Discrepancy[] {
  if (grandchild.transactions.length === 0) return [];
  const transactionsById = new Map(grandchild.transactions.map((entry) => [entry.id, entry]));
  return computePositions(grandchild, getQuotes, today).flatMap(({ symbol, entries }) => {
    const quotes = getQuotes(symbol);
    let units = 0;
    return entries.flatMap((entry) => {
      units += entry.units;
      const transaction = transactionsById.get(entry.sourceId);
      if (transaction?.symbol !== symbol) return [];
      const statedCents =
        entry.kind === 'statement'
          ? computeUnitsValueCents(units, entry.date, quotes)
          : entry.amountCents;
      return {
        transaction,
        grandchild,
        statedCents,
        unexplainedCents: computeUnexplainedCents(entry, quotes),
      };
    });
  });
}

/** An opening balance's unexplained value is its real gain, so every change of it is false. */
function computeFalseGainCents(before: Discrepancy, after: Discrepancy): number {
  if (isOpeningBalance(after.transaction)) return after.unexplainedCents - before.unexplainedCents;
  const increaseCents = Math.abs(after.unexplainedCents) - Math.abs(before.unexplainedCents);
  if (increaseCents <= 0) return 0;
  const hasSameSign = after.unexplainedCents * before.unexplainedCents > 0;
  return after.unexplainedCents - (hasSameSign ? before.unexplainedCents : 0);
}

/** Finds a transaction of `originals` that `edited` keeps as it is, but that fits its entries less well. */
export function findTransactionConflict(
  originals: Portfolio[],
  edited: Portfolio,
  { marketData, today }: Pick<ValuationInput, 'marketData' | 'today'>,
): TransactionConflict | undefined {
  const getQuotes = createQuoteSelector(marketData, edited.currency, today);
  const originalGrandchildren = originals.flatMap(({ grandchildren }) => grandchildren);
  const discrepancies = edited.grandchildren
    .filter((grandchild) => !originalGrandchildren.includes(grandchild))
    .flatMap((grandchild) => listDiscrepancies(grandchild, getQuotes, today));
  const keptIds = new Set(discrepancies.map(({ transaction }) => transaction.id));
  const originalsById = new Map(
    originalGrandchildren
      .filter(({ transactions }) => transactions.some(({ id }) => keptIds.has(id)))
      .flatMap((grandchild) => listDiscrepancies(grandchild, getQuotes, today))
      .map((discrepancy) => [discrepancy.transaction.id, discrepancy]),
  );
  for (const after of discrepancies) {
    const { transaction, grandchild } = after;
    const before = originalsById.get(transaction.id);
    if (!before || !hasSameContent(before.transaction, transaction)) continue;
    const gainCents = computeFalseGainCents(before, after);
    if (Math.abs(gainCents) > after.statedCents * TOLERANCE)
      return { transaction, grandchild, gainCents };
  }
  return undefined;
}
