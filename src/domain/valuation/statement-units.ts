import type { Split } from './market-data';
import type { Quotes } from './quotes';
import type { Statement } from '../portfolio/transaction';
import { getMoveFactor, matchRatio, matchUsualSplitRatio } from '../security/split-ratios';
import { countPointsUntil, isGap } from '../util/dated-points';
import type { IsoDate } from '../util/iso-date';

/** A smaller factor between the stored and the current close is a correction, unless a split explains it. */
const MIN_RESTATEMENT_FACTOR = 1.8;
const FRACTIONAL_SPLIT_RATIOS = [5 / 4, 4 / 3, 3 / 2];
const ROUNDING_TOLERANCE = 1.0001;
/** Allows for the market move between the stored close and that of the statement's date. */
const ANNOUNCED_SPLIT_TOLERANCE = 1.2;
/** A statement stores the latest close that the device had, which can be this many closes old. */
const MAX_STORED_CLOSE_LAG = 60;

export function multiplyRatiosAfter(date: IsoDate, splits: Split[]): number {
  return splits
    .filter((split) => split.date > date)
    .reduce((product, { ratio }) => product * ratio, 1);
}

/** Returns the number of today's units per unit of `statement`. */
export function getStatementScale(
  { date, close }: Pick<Statement, 'date' | 'close'>,
  { points, splits }: Quotes,
): number {
  const pointCount = countPointsUntil(points, date);
  const recentPoints = points.slice(Math.max(pointCount - MAX_STORED_CLOSE_LAG, 0), pointCount);
  const point = recentPoints.at(-1);
  const announcedRatio = multiplyRatiosAfter(date, splits);
  if (!point) return announcedRatio;
  if (recentPoints.some((recentPoint) => recentPoint.close === close)) return 1;

  const scale = close / point.close;
  // The stored close can also predate a recent split, which the stated units already include.
  const ratios = [announcedRatio, multiplyRatiosAfter(recentPoints[0]!.date, splits)];
  const matchedRatio = matchRatio(scale, [1, ...ratios], ANNOUNCED_SPLIT_TOLERANCE) ?? 1;
  if (matchedRatio !== 1 && ratios.includes(matchedRatio)) return announcedRatio;

  const factor = getMoveFactor(close, point.close);
  const exactRatio = matchRatio(
    scale,
    [Math.round(factor), ...FRACTIONAL_SPLIT_RATIOS],
    ROUNDING_TOLERANCE,
  );
  if (exactRatio) return exactRatio;
  // Across a gap, `scale` includes a market move of unknown size.
  if (isGap(point, { date })) return announcedRatio;
  return factor < MIN_RESTATEMENT_FACTOR ? 1 : (matchUsualSplitRatio(scale) ?? scale);
}
