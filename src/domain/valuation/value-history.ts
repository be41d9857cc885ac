import type { LedgerEntry } from './ledger';
import type { FxPoint } from './market-data';
import type { Position } from './positions';
import { selectQuotes, type Quotes } from './quotes';
import type { Valuation, ValuationInput } from './valuation';
import { groupItems, listUnique } from '../util/collections';
import {
  countPointsBefore,
  countPointsUntil,
  listMissingPoints,
  mergeByDate,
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

/** A smaller sum of changes is floating-point noise after a position was closed. */
const MIN_UNITS = 5e-7;

type Security = { quotes: Quotes; positions: Position[] };

/** What the entries of one day change, apart from units. */
type CashChange = { atCostCents: number; paidInCents: number; withdrawnCents: number };

/** The change in one security's units, by day index. */
type UnitChanges = Map<number, number>;

/** `units` are held from the day at `startIndex` until the day before `endIndex`. */
type HoldingPeriod = { startIndex: number; endIndex: number; units: number };

function listAtCostDays(entries: LedgerEntry[]): DatedPoint[] {
  const dates = entries.filter((entry) => entry.atCostCents !== 0).map((entry) => entry.date);
  return listUnique(dates).map((date) => ({ date }));
}

/** Lists the trading days since `firstDate`, and the dates of the entries that have no price. */
function listDays(securities: Security[], firstDate: IsoDate): DatedPoint[] {
  const dayLists = securities.flatMap(({ quotes: { points }, positions }): DatedPoint[][] => [
    points.slice(countPointsUntil(points, firstDate)),
    ...positions.map(({ entries }) => listAtCostDays(entries)),
  ]);
  // Securities of one exchange share their trading days, so most lists need no merge.
  return dayLists.reduce(
    (days, dayList) => mergeByDate(days, listMissingPoints(dayList, days)),
    [{ date: firstDate }],
  );
}

/** `cashChanges` is indexed like `days`, and `unitChanges` like `securities`. */
function sumChangesByDay(
  securities: Security[],
  days: DatedPoint[],
): { cashChanges: (CashChange | undefined)[]; unitChanges: UnitChanges[] } {
  // An entry between two trading days counts from the later one.
  const getDayIndex = memoize((date: IsoDate) =>
    Math.min(countPointsBefore(days, date), days.length - 1),
  );
  const cashChanges = new Array<CashChange | undefined>(days.length).fill(undefined);
  const unitChanges = securities.map(({ positions }) => {
    const changes: UnitChanges = new Map();
    for (const { entries } of positions) {
      for (const { kind, date, amountCents, units, atCostCents } of entries) {
        const dayIndex = getDayIndex(date);
        changes.set(dayIndex, (changes.get(dayIndex) ?? 0) + units);
        const cash = (cashChanges[dayIndex] ??= {
          atCostCents: 0,
          paidInCents: 0,
          withdrawnCents: 0,
        });
        cash.atCostCents += atCostCents;
        if (kind === 'purchase' || kind === 'statement') cash.paidInCents += amountCents;
        else if (kind === 'withdrawal') cash.withdrawnCents += amountCents;
      }
    }
    return changes;
  });
  return { cashChanges, unitChanges };
}

function listHoldingPeriods(unitChanges: UnitChanges, dayCount: number): HoldingPeriod[] {
  const dayIndexes = Int32Array.from(unitChanges.keys()).sort();
  const periods: HoldingPeriod[] = [];
  let units = 0;
  dayIndexes.forEach((startIndex, index) => {
    units += unitChanges.get(startIndex)!;
    if (units >= MIN_UNITS)
      periods.push({ startIndex, endIndex: dayIndexes[index + 1] ?? dayCount, units });
  });
  return periods;
}

/** Adds the value of `periods` to `values`. `days` has the date of every close after its first day. */
function addSecurityValues(
  values: Float64Array,
  days: DatedPoint[],
  { points }: Quotes,
  periods: HoldingPeriod[],
): void {
  if (points.length === 0) return;
  let dayIndex = -1;
  let pointIndex = 0;
  let close = 0;
  for (const { startIndex, endIndex, units } of periods) {
    if (dayIndex !== startIndex) {
      pointIndex = countPointsUntil(points, days[startIndex]!.date);
      close = points[Math.max(pointIndex - 1, 0)]!.close;
    }
    for (dayIndex = startIndex; dayIndex < endIndex; dayIndex += 1) {
      const point = points[pointIndex];
      if (point?.date === days[dayIndex]!.date) {
        close = point.close;
        pointIndex += 1;
      }
      values[dayIndex]! += units * close;
    }
  }
}

/** Adds `foreignValues` to `values`, each at the latest rate on or before its day. */
function addConvertedValues(
  values: Float64Array,
  days: DatedPoint[],
  foreignValues: Float64Array,
  fxPoints: FxPoint[],
): void {
  let rateIndex = 0;
  let nextPoint = fxPoints[0];
  let rate = nextPoint?.rate ?? 0;
  const dayCount = days.length;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const { date } = days[dayIndex]!;
    while (nextPoint && nextPoint.date <= date) {
      rate = nextPoint.rate;
      rateIndex += 1;
      nextPoint = fxPoints[rateIndex];
    }
    values[dayIndex]! += foreignValues[dayIndex]! * rate;
  }
}

/** Returns the value of all units on each day, in major units. Each currency is converted once. */
function computeDailyValues(
  securities: Security[],
  days: DatedPoint[],
  unitChanges: UnitChanges[],
): Float64Array {
  const values = new Float64Array(days.length);
  const holdings = securities.map(({ quotes }, index) => ({
    quotes,
    periods: listHoldingPeriods(unitChanges[index]!, days.length),
  }));
  for (const [fxPoints, group] of groupItems(holdings, ({ quotes }) => quotes.fxPoints)) {
    const groupValues = fxPoints ? new Float64Array(days.length) : values;
    for (const { quotes, periods } of group) addSecurityValues(groupValues, days, quotes, periods);
    if (fxPoints) addConvertedValues(values, days, groupValues, fxPoints);
  }
  return values;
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
  const { cashChanges, unitChanges } = sumChangesByDay(securities, days);
  const values = computeDailyValues(securities, days, unitChanges);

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
