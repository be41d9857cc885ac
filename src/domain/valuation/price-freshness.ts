import type { Quotes } from './quotes';
import { countDaysBetween, getEarlierDate, type IsoDate } from '../util/iso-date';

const MAX_CURRENT_AGE_DAYS = 7;
const MAX_PROVIDER_LAG_DAYS = 14;

export type PriceAge = {
  /** The date of the prices that the security is valued at. */
  priceDate: IsoDate;
  /** True when the provider has stopped delivering the security. */
  isStale: boolean;
  /** Set when the closes go on, but are converted at the last rate that the provider delivered. */
  rateStaleSince?: IsoDate;
};

/** True when a price of `date` must no longer be presented as today's. */
export function isOutdated(date: IsoDate, today: IsoDate): boolean {
  return countDaysBetween(date, today) > MAX_CURRENT_AGE_DAYS;
}

/** True when a response of `responseDate` that ends on `closeDate` shows a discontinued series. */
export function isStaleOn(closeDate: IsoDate, responseDate: IsoDate): boolean {
  return countDaysBetween(closeDate, responseDate) > MAX_PROVIDER_LAG_DAYS;
}

/** Returns undefined for a security without a close. */
export function getPriceAge(
  { points, fxPoints, staleSince, rateStaleSince }: Quotes,
  today: IsoDate,
): PriceAge | undefined {
  const closeDate = points.at(-1)?.date;
  if (!closeDate) return undefined;
  if (staleSince) return { priceDate: staleSince, isStale: true };
  if (rateStaleSince) return { priceDate: closeDate, isStale: false, rateStaleSince };
  // A rate normally lags the close by a day, so it counts only once it is outdated.
  const rateDate = fxPoints?.at(-1)?.date ?? closeDate;
  const priceDate = isOutdated(rateDate, today) ? getEarlierDate(closeDate, rateDate) : closeDate;
  return { priceDate, isStale: false };
}

/** Returns the oldest priceDate. Stale securities count only if all are stale. */
export function getPricesAsOf(ages: PriceAge[]): IsoDate | undefined {
  const currentAges = ages.filter((age) => !age.isStale);
  return (currentAges.length > 0 ? currentAges : ages).map((age) => age.priceDate).sort()[0];
}

/** Returns the date that must label a value from `ages`; undefined while the value is current. */
export function findValueDate(ages: PriceAge[], today: IsoDate): IsoDate | undefined {
  const date = getPricesAsOf(ages);
  return date && isOutdated(date, today) ? date : undefined;
}
