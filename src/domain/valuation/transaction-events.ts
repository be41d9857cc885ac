import { roundUnits, type PositionEvent } from './ledger';
import { findTransactionExecution, getUnitValueCents, type GetQuotes } from './quotes';
import { getStatementScale } from './statement-units';
import { isClosingTransaction, sortTransactions, type Transaction } from '../portfolio/transaction';
import { getLaterDate, type IsoDate } from '../util/iso-date';

export type EffectiveTransactions = {
  /** In the order of sortTransactions. */
  transactions: Transaction[];
  /** By symbol, the latest date at which a transaction states the units. No earlier price matters. */
  settledUntil: Map<string, IsoDate>;
};

/** Leaves out the transactions that are in the future, or that need a price which is missing. */
export function selectEffectiveTransactions(
  allTransactions: Transaction[],
  getQuotes: GetQuotes,
  today: IsoDate,
): EffectiveTransactions {
  const transactions: Transaction[] = [];
  const settledUntil = new Map<string, IsoDate>();

  function canTakeEffect(transaction: Transaction): boolean {
    const { kind, date } = transaction;
    if (kind !== 'fund_switch' && isClosingTransaction(transaction)) return true;
    const pricedSymbol = kind === 'fund_switch' ? transaction.targetSymbol : transaction.symbol;
    if (settledUntil.has(pricedSymbol)) return true;
    const quotes = getQuotes(pricedSymbol);
    return kind === 'statement'
      ? getUnitValueCents(quotes, today) !== undefined
      : findTransactionExecution(quotes, date) !== null;
  }

  // The latest comes first, because it can make the prices of earlier ones unnecessary.
  for (const transaction of sortTransactions(allTransactions).reverse()) {
    const { kind, date, symbol } = transaction;
    if (date > today || !canTakeEffect(transaction)) continue;
    transactions.unshift(transaction);
    const statesUnits = kind === 'statement' || isClosingTransaction(transaction);
    if (statesUnits && !settledUntil.has(symbol)) settledUntil.set(symbol, date);
  }
  return { transactions, settledUntil };
}

/** Returns what `transaction` does to the position in `symbol`. */
export function buildTransactionEvent(
  transaction: Transaction,
  symbol: string,
  getQuotes: GetQuotes,
  reinvests: boolean,
): PositionEvent {
  const sourceId = transaction.id;
  if (transaction.kind === 'statement') {
    const units = roundUnits(transaction.units * getStatementScale(transaction, getQuotes(symbol)));
    const { date, additionalPaidInCents } = transaction;
    return {
      kind: 'statement',
      date,
      sourceId,
      amountCents: additionalPaidInCents,
      units,
      reinvests,
    };
  }

  const pricedSymbol = transaction.kind === 'fund_switch' ? transaction.targetSymbol : symbol;
  const execution = findTransactionExecution(getQuotes(pricedSymbol), transaction.date);
  // A switch follows the source's purchases of its date, even if only the target has a close then.
  const sourceExecution = findTransactionExecution(getQuotes(transaction.symbol), transaction.date);
  const date = getLaterDate(
    execution?.priceDate ?? transaction.date,
    sourceExecution?.priceDate ?? transaction.date,
  );
  const order = { date, sourceId, amountCents: transaction.amountCents, execution };
  if (transaction.kind === 'withdrawal')
    return { ...order, kind: 'withdrawal', closesPosition: transaction.closesPosition };
  return symbol === transaction.symbol
    ? { ...order, kind: 'switch_out', closesPosition: true }
    : { ...order, kind: 'switch_in', feeCents: 0, reinvests };
}
