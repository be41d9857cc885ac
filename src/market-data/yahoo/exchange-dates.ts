import type { IsoDate } from '@/domain/util/iso-date';
import { getDateAtMonthIndex } from '@/domain/util/iso-month';

import type { YahooChartMeta } from './chart-request';

/**
 * Bars are stamped at the open, which for exchange rates is midnight. `gmtoffset` is the offset at
 * request time, so a bar from the other half of the year would land an hour before its date.
 */
const DAYLIGHT_SAVING_MARGIN_SECONDS = 7200;

/** Returns the date in the exchange's time zone, or null when `timestamp` is not a Unix time. */
export function getExchangeDate(timestamp: unknown, meta: YahooChartMeta): IsoDate | null {
  if (typeof timestamp !== 'number') return null;
  // The row of the latest trade has that trade's time, which can be just before midnight.
  const margin = timestamp === meta.regularMarketTime ? 0 : DAYLIGHT_SAVING_MARGIN_SECONDS;
  const localTime = new Date((timestamp + meta.gmtoffset + margin) * 1000);
  const year = localTime.getUTCFullYear();
  const hasFourDigitYear = year >= 1000 && year <= 9999;
  if (!hasFourDigitYear) return null;
  // toISOString is slower, and a response has 5,000 timestamps.
  return getDateAtMonthIndex(year * 12 + localTime.getUTCMonth(), localTime.getUTCDate());
}

/** Returns the date whose bar holds a live price instead of a close, or null after the close. */
export function getOpenTradingDate(meta: YahooChartMeta, now: Date): IsoDate | null {
  const period = meta.currentTradingPeriod?.regular;
  if (!period || now.getTime() >= period.end * 1000) return null;
  return getExchangeDate(period.start, meta);
}
