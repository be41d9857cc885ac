import type { IsoDate } from './iso-date';
import { countPointsUntil, selectQuotes, type Quotes } from './quotes';
import type { Valuation, ValuationInput } from './valuation';

export type HistoryPoint = { date: IsoDate; valueCents: number; paidInCents: number };

/** Lists each date from `firstDate` to the day before `today` on which any security has a close. */
function listTradingDates(allQuotes: Quotes[], firstDate: IsoDate, today: IsoDate): IsoDate[] {
  const dates = new Set([firstDate]);
  for (const { points } of allQuotes) {
    for (let index = countPointsUntil(points, firstDate); index < points.length; index += 1) {
      dates.add(points[index]!.date);
    }
  }
  dates.delete(today);
  return [...dates].sort();
}

/** For each of `dates`, returns the latest of `points` on or before it, in one pass over both. */
function alignPoints<Point extends { date: IsoDate }>(
  points: Point[],
  dates: IsoDate[],
): (Point | undefined)[] {
  let pointCount = 0;
  return dates.map((date) => {
    while (pointCount < points.length && points[pointCount]!.date <= date) pointCount += 1;
    return pointCount === 0 ? undefined : points[pointCount - 1];
  });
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
 * Returns value and paid in for every trading day since the first purchase. The last point is dated
 * today and carries the totals of `valuation`, which must be the result for the same `input`.
 */
export function computeValueHistory(input: ValuationInput, valuation: Valuation): HistoryPoint[] {
  const { marketData, currency, today } = input;
  const firstPurchase = valuation.purchases[0];
  if (!firstPurchase) return [];

  const holdings = valuation.holdings.map(({ symbol, lots }) => ({
    quotes: selectQuotes(marketData, symbol, currency, today),
    addedUnits: sumByPriceDate(lots, (lot) => lot.units),
  }));
  const allQuotes = holdings.map((holding) => holding.quotes);
  const dates = listTradingDates(allQuotes, firstPurchase.priceDate, today);

  const values = new Float64Array(dates.length);
  for (const { quotes, addedUnits } of holdings) {
    const pricePoints = alignPoints(quotes.points, dates);
    const fxPoints = quotes.fxPoints && alignPoints(quotes.fxPoints, dates);
    let units = 0;
    for (let index = 0; index < dates.length; index += 1) {
      units += addedUnits.get(dates[index]!) ?? 0;
      // From the first purchase on, a close and a rate exist: the purchase was priced with them.
      if (units === 0) continue;
      values[index]! += units * pricePoints[index]!.close * (fxPoints ? fxPoints[index]!.rate : 1);
    }
  }

  const deposits = sumByPriceDate(valuation.purchases, (purchase) => purchase.amountCents);
  let paidInCents = 0;
  const history = dates.map((date, index) => {
    paidInCents += deposits.get(date) ?? 0;
    return { date, valueCents: Math.round(values[index]! * 100), paidInCents };
  });
  history.push({
    date: today,
    valueCents: valuation.valueCents,
    paidInCents: valuation.paidInCents,
  });
  return history;
}
