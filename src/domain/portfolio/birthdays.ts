import type { Grandchild } from './portfolio';
import { sortByDate } from '../util/dated-points';
import { addCalendarDays, addCalendarMonths, type IsoDate } from '../util/iso-date';

export const ADULT_AGE = 18;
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

export function getSavingStartDate({ plans, transactions }: Grandchild): IsoDate | undefined {
  return [
    ...plans.map((plan) => plan.startDate),
    ...transactions.map(({ date }) => date),
  ].sort()[0];
}

/** One leaf for each year of life, or of saving without a birth date. */
export function getLeafCount(grandchild: Grandchild, today: IsoDate): number {
  const date = grandchild.birthDate ?? getSavingStartDate(grandchild) ?? today;
  return Math.min(Math.max(countFullYears(date, today), 1), ADULT_AGE);
}

type Birthday = { grandchild: Grandchild; date: IsoDate; age: number };

/** Lists the birthdays from `today` until UPCOMING_OCCASION_DAYS later, the nearest first. */
export function listUpcomingBirthdays(grandchildren: Grandchild[], today: IsoDate): Birthday[] {
  const lastDate = addCalendarDays(today, UPCOMING_OCCASION_DAYS);
  return sortByDate(
    grandchildren.flatMap((grandchild) => {
      if (!grandchild.birthDate) return [];
      const age = countFullYears(grandchild.birthDate, lastDate);
      const date = getAnniversary(grandchild.birthDate, age);
      return age > 0 && date >= today ? { grandchild, date, age } : [];
    }),
  );
}
