import { addCalendarDays, addCalendarMonths, getEarlierDate, type IsoDate } from '../util/iso-date';

/** `close` is in major units of the security's currency: pounds, not pence. */
export type PricePoint = { date: IsoDate; close: number };

/** `rate` is the price of one unit of the pair's first currency in its second currency. */
export type FxPoint = { date: IsoDate; rate: number };

/** `date` is the ex-date. `amountPerUnit` is in major units of the security's currency. */
export type Distribution = { date: IsoDate; amountPerUnit: number };

/** `ratio` is the number of new units per old unit: 10 for a 10:1 split. */
export type Split = { date: IsoDate; ratio: number };

export const INSTRUMENTS = ['fund', 'leveraged_fund', 'share'] as const;

export type Security = {
  symbol: string;
  name: string;
  currency: string;
  exchange: string;
  instrument: (typeof INSTRUMENTS)[number];
};

/** `points` and `distributions` are in ascending date order. `points` has one entry per date. */
export type PriceHistory = {
  security: Security;
  points: PricePoint[];
  distributions: Distribution[];
  /** The announced splits. `points` and `distributions` are already restated for them. */
  splits: Split[];
  /** The latest date on which a fault in the provider's data was repaired. */
  lastRepairDate: IsoDate | null;
};

/** `staleSince` is the date of the last new value, once the provider has stopped delivering more. */
type Staleness = { staleSince: IsoDate | null };

export type CachedPriceHistory = PriceHistory & Staleness;

export type CachedFxHistory = { points: FxPoint[] } & Staleness;

export type MarketData = {
  /** By symbol. */
  priceHistories: Record<string, CachedPriceHistory>;
  /** By pair, such as 'USDEUR'. */
  fxHistories: Record<string, CachedFxHistory>;
};

export const HISTORY_YEAR_COUNT = 19;
/** Provides an exchange rate on or before a start date that follows market holidays. */
const HISTORY_MARGIN_DAYS = 14;

/** Returns null when no conversion is needed. */
export function getFxPair(securityCurrency: string, portfolioCurrency: string): string | null {
  return securityCurrency === portfolioCurrency ? null : securityCurrency + portfolioCurrency;
}

/** The first date to request: it covers a whole childhood, and `planStartDate` if that is earlier. */
export function getHistoryStartDate(today: IsoDate, planStartDate: IsoDate = today): IsoDate {
  const startDate = getEarlierDate(
    addCalendarMonths(today, -12 * HISTORY_YEAR_COUNT),
    planStartDate,
  );
  return addCalendarDays(startDate, -HISTORY_MARGIN_DAYS);
}
