import type { Grandchild, Portfolio } from './portfolio';
import { updateGrandchild } from './portfolio-edits';
import type { Transaction } from './transaction';
import type { Plan } from '../plan/plan';
import { upsertById } from '../util/collections';

export function replacePlans(grandchild: Grandchild, changedPlans: Plan[]): Grandchild {
  return { ...grandchild, plans: changedPlans.reduce<Plan[]>(upsertById, grandchild.plans) };
}

export function upsertTransaction(
  portfolio: Portfolio,
  grandchildId: string,
  transaction: Transaction,
  changedPlans: Plan[] = [],
): Portfolio {
  return updateGrandchild(portfolio, grandchildId, (grandchild) => ({
    ...replacePlans(grandchild, changedPlans),
    transactions: upsertById(grandchild.transactions, transaction),
  }));
}

export function removeTransaction(
  portfolio: Portfolio,
  grandchildId: string,
  transactionId: string,
  changedPlans: Plan[],
): Portfolio {
  return updateGrandchild(portfolio, grandchildId, (grandchild) => ({
    ...replacePlans(grandchild, changedPlans),
    transactions: grandchild.transactions.filter(({ id }) => id !== transactionId),
  }));
}
