import type { Quotes } from './quotes';
import type { Statement } from '../portfolio/transaction';
import { getMoveFactor, matchRatio, matchUsualSplitRatio } from '../security/split-ratios';
import { countPointsUntil } from '../util/dated-points';

/** A smaller difference between the stored and the current close is a correction, not a split. */
const MIN_RESTATEMENT_FACTOR = 1.04;
const ROUNDING_TOLERANCE = 1.0001;
/** A statement stores the latest close that the device had, which can be this many closes old. */
const MAX_STORED_CLOSE_LAG = 60;

/** Returns the number of today's units per unit of `statement`. */
export function getStatementScale(
  { date, close }: Pick<Statement, 'date' | 'close'>,
  { points }: Quotes,
): number {
  const pointCount = Math.max(countPointsUntil(points, date), 1);
  const recentPoints = points.slice(Math.max(pointCount - MAX_STORED_CLOSE_LAG, 0), pointCount);
  const currentClose = recentPoints.at(-1)?.close ?? close;
  const factor = getMoveFactor(close, currentClose);
  if (factor < MIN_RESTATEMENT_FACTOR || recentPoints.some((point) => point.close === close))
    return 1;

  const scale = close / currentClose;
  return (
    matchRatio(scale, [Math.round(factor)], ROUNDING_TOLERANCE) ??
    matchUsualSplitRatio(scale) ??
    scale
  );
}
