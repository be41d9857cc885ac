import { countDaysBetween, getEarlierDate, getLaterDate, type IsoDate } from './iso-date';
import type { Holding } from './valuation';

const MAX_CLOSE_LAG_DAYS = 14;

export type PriceFreshness = {
  /** The oldest latest close among the holdings that are not stale; null without holdings. */
  pricesAsOf: IsoDate | null;
  /** Far behind the portfolio's newest close, as a closed or merged fund is. */
  staleSymbols: string[];
};

export function getPriceFreshness(holdings: Holding[]): PriceFreshness {
  if (holdings.length === 0) return { pricesAsOf: null, staleSymbols: [] };
  const closeDates = holdings.map((holding) => holding.latestCloseDate);
  const newestDate = closeDates.reduce(getLaterDate);
  const isStale = (date: IsoDate): boolean =>
    countDaysBetween(date, newestDate) > MAX_CLOSE_LAG_DAYS;
  return {
    pricesAsOf: closeDates.filter((date) => !isStale(date)).reduce(getEarlierDate),
    staleSymbols: holdings
      .filter((holding) => isStale(holding.latestCloseDate))
      .map((holding) => holding.symbol),
  };
}
