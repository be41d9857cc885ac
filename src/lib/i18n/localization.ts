import { createFormatters, type Formatters } from '../formatters';
import { createTranslator, type Translate } from './translator';

export type DeviceLocale = {
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
};

export type Localization = Formatters & { t: Translate; regionCurrency: string | null };

/** Text is German or English. Numbers and dates follow the device, whatever its language. */
export function createLocalization({
  languageCode,
  regionCode,
  currencyCode,
}: DeviceLocale): Localization {
  const language = languageCode ?? 'en';
  return {
    ...createFormatters(regionCode ? `${language}-${regionCode}` : language),
    t: createTranslator(language === 'de' ? 'de' : 'en'),
    regionCurrency: currencyCode,
  };
}
