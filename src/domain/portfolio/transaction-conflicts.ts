import type { Grandchild, Portfolio } from './portfolio';
import { isOpeningBalance, type Transaction } from './transaction';
import { listPlanSymbols } from '../plan/plan';
import { findFirstPurchaseDate } from '../plan/schedule';
import { hasSameContent } from '../util/content';

type TransactionLocation = { transaction: Transaction; grandchild: Grandchild };

/**
 * 'unfunded': nothing was paid into the position before the transaction, so its units or its amount
 * would be pure gain. 'counted_twice': a plan records money that the opening balance includes.
 */
export type TransactionConflict = TransactionLocation & { kind: 'unfunded' | 'counted_twice' };

/** Counts the plans that have bought into the position by the transaction's date. */
function countFundingPlans({
  transaction: { symbol, date },
  grandchild,
}: TransactionLocation): number {
  return grandchild.plans
    .filter((plan) => listPlanSymbols(plan).includes(symbol))
    .map((plan) => findFirstPurchaseDate(plan, symbol))
    .filter((firstDate) => firstDate !== undefined && firstDate <= date).length;
}

/** Returns the symbol of the position that `transaction` pays into. */
function findFundedSymbol(transaction: Transaction): string | undefined {
  if (transaction.kind === 'fund_switch') return transaction.targetSymbol;
  return isOpeningBalance(transaction) ? transaction.symbol : undefined;
}

function isFunded(location: TransactionLocation): boolean {
  const { symbol, date } = location.transaction;
  return (
    location.grandchild.transactions.some(
      (other) => findFundedSymbol(other) === symbol && other.date <= date,
    ) || countFundingPlans(location) > 0
  );
}

function findConflictKind(
  before: TransactionLocation,
  after: TransactionLocation,
): TransactionConflict['kind'] | undefined {
  if (isOpeningBalance(after.transaction))
    return countFundingPlans(after) > countFundingPlans(before) ? 'counted_twice' : undefined;
  return !isFunded(after) && isFunded(before) ? 'unfunded' : undefined;
}

function listLocations({ grandchildren }: Portfolio): TransactionLocation[] {
  return grandchildren.flatMap((grandchild) =>
    grandchild.transactions.map((transaction) => ({ transaction, grandchild })),
  );
}

/** Finds a transaction of `originals` that `edited` keeps as it is, but makes wrong. */
export function findTransactionConflict(
  originals: Portfolio[],
  edited: Portfolio,
): TransactionConflict | undefined {
  const originalLocations = new Map(
    originals.flatMap(listLocations).map((location) => [location.transaction.id, location]),
  );
  for (const after of listLocations(edited)) {
    const before = originalLocations.get(after.transaction.id);
    if (!before || before.grandchild === after.grandchild) continue;
    const kind = findConflictKind(before, after);
    if (kind && hasSameContent(before.transaction, after.transaction)) return { ...after, kind };
  }
  return undefined;
}
