import type { Grandchild } from '@/domain/portfolio/portfolio';
import { addCalendarMonths, getEarlierDate, type IsoDate } from '@/domain/util/iso-date';
import { MAX_START_AGE_YEARS } from '@/domain/util/limits';
import { HISTORY_YEAR_COUNT } from '@/domain/valuation/market-data';
import { isTooEarlyToPrice } from '@/domain/valuation/quotes';

import type { EditorContext } from '../hooks/use-editor-context';

/** Ten years ago, or the birth date if that is earlier. */
export function getEarliestStartDate({ birthDate }: Grandchild, today: IsoDate): IsoDate {
  return getEarlierDate(addCalendarMonths(today, -12 * MAX_START_AGE_YEARS), birthDate ?? today);
}

/** Returns the message for a `date` on which `symbol` had no prices yet. */
export function checkFirstClose(
  symbol: string,
  date: IsoDate,
  { marketData, today, i18n }: EditorContext,
): string | undefined {
  const firstCloseDate = marketData.priceHistories[symbol]?.points[0]?.date;
  // An earlier first close is only the start of the download.
  const isKnown =
    firstCloseDate && firstCloseDate > addCalendarMonths(today, -12 * HISTORY_YEAR_COUNT);
  if (!isKnown || !isTooEarlyToPrice(date, firstCloseDate)) return undefined;
  return i18n.t('planError.start_before_first_close', {
    firstCloseDate: i18n.formatDate(firstCloseDate),
  });
}

export function checkNotInFuture(
  date: IsoDate,
  { today, i18n }: EditorContext,
): string | undefined {
  return date > today ? i18n.t('editor.futureDate') : undefined;
}
