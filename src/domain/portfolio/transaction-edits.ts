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
import { getLaterDate, type IsoDate } from '../util/iso-date';
import { getMonth, type IsoMonth } from '../util/iso-month';

function getMoveMonth(plan: RecurringPlan, switchDate: IsoDate): IsoMonth {
  return getLaterDate(getFirstOpenMonth(plan, switchDate), getMonth(plan.startDate));
}

function detachPlan(plan: Plan, transaction: Transaction): Plan {
  if (plan.kind === 'oneoff' || !listPlanSymbols(plan).includes(transaction.symbol)) return plan;
  if (transaction.kind === 'withdrawal')
    return transaction.closesPosition && plan.endDate === transaction.date
      ? { ...plan, endDate: null }
      : plan;

  const month = getMoveMonth(plan, transaction.date);
  const change = plan.changes.find(({ effectiveMonth }) => effectiveMonth === month);
  if (transaction.kind === 'statement' || change?.symbol !== transaction.targetSymbol) return plan;
  const { symbol, isin, effectiveMonth, ...otherTerms } = change;
  const unmovedPlan = removeChange(plan, month);
  return Object.keys(otherTerms).length > 0
    ? addChange(unmovedPlan, { effectiveMonth, ...otherTerms })
    : unmovedPlan;
}

/** Lists the plans that end or move on the date of `transaction`, each without that end or move. */
export function listDetachedPlans(
  { plans }: Grandchild,
  transaction: Transaction | undefined,
): Plan[] {
  if (!transaction) return [];
  return plans.map((plan) => detachPlan(plan, transaction)).filter((plan) => !plans.includes(plan));
}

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

/** Lists the plans and gifts in `symbol` that start after `date`. */
export function listLaterPlans({ plans }: Grandchild, symbol: string, date: IsoDate): Plan[] {
  return plans.filter((plan) => plan.symbol === symbol && plan.startDate > date);
}

/** Every purchase after `date` buys the new security. A one-off must be after `date`. */
export function movePlan(
  plan: Plan,
  { symbol, isin }: Pick<PurchaseTerms, 'symbol' | 'isin'>,
  date: IsoDate,
): Plan {
  if (plan.kind === 'oneoff') return { ...plan, symbol, isin };
  return addChange(plan, { effectiveMonth: getMoveMonth(plan, date), symbol, isin });
}
