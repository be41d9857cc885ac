import type { LedgerEntry } from './ledger';
import { listScheduledPurchases } from '../plan/schedule';
import type { Grandchild } from '../portfolio/portfolio';
import type { Statement } from '../portfolio/transaction';
import { sumBy } from '../util/collections';

/** The events or entries of one position, in the order in which they take effect. */
type CashFlows = Pick<LedgerEntry, 'kind' | 'sourceId' | 'amountCents'>[];

/** Sums the payments behind the units that a statement or sale finds, following switches to their source. */
export function sumPaidInBefore(transactionId: string, positions: CashFlows[]): number {
  const isTransaction = ({ kind, sourceId }: CashFlows[number]): boolean =>
    sourceId === transactionId && kind !== 'switch_in';
  const position = positions.find((cashFlows) => cashFlows.some(isTransaction))!;
  const earlierFlows = position.slice(0, position.findIndex(isTransaction));
  const lastSwitchIndex = earlierFlows.map(({ kind }) => kind).lastIndexOf('switch_out');
  return sumBy(earlierFlows.slice(lastSwitchIndex + 1), ({ kind, sourceId, amountCents }) => {
    if (kind === 'switch_in') return sumPaidInBefore(sourceId, positions);
    return kind === 'purchase' || kind === 'statement' ? amountCents : 0;
  });
}

/** Returns what `statement` adds to the `recordedCents` that were paid in before it. */
export function getAdditionalCents(
  { additionalPaidInCents, totalPaidInCents }: Statement,
  recordedCents: number,
): number {
  return totalPaidInCents === undefined
    ? additionalPaidInCents
    : Math.max(totalPaidInCents - recordedCents, 0);
}

/** Like getAdditionalCents, for a statement that has no price and is therefore in no ledger. */
export function getUnpricedCents(statement: Statement, { plans }: Grandchild): number {
  const purchases = plans
    .flatMap((plan) => listScheduledPurchases(plan, statement.date))
    .filter(({ terms }) => terms.symbol === statement.symbol);
  return getAdditionalCents(
    statement,
    sumBy(purchases, ({ terms }) => terms.amountCents),
  );
}
