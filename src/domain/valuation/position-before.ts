import { roundUnits } from './ledger';
import { sumPaidInBefore } from './opening-balances';
import { isOutdated } from './price-freshness';
import { getUnitValueCents, selectQuotes, type Quotes } from './quotes';
import { computeValuation, type Valuation, type ValuationInput } from './valuation';
import type { Grandchild } from '../portfolio/portfolio';
import type { Transaction } from '../portfolio/transaction';
import { sumBy, upsertById } from '../util/collections';
import type { IsoDate } from '../util/iso-date';
import { memoize } from '../util/memoize';

/** A stated amount within this fraction of the computed value needs no note. */
const AMOUNT_TOLERANCE = 0.05;
/** Fees and execution prices do not explain a larger difference between stated and counted units. */
export const MAX_PLAUSIBLE_DIFFERENCE = 0.2;

/** `valueCents` is undefined when some of the position's money has no price. */
export type PositionState = { units: number; valueCents: number | undefined };

type Market = Omit<ValuationInput, 'grandchildren'>;

type TransactionKey = Pick<Transaction, 'id' | 'kind' | 'date' | 'symbol'>;

/** Reads the ledger entry of `transaction` from the valuation of its grandchild. */
function readSoldUnits(
  { id, symbol }: TransactionKey,
  { positions }: Valuation,
  { marketData, currency, today }: Market,
): PositionState {
  const entries = positions.find((position) => position.symbol === symbol)?.entries;
  const entry = entries?.find(({ sourceId }) => sourceId === id);
  if (!entry) return { units: 0, valueCents: undefined };
  const units = Math.abs(entry.units);
  const unitValueCents =
    units === 0
      ? 0
      : getUnitValueCents(selectQuotes(marketData, symbol, currency, today), entry.date);
  const isPriced = entry.atCostCents === 0 && unitValueCents !== undefined;
  return { units, valueCents: isPriced ? Math.round(units * unitValueCents) : undefined };
}

/**
 * Repeats the last close on `today`, so that pending purchases execute at it. A sale includes them
 * however old that close is, but a statement's units cannot be compared at an outdated one.
 */
function extendQuotes(quotes: Quotes, kind: Transaction['kind'], today: IsoDate): Quotes {
  const lastPoint = quotes.points.at(-1);
  if (!lastPoint || lastPoint.date === today) return quotes;
  if (kind === 'statement' && isOutdated(lastPoint.date, today)) return quotes;
  return { ...quotes, points: [...quotes.points, { ...lastPoint, date: today }] };
}

/** Values `grandchild` with a transaction that closes the position substituted for the given one. */
function valueWithClosedPosition(
  { id, kind, date, symbol }: TransactionKey,
  grandchild: Grandchild,
  market: Market,
): Valuation {
  const closing: Transaction =
    kind === 'statement'
      ? { id, date, symbol, kind, units: 0, close: 1, additionalPaidInCents: 0 }
      : { id, date, symbol, kind: 'withdrawal', amountCents: 0, closesPosition: true, note: null };
  const grandchildren = [
    { ...grandchild, transactions: upsertById(grandchild.transactions, closing) },
  ];
  const { marketData, currency, today } = market;
  const getQuotes = memoize((quotedSymbol: string) =>
    extendQuotes(selectQuotes(marketData, quotedSymbol, currency, today), kind, today),
  );
  return computeValuation({ ...market, grandchildren }, getQuotes);
}

export function computePositionBefore(
  transaction: TransactionKey,
  grandchild: Grandchild,
  market: Market,
): PositionState {
  return readSoldUnits(
    transaction,
    valueWithClosedPosition(transaction, grandchild, market),
    market,
  );
}

/** Returns the part of an opening balance's total that the other entries of `grandchild` record. */
export function sumRecordedPayments(
  balance: Omit<TransactionKey, 'kind'>,
  grandchild: Grandchild,
  market: Market,
): number {
  const { positions } = valueWithClosedPosition(
    { ...balance, kind: 'statement' },
    grandchild,
    market,
  );
  return sumPaidInBefore(
    balance.id,
    positions.map(({ entries }) => entries),
  );
}

export function isFarFromValue(amountCents: number, valueCents: number): boolean {
  return Math.abs(amountCents - valueCents) > valueCents * AMOUNT_TOLERANCE;
}

/** Returns the value that was counted before a statement, if its units are implausibly far from that. */
function findValueBeforeStatement(
  { id, symbol }: Transaction,
  { positions }: Valuation,
  { marketData, currency, today }: Market,
): number | undefined {
  const entries = positions.find((position) => position.symbol === symbol)?.entries ?? [];
  const index = entries.findIndex(({ sourceId }) => sourceId === id);
  const entry = entries[index];
  if (!entry || entry.amountCents > 0 || entry.atCostCents !== 0) return undefined;
  const countedUnits = roundUnits(sumBy(entries.slice(0, index), ({ units }) => units));
  if (Math.abs(entry.units) <= countedUnits * MAX_PLAUSIBLE_DIFFERENCE) return undefined;
  const unitValueCents = getUnitValueCents(
    selectQuotes(marketData, symbol, currency, today),
    entry.date,
  );
  return unitValueCents && Math.round(countedUnits * unitValueCents);
}

/** Returns the value that was computed for a stored sale or statement, if it states a very different one. */
export function findContradictingValue(
  transaction: Transaction,
  valuation: Valuation,
  market: Market,
): number | undefined {
  if (transaction.kind === 'statement')
    return findValueBeforeStatement(transaction, valuation, market);
  const { valueCents } = readSoldUnits(transaction, valuation, market);
  return valueCents !== undefined && isFarFromValue(transaction.amountCents, valueCents)
    ? valueCents
    : undefined;
}
