import type { CarryOver } from './carry-overs';
import type { HistoryPoint } from './value-history';
import { sumBy } from '../util/collections';
import { countPointsUntil } from '../util/dated-points';
import { addCalendarMonths } from '../util/iso-date';

export const HISTORY_RANGES = ['1M', '6M', '1Y', 'All'] as const;

export type HistoryRange = (typeof HISTORY_RANGES)[number];

const MONTH_COUNTS = { '1M': 1, '6M': 6, '1Y': 12 };

export type RangeSummary = {
  points: HistoryPoint[];
  /** True when the first purchase is inside the range. */
  isSinceStart: boolean;
  /** Paid in during the range. */
  paidInCents: number;
  withdrawnCents: number;
  /** The value of the opening balances that are dated in the range. */
  openingValueCents: number;
  /** The change in value that no deposit, withdrawal or carry-over explains. */
  gainCents: number;
};

function listOpeningBalances(carryOvers: CarryOver[]): CarryOver[] {
  return carryOvers.filter(({ paidInCents }) => paidInCents > 0);
}

function buildSummary(
  points: HistoryPoint[],
  baseline?: HistoryPoint,
  carryOvers: CarryOver[] = [],
): RangeSummary {
  const lastPoint = points.at(-1);
  const paidInCents = (lastPoint?.paidInCents ?? 0) - (baseline?.paidInCents ?? 0);
  const withdrawnCents = (lastPoint?.withdrawnCents ?? 0) - (baseline?.withdrawnCents ?? 0);
  const valueChangeCents = (lastPoint?.valueCents ?? 0) - (baseline?.valueCents ?? 0);
  const openingBalances = listOpeningBalances(carryOvers);
  return {
    points,
    isSinceStart: !baseline,
    paidInCents: paidInCents - sumBy(carryOvers, (carryOver) => carryOver.paidInCents),
    withdrawnCents,
    openingValueCents: sumBy(openingBalances, (balance) => balance.paidInCents + balance.gainCents),
    gainCents:
      valueChangeCents -
      paidInCents +
      withdrawnCents -
      sumBy(carryOvers, (carryOver) => carryOver.gainCents),
  };
}

/** A range ends at the last point of `history`, which must not be empty. */
export function summarizeRange(
  history: HistoryPoint[],
  range: HistoryRange,
  carryOvers: CarryOver[] = [],
): RangeSummary {
  if (range === 'All') return buildSummary(history, undefined, listOpeningBalances(carryOvers));
  const startDate = addCalendarMonths(history.at(-1)!.date, -MONTH_COUNTS[range]);
  const earlierPointCount = countPointsUntil(history, startDate);
  const baseline = history[earlierPointCount - 1];
  if (!baseline) return buildSummary(history, undefined, listOpeningBalances(carryOvers));
  return buildSummary(
    [{ ...baseline, date: startDate }, ...history.slice(earlierPointCount)],
    baseline,
    carryOvers.filter(({ date }) => date > baseline.date),
  );
}
