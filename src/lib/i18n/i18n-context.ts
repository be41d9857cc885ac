import { createContext } from 'react';

import { useRequiredContext } from '../required-context';
import type { Localization } from './localization';

export const I18nContext = createContext<Localization | null>(null);

export function useI18n(): Localization {
  return useRequiredContext(I18nContext, 'I18nContext');
}
