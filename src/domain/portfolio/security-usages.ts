import type { Grandchild, Portfolio } from './portfolio';
import {
  isClosingTransaction,
  listTransactionSymbols,
  sortTransactions,
  type Transaction,
} from './transaction';
import { listPlanSymbols, type Plan } from '../plan/plan';
import { listUpcomingPurchases } from '../plan/schedule';
import { groupByEachKey, listUnique } from '../util/collections';
import { getEarlierDate, type IsoDate } from '../util/iso-date';

/** A security that is valued in `currency` from `startDate` until `closedOn`, or indefinitely. */
export type SecurityUsage = {
  symbol: string;
  currency: string;
  startDate: IsoDate;
  closedOn: IsoDate | null;
};

function getPeriod(
  symbol: string,
  plans: Plan[] = [],
  transactions: Transaction[] = [],
): Pick<SecurityUsage, 'startDate' | 'closedOn'> {
  const last = transactions.at(-1);
  const isClosed =
    last?.symbol === symbol &&
    isClosingTransaction(last) &&
    !plans.some((plan) =>
      listUpcomingPurchases(plan, last.date).some(({ terms }) => terms.symbol === symbol),
    );
  const dates = [...plans.map((plan) => plan.startDate), ...transactions.map(({ date }) => date)];
  return { startDate: dates.reduce(getEarlierDate), closedOn: isClosed ? last.date : null };
}

function listGrandchildUsages(grandchild: Grandchild, currency: string): SecurityUsage[] {
  const plans = groupByEachKey(grandchild.plans, listPlanSymbols);
  const transactions = groupByEachKey(
    sortTransactions(grandchild.transactions),
    listTransactionSymbols,
  );
  return listUnique([...plans.keys(), ...transactions.keys()]).map((symbol) => ({
    symbol,
    currency,
    ...getPeriod(symbol, plans.get(symbol), transactions.get(symbol)),
  }));
}

/** Portfolios are immutable, and several screens ask on every render. */
const cache = new WeakMap<Portfolio, SecurityUsage[]>();

export function listSecurityUsages(portfolios: Portfolio[]): SecurityUsage[] {
  return portfolios.flatMap((portfolio) => {
    const usages =
      cache.get(portfolio) ??
      portfolio.grandchildren.flatMap((grandchild) =>
        listGrandchildUsages(grandchild, portfolio.currency),
      );
    cache.set(portfolio, usages);
    return usages;
  });
}
