import type { Grandchild } from './portfolio';
import type { FundSwitch, Transaction, Withdrawal } from './transaction';
import {
  getTermsInMonth,
  listPlanSymbols,
  type Plan,
  type PurchaseTerms,
  type RecurringPlan,
} from '../plan/plan';
import { addChange, removeChange } from '../plan/plan-edits';
import { getFirstOpenMonth, hasEnded } from '../plan/schedule';
import { getLaterDate, type IsoDate } from '../util/iso-date';
import { getMonth, type IsoMonth } from '../util/iso-month';
import type { MarketData } from '../valuation/market-data';

type Sale = Pick<Transaction, 'symbol' | 'date'>;

/** Lists the plans that have started by `date` and would go on buying `symbol`, paused ones included. */
export function listRunningPlans({ plans }: Grandchild, { symbol, date }: Sale): RecurringPlan[] {
  return plans
    .filter((plan) => plan.kind === 'monthly')
    .filter((plan) => plan.startDate <= date && !hasEnded(plan, date))
    .filter((plan) => getTermsInMonth(plan, getFirstOpenMonth(plan, date)).symbol === symbol);
}

/** True when `plan` starts after the sale, and too late to have bought its security, which is stale. */
function startsAfterLastClose(
  plan: Plan,
  { symbol, date }: Sale,
  { priceHistories }: MarketData,
): boolean {
  const staleSince = priceHistories[symbol]?.staleSince;
  return staleSince ? plan.startDate > getLaterDate(date, staleSince) : false;
}

export function listMovablePlans(
  grandchild: Grandchild,
  sale: Sale,
  marketData: MarketData,
): Plan[] {
  return [
    ...listRunningPlans(grandchild, sale),
    ...grandchild.plans.filter(
      (plan) => plan.symbol === sale.symbol && startsAfterLastClose(plan, sale, marketData),
    ),
  ];
}

function getMoveMonth(plan: RecurringPlan, switchDate: IsoDate): IsoMonth {
  return getLaterDate(getFirstOpenMonth(plan, switchDate), getMonth(plan.startDate));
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

function undoEnd(plan: Plan, { symbol, date, closesPosition }: Withdrawal): Plan | undefined {
  if (plan.kind === 'oneoff' || !listPlanSymbols(plan).includes(symbol)) return undefined;
  return closesPosition && plan.endDate === date ? { ...plan, endDate: null } : undefined;
}

function undoMove(
  plan: Plan,
  fundSwitch: FundSwitch,
  { transactions }: Grandchild,
  marketData: MarketData,
): Plan | undefined {
  const { symbol, targetSymbol, date } = fundSwitch;
  const movedBack = movePlan(plan, { symbol, isin: null }, date);
  if (plan.kind === 'oneoff')
    return plan.symbol === targetSymbol && startsAfterLastClose(plan, fundSwitch, marketData)
      ? movedBack
      : undefined;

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
    return isSecondSwitch ? movedBack : undefined;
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
  marketData: MarketData,
): Plan[] {
  if (!transaction || transaction.kind === 'statement') return [];
  return grandchild.plans.flatMap(
    (plan) =>
      (transaction.kind === 'withdrawal'
        ? undoEnd(plan, transaction)
        : undoMove(plan, transaction, grandchild, marketData)) ?? [],
  );
}
