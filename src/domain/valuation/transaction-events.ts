import { roundUnits, type PositionEvent } from './ledger';
import {
  findTransactionExecution,
  getUnitValueCents,
  type Execution,
  type GetQuotes,
} from './quotes';
import { getStatementScale } from './statement-units';
import {
  isClosingTransaction,
  listTransactionSymbols,
  sortTransactions,
  type Transaction,
} from '../portfolio/transaction';
import { getEarlierDate, type IsoDate } from '../util/iso-date';

export type EffectiveTransaction = {
  transaction: Transaction;
  /** Null for a statement, and for a sale without a price. */
  execution: Execution | null;
  isPriced: boolean;
  /** The date of its close, but no later than the next transaction of any of its positions. */
  effectiveDate: IsoDate;
};

type EffectiveTransactions = {
  /** In the order of sortTransactions. */
  transactions: EffectiveTransaction[];
  /** By symbol, the latest date at which a transaction states the units. No earlier price matters. */
  settledUntil: Map<string, IsoDate>;
};

/** A switch executes at its target's close. Before the first close, a sale is estimated at that one. */
function findSaleExecution(transaction: Transaction, getQuotes: GetQuotes): Execution | null {
  const { date } = transaction;
  if (transaction.kind === 'statement') return null;
  const quotes = getQuotes(
    transaction.kind === 'withdrawal' ? transaction.symbol : transaction.targetSymbol,
  );
  const execution = findTransactionExecution(quotes, date);
  if (execution || !quotes.points[0]) return execution;
  const firstExecution = findTransactionExecution(quotes, quotes.points[0].date);
  return firstExecution && { ...firstExecution, priceDate: date, isEstimated: true };
}

/** Leaves out the transactions that are in the future, or that need a price which is missing. */
export function selectEffectiveTransactions(
  allTransactions: Transaction[],
  getQuotes: GetQuotes,
  today: IsoDate,
): EffectiveTransactions {
  const transactions: EffectiveTransaction[] = [];
  const settledUntil = new Map<string, IsoDate>();
  const nextDates = new Map<string, IsoDate>();

  // The latest comes first, because it can make the prices of earlier ones unnecessary.
  for (const transaction of sortTransactions(allTransactions).reverse()) {
    const { kind, date, symbol } = transaction;
    if (date > today) continue;
    const symbols = listTransactionSymbols(transaction);
    const execution = findSaleExecution(transaction, getQuotes);
    const isPriced =
      kind === 'statement'
        ? getUnitValueCents(getQuotes(symbol), today) !== undefined
        : execution !== null;
    const needsPrice =
      kind === 'fund_switch'
        ? !settledUntil.has(transaction.targetSymbol)
        : !settledUntil.has(symbol) && !isClosingTransaction(transaction);
    if (needsPrice && !isPriced) continue;

    const effectiveDate = symbols
      .flatMap((entry) => nextDates.get(entry) ?? [])
      .reduce(getEarlierDate, execution?.priceDate ?? date);
    for (const entry of symbols) nextDates.set(entry, effectiveDate);
    transactions.unshift({ transaction, execution, isPriced, effectiveDate });
    const statesUnits = kind === 'statement' || isClosingTransaction(transaction);
    if (statesUnits && !settledUntil.has(symbol)) settledUntil.set(symbol, date);
  }
  return { transactions, settledUntil };
}

/** Returns what the transaction does to the position in `symbol`. */
export function buildTransactionEvent(
  { transaction, execution, isPriced, effectiveDate: date }: EffectiveTransaction,
  symbol: string,
  getQuotes: GetQuotes,
  reinvests: boolean,
): PositionEvent {
  const sourceId = transaction.id;
  if (transaction.kind === 'statement') {
    const units = roundUnits(transaction.units * getStatementScale(transaction, getQuotes(symbol)));
    const amountCents = transaction.additionalPaidInCents;
    return { kind: 'statement', date, sourceId, amountCents, units, isPriced, reinvests };
  }

  const order = { date, sourceId, amountCents: transaction.amountCents, execution };
  if (transaction.kind === 'withdrawal')
    return { ...order, kind: 'withdrawal', closesPosition: transaction.closesPosition };
  return symbol === transaction.symbol
    ? { ...order, kind: 'switch_out', closesPosition: true }
    : { ...order, kind: 'switch_in', feeCents: 0, reinvests };
}
