import { computeUnitsValueCents } from './entry-values';
import { roundUnits, type LedgerEntry } from './ledger';
import type { Position } from './positions';
import { isOutdated } from './price-freshness';
import { selectQuotes } from './quotes';
import type { Valuation, ValuationInput } from './valuation';
import type { Grandchild } from '../portfolio/portfolio';
import { groupItems, listUnique, sumBy } from '../util/collections';
import { findPointOnOrBefore, type DatedPoint } from '../util/dated-points';
import type { IsoDate } from '../util/iso-date';
import { getYear } from '../util/iso-month';

/** The calendar years from a birth to the 18th birthday. */
const MAX_ROW_COUNT = 19;

type PriceInput = Omit<ValuationInput, 'grandchildren'>;

/** `isApproximate` is true when a part of the value has no current price. */
type DatedValue = { valueCents: number; isApproximate: boolean };

type NotedAmount = { note: string | null; amountCents: number };

/** The value is that at the end of `lastYear`. In the last row it is the valuation's. */
export type YearlyRow = DatedValue & {
  firstYear: number;
  lastYear: number;
  /** Includes `openingBalanceCents` and `occasions`. */
  paidInCents: number;
  openingBalanceCents: number;
  /** Both lists have one item for each note, in descending order of amount. */
  occasions: (NotedAmount & { note: string })[];
  withdrawals: NotedAmount[];
};

export function sumAmounts(items: { amountCents: number }[]): number {
  return sumBy(items, (item) => item.amountCents);
}

/** By plan or transaction id. The note of a plan that runs several times a year is no occasion. */
function collectNotes({ plans, transactions }: Grandchild): Map<string, string | null> {
  const gifts = plans.filter((plan) => plan.kind === 'oneoff' || plan.intervalMonths === 12);
  const withdrawals = transactions.filter((transaction) => transaction.kind === 'withdrawal');
  return new Map([...gifts, ...withdrawals].map(({ id, note }) => [id, note]));
}

function sumByNote(entries: LedgerEntry[], notes: Map<string, string | null>): NotedAmount[] {
  return [...groupItems(entries, ({ sourceId }) => notes.get(sourceId) ?? null)]
    .map(([note, group]) => ({ note, amountCents: sumAmounts(group) }))
    .sort((left, right) => right.amountCents - left.amountCents);
}

function hasCurrentPoint(points: DatedPoint[], date: IsoDate): boolean {
  const point = findPointOnOrBefore(points, date);
  return point !== undefined && !isOutdated(point.date, date);
}

/** The value history is not used, because it moves a statement of 31 December into January. */
function computePositionValue(
  { symbol, entries }: Position,
  date: IsoDate,
  { marketData, currency, today }: PriceInput,
): DatedValue {
  const pastEntries = entries.filter((entry) => entry.date <= date);
  const units = roundUnits(sumBy(pastEntries, (entry) => entry.units));
  const atCostCents = sumBy(pastEntries, (entry) => entry.atCostCents);
  const quotes = selectQuotes(marketData, symbol, currency, today);
  const hasCurrentPrice =
    hasCurrentPoint(quotes.points, date) &&
    (!quotes.fxPoints || hasCurrentPoint(quotes.fxPoints, date));
  return {
    valueCents: computeUnitsValueCents(units, date, quotes) + atCostCents,
    isApproximate: atCostCents > 0 || (units > 0 && !hasCurrentPrice),
  };
}

function computeYearEndValue(positions: Position[], year: number, input: PriceInput): DatedValue {
  const values = positions.map((position) =>
    computePositionValue(position, `${year}-12-31`, input),
  );
  return {
    valueCents: sumBy(values, (value) => value.valueCents),
    isApproximate: values.some((value) => value.isApproximate),
  };
}

/** Returns one range for each year. Beyond MAX_ROW_COUNT, the first range takes the surplus. */
function listYearRanges(dates: IsoDate[]): { firstYear: number; lastYear: number }[] {
  if (dates.length === 0) return [];
  const years = listUnique(dates.map(getYear));
  const startYear = Math.min(...years);
  const endYear = Math.max(...years);
  const rowCount = Math.min(endYear - startYear + 1, MAX_ROW_COUNT);
  return Array.from({ length: rowCount }, (_, index) => {
    const lastYear = endYear - rowCount + 1 + index;
    return { firstYear: index === 0 ? startYear : lastYear, lastYear };
  });
}

/**
 * Splits `valuation`, which must be that of `grandchild` for `input`, into calendar years. The rows
 * end with the newest price of a holding, or with the last entry if that is later.
 */
export function computeYearlyRows(
  grandchild: Grandchild,
  valuation: Valuation,
  input: PriceInput,
): YearlyRow[] {
  const { positions, holdings, valueCents } = valuation;
  const notes = collectNotes(grandchild);
  const entries = positions
    .flatMap((position) => position.entries)
    .filter(({ kind }) => kind !== 'distribution');
  const ranges = listYearRanges([
    ...entries.map((entry) => entry.date),
    ...holdings.map((holding) => holding.priceDate),
  ]);

  return ranges.map(({ firstYear, lastYear }, index) => {
    const entriesByKind = groupItems(
      entries.filter(({ date }) => getYear(date) >= firstYear && getYear(date) <= lastYear),
      (entry) => entry.kind,
    );
    const purchases = entriesByKind.get('purchase') ?? [];
    const openingBalanceCents = sumAmounts(entriesByKind.get('statement') ?? []);
    const value =
      index === ranges.length - 1
        ? { valueCents, isApproximate: false }
        : computeYearEndValue(positions, lastYear, input);
    return {
      ...value,
      firstYear,
      lastYear,
      paidInCents: sumAmounts(purchases) + openingBalanceCents,
      openingBalanceCents,
      occasions: sumByNote(purchases, notes).flatMap(({ note, amountCents }) =>
        note === null ? [] : { note, amountCents },
      ),
      withdrawals: sumByNote(entriesByKind.get('withdrawal') ?? [], notes),
    };
  });
}
