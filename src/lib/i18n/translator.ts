import { I18n, type TranslateOptions } from 'i18n-js';

import { de } from './locales/de';
import { en } from './locales/en';
import type { TranslationKey } from './translation-types';

export type Language = 'en' | 'de';

export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

/**
 * Replaces all placeholders in one pass. The library's default replaces them one after another,
 * which would expand a placeholder inside a name that the user typed.
 */
function interpolateOnce(_i18n: I18n, message: string, values: TranslateOptions): string {
  return message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );
}

export function createTranslator(language: Language): Translate {
  const i18n = new I18n({ en, de }, { locale: language });
  i18n.interpolate = interpolateOnce;
  return (key, values) => i18n.t(key, values);
}
