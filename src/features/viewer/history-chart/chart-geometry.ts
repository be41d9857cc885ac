import { countDaysBetween, type IsoDate } from '@/domain/util/iso-date';
import type { HistoryPoint } from '@/domain/valuation/value-history';
import { spacing } from '@/theme/metrics';
import { estimateTextWidth, typography } from '@/theme/typography';

import { downsampleHistory } from './downsample';
import { computeValueAxis, type ValueAxis } from './value-axis';

export const MAX_AXIS_FONT_SCALE = 1.3;
export const MARKER_RADIUS = 8;

/** A range leaves out the paid-in line if the axis would have to grow by more than this factor. */
const MAX_AXIS_STRETCH = 1.5;
const MIN_PLOT_HEIGHT = 160;
const MAX_PLOT_HEIGHT = 200;

/** Coordinates are in points, from the top left corner of the chart. */
export type ChartGeometry = {
  drawnPoints: HistoryPoint[];
  showsPaidIn: boolean;
  axis: ValueAxis;
  firstDate: IsoDate;
  dayCount: number;
  plot: { left: number; top: number; width: number; height: number };
  getX: (date: IsoDate) => number;
  getY: (cents: number) => number;
};

type GeometryOptions = {
  isSinceStart: boolean;
  width: number;
  fontScale: number;
  formatTick: (cents: number) => string;
};

export function getNetPaidInCents({ paidInCents, withdrawnCents }: HistoryPoint): number {
  return paidInCents - withdrawnCents;
}

/** More can be withdrawn than was paid in, but the axis ends at zero. */
export function getDrawnPaidInCents(point: HistoryPoint): number {
  return Math.max(getNetPaidInCents(point), 0);
}

function getSpan(amounts: number[]): number {
  return Math.max(...amounts) - Math.min(...amounts);
}

/** `points` must not be empty. */
export function computeChartGeometry(
  points: HistoryPoint[],
  { isSinceStart, width, fontScale, formatTick }: GeometryOptions,
): ChartGeometry {
  const drawnPoints = downsampleHistory(points);
  const values = drawnPoints.map((point) => point.valueCents);
  const allAmounts = [...values, ...drawnPoints.map(getDrawnPaidInCents)];
  const showsPaidIn = isSinceStart || getSpan(allAmounts) <= getSpan(values) * MAX_AXIS_STRETCH;
  const amounts = showsPaidIn ? allAmounts : values;
  const axis = computeValueAxis(Math.min(...amounts), Math.max(...amounts));
  const firstDate = points[0]!.date;
  const dayCount = countDaysBetween(firstDate, points.at(-1)!.date);
  const getFraction = (date: IsoDate): number =>
    dayCount === 0 ? 1 : countDaysBetween(firstDate, date) / dayCount;

  // The labels sit on the grid lines. The lines start beneath them only if they stay clear of them.
  const labelScale = Math.min(fontScale, MAX_AXIS_FONT_SCALE);
  const labelWidth =
    estimateTextWidth(formatTick(axis.maxCents), 'caption') * labelScale + spacing.xs;
  const isClearOfLabels =
    axis.minCents === 0 &&
    drawnPoints.every(
      ({ date, valueCents, paidInCents }) =>
        getFraction(date) * width > labelWidth ||
        Math.max(valueCents, paidInCents) < axis.ticks[1]!,
    );
  const left = isClearOfLabels ? 0 : labelWidth;

  const plot = {
    left,
    top: typography.caption.lineHeight * labelScale,
    width: width - left - MARKER_RADIUS,
    height: Math.round(Math.min(Math.max(width / 3, MIN_PLOT_HEIGHT), MAX_PLOT_HEIGHT)),
  };
  return {
    drawnPoints,
    showsPaidIn,
    axis,
    firstDate,
    dayCount,
    plot,
    getX: (date) => plot.left + getFraction(date) * plot.width,
    getY: (cents) =>
      plot.top + ((axis.maxCents - cents) / (axis.maxCents - axis.minCents)) * plot.height,
  };
}
