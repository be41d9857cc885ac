import { createContext } from 'react';

import { useRequiredContext } from '@/lib/required-context';

import type { ColorScheme, Palette } from './colors';

export type Theme = {
  colorScheme: ColorScheme;
  colors: Palette;
  /** The system font scale, limited to 1..MAX_FONT_SCALE. */
  fontScale: number;
};

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
