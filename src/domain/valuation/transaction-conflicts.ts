import { computeUnexplainedCents, computeUnitsValueCents } from './entry-values';
import { computePositions } from './positions';
import { getUnitValueCents, selectQuotes, type GetQuotes, type Quotes } from './quotes';
import type { ValuationInput } from './valuation';
import type { Grandchild, Portfolio } from '../portfolio/portfolio';
import {
  findOpeningBalance,
  getStatedCents,
  isClosingSale,
  isOpeningBalance,
  type Transaction,
} from '../portfolio/transaction';
import { hasSameContent } from '../util/content';
import type { IsoDate } from '../util/iso-date';
import { MIN_DATE } from '../util/limits';
import { memoize } from '../util/memoize';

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

function computeFalseGainCents(
  { unexplainedCents: beforeCents }: Discrepancy,
  { unexplainedCents: afterCents }: Discrepancy,
): number {
  if (Math.abs(afterCents) <= Math.abs(beforeCents)) return 0;
  return afterCents * beforeCents > 0 ? afterCents - beforeCents : afterCents;
}

/** Gives a security without prices a constant close, so that a switch into it takes effect. */
function completeQuotes(quotes: Quotes, today: IsoDate): Quotes {
  if (getUnitValueCents(quotes, today) !== undefined) return quotes;
  return {
    ...quotes,
    fxPoints: null,
    points: [MIN_DATE, today].map((date) => ({ date, close: 1 })),
  };
}

/** An opening balance fits any earlier payments, but it would restore the units of an earlier sale. */
function findRestoredSale(
  grandchild: Grandchild,
  originalGrandchildren: Grandchild[],
): TransactionConflict | undefined {
  for (const sale of grandchild.transactions.filter(isClosingSale)) {
    const balance = findOpeningBalance(grandchild.transactions, sale.symbol, sale.date);
    const original =
      balance && originalGrandchildren.find(({ transactions }) => transactions.includes(balance));
    if (
      original &&
      !original.transactions.some(({ id, date }) => id === sale.id && date <= balance.date)
    )
      return { transaction: balance, grandchild, gainCents: getStatedCents(sale) };
  }
  return undefined;
}

function listTransactions(grandchildren: Grandchild[]): Transaction[] {
  return grandchildren.flatMap(({ transactions }) => transactions);
}

/** Finds a transaction of `originals` that `edited` keeps as it is, but that fits its entries less well. */
export function findTransactionConflict(
  originals: Portfolio[],
  edited: Portfolio,
  { marketData, today }: Pick<ValuationInput, 'marketData' | 'today'>,
): TransactionConflict | undefined {
  const originalGrandchildren = originals.flatMap(({ grandchildren }) => grandchildren);
  const changedGrandchildren = edited.grandchildren.filter(
    (grandchild) => !originalGrandchildren.includes(grandchild),
  );
  const originalsById = new Map(
    listTransactions(originalGrandchildren).map((entry) => [entry.id, entry]),
  );
  const keptTransactions = listTransactions(changedGrandchildren).filter((entry) =>
    hasSameContent(entry, originalsById.get(entry.id)),
  );
  const keptIds = new Set(keptTransactions.map(({ id }) => id));
  const getQuotes = memoize((symbol: string) => {
    const quotes = selectQuotes(marketData, symbol, edited.currency, today);
    const isCompared = keptTransactions.some((transaction) => transaction.symbol === symbol);
    return isCompared ? quotes : completeQuotes(quotes, today);
  });

  function listKeptDiscrepancies(grandchild: Grandchild): Discrepancy[] {
    if (!grandchild.transactions.some(({ id }) => keptIds.has(id))) return [];
    // An edited statement only shifts a difference between itself and a later transaction.
    const transactions = grandchild.transactions.filter(
      (entry) => keptIds.has(entry.id) || entry.kind !== 'statement' || isOpeningBalance(entry),
    );
    return listDiscrepancies({ ...grandchild, transactions }, getQuotes, today).filter(
      ({ transaction }) => keptIds.has(transaction.id) && !isOpeningBalance(transaction),
    );
  }

  const originalDiscrepancies = originalGrandchildren.flatMap(listKeptDiscrepancies);
  for (const after of changedGrandchildren.flatMap(listKeptDiscrepancies)) {
    const { transaction, grandchild } = after;
    const before = originalDiscrepancies.find((entry) => entry.transaction.id === transaction.id);
    const gainCents = before ? computeFalseGainCents(before, after) : 0;
    if (Math.abs(gainCents) > after.statedCents * TOLERANCE)
      return { transaction, grandchild, gainCents };
  }
  return changedGrandchildren.flatMap(
    (grandchild) => findRestoredSale(grandchild, originalGrandchildren) ?? [],
  )[0];
}
