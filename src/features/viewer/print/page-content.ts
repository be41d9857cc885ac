import { getLeafCount, listUpcomingBirthdays } from '@/domain/portfolio/birthdays';
import type { Grandchild } from '@/domain/portfolio/portfolio';
import { sumBy } from '@/domain/util/collections';
import { isPaidOut, type GainDirection } from '@/domain/valuation/gain';
import { findValueDate, getPricesAsOf } from '@/domain/valuation/price-freshness';
import {
  hasFigures,
  hasUncountedAmounts,
  isLargelyEstimated,
  type Valuation,
  type ValuationInput,
} from '@/domain/valuation/valuation';
import { computeYearlyRows, sumAmounts, type YearlyRow } from '@/domain/valuation/yearly-rows';
import { describeGain } from '@/lib/gain-text';
import type { Localization } from '@/lib/i18n/localization';

import { listRowDescriptions } from './row-descriptions';

export const MAX_DEDICATION_LENGTH = 160;

/** `valuation` is that of `grandchild`. */
type PageInput = Omit<ValuationInput, 'grandchildren'> & {
  grandchild: Grandchild;
  portfolioName: string;
  valuation: Valuation;
  i18n: Localization;
};

export type PageFigure = {
  label: string;
  amount: string;
  direction?: GainDirection;
  spokenLabel?: string;
};

export type PageRow = { years: string; paidIn: string; descriptions: string[]; value: string };

/** Plain text, for both the preview and the HTML. */
export type PageContent = {
  leafCount: number;
  title: string;
  sender: string;
  date: string;
  figures: PageFigure[];
  /** Explains a loss, a complete withdrawal, or why `figures` is empty. */
  explanation: string | undefined;
  rows: PageRow[];
  footnotes: string[];
};

function listFigures({ valuation, currency, today, i18n }: PageInput): PageFigure[] {
  const { t, formatMoney, formatDate } = i18n;
  const gain = describeGain(valuation, currency, i18n);
  const valueDate = findValueDate(valuation.holdings, today);
  const withdrawn = {
    label: t(isPaidOut(valuation) ? 'summary.paidOut' : 'printedPage.withdrawn'),
    amount: formatMoney(valuation.withdrawnCents, currency),
  };
  const value = {
    label: valueDate
      ? t('summary.valueOn', { date: formatDate(valueDate) })
      : t('printedPage.value'),
    amount: formatMoney(valuation.valueCents, currency),
  };
  return [
    { label: t('summary.paidIn'), amount: formatMoney(valuation.paidInCents, currency) },
    {
      label: t(gain.direction === 'loss' ? 'summary.loss' : 'summary.gain'),
      amount: `${gain.arrow} ${gain.amount}`,
      direction: gain.direction,
      spokenLabel: gain.sentence,
    },
    ...(valuation.withdrawnCents > 0 ? [withdrawn] : []),
    ...(isPaidOut(valuation) ? [] : [value]),
  ];
}

function explainFigures({ valuation, i18n: { t } }: PageInput): string | undefined {
  if (!hasFigures(valuation))
    return t(hasUncountedAmounts(valuation) ? 'printedPage.noPrices' : 'printedPage.noPurchases');
  if (isPaidOut(valuation)) return t('summary.paidOutSentence');
  if (valuation.gainCents >= 0) return undefined;
  return t(
    valuation.withdrawnCents > 0 ? 'summary.lossAfterWithdrawalSentence' : 'summary.lossSentence',
  );
}

/** Only the value is rounded, so that the amounts paid in add up to the cent. */
function formatRow(row: YearlyRow, { currency, i18n }: PageInput): PageRow {
  const { firstYear, lastYear } = row;
  const value = i18n.formatShortMoney(Math.round(row.valueCents / 100) * 100, currency);
  return {
    years: firstYear === lastYear ? `${lastYear}` : `${firstYear}–${lastYear}`,
    paidIn: i18n.formatShortMoney(row.paidInCents, currency),
    descriptions: listRowDescriptions(row, { currency, i18n }),
    value: row.isApproximate ? `≈ ${value}` : value,
  };
}

/** Names no security, so that the length does not depend on their number. */
function listPriceFootnotes({ valuation, currency, i18n }: PageInput, rows: YearlyRow[]): string[] {
  const { t, formatDate, formatShortMoney } = i18n;
  const { holdings, priceAges, unpricedAmounts } = valuation;
  const pricesAsOf = getPricesAsOf(holdings);
  const uncountedCents = sumAmounts(unpricedAmounts) + sumBy(priceAges, (age) => age.overdueCents);
  const oldestDate = holdings
    .map((holding) => holding.rateStaleSince ?? holding.priceDate)
    .sort()[0];

  const footnotes: string[] = [];
  if (pricesAsOf) footnotes.push(t('printedFootnote.asOf', { date: formatDate(pricesAsOf) }));
  if (oldestDate && oldestDate !== pricesAsOf)
    footnotes.push(t('printedFootnote.stale', { date: formatDate(oldestDate) }));
  if (uncountedCents > 0)
    footnotes.push(
      t('printedFootnote.uncounted', { amount: formatShortMoney(uncountedCents, currency) }),
    );
  if (holdings.some(isLargelyEstimated)) footnotes.push(t('printedFootnote.estimated'));
  if (rows.some((row) => row.isApproximate)) footnotes.push(t('printedFootnote.approximate'));
  return footnotes;
}

export function buildPageContent(input: PageInput): PageContent {
  const { grandchild, portfolioName, valuation, today } = input;
  const { t, formatDate } = input.i18n;
  const pageDate = listUpcomingBirthdays([grandchild], today)[0]?.date ?? today;
  const rows = hasFigures(valuation) ? computeYearlyRows(grandchild, valuation, input) : [];
  return {
    leafCount: getLeafCount(grandchild, pageDate),
    title: t('printedPage.title', { name: grandchild.name }),
    sender: t('printedPage.sender', { name: portfolioName }),
    date: formatDate(pageDate),
    figures: hasFigures(valuation) ? listFigures(input) : [],
    explanation: explainFigures(input),
    rows: rows.map((row) => formatRow(row, input)),
    footnotes: [...listPriceFootnotes(input, rows), t('prices.disclaimer')],
  };
}
