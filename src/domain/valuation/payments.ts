import type { MarketData } from './market-data';
import { listRecentPurchases } from './recent-purchases';
import type { Valuation } from './valuation';
import type { Plan } from '../plan/plan';
import { findNextPurchase, listScheduledPurchases, type ScheduledPurchase } from '../plan/schedule';
import type { Grandchild } from '../portfolio/portfolio';
import { listUnique, sumBy } from '../util/collections';
import { countPointsBefore, sortByDate } from '../util/dated-points';
import { addCalendarMonths, type IsoDate } from '../util/iso-date';

/** The purchases of one day, added up. */
type Payment = { date: IsoDate; amountCents: number };

type GrandchildPurchase = Payment & { grandchildId: string };

/** Lists the purchases that can execute, of the latest due date after `afterDate`, up to and including `untilDate`. */
function listLatestDuePurchases(
  grandchildren: Grandchild[],
  { positions }: Valuation,
  untilDate: IsoDate,
  afterDate: IsoDate | undefined,
): GrandchildPurchase[] {
  const tradedSymbols = new Set(
    positions.filter(({ priceAge }) => priceAge?.isStale === false).map(({ symbol }) => symbol),
  );
  const purchases = grandchildren.flatMap(({ id, plans }) =>
    plans
      .flatMap((plan) => listScheduledPurchases(plan, untilDate, afterDate))
      .filter(({ terms }) => tradedSymbols.has(terms.symbol))
      .map(({ date, terms }) => ({ grandchildId: id, date, amountCents: terms.amountCents })),
  );
  const latestDate = sortByDate(purchases).at(-1)?.date;
  return purchases.filter(({ date }) => date === latestDate);
}

function listPurchasesExecutedSince(
  { positions }: Valuation,
  firstDate: IsoDate,
): GrandchildPurchase[] {
  return positions.flatMap(({ entries, grandchildId }) =>
    entries
      .slice(countPointsBefore(entries, firstDate))
      .flatMap(({ kind, date, amountCents }) =>
        kind === 'purchase' ? { grandchildId, date, amountCents } : [],
      ),
  );
}

/**
 * Purchases that were due together are one payment, even if their exchanges' holidays differ.
 * It `isPending` from its due date until all its closes are known.
 */
export function findLatestPayment(
  grandchildren: Grandchild[],
  valuation: Valuation,
  today: IsoDate,
): (Payment & { grandchildIds: string[]; isPending: boolean }) | undefined {
  const executionDate = listRecentPurchases(valuation, 1)[0]?.date;
  const afterDate = executionDate && addCalendarMonths(executionDate, -1);
  const executedPurchases = executionDate
    ? listPurchasesExecutedSince(
        valuation,
        listLatestDuePurchases(grandchildren, valuation, executionDate, afterDate)[0]?.date ??
          executionDate,
      )
    : [];
  const duePurchases =
    valuation.pendingCount > 0
      ? listLatestDuePurchases(grandchildren, valuation, today, afterDate)
      : [];
  const isPending =
    duePurchases[0] !== undefined &&
    duePurchases.length > listPurchasesExecutedSince(valuation, duePurchases[0].date).length;
  const purchases = isPending ? duePurchases : executedPurchases;
  const date = sortByDate(purchases).at(-1)?.date;
  if (!date) return undefined;
  return {
    date,
    amountCents: sumBy(purchases, (purchase) => purchase.amountCents),
    grandchildIds: listUnique(purchases.map((purchase) => purchase.grandchildId)),
    isPending,
  };
}

function sumAmounts(purchases: ScheduledPurchase[]): number {
  return sumBy(purchases, ({ terms }) => terms.amountCents);
}

/** `monthlyCents` is what the running plans with an interval of one month pay in together. */
export function findNextPayment(
  plans: Plan[],
  { priceHistories }: MarketData,
  today: IsoDate,
): (Payment & { monthlyCents: number }) | undefined {
  const purchases = plans
    .flatMap((plan) => findNextPurchase(plan, today) ?? [])
    .filter(({ terms }) => !priceHistories[terms.symbol]?.staleSince);
  const date = purchases.map((purchase) => purchase.date).sort()[0];
  if (!date) return undefined;
  const monthEnd = addCalendarMonths(today, 1);
  return {
    date,
    amountCents: sumAmounts(purchases.filter((purchase) => purchase.date === date)),
    monthlyCents: sumAmounts(
      purchases.filter(
        (purchase) =>
          purchase.date <= monthEnd &&
          'intervalMonths' in purchase.terms &&
          purchase.terms.intervalMonths === 1,
      ),
    ),
  };
}

/** Returns what `plans` will pay in after `today`, up to and including `untilDate`. */
export function sumPlannedPayments(plans: Plan[], today: IsoDate, untilDate: IsoDate): number {
  return sumBy(plans, (plan) => sumAmounts(listScheduledPurchases(plan, untilDate, today)));
}
