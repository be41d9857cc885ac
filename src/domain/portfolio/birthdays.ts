import { addCalendarMonths, type IsoDate } from '../util/iso-date';

export const UPCOMING_OCCASION_DAYS = 28;

/** In a common year, the anniversary of 29 February is 28 February. */
export function getAnniversary(date: IsoDate, yearCount: number): IsoDate {
  return addCalendarMonths(date, 12 * yearCount);
}

/** Returns the number of full years from `date` to `today`. */
export function countFullYears(date: IsoDate, today: IsoDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(date.slice(0, 4));
  return getAnniversary(date, yearCount) <= today ? yearCount : yearCount - 1;
}
