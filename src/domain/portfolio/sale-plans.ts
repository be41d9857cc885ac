import type { Grandchild } from './portfolio';
import type { FundSwitch, Transaction, Withdrawal } from './transaction';
import {
  getTermsInMonth,
  listPlanSymbols,
  type PurchaseTerms,
  type RecurringPlan,
} from '../plan/plan';
import { addChange, removeChange } from '../plan/plan-edits';
import { getFirstOpenMonth, hasEnded } from '../plan/schedule';
import { getLaterDate, type IsoDate } from '../util/iso-date';
import { getMonth, type IsoMonth } from '../util/iso-month';
import { MAX_DATE } from '../util/limits';
import type { MarketData } from '../valuation/market-data';

type Sale = Pick<Transaction, 'symbol' | 'date'>;

function listRecurringPlans({ plans }: Grandchild): RecurringPlan[] {
  return plans.filter((plan) => plan.kind === 'monthly');
}

/** Lists the plans that have started by `date` and would go on buying `symbol`, paused ones included. */
export function listRunningPlans(grandchild: Grandchild, { symbol, date }: Sale): RecurringPlan[] {
  return listRecurringPlans(grandchild)
    .filter((plan) => plan.startDate <= date && !hasEnded(plan, date))
    .filter((plan) => getTermsInMonth(plan, getFirstOpenMonth(plan, date)).symbol === symbol);
}

/** Adds the plans that start after the sale, and too late to have bought its security because that is stale. */
export function listMovablePlans(
  grandchild: Grandchild,
  sale: Sale,
  { priceHistories }: MarketData,
): RecurringPlan[] {
  const staleSince = priceHistories[sale.symbol]?.staleSince ?? MAX_DATE;
  const laterPlans = listRecurringPlans(grandchild).filter(
    ({ symbol, startDate }) =>
      symbol === sale.symbol && startDate > getLaterDate(sale.date, staleSince),
  );
  return [...listRunningPlans(grandchild, sale), ...laterPlans];
}

function getMoveMonth(plan: RecurringPlan, switchDate: IsoDate): IsoMonth {
  return getLaterDate(getFirstOpenMonth(plan, switchDate), getMonth(plan.startDate));
}

/** Every purchase after `date` buys the new security. */
export function movePlan(
  plan: RecurringPlan,
  { symbol, isin }: Pick<PurchaseTerms, 'symbol' | 'isin'>,
  date: IsoDate,
): RecurringPlan {
  return addChange(plan, { effectiveMonth: getMoveMonth(plan, date), symbol, isin });
}

function undoEnd(
  plan: RecurringPlan,
  { symbol, date, closesPosition }: Withdrawal,
): RecurringPlan | undefined {
  const endsWithSale =
    closesPosition && plan.endDate === date && listPlanSymbols(plan).includes(symbol);
  return endsWithSale ? { ...plan, endDate: null } : undefined;
}

function undoMove(
  plan: RecurringPlan,
  { symbol, targetSymbol, date }: FundSwitch,
  { transactions }: Grandchild,
): RecurringPlan | undefined {
  const month = getMoveMonth(plan, date);
  const change = plan.changes.find(({ effectiveMonth }) => effectiveMonth === month);
  if (change?.symbol !== targetSymbol) return undefined;
  const unchangedPlan = removeChange(plan, month);
  const earlierSymbol = getTermsInMonth(unchangedPlan, month).symbol;
  if (earlierSymbol !== symbol) {
    // A second switch before the next purchase has overwritten the move of the first.
    const isSecondSwitch = transactions.some(
      (other) =>
        other.kind === 'fund_switch' &&
        other.symbol === earlierSymbol &&
        other.targetSymbol === symbol,
    );
    return isSecondSwitch ? movePlan(plan, { symbol, isin: null }, date) : undefined;
  }
  const { symbol: _symbol, isin, effectiveMonth, ...otherTerms } = change;
  return Object.keys(otherTerms).length > 0
    ? addChange(unchangedPlan, { effectiveMonth, ...otherTerms })
    : unchangedPlan;
}

/** Lists the plans that end or move with `transaction`, each without that end or move. */
export function listDetachedPlans(
  grandchild: Grandchild,
  transaction: Transaction | undefined,
): RecurringPlan[] {
  if (!transaction || transaction.kind === 'statement') return [];
  return listRecurringPlans(grandchild).flatMap(
    (plan) =>
      (transaction.kind === 'withdrawal'
        ? undoEnd(plan, transaction)
        : undoMove(plan, transaction, grandchild)) ?? [],
  );
}
