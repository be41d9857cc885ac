import { getMoveFactor } from '@/domain/security/split-ratios';
import type { IsoDate } from '@/domain/util/iso-date';
import type { PricePoint } from '@/domain/valuation/market-data';

import { type PriceSeries } from './price-series';

const MIN_RUN_LENGTH = 10;
/** A money market fund keeps its close at one of these by design. */
const CONSTANT_CLOSES = [1, 10, 100];
const CONSTANT_CLOSE_TOLERANCE = 1.02;

/** The closes from `firstIndex` to `lastIndex` are equal. */
type Run = { close: number; firstIndex: number; lastIndex: number };

function isConstantByDesign(points: PricePoint[]): boolean {
  return CONSTANT_CLOSES.some((constantClose) =>
    points.every(({ close }) => getMoveFactor(close, constantClose) <= CONSTANT_CLOSE_TOLERANCE),
  );
}

function listFaultyRuns(points: PricePoint[]): Run[] {
  const runs: Run[] = [];
  let firstIndex = 0;
  for (let index = 1; index <= points.length; index += 1) {
    const { close } = points[firstIndex]!;
    if (points[index]?.close === close) continue;
    if (index - firstIndex >= MIN_RUN_LENGTH)
      runs.push({ close, firstIndex, lastIndex: index - 1 });
    firstIndex = index;
  }
  return runs.length > 0 && !isConstantByDesign(points) ? runs : [];
}

/** Turns a long run of one close into a gap. A run at the end stays: no later close replaces it. */
export function removeRepeatedCloses(series: PriceSeries): PriceSeries {
  const { points } = series;
  const repeatedPoints = new Set(
    listFaultyRuns(points)
      .filter(({ lastIndex }) => lastIndex < points.length - 1)
      .flatMap(({ close, firstIndex, lastIndex }, runIndex, runs) => {
        // After a single trade, the provider can return to the close of the previous run.
        const isFirstCloseNew = close !== runs[runIndex - 1]?.close;
        return points.slice(isFirstCloseNew ? firstIndex + 1 : firstIndex, lastIndex + 1);
      }),
  );
  if (repeatedPoints.size === 0) return series;
  return { ...series, points: points.filter((point) => !repeatedPoints.has(point)) };
}

/** Returns the date of the latest close that is no mere repetition. `points` must not be empty. */
export function getLatestNewCloseDate(points: PricePoint[]): IsoDate {
  const lastIndex = points.length - 1;
  const finalRun = listFaultyRuns(points).find((run) => run.lastIndex === lastIndex);
  return points[finalRun?.firstIndex ?? lastIndex]!.date;
}
