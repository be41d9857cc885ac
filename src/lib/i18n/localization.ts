import { createFormatters, type Formatters } from '../formatters';
import { createTranslator, type Translate } from './translator';

export type DeviceLocale = {
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
};

/** In points, at 72 per inch. */
export type PaperSize = { width: number; height: number };

export type Localization = Formatters & {
  t: Translate;
  regionCurrency: string | null;
  paperSize: PaperSize;
  /** "Emma, Noah and Lina" */
  formatNames: (names: string[]) => string;
};

/** Intl rejects any other region, such as the EEA that a device can report. */
const REGION_PATTERN = /^([A-Z]{2}|\d{3})$/i;
const MAX_LISTED_NAME_COUNT = 5;

const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Hermes has no Intl.ListFormat. */
function joinNames(names: string[], t: Translate): string {
  if (names.length > MAX_LISTED_NAME_COUNT)
    return t('import.grandchildCount', { count: names.length });
  if (names.length < 2) return names.join('');
  return t('common.and', { first: names.slice(0, -1).join(', '), last: names.at(-1)! });
}

/** Text and month names are German or English. Numbers and the date order follow the device. */
export function createLocalization({
  languageCode,
  regionCode,
  currencyCode,
}: DeviceLocale): Localization {
  const language = languageCode === 'de' ? 'de' : 'en';
  const regionSuffix = REGION_PATTERN.test(regionCode ?? '') ? `-${regionCode}` : '';
  // Intl has no English for most regions, and would fall back to the American date order.
  const dateLocale = languageCode === language ? language + regionSuffix : 'en-GB';
  const t = createTranslator(language);
  return {
    ...createFormatters((languageCode ?? language) + regionSuffix, dateLocale),
    t,
    regionCurrency: currencyCode,
    paperSize: LETTER_REGIONS.includes(regionCode ?? '') ? LETTER_SIZE : A4_SIZE,
    formatNames: (names) => joinNames(names, t),
  };
}
