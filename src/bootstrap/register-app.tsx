import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { AppServices } from '@/services/app-services';

import { AppProviders } from './app-providers';
import { routeModules } from './route-modules';

export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();

  function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeModules} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
