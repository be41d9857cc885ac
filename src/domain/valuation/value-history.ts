import type { LedgerEntry } from './ledger';
import type { Position } from './positions';
import { selectQuotes, type Quotes } from './quotes';
import type { Valuation, ValuationInput } from './valuation';
import { groupItems } from '../util/collections';
import {
  countPointsBefore,
  countPointsUntil,
  mergeByDate,
  type DatedPoint,
} from '../util/dated-points';
import type { IsoDate } from '../util/iso-date';
import { MIN_DATE } from '../util/limits';
import { memoize } from '../util/memoize';

/** `paidInCents` and `withdrawnCents` are totals up to `date`. */
export type HistoryPoint = {
  date: IsoDate;
  valueCents: number;
  paidInCents: number;
  withdrawnCents: number;
};

/** A smaller sum of changes is floating-point noise after a position was closed. */
const MIN_UNITS = 5e-7;

type Security = { quotes: Quotes; positions: Position[] };

/** Lists the trading days since `firstDate`, and the dates of the entries that have no price. */
function listDays(securities: Security[], firstDate: IsoDate): DatedPoint[] {
  const dayLists = securities.flatMap(({ quotes: { points }, positions }): DatedPoint[][] => [
    points.slice(countPointsUntil(points, firstDate)),
    ...positions.map(({ entries }) => entries.filter((entry) => entry.atCostCents !== 0)),
  ]);
  return dayLists.reduce(mergeByDate, [{ date: firstDate }]);
}

/** Adds one security's value to each point, in a single pass over its series. */
function addSecurityValues(
  history: HistoryPoint[],
  { points, fxPoints }: Quotes,
  unitChanges: Float64Array,
): void {
  const rates = fxPoints ?? [{ date: MIN_DATE, rate: 1 }];
  const lastPointIndex = points.length - 1;
  const lastRateIndex = rates.length - 1;
  if (lastPointIndex < 0 || lastRateIndex < 0) return;
  let pointIndex = 0;
  let rateIndex = 0;
  let units = 0;
  for (let index = 0; index < history.length; index += 1) {
    units += unitChanges[index]!;
    if (units < MIN_UNITS) continue;
    const day = history[index]!;
    const { date } = day;
    while (pointIndex < lastPointIndex && points[pointIndex + 1]!.date <= date) pointIndex += 1;
    while (rateIndex < lastRateIndex && rates[rateIndex + 1]!.date <= date) rateIndex += 1;
    day.valueCents += units * points[pointIndex]!.close * rates[rateIndex]!.rate * 100;
  }
}

/** Records the change that `entry` makes to each figure, except the value of its units. */
function addChanges(day: HistoryPoint, { kind, amountCents, atCostCents }: LedgerEntry): void {
  day.valueCents += atCostCents;
  if (kind === 'purchase' || kind === 'statement') day.paidInCents += amountCents;
  if (kind === 'withdrawal') day.withdrawnCents += amountCents;
}

/** Turns the changes of each day into totals. */
function accumulateChanges(history: HistoryPoint[]): void {
  for (let index = 1; index < history.length; index += 1) {
    const previousDay = history[index - 1]!;
    const day = history[index]!;
    day.valueCents += previousDay.valueCents;
    day.paidInCents += previousDay.paidInCents;
    day.withdrawnCents += previousDay.withdrawnCents;
  }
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
  const history = listDays(securities, valuation.firstDate).map(({ date }) => ({
    date,
    valueCents: 0,
    paidInCents: 0,
    withdrawnCents: 0,
  }));
  // An entry between two trading days counts from the later one.
  const getDayIndex = memoize((date: IsoDate) =>
    Math.min(countPointsBefore(history, date), history.length - 1),
  );

  const unitChanges = securities.map(() => new Float64Array(history.length));
  securities.forEach(({ positions }, securityIndex) => {
    for (const { entries } of positions) {
      for (const entry of entries) {
        const dayIndex = getDayIndex(entry.date);
        unitChanges[securityIndex]![dayIndex]! += entry.units;
        addChanges(history[dayIndex]!, entry);
      }
    }
  });
  accumulateChanges(history);
  securities.forEach(({ quotes }, index) =>
    addSecurityValues(history, quotes, unitChanges[index]!),
  );

  for (const day of history) day.valueCents = Math.round(day.valueCents);
  history.at(-1)!.valueCents = valuation.valueCents;
  return history;
}
