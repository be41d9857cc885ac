import { computeDailyValues, type SecurityUnits } from './daily-values';
import type { Position } from './positions';
import { selectQuotes, type Quotes } from './quotes';
import type { Valuation, ValuationInput } from './valuation';
import { groupItems, listUnique } from '../util/collections';
import {
  addMissingPoints,
  countPointsBefore,
  countPointsUntil,
  type DatedPoint,
} from '../util/dated-points';
import type { IsoDate } from '../util/iso-date';
import { memoize } from '../util/memoize';

/** `paidInCents` and `withdrawnCents` are totals up to `date`. */
export type HistoryPoint = {
  date: IsoDate;
  valueCents: number;
  paidInCents: number;
  withdrawnCents: number;
};

type Security = { quotes: Quotes; positions: Position[] };

/** What the entries of one day change, apart from units. */
type CashChange = {
  dayIndex: number;
  atCostCents: number;
  paidInCents: number;
  withdrawnCents: number;
};

/** Lists the trading days since `firstDate`, and the dates of the entries that have no price. */
function listDays(securities: Security[], firstDate: IsoDate): DatedPoint[] {
  const dayLists = securities.flatMap(({ quotes: { points }, positions }): DatedPoint[][] => [
    points.slice(countPointsUntil(points, firstDate)),
    ...positions.map(({ atCostDates }) => listUnique(atCostDates).map((date) => ({ date }))),
  ]);
  return dayLists.reduce(addMissingPoints, [{ date: firstDate }]);
}

/** `cashChanges` is indexed like `days`. */
function sumChangesByDay(
  securities: Security[],
  days: DatedPoint[],
): { cashChanges: (CashChange | undefined)[]; securityUnits: SecurityUnits[] } {
  const cashChanges = new Array<CashChange | undefined>(days.length).fill(undefined);
  const getCashChange = memoize((date: IsoDate) => {
    // An entry between two trading days counts from the later one.
    const dayIndex = Math.min(countPointsBefore(days, date), days.length - 1);
    return (cashChanges[dayIndex] ??= {
      dayIndex,
      atCostCents: 0,
      paidInCents: 0,
      withdrawnCents: 0,
    });
  });
  const securityUnits = securities.map(({ quotes, positions }) => {
    const unitChanges = new Map<number, number>();
    for (const { entries } of positions) {
      entries.forEach(({ kind, date, amountCents, units, atCostCents }) => {
        const cash = getCashChange(date);
        unitChanges.set(cash.dayIndex, (unitChanges.get(cash.dayIndex) ?? 0) + units);
        cash.atCostCents += atCostCents;
        if (kind === 'purchase' || kind === 'statement') cash.paidInCents += amountCents;
        else if (kind === 'withdrawal') cash.withdrawnCents += amountCents;
      });
    }
    return { quotes, unitChanges };
  });
  return { cashChanges, securityUnits };
}

/**
 * Returns the figures of every trading day from the first entry to the newest close. The last point
 * carries the totals of `valuation`, which must have been computed with the same `input`.
 */
export function computeValueHistory(
  { marketData, currency, today }: Omit<ValuationInput, 'grandchildren'>,
  valuation: Valuation,
): HistoryPoint[] {
  if (!valuation.firstDate) return [];
  const securities = [...groupItems(valuation.positions, (position) => position.symbol)].map(
    ([symbol, positions]) => ({
      positions,
      quotes: selectQuotes(marketData, symbol, currency, today),
    }),
  );
  const days = listDays(securities, valuation.firstDate);
  const { cashChanges, securityUnits } = sumChangesByDay(securities, days);
  const values = computeDailyValues(
    securityUnits,
    days.map(({ date }) => date),
  );

  let atCostCents = 0;
  let paidInCents = 0;
  let withdrawnCents = 0;
  const history = days.map(({ date }, dayIndex) => {
    const change = cashChanges[dayIndex];
    if (change) {
      atCostCents += change.atCostCents;
      paidInCents += change.paidInCents;
      withdrawnCents += change.withdrawnCents;
    }
    const valueCents = Math.round(values[dayIndex]! * 100) + atCostCents;
    return { date, valueCents, paidInCents, withdrawnCents };
  });
  history.at(-1)!.valueCents = valuation.valueCents;
  return history;
}
