import type { Grandchild, Portfolio } from './portfolio';
import type { Transaction } from './transaction';
import { getTermsInMonth, type Plan, type PurchaseTerms, type RecurringPlan } from '../plan/plan';
import { addChange } from '../plan/plan-edits';
import { getFirstOpenMonth, hasEnded } from '../plan/schedule';
import { upsertById } from '../util/collections';
import type { IsoDate } from '../util/iso-date';

function updateGrandchild(
  portfolio: Portfolio,
  grandchildId: string,
  update: (grandchild: Grandchild) => Grandchild,
): Portfolio {
  const grandchildren = portfolio.grandchildren.map((entry) =>
    entry.id === grandchildId ? update(entry) : entry,
  );
  return { ...portfolio, grandchildren };
}

/** `changedPlans` are stored in the same step. */
export function upsertTransaction(
  portfolio: Portfolio,
  grandchildId: string,
  transaction: Transaction,
  changedPlans: Plan[] = [],
): Portfolio {
  return updateGrandchild(portfolio, grandchildId, (grandchild) => ({
    ...grandchild,
    plans: changedPlans.reduce<Plan[]>(upsertById, grandchild.plans),
    transactions: upsertById(grandchild.transactions, transaction),
  }));
}

export function removeTransaction(
  portfolio: Portfolio,
  grandchildId: string,
  transactionId: string,
): Portfolio {
  return updateGrandchild(portfolio, grandchildId, (grandchild) => ({
    ...grandchild,
    transactions: grandchild.transactions.filter(({ id }) => id !== transactionId),
  }));
}

/** Lists the plans that have started by `date` and would go on buying `symbol`, paused ones included. */
export function listRunningPlans(
  { plans }: Grandchild,
  symbol: string,
  date: IsoDate,
): RecurringPlan[] {
  return plans
    .filter((plan) => plan.kind === 'monthly')
    .filter((plan) => plan.startDate <= date && !hasEnded(plan, date))
    .filter((plan) => getTermsInMonth(plan, getFirstOpenMonth(plan, date)).symbol === symbol);
}

/** Every purchase after `date` buys the new security. */
export function movePlan(
  plan: RecurringPlan,
  { symbol, isin }: Pick<PurchaseTerms, 'symbol' | 'isin'>,
  date: IsoDate,
): RecurringPlan {
  return addChange(plan, { effectiveMonth: getFirstOpenMonth(plan, date), symbol, isin });
}
