import { listScheduledPurchases } from '@/domain/plan/schedule';

/** Maps the date of each scheduled purchase of `plans` to its amount in major units. */
export function listPurchases(plans, untilDate, afterDate) {
  return Object.fromEntries(
    plans
      .flatMap((plan) => listScheduledPurchases(plan, untilDate, afterDate))
      .map(({ date, terms }) => [date, terms.amountCents / 100]),
  );
}
