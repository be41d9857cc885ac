import { selectQuotes, type Quotes } from './quotes';
import type { Valuation, ValuationInput } from './valuation';
import { countPointsUntil } from '../util/dated-points';
import { getEarlierDate, type IsoDate } from '../util/iso-date';
import { MIN_DATE } from '../util/limits';

export type HistoryPoint = { date: IsoDate; valueCents: number; paidInCents: number };

/** Lists `entryDates` and each date after the first of them on which any security has a close. */
function listTradingDates(allQuotes: Quotes[], entryDates: IsoDate[]): IsoDate[] {
  const firstDate = entryDates.reduce(getEarlierDate);
  const dates = new Set(entryDates);
  for (const { points } of allQuotes) {
    for (let index = countPointsUntil(points, firstDate); index < points.length; index += 1) {
      dates.add(points[index]!.date);
    }
  }
  return [...dates].sort();
}

/** Adds one holding's value on each of `dates` to `values`, in a single pass over its series. */
function addHoldingValues(
  values: Float64Array,
  dates: IsoDate[],
  { points, fxPoints }: Quotes,
  addedUnits: Map<IsoDate, number>,
): void {
  const rates = fxPoints ?? [{ date: MIN_DATE, rate: 1 }];
  let pointIndex = 0;
  let rateIndex = 0;
  // Zero before the first close and the first rate, because no purchase is priced without both.
  let units = 0;
  for (let dateIndex = 0; dateIndex < dates.length; dateIndex += 1) {
    const date = dates[dateIndex]!;
    while (pointIndex + 1 < points.length && points[pointIndex + 1]!.date <= date) pointIndex += 1;
    while (rateIndex + 1 < rates.length && rates[rateIndex + 1]!.date <= date) rateIndex += 1;
    units += addedUnits.get(date) ?? 0;
    values[dateIndex]! += units * points[pointIndex]!.close * rates[rateIndex]!.rate;
  }
}

function sumByPriceDate<Item extends { priceDate: IsoDate }>(
  items: Item[],
  getValue: (item: Item) => number,
): Map<IsoDate, number> {
  const sums = new Map<IsoDate, number>();
  for (const item of items)
    sums.set(item.priceDate, (sums.get(item.priceDate) ?? 0) + getValue(item));
  return sums;
}

/**
 * Returns value and paid in for every trading day from the first purchase to the newest close.
 * The last point carries the totals of `valuation`, which must be the result for the same `input`.
 */
export function computeValueHistory(input: ValuationInput, valuation: Valuation): HistoryPoint[] {
  const { marketData, currency, today } = input;
  if (valuation.purchases.length === 0) return [];

  const holdings = valuation.holdings.map(({ symbol, lots }) => ({
    quotes: selectQuotes(marketData, symbol, currency, today),
    addedUnits: sumByPriceDate(lots, (lot) => lot.units),
  }));
  const allQuotes = holdings.map((holding) => holding.quotes);
  const dates = listTradingDates(
    allQuotes,
    holdings.flatMap(({ addedUnits }) => [...addedUnits.keys()]),
  );

  const values = new Float64Array(dates.length);
  for (const { quotes, addedUnits } of holdings) {
    addHoldingValues(values, dates, quotes, addedUnits);
  }

  const deposits = sumByPriceDate(valuation.purchases, (purchase) => purchase.amountCents);
  let paidInCents = 0;
  const history = dates.map((date, index) => {
    paidInCents += deposits.get(date) ?? 0;
    return { date, valueCents: Math.round(values[index]! * 100), paidInCents };
  });
  history[history.length - 1] = {
    date: dates.at(-1)!,
    valueCents: valuation.valueCents,
    paidInCents: valuation.paidInCents,
  };
  return history;
}
