import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { I18nContext } from '@/lib/i18n/i18n-context';
import { createLocalization } from '@/lib/i18n/localization';
import { useServices } from '@/services/services-context';
import type { Settings } from '@/store/settings-store';
import { palettes, type ColorScheme } from '@/theme/colors';
import { ThemeContext } from '@/theme/theme-context';
import { MAX_FONT_SCALE } from '@/theme/typography';

function useFontScale(): number {
  // The window dimensions change when the system font size does, which renders this hook again.
  useWindowDimensions();
  return Math.min(Math.max(useServices().getFontScale(), 1), MAX_FONT_SCALE);
}

type AppearanceProviderProps = { themePreference: Settings['theme']; children: ReactNode };

/** Provides colours, font scale, language and safe areas. */
export function AppearanceProvider({
  themePreference,
  children,
}: AppearanceProviderProps): ReactNode {
  const systemScheme: ColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themePreference === 'system' ? systemScheme : themePreference;
  const fontScale = useFontScale();
  const theme = useMemo(
    () => ({ colorScheme, colors: palettes[colorScheme], fontScale }),
    [colorScheme, fontScale],
  );

  const [{ languageCode, regionCode, currencyCode }] = useLocales();
  const localization = useMemo(
    () => createLocalization({ languageCode, regionCode, currencyCode }),
    [languageCode, regionCode, currencyCode],
  );

  const { setDialogTheme } = useServices();
  useEffect(() => {
    setDialogTheme(themePreference);
  }, [setDialogTheme, themePreference]);

  useEffect(() => {
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeContext value={theme}>
        <I18nContext value={localization}>{children}</I18nContext>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
