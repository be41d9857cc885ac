import { getMoveFactor, matchRatio, matchUsualSplitRatio } from '@/domain/security/split-ratios';
import { sumBy } from '@/domain/util/collections';
import { countPointsUntil } from '@/domain/util/dated-points';
import { isWithinDays, type IsoDate } from '@/domain/util/iso-date';
import type { Distribution, PricePoint, Split } from '@/domain/valuation/market-data';

import { scaleSeries, type PriceSeries, type RepairContext } from './price-series';

/** A smaller move is never a shift, even on the date of a split. */
const MIN_SPLIT_SHIFT_FACTOR = 1.2;
/** The smallest rise and fall between two closes that no market produces. */
const IMPOSSIBLE_FACTORS = {
  fund: { rise: 1.8, fall: 1.8 },
  leveraged_fund: { rise: 4, fall: 4 },
  share: { rise: 8, fall: Infinity },
  currency: { rise: 4, fall: 4 },
};
/** Across a gap of more than LONG_GAP_DAYS, any smaller factor can be a market move. */
const MIN_LONG_GAP_FACTOR = 4;
const LONG_GAP_DAYS = 28;
/** The largest market move that may coincide with a split or a switch of units. */
const MAX_RATIO_TOLERANCE = 1.8;

/** A partly applied split shifts the level weeks away from its event. */
export const MAX_SPLIT_DISTANCE_DAYS = 60;

/** A year of quarterly distributions, whose amounts vary with the season. */
const COMPARED_DISTRIBUTION_COUNT = 4;

type Move = { previous: PricePoint; next: PricePoint };

/** The entries up to `lastDate` must be multiplied by `scale` to match the later ones. */
type LevelShift = { lastDate: IsoDate; scale: number; isUnitSwitch: boolean };

/** A known ratio matches when it explains at least two thirds of the move on a log scale. */
function matchKnownRatio(move: Move, ratios: number[]): number | undefined {
  const factor = getMoveFactor(move.previous.close, move.next.close);
  return matchRatio(
    move.next.close / move.previous.close,
    ratios,
    Math.min(Math.cbrt(factor), MAX_RATIO_TOLERANCE),
  );
}

function isNearMove(split: Split, { previous, next }: Move): boolean {
  return (
    (split.date > previous.date && split.date <= next.date) ||
    isWithinDays(split.date, next.date, MAX_SPLIT_DISTANCE_DAYS)
  );
}

function isImpossibleMove({ previous, next }: Move, { instrument }: RepairContext): boolean {
  const factor = getMoveFactor(previous.close, next.close);
  const { rise, fall } = IMPOSSIBLE_FACTORS[instrument];
  if (factor < (next.close > previous.close ? rise : fall)) return false;
  return factor >= MIN_LONG_GAP_FACTOR || isWithinDays(previous.date, next.date, LONG_GAP_DAYS);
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

function findLevelShift(move: Move, context: RepairContext): LevelShift | undefined {
  const { splits = [], minorUnit } = context;
  const lastDate = move.previous.date;
  const splitRatios = splits.filter((split) => isNearMove(split, move)).map(({ ratio }) => ratio);
  const splitScale = matchKnownRatio(move, splitRatios);
  if (splitScale) return { lastDate, scale: splitScale, isUnitSwitch: false };

  const observedScale = move.next.close / move.previous.close;
  const unitScale = minorUnit && matchKnownRatio(move, [minorUnit.countPerMajorUnit]);
  const impliedScale = isImpossibleMove(move, context)
    ? (matchUsualSplitRatio(observedScale) ?? unitScale ?? observedScale)
    : undefined;
  const scale = impliedScale ?? unitScale;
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

function multiplyScalesFrom(date: IsoDate, shifts: LevelShift[]): number {
  return shifts.reduce((scale, shift) => (date <= shift.lastDate ? scale * shift.scale : scale), 1);
}

/** Returns the scale for the latest closes, which is 1 unless they are the faulty ones. */
function getLatestScale(
  { points }: PriceSeries,
  shifts: LevelShift[],
  { instrument, minorUnit }: RepairContext,
): number {
  // A currency has no splits, so the level in the middle of its series is the right one.
  if (instrument === 'currency')
    return 1 / multiplyScalesFrom(points[Math.floor(points.length / 2)]!.date, shifts);
  // After a last switch downwards, a series in pence ends in pounds.
  const lastUnitScale = shifts.filter((shift) => shift.isUnitSwitch).at(-1)?.scale ?? 1;
  return minorUnit?.isQuoteUnit && lastUnitScale < 1 ? minorUnit.countPerMajorUnit : 1;
}

/** The geometric mean, because the amounts are compared as factors. */
function computeMeanAmount(distributions: Distribution[]): number {
  return Math.exp(
    sumBy(distributions, ({ amountPerUnit }) => Math.log(amountPerUnit)) / distributions.length,
  );
}

/** False when the provider has restated the distributions, although not the closes. */
function affectsDistributions(
  { lastDate, scale }: LevelShift,
  distributions: Distribution[],
): boolean {
  const index = countPointsUntil(distributions, lastDate);
  if (index === 0 || index === distributions.length) return true;
  // The first later one can still be per old unit, so it counts only if it is the only one.
  const laterIndex = Math.min(index + 1, distributions.length - 1);
  const earlierAmount = computeMeanAmount(
    distributions.slice(0, index).slice(-COMPARED_DISTRIBUTION_COUNT),
  );
  const laterAmount = computeMeanAmount(
    distributions.slice(laterIndex, laterIndex + COMPARED_DISTRIBUTION_COUNT),
  );
  return (
    getMoveFactor(earlierAmount * scale, laterAmount) <= getMoveFactor(earlierAmount, laterAmount)
  );
}

/** Rescales across each unapplied split, switch of units or change of currency. */
export function rescaleLevelShifts(series: PriceSeries, context: RepairContext): PriceSeries {
  const shifts = listLevelShifts(series, context);
  if (shifts.length === 0) return series;
  const latestScale = getLatestScale(series, shifts, context);
  const distributionShifts = shifts.filter(
    (shift) => shift.isUnitSwitch || affectsDistributions(shift, series.distributions),
  );
  return scaleSeries(
    series,
    (date) => latestScale * multiplyScalesFrom(date, shifts),
    (date) => latestScale * multiplyScalesFrom(date, distributionShifts),
  );
}
