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

function getRunAt(points: PricePoint[], index: number): Run {
  const { close } = points[index]!;
  let firstIndex = index;
  let lastIndex = index;
  while (points[firstIndex - 1]?.close === close) firstIndex -= 1;
  while (points[lastIndex + 1]?.close === close) lastIndex += 1;
  return { close, firstIndex, lastIndex };
}

function isLongRun({ firstIndex, lastIndex }: Run): boolean {
  return lastIndex - firstIndex + 1 >= MIN_RUN_LENGTH;
}

function listFaultyRuns(points: PricePoint[]): Run[] {
  const runs: Run[] = [];
  // A run of MIN_RUN_LENGTH closes must include an index that the loop visits.
  for (let index = 0; index < points.length; index += MIN_RUN_LENGTH) {
    const run = getRunAt(points, index);
    if (isLongRun(run)) runs.push(run);
    index = run.lastIndex;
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
  const finalRun = getRunAt(points, points.length - 1);
  const isFaulty = isLongRun(finalRun) && !isConstantByDesign(points);
  return points[isFaulty ? finalRun.firstIndex : finalRun.lastIndex]!.date;
}
