import type { IsoDate } from '@/domain/util/iso-date';
import { getGainDirection } from '@/domain/valuation/gain';
import type { HistoryRange, RangeSummary } from '@/domain/valuation/history-range';
import { isOutdated } from '@/domain/valuation/price-freshness';
import type { Localization } from '@/lib/i18n/localization';
import type { PlanTextContext } from '@/lib/plan-text';

function describePeriod(
  { points, isSinceStart }: RangeSummary,
  range: HistoryRange,
  today: IsoDate,
  { t, formatDate, formatMonth }: Localization,
): string {
  const firstDate = points[0]!.date;
  const lastDate = points.at(-1)!.date;
  if (isOutdated(lastDate, today))
    return t('chart.between', { from: formatDate(firstDate), to: formatDate(lastDate) });
  return range === 'All' || isSinceStart
    ? t('chart.since', { month: formatMonth(firstDate) })
    : t(`rangePeriod.${range}`);
}

/** A range's value rises or falls. "Gain" and "loss" always mean since the start. */
export function describeRange(
  summary: RangeSummary,
  range: HistoryRange,
  { currency, today, i18n }: PlanTextContext,
): { cashFlow: string; result: string } {
  const { t, formatShortMoney } = i18n;
  const { paidInCents, withdrawnCents, openingValueCents, gainCents } = summary;
  const period = describePeriod(summary, range, today, i18n);
  const paidIn = t(paidInCents > 0 ? 'chart.paidIn' : 'chart.nothingPaidIn', {
    period,
    amount: formatShortMoney(paidInCents, currency),
  });
  const withdrawn = t('chart.withdrawn', { amount: formatShortMoney(withdrawnCents, currency) });
  const added = t('chart.openingValue', { amount: formatShortMoney(openingValueCents, currency) });
  const section =
    paidInCents + withdrawnCents + openingValueCents > 0 ? 'rangeRemainder' : 'rangeResult';
  return {
    cashFlow: [paidIn, withdrawnCents > 0 && withdrawn, openingValueCents > 0 && added]
      .filter(Boolean)
      .join(' '),
    result: t(`${section}.${getGainDirection(gainCents)}`, {
      amount: formatShortMoney(Math.abs(gainCents), currency),
    }),
  };
}
