import { compareDates, type IsoDate } from '@/domain/iso-date';
import type { Distribution, PricePoint } from '@/domain/market-data';

import type { YahooChart } from './chart-request';
import { getExchangeDate, getOpenTradingDate } from './exchange-dates';
import { convertToMajorUnits, type QuotedSeries } from './quote-units';
import { removeOutliers } from '../repair/outliers';

/** A listing without history still returns its current quote as one row. */
const MIN_POINT_COUNT = 2;
/** Closes are 32-bit floats, so 171.9 arrives as 171.89999389648438. */
const SIGNIFICANT_DIGITS = 7;

export type SeriesOptions = { from: IsoDate; to: IsoDate; outlierFactor: number };

/** Returns the final closes and the distributions in major units, or null without any history. */
export function readSeries(
  chart: YahooChart,
  { from, to, outlierFactor }: SeriesOptions,
  now: Date,
): QuotedSeries | null {
  const quotedPoints = readPoints(chart);
  if (!chart.meta.currency || quotedPoints.length < MIN_POINT_COUNT) return null;

  const series = convertToMajorUnits({
    currency: chart.meta.currency,
    points: quotedPoints,
    distributions: readDistributions(chart),
  });
  const openTradingDate = getOpenTradingDate(chart.meta, now);
  const isIncluded = ({ date }: { date: IsoDate }): boolean =>
    date >= from && date <= to && date !== openTradingDate;

  const points = removeOutliers(series.points, outlierFactor)
    .filter(isIncluded)
    .map(({ date, close }) => ({ date, close: roundPrice(close) }));
  const distributions = series.distributions
    .filter(isIncluded)
    .map(({ date, amountPerUnit }) => ({ date, amountPerUnit: roundPrice(amountPerUnit) }));
  return points.length === 0 ? null : { currency: series.currency, points, distributions };
}

function readPoints({ meta, timestamp: timestamps, indicators }: YahooChart): PricePoint[] {
  // The last date can appear twice; the later row replaces the earlier one.
  const closesByDate = new Map<IsoDate, number>();
  indicators?.quote[0]?.close?.forEach((close, index) => {
    const date = getExchangeDate(timestamps?.[index], meta);
    if (date && isValidClose(close)) closesByDate.set(date, close);
  });
  return sortByDate(Array.from(closesByDate, ([date, close]) => ({ date, close })));
}

function readDistributions({ meta, events }: YahooChart): Distribution[] {
  const amountsByDate = new Map<IsoDate, number>();
  for (const dividend of Object.values(events?.dividends ?? {})) {
    const date = getExchangeDate(dividend?.date, meta);
    if (dividend && date) amountsByDate.set(date, (amountsByDate.get(date) ?? 0) + dividend.amount);
  }
  return sortByDate(
    Array.from(amountsByDate, ([date, amountPerUnit]) => ({ date, amountPerUnit })),
  );
}

function isValidClose(close: unknown): close is number {
  return typeof close === 'number' && Number.isFinite(close) && close > 0;
}

function sortByDate<Entry extends { date: IsoDate }>(entries: Entry[]): Entry[] {
  return entries.sort((left, right) => compareDates(left.date, right.date));
}

function roundPrice(price: number): number {
  return Number(price.toPrecision(SIGNIFICANT_DIGITS));
}
