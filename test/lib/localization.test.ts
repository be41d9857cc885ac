import { describeGain } from '@/lib/gain-text';
import { de } from '@/lib/i18n/locales/de';
import { en } from '@/lib/i18n/locales/en';

import { createLocalizationFor, replaceNoBreakSpaces } from '../support/text';

function listPlaceholders(texts) {
  if (typeof texts === 'string') return (texts.match(/%\{\w+\}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

it('has the same placeholders in both languages', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

it.each([
  ['de-DE', 'EUR', 'Eingezahlt: 1.234,50 €, 8. Januar 2027'],
  ['de-CH', 'CHF', "Eingezahlt: CHF 1'234.50, 8. Januar 2027"],
  ['en-GB', 'GBP', 'Paid in: £1,234.50, 8 January 2027'],
  ['en-US', 'USD', 'Paid in: $1,234.50, January 8, 2027'],
  ['fr-FR', 'EUR', 'Paid in: 1 234,50 €, 8 January 2027'],
])('follows a device set to %s', (locale, currency, expectedText) => {
  const { t, formatMoney, formatDate } = createLocalizationFor(locale);

  const text = `${t('summary.paidIn')}: ${formatMoney(123_450, currency)}, ${formatDate('2027-01-08')}`;

  // The Swiss apostrophe differs between ICU versions.
  expect(replaceNoBreakSpaces(text).replace('’', "'")).toBe(expectedText);
});

it.each([
  [1, '1 Enkelkind'],
  [3, '3 Enkelkinder'],
])('uses the German plural for %i', (count, expectedText) => {
  expect(createLocalizationFor('de-DE').t('import.grandchildCount', { count })).toBe(expectedText);
});

it('does not expand a placeholder inside a value', () => {
  const text = createLocalizationFor('en-GB').t('holdings.unitsFor', {
    units: '%{name} $&',
    name: 'Emma',
  });

  expect(text).toBe('%{name} $& units for Emma');
});

it('shows a dash as the percentage when nothing was paid in', () => {
  const totals = { valueCents: 0, paidInCents: 0, gainCents: 0 };

  expect(describeGain(totals, 'EUR', createLocalizationFor('en-GB')).percentage).toBe('—');
});

it.each([
  [0.9996, '99.9%'],
  [0.0004, '0.1%'],
  [1, '100%'],
])('formats the part %d of a total as %s', (ratio, expectedText) => {
  expect(createLocalizationFor('en-IE').formatRatio(ratio)).toBe(expectedText);
});

it('ignores a region code that Intl rejects', () => {
  expect(createLocalizationFor('de-EEA').formatCount(1000)).toBe('1.000');
});
