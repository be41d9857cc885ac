import type { en } from './locales/en';

/** English defines the shape, so a missing or surplus German text fails the type check. */
type Translations = typeof en;

/** 'section.name', such as 'welcome.title'. */
export type TranslationKey = {
  [Section in keyof Translations]: `${Section}.${keyof Translations[Section] & (string | number)}`;
}[keyof Translations];
