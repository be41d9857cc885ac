import { valueWithClosedPosition, type Market } from './position-before';
import type { Position } from './positions';
import type { Grandchild, Portfolio } from '../portfolio/portfolio';
import {
  isOpeningBalance,
  sortTransactions,
  type Statement,
  type Transaction,
} from '../portfolio/transaction';
import { sumBy, upsertById } from '../util/collections';
import { hasSameContent } from '../util/content';

/** Sums the payments behind what `position` held before `transactionId`, following switches to their source. */
function sumPaidInBefore(transactionId: string, position: Position, positions: Position[]): number {
  const entries = position.entries.slice(
    0,
    position.entries.findIndex(({ sourceId }) => sourceId === transactionId),
  );
  const lastSwitchIndex = entries.map(({ kind }) => kind).lastIndexOf('switch_out');
  return sumBy(entries.slice(lastSwitchIndex + 1), ({ kind, sourceId, amountCents }) => {
    if (kind === 'purchase' || kind === 'statement') return amountCents;
    if (kind !== 'switch_in') return 0;
    const source = positions.find(
      (other) => other !== position && other.entries.some((entry) => entry.sourceId === sourceId),
    )!;
    return sumPaidInBefore(sourceId, source, positions);
  });
}

/** Returns the part of an opening balance's total that the other entries of `grandchild` record. */
export function sumRecordedPayments(
  balance: Pick<Statement, 'id' | 'symbol' | 'date'>,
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
    positions.find(({ symbol }) => symbol === balance.symbol)!,
    positions,
  );
}

function keepTotal(
  grandchild: Grandchild,
  balance: Statement,
  original: Grandchild,
  market: Market,
): Grandchild {
  const totalCents = balance.additionalPaidInCents + sumRecordedPayments(balance, original, market);
  const additionalPaidInCents = Math.max(
    totalCents - sumRecordedPayments(balance, grandchild, market),
    0,
  );
  return {
    ...grandchild,
    transactions: upsertById(grandchild.transactions, { ...balance, additionalPaidInCents }),
  };
}

/**
 * Keeps the total of each opening balance that `edited` takes over from `originals`, whatever earlier
 * payments it adds or removes. One whose total is fully recorded becomes a plain statement.
 */
export function keepOpeningTotals(
  originals: Portfolio[],
  edited: Portfolio,
  market: Market,
): Portfolio {
  const originalGrandchildren = originals.flatMap(({ grandchildren }) => grandchildren);
  const grandchildren = edited.grandchildren.map((editedGrandchild) => {
    if (originalGrandchildren.includes(editedGrandchild)) return editedGrandchild;
    let grandchild = editedGrandchild;
    for (const balance of sortTransactions(grandchild.transactions)) {
      if (balance.kind !== 'statement' || !isOpeningBalance(balance)) continue;
      const original = originalGrandchildren.find(({ transactions }) =>
        transactions.some((other) => other.id === balance.id && hasSameContent(other, balance)),
      );
      if (original) grandchild = keepTotal(grandchild, balance, original, market);
    }
    return grandchild;
  });
  return { ...edited, grandchildren };
}

/** Finds an opening balance that keepOpeningTotals would turn into a plain statement. */
export function findFullyRecordedBalance(
  originals: Portfolio[],
  edited: Portfolio,
  market: Market,
): { transaction: Transaction; grandchild: Grandchild } | undefined {
  const remainingIds = keepOpeningTotals(originals, edited, market).grandchildren.flatMap(
    ({ transactions }) => transactions.filter(isOpeningBalance).map(({ id }) => id),
  );
  return edited.grandchildren
    .flatMap((grandchild) =>
      grandchild.transactions
        .filter(isOpeningBalance)
        .map((transaction) => ({ transaction, grandchild })),
    )
    .find(({ transaction }) => !remainingIds.includes(transaction.id));
}
