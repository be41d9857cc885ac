import { createLocalization } from '@/lib/i18n/localization';

export function createLocalizationFor(locale) {
  const [languageCode, regionCode] = locale.split('-');
  return createLocalization({ languageCode, regionCode, currencyCode: null });
}

export const planTextContext = {
  currency: 'EUR',
  today: '2026-06-10',
  i18n: createLocalizationFor('en-IE'),
};

export function replaceNoBreakSpaces(text) {
  return text.replace(/\s/g, ' ');
}

export function listVisibleLines(lines) {
  return lines.filter(Boolean).map(replaceNoBreakSpaces);
}
