import { listSymbols, type Grandchild, type Portfolio } from './portfolio';
import { isClosingTransaction, listTransactionSymbols, sortTransactions } from './transaction';
import { listPlanSymbols } from '../plan/plan';
import { listUpcomingPurchases } from '../plan/schedule';
import { getEarlierDate, type IsoDate } from '../util/iso-date';

/** A security that is valued in `currency` from `startDate` until `closedOn`, or indefinitely. */
export type SecurityUsage = {
  symbol: string;
  currency: string;
  startDate: IsoDate;
  closedOn: IsoDate | null;
};

function getUsage(grandchild: Grandchild, symbol: string, currency: string): SecurityUsage {
  const plans = grandchild.plans.filter((plan) => listPlanSymbols(plan).includes(symbol));
  const transactions = sortTransactions(
    grandchild.transactions.filter((transaction) =>
      listTransactionSymbols(transaction).includes(symbol),
    ),
  );
  const last = transactions.at(-1);
  const isClosed =
    last?.symbol === symbol &&
    isClosingTransaction(last) &&
    !plans.some((plan) =>
      listUpcomingPurchases(plan, last.date).some(({ terms }) => terms.symbol === symbol),
    );
  const dates = [...plans.map((plan) => plan.startDate), ...transactions.map(({ date }) => date)];
  return {
    symbol,
    currency,
    startDate: dates.reduce(getEarlierDate),
    closedOn: isClosed ? last.date : null,
  };
}

/** Portfolios are immutable, and several screens ask on every render. */
const cache = new WeakMap<Portfolio, SecurityUsage[]>();

export function listSecurityUsages(portfolios: Portfolio[]): SecurityUsage[] {
  return portfolios.flatMap((portfolio) => {
    const usages =
      cache.get(portfolio) ??
      portfolio.grandchildren.flatMap((grandchild) =>
        listSymbols([grandchild]).map((symbol) => getUsage(grandchild, symbol, portfolio.currency)),
      );
    cache.set(portfolio, usages);
    return usages;
  });
}
