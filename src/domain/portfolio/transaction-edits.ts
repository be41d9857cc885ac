import type { Grandchild, Portfolio } from './portfolio';
import { updateGrandchild } from './portfolio-edits';
import type { Transaction } from './transaction';
import {
  getTermsInMonth,
  listPlanSymbols,
  type Plan,
  type PurchaseTerms,
  type RecurringPlan,
} from '../plan/plan';
import { addChange, removeChange } from '../plan/plan-edits';
import { getFirstOpenMonth, hasEnded } from '../plan/schedule';
import { upsertById } from '../util/collections';
import type { IsoDate } from '../util/iso-date';

function detachPlan(plan: Plan, transaction: Transaction): Plan {
  if (plan.kind === 'oneoff' || !listPlanSymbols(plan).includes(transaction.symbol)) return plan;
  if (transaction.kind === 'withdrawal')
    return transaction.closesPosition && plan.endDate === transaction.date
      ? { ...plan, endDate: null }
      : plan;

  const month = getFirstOpenMonth(plan, transaction.date);
  const change = plan.changes.find(({ effectiveMonth }) => effectiveMonth === month);
  if (transaction.kind === 'statement' || change?.symbol !== transaction.targetSymbol) return plan;
  const { symbol, isin, effectiveMonth, ...otherTerms } = change;
  const unmovedPlan = removeChange(plan, month);
  return Object.keys(otherTerms).length > 0
    ? addChange(unmovedPlan, { effectiveMonth, ...otherTerms })
    : unmovedPlan;
}

/** Undoes the end or move of plans that was entered with the stored transaction `transactionId`. */
export function detachPlans(grandchild: Grandchild, transactionId: string): Grandchild {
  const stored = grandchild.transactions.find(({ id }) => id === transactionId);
  return stored
    ? { ...grandchild, plans: grandchild.plans.map((plan) => detachPlan(plan, stored)) }
    : grandchild;
}

/** `changedPlans` end or move with `transaction`, in place of those that did with its stored version. */
export function upsertTransaction(
  portfolio: Portfolio,
  grandchildId: string,
  transaction: Transaction,
  changedPlans: Plan[] = [],
): Portfolio {
  return updateGrandchild(portfolio, grandchildId, (grandchild) => ({
    ...grandchild,
    plans: changedPlans.reduce<Plan[]>(upsertById, detachPlans(grandchild, transaction.id).plans),
    transactions: upsertById(grandchild.transactions, transaction),
  }));
}

export function removeTransaction(
  portfolio: Portfolio,
  grandchildId: string,
  transactionId: string,
): Portfolio {
  return updateGrandchild(portfolio, grandchildId, (grandchild) => ({
    ...detachPlans(grandchild, transactionId),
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
