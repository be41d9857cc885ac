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

/** Purchases that were due together count as one payment, even if their exchanges' holidays differ. */
function listLatestExecutedPurchases(
  grandchildren: Grandchild[],
  valuation: Valuation,
): GrandchildPurchase[] {
  const date = listRecentPurchases(valuation, 1)[0]?.date;
  if (!date) return [];
  const duePurchases = listDuePurchases(grandchildren, date, addCalendarMonths(date, -1));
  const dueDate = sortByDate(duePurchases).at(-1)?.date ?? date;
  return valuation.positions.flatMap(({ entries, grandchildId }) =>
    entries
      .slice(countPointsBefore(entries, dueDate))
      .flatMap(({ kind, amountCents }) =>
        kind === 'purchase' ? { grandchildId, date, amountCents } : [],
      ),
  );
}

function listDuePurchases(
  grandchildren: Grandchild[],
  today: IsoDate,
  afterDate?: IsoDate,
): GrandchildPurchase[] {
  return grandchildren.flatMap(({ id, plans }) =>
    plans
      .flatMap((plan) => listScheduledPurchases(plan, today, afterDate))
      .map(({ date, terms }) => ({ grandchildId: id, date, amountCents: terms.amountCents })),
  );
}

/** A payment `isPending` from its due date until its close is known. */
export function findLatestPayment(
  grandchildren: Grandchild[],
  valuation: Valuation,
  today: IsoDate,
): (Payment & { grandchildIds: string[]; isPending: boolean }) | undefined {
  const executedPurchases = listLatestExecutedPurchases(grandchildren, valuation);
  const pendingPurchases =
    valuation.pendingCount > 0
      ? listDuePurchases(grandchildren, today, executedPurchases[0]?.date)
      : [];
  const isPending = pendingPurchases.length > 0;
  const candidates = isPending ? sortByDate(pendingPurchases) : executedPurchases;
  const date = candidates.at(-1)?.date;
  if (!date) return undefined;
  const purchases = candidates.filter((purchase) => purchase.date === date);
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
