import { getMoveFactor, matchRatio, matchUsualSplitRatio } from '@/domain/security/split-ratios';
import { sumBy } from '@/domain/util/collections';
import { isGap, isWithinDays } from '@/domain/util/dated-points';
import type { IsoDate } from '@/domain/util/iso-date';
import type { Distribution, PricePoint } from '@/domain/valuation/market-data';

import { scaleSeries, type PriceSeries, type RepairContext, type Split } from './price-series';

/** A smaller move is never a shift, even on the date of a split. */
const MIN_SPLIT_SHIFT_FACTOR = 1.2;
/** No fund moves by this factor in one day. */
const MIN_FUND_SHIFT_FACTOR = 1.8;
/** No fund moves by this factor across a gap. */
export const MIN_GAP_SHIFT_FACTOR = 4;

/** A partly applied split shifts the level weeks away from its event. */
const MAX_SPLIT_DISTANCE_DAYS = 60;

type Move = { previous: PricePoint; next: PricePoint };

/** The entries up to `lastDate` must be multiplied by `scale` to match the later ones. */
type LevelShift = { lastDate: IsoDate; scale: number; isUnitSwitch: boolean };

/** A known ratio matches when it explains at least two thirds of the move on a log scale. */
function matchKnownRatio(move: Move, ratios: number[]): number | undefined {
  const factor = getMoveFactor(move.previous.close, move.next.close);
  return matchRatio(
    move.next.close / move.previous.close,
    ratios,
    Math.min(Math.cbrt(factor), MIN_FUND_SHIFT_FACTOR),
  );
}

function isNearMove(split: Split, { previous, next }: Move): boolean {
  return (
    (split.date > previous.date && split.date <= next.date) ||
    isWithinDays(split, next, MAX_SPLIT_DISTANCE_DAYS)
  );
}

function isImpossibleForFund({ previous, next }: Move): boolean {
  const minFactor = isGap(previous, next) ? MIN_GAP_SHIFT_FACTOR : MIN_FUND_SHIFT_FACTOR;
  return getMoveFactor(previous.close, next.close) >= minFactor;
}

/** True when adding the distributions back removes at least half of the move on a log scale. */
function isExplainedByDistribution(
  { previous, next }: Move,
  distributions: Distribution[],
): boolean {
  const distributedAmount = sumBy(
    distributions.filter(({ date }) => date > previous.date && date <= next.date),
    (distribution) => distribution.amountPerUnit,
  );
  const remainingFactor = getMoveFactor(previous.close, next.close + distributedAmount);
  return remainingFactor < Math.sqrt(getMoveFactor(previous.close, next.close));
}

function findLevelShift(
  move: Move,
  { instrument, splits = [], minorUnit }: RepairContext,
): LevelShift | undefined {
  const lastDate = move.previous.date;
  const splitRatios = splits.filter((split) => isNearMove(split, move)).map(({ ratio }) => ratio);
  const splitScale = matchKnownRatio(move, splitRatios);
  if (splitScale) return { lastDate, scale: splitScale, isUnitSwitch: false };

  const observedScale = move.next.close / move.previous.close;
  const unitScale = minorUnit && matchKnownRatio(move, [minorUnit.countPerMajorUnit]);
  const fundScale =
    instrument === 'fund' && isImpossibleForFund(move)
      ? (matchUsualSplitRatio(observedScale) ?? unitScale ?? observedScale)
      : undefined;
  const scale = fundScale ?? unitScale;
  return scale ? { lastDate, scale, isUnitSwitch: scale === unitScale } : undefined;
}

function listLevelShifts(
  { points, distributions }: PriceSeries,
  context: RepairContext,
): LevelShift[] {
  const shifts: LevelShift[] = [];
  for (let index = 1; index < points.length; index += 1) {
    const previous = points[index - 1]!;
    const next = points[index]!;
    if (getMoveFactor(previous.close, next.close) < MIN_SPLIT_SHIFT_FACTOR) continue;
    if (isExplainedByDistribution({ previous, next }, distributions)) continue;
    const shift = findLevelShift({ previous, next }, context);
    if (shift) shifts.push(shift);
  }
  return shifts;
}

/** Returns the scale for the latest closes, which is 1 unless they are pounds labelled as pence. */
function getLatestScale(shifts: LevelShift[], { minorUnit }: RepairContext): number {
  const lastUnitScale = shifts.filter((shift) => shift.isUnitSwitch).at(-1)?.scale ?? 1;
  return minorUnit?.isQuoteUnit && lastUnitScale < 1 ? minorUnit.countPerMajorUnit : 1;
}

/** Rescales across each unapplied split, switch of units or change of currency. */
export function rescaleLevelShifts(series: PriceSeries, context: RepairContext): PriceSeries {
  const shifts = listLevelShifts(series, context);
  if (shifts.length === 0) return series;
  const latestScale = getLatestScale(shifts, context);
  return scaleSeries(series, (date) =>
    shifts.reduce(
      (scale, shift) => (date <= shift.lastDate ? scale * shift.scale : scale),
      latestScale,
    ),
  );
}
