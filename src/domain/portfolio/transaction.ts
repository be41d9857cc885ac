import * as z from 'zod';

import { noteSchema } from '../plan/plan';
import { symbolSchema } from '../security/identifiers';
import { compareDates, isoDateSchema, type IsoDate } from '../util/iso-date';
import { MAX_TRANSACTION_CENTS, MAX_UNITS } from '../util/limits';

const commonFields = { id: z.string().min(1), date: isoDateSchema, symbol: symbolSchema };
const amountCents = z.int().min(1).max(MAX_TRANSACTION_CENTS);

const withdrawalSchema = z.object({
  ...commonFields,
  kind: z.literal('withdrawal'),
  amountCents,
  closesPosition: z.boolean(),
  note: noteSchema.nullable(),
});

/** Closes the position in `symbol`, and buys `targetSymbol` for the amount. */
const fundSwitchSchema = z
  .object({
    ...commonFields,
    kind: z.literal('fund_switch'),
    amountCents,
    targetSymbol: symbolSchema,
  })
  .refine(
    ({ symbol, targetSymbol }) => symbol !== targetSymbol,
    'targetSymbol must differ from symbol',
  );

/** Sets the units at the end of its date. */
const statementSchema = z.object({
  ...commonFields,
  kind: z.literal('statement'),
  units: z.number().min(0).max(MAX_UNITS),
  /** The close of `date` per unit as the statement counts them, which reveals a later split. */
  close: z.number().min(1e-6).max(1e9),
  /** Money that no plan records. */
  additionalPaidInCents: z.int().min(0).max(MAX_TRANSACTION_CENTS),
  /** All that was paid in by `date`. If it is set, the ledger derives the additional money from it. */
  totalPaidInCents: amountCents.optional(),
});

export const transactionSchema = z.discriminatedUnion('kind', [
  withdrawalSchema,
  fundSwitchSchema,
  statementSchema,
]);

export type Transaction = z.infer<typeof transactionSchema>;
export type Withdrawal = z.infer<typeof withdrawalSchema>;
export type FundSwitch = z.infer<typeof fundSwitchSchema>;
export type Statement = z.infer<typeof statementSchema>;

export function listTransactionSymbols(transaction: Transaction): string[] {
  return transaction.kind === 'fund_switch'
    ? [transaction.symbol, transaction.targetSymbol]
    : [transaction.symbol];
}

/** True when `transaction` leaves no units of its `symbol`. */
export function isClosingTransaction(transaction: Transaction): boolean {
  if (transaction.kind === 'statement') return transaction.units === 0;
  return transaction.kind === 'fund_switch' || transaction.closesPosition;
}

export function isClosingSale(transaction: Transaction): boolean {
  return transaction.kind !== 'statement' && isClosingTransaction(transaction);
}

/** Returns the amount of a sale or an opening balance, and 0 for any other statement. */
export function getStatedCents(transaction: Transaction): number {
  if (transaction.kind !== 'statement') return transaction.amountCents;
  return transaction.totalPaidInCents ?? transaction.additionalPaidInCents;
}

export function isOpeningBalance(transaction: Transaction): boolean {
  return transaction.kind === 'statement' && getStatedCents(transaction) > 0;
}

/** Finds an opening balance that includes a payment into `symbol` on `date`. */
export function findOpeningBalance(
  transactions: Transaction[],
  symbol: string | undefined,
  date: IsoDate,
): Transaction | undefined {
  return transactions.find(
    (other) => isOpeningBalance(other) && other.symbol === symbol && other.date >= date,
  );
}

/** In ascending order of date. Within a date, statements are last and the rest keeps its order. */
export function sortTransactions(transactions: Transaction[]): Transaction[] {
  return [...transactions].sort(
    (left, right) =>
      compareDates(left.date, right.date) ||
      Number(left.kind === 'statement') - Number(right.kind === 'statement'),
  );
}

/** Lists the other transactions with the same symbol and date. */
export function listSameDayTransactions(
  transactions: Transaction[],
  { id, symbol, date }: Pick<Transaction, 'id' | 'symbol' | 'date'>,
): Transaction[] {
  return transactions.filter(
    (other) => other.id !== id && other.symbol === symbol && other.date === date,
  );
}
