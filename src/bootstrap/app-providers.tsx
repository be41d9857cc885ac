import { hideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { FailureScreen } from '@/components/navigation/failure-screen';
import type { AppServices } from '@/services/app-services';
import { ServicesContext } from '@/services/services-context';
import { loadAppStores, type AppStores } from '@/store/app-stores';
import { StoresContext, useSettings } from '@/store/hooks/store-hooks';

import { AppearanceProvider } from './appearance-provider';
import { useAppLifecycle } from './use-app-lifecycle';
import { useBundledFonts } from './use-bundled-fonts';

function LoadedApp({ children }: { children: ReactNode }): ReactNode {
  useAppLifecycle();
  const themePreference = useSettings((settings) => settings.theme);
  return <AppearanceProvider themePreference={themePreference}>{children}</AppearanceProvider>;
}

/** Keeps the splash screen until fonts and stored data are loaded, so no wrong screen or theme shows. */
export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactNode {
  const [stores, setStores] = useState<AppStores | 'loading' | 'failed'>('loading');
  const isReady = useBundledFonts() && stores !== 'loading';
  const loadStores = useCallback(
    () => loadAppStores(services).then(setStores, () => setStores('failed')),
    [services],
  );

  useEffect(() => {
    void loadStores();
  }, [loadStores]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      {stores === 'failed' ? (
        <AppearanceProvider themePreference="system">
          <FailureScreen failedOperation="load" onRetry={loadStores} />
        </AppearanceProvider>
      ) : (
        <StoresContext value={stores}>
          <LoadedApp>{children}</LoadedApp>
        </StoresContext>
      )}
    </ServicesContext>
  );
}
