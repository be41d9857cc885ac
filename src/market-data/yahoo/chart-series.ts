import { sortByDate, type DatedPoint } from '@/domain/util/dated-points';
import type { IsoDate } from '@/domain/util/iso-date';
import type { Distribution, PricePoint, Split } from '@/domain/valuation/market-data';

import type { YahooChart } from './chart-request';
import { getExchangeDate, getOpenTradingDate } from './exchange-dates';
import { parseQuoteUnit, type QuoteUnit } from './quote-units';
import { roundPrice, type PriceSeries } from '../repair/price-series';

/** A listing without history still returns its current quote as one row. */
const MIN_POINT_COUNT = 2;

export type DateRange = { from: IsoDate; to: IsoDate };

/** The final closes and the distributions in major units, before any repair. */
export type QuotedSeries = { series: PriceSeries; splits: Split[]; quoteUnit: QuoteUnit };

/** Returns null when `chart` has no history in the range. */
export function readSeries(
  chart: YahooChart,
  { from, to }: DateRange,
  now: Date,
): QuotedSeries | null {
  if (!chart.meta.currency) return null;
  const quoteUnit = parseQuoteUnit(chart.meta.currency);
  const openTradingDate = getOpenTradingDate(chart.meta, now);
  const isIncluded = ({ date }: DatedPoint): boolean =>
    date >= from && date <= to && date !== openTradingDate;

  const allPoints = readPoints(chart, quoteUnit);
  const points = allPoints.filter(isIncluded);
  if (allPoints.length < MIN_POINT_COUNT || points.length === 0) return null;
  const distributions = readDistributions(chart, quoteUnit).filter(isIncluded);
  return {
    series: { points, distributions },
    splits: keepLastRowPerDate(readSplits(chart)),
    quoteUnit,
  };
}

/** The result ascends by date. The provider can send a date twice, usually the last one. */
function keepLastRowPerDate<Row extends DatedPoint>(rows: Row[]): Row[] {
  const isAscending = rows.every((row, index) => index === 0 || rows[index - 1]!.date <= row.date);
  const sortedRows = isAscending ? rows : sortByDate(rows);
  return sortedRows.filter((row, index) => row.date !== sortedRows[index + 1]?.date);
}

function readPoints(
  { meta, timestamp: timestamps, indicators }: YahooChart,
  { divisor }: QuoteUnit,
): PricePoint[] {
  const latestTradeDate = getExchangeDate(meta.regularMarketTime, meta);
  const points: PricePoint[] = [];
  indicators?.quote[0]?.close?.forEach((rowClose, index) => {
    const date = getExchangeDate(timestamps?.[index], meta);
    // The latest close can be null until the next trading period opens.
    const close = rowClose ?? (date === latestTradeDate ? meta.regularMarketPrice : null);
    if (date && isValidClose(close)) points.push({ date, close: roundPrice(close / divisor) });
  });
  return keepLastRowPerDate(points);
}

/** A dividend in another currency than the listing's is left out, because its rate is unknown. */
function readDistributions({ meta, events }: YahooChart, quoteUnit: QuoteUnit): Distribution[] {
  return sortByDate(
    (events?.dividends ?? []).flatMap((dividend) => {
      const date = getExchangeDate(dividend.date, meta);
      const { currency, divisor } = dividend.currency
        ? parseQuoteUnit(dividend.currency)
        : quoteUnit;
      if (!date || currency !== quoteUnit.currency) return [];
      return { date, amountPerUnit: roundPrice(dividend.amount / divisor) };
    }),
  );
}

function readSplits({ meta, events }: YahooChart): Split[] {
  return (events?.splits ?? []).flatMap((split) => {
    const date = getExchangeDate(split.date, meta);
    return date ? { date, ratio: split.numerator / split.denominator } : [];
  });
}

function isValidClose(close: unknown): close is number {
  return typeof close === 'number' && Number.isFinite(close) && close > 0;
}
