import * as z from 'zod';

import type { IsoDate } from './iso-date';
import { MAX_DATE, MIN_DATE } from './limits';

/** 'YYYY-MM'. String order equals month order. */
export type IsoMonth = string;

const TWO_DIGIT_NUMBERS = Array.from({ length: 32 }, (_, value) => `${value}`.padStart(2, '0'));

export const isoMonthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(
    (month) => month >= getMonth(MIN_DATE) && month <= getMonth(MAX_DATE),
    'month must be within the date limits',
  );

export function getYear(monthOrDate: IsoMonth | IsoDate): number {
  return Number(monthOrDate.slice(0, 4));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** Months are stepped as integers: date-fns takes longer than a frame for this without a JIT. */
export function toMonthIndex(monthOrDate: IsoMonth | IsoDate): number {
  return getYear(monthOrDate) * 12 + Number(monthOrDate.slice(5, 7)) - 1;
}

export function fromMonthIndex(monthIndex: number): IsoMonth {
  return `${Math.floor(monthIndex / 12)}-${TWO_DIGIT_NUMBERS[(monthIndex % 12) + 1]}`;
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  return fromMonthIndex(toMonthIndex(month) + monthCount);
}

export function getDateInMonth(month: IsoMonth, dayOfMonth: number): IsoDate {
  return `${month}-${TWO_DIGIT_NUMBERS[dayOfMonth]}`;
}

/** Schedules share these strings: building and hashing one for each purchase is slow without a JIT. */
const datesByKey = new Map<number, IsoDate>();

export function getDateAtMonthIndex(monthIndex: number, dayOfMonth: number): IsoDate {
  const key = monthIndex * 100 + dayOfMonth;
  let date = datesByKey.get(key);
  if (!date) {
    date = getDateInMonth(fromMonthIndex(monthIndex), dayOfMonth);
    datesByKey.set(key, date);
  }
  return date;
}
