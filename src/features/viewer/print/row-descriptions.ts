import { sumAmounts, type YearlyRow } from '@/domain/valuation/yearly-rows';
import type { Localization } from '@/lib/i18n/localization';

type TextContext = { currency: string; i18n: Localization };

/** Names the first `namedCount` withdrawals that have a note, and adds up the others. */
function describeWithdrawals(
  { withdrawals }: YearlyRow,
  namedCount: number,
  { currency, i18n: { t, formatShortMoney } }: TextContext,
): string[] {
  const named = withdrawals.filter(({ note }) => note !== null).slice(0, namedCount);
  const texts = named.map(({ note, amountCents }) =>
    t('printedPage.withdrawal', { note: note!, amount: formatShortMoney(amountCents, currency) }),
  );
  const otherCents = sumAmounts(withdrawals) - sumAmounts(named);
  if (otherCents === 0) return texts;
  const key = named.length > 0 ? 'printedPage.otherWithdrawals' : 'transaction.withdrawal';
  return [...texts, t(key, { amount: formatShortMoney(otherCents, currency) })];
}

/** Names the first `namedCount` occasions, and adds up the others. */
function describeOccasions(
  { occasions }: YearlyRow,
  namedCount: number,
  { currency, i18n: { t, formatShortMoney } }: TextContext,
): string[] {
  const texts = occasions
    .slice(0, namedCount)
    .map(({ note, amountCents }) =>
      t('printedPage.occasion', { note, amount: formatShortMoney(amountCents, currency) }),
    );
  const others = occasions.slice(namedCount);
  if (others.length === 0) return texts;
  const key = namedCount > 0 ? 'printedPage.otherOccasions' : 'printedPage.occasions';
  const amount = formatShortMoney(sumAmounts(others), currency);
  return [...texts, t(key, { count: others.length, amount })];
}

/**
 * Lists alternative descriptions of `row`, from the most detailed to the least. Each accounts for
 * every amount. Occasions lose their notes before withdrawals do.
 */
export function listRowDescriptions(row: YearlyRow, context: TextContext): string[] {
  const { t, formatShortMoney } = context.i18n;
  const { openingBalanceCents, withdrawals, occasions } = row;
  const amount = formatShortMoney(openingBalanceCents, context.currency);
  const openingTexts = openingBalanceCents > 0 ? [t('transaction.openingBalance', { amount })] : [];
  const descriptions: string[] = [];
  for (let namedCount = withdrawals.length + occasions.length; namedCount >= 0; namedCount -= 1) {
    const texts = [
      ...openingTexts,
      ...describeOccasions(row, Math.max(namedCount - withdrawals.length, 0), context),
      ...describeWithdrawals(row, namedCount, context),
    ];
    descriptions.push(texts.join(' · '));
  }
  return descriptions;
}
