import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import { MAX_DATE, MIN_DATE } from './limits';

/** 'YYYY-MM-DD': a calendar date, never an instant. String order equals date order. */
export type IsoDate = string;

export const MILLISECONDS_PER_DAY = 86_400_000;

export const isoDateSchema = z.iso
  .date()
  .refine(
    (date) => date >= MIN_DATE && date <= MAX_DATE,
    `date must be in ${MIN_DATE}..${MAX_DATE}`,
  );

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: IsoDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), dayCount));
}

export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(toLocalDate(date), monthCount));
}

/** Returns `date`, or the following Monday if it is on a weekend. */
export function getWeekdayOnOrAfter(date: IsoDate): IsoDate {
  const localDate = toLocalDate(date);
  return isWeekend(localDate) ? toIsoDate(nextMonday(localDate)) : date;
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

export function isWithinDays(left: IsoDate, right: IsoDate, dayCount: number): boolean {
  return Math.abs(countDaysBetween(left, right)) <= dayCount;
}

export function compareDates(left: IsoDate, right: IsoDate): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function getEarlierDate(left: IsoDate, right: IsoDate): IsoDate {
  return left < right ? left : right;
}

export function getLaterDate(left: IsoDate, right: IsoDate): IsoDate {
  return left > right ? left : right;
}
