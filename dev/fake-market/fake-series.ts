import type { IsoDate } from '@/domain/util/iso-date';
import type { Distribution, FxPoint, PricePoint } from '@/domain/valuation/market-data';

import series from './series.json';

export type FakeSymbol = keyof typeof series.prices;

const WEEKDAYS_PER_WEEK = 5;
const DISTRIBUTIONS_PER_YEAR = 4;
/** The 15th to the 21st of March, June, September and December: exactly one is a Friday. */
const DISTRIBUTION_WEEK_PATTERN = /-(03|06|09|12)-(1[5-9]|2[01])$/;
const FRIDAY = 5;

const weeklyUnitsPerEuro: Record<string, number[]> = series.weeklyUnitsPerEuro;
const weekdays = Array.from({ length: series.weekdayCount }, (_, index) => getWeekdayDate(index));

function getWeekIndex(weekdayIndex: number): number {
  return Math.floor(weekdayIndex / WEEKDAYS_PER_WEEK);
}

function getWeekdayDate(weekdayIndex: number): IsoDate {
  const weekendDayCount = 2 * getWeekIndex(weekdayIndex);
  const date = new Date(series.firstMonday);
  date.setUTCDate(date.getUTCDate() + weekdayIndex + weekendDayCount);
  return date.toISOString().slice(0, 10);
}

function getUnitsPerEuro(currency: string, weekdayIndex: number): number | undefined {
  return currency === 'EUR' ? 1 : weeklyUnitsPerEuro[currency]?.[getWeekIndex(weekdayIndex)];
}

export function listPricePoints(symbol: FakeSymbol): PricePoint[] {
  const { firstWeekdayIndex, closes } = series.prices[symbol];
  return weekdays.flatMap((date, index) => {
    const close = closes[index - firstWeekdayIndex];
    return close === undefined ? [] : [{ date, close }];
  });
}

export function listDistributions(points: PricePoint[], annualYield: number): Distribution[] {
  if (annualYield === 0) return [];
  return points
    .filter(
      ({ date }) => DISTRIBUTION_WEEK_PATTERN.test(date) && new Date(date).getUTCDay() === FRIDAY,
    )
    .map(({ date, close }) => ({
      date,
      amountPerUnit: Number(((close * annualYield) / DISTRIBUTIONS_PER_YEAR).toFixed(4)),
    }));
}

/** Returns [] when a currency of `pair` is unknown. */
export function listFxPoints(pair: string): FxPoint[] {
  return weekdays.flatMap((date, index) => {
    const sourceUnits = getUnitsPerEuro(pair.slice(0, 3), index);
    const targetUnits = getUnitsPerEuro(pair.slice(3), index);
    return sourceUnits && targetUnits ? [{ date, rate: targetUnits / sourceUnits }] : [];
  });
}
