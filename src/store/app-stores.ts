import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/services/app-services';

import { createLockStore, type LockStoreState } from './lock-store';
import { createMarketStore, type MarketStore } from './market/market-store';
import { createRefreshStore, type RefreshState } from './market/refresh-store';
import { createPortfolioStore, type PortfolioStore } from './portfolio-store';
import { createSessionStore, type SessionStore } from './session-store';
import { createSettingsStore, type SettingsStore } from './settings-store';

export type AppStores = {
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  lockStore: StoreApi<LockStoreState>;
  portfolioStore: PortfolioStore;
  marketStore: MarketStore;
  refreshStore: StoreApi<RefreshState>;
};

type StoreServices = Pick<AppServices, 'storage' | 'crypto' | 'priceSource' | 'network'>;

/** Rejects when storage cannot be read. No store exists then, so nothing can be overwritten. */
export async function loadAppStores(services: StoreServices): Promise<AppStores> {
  const sessionStore = createSessionStore();
  const settingsStore = createSettingsStore(services.storage, sessionStore);
  const lockStore = createLockStore(services.crypto, settingsStore, sessionStore);
  const portfolioStore = createPortfolioStore(services, sessionStore);
  const marketStore = createMarketStore(services, portfolioStore, sessionStore);
  const refreshStore = createRefreshStore(services.priceSource, {
    portfolioStore,
    marketStore,
    sessionStore,
  });

  const networkCheck = services.network.checkIsOnline().then(sessionStore.getState().setIsOnline);
  await Promise.all([
    settingsStore.getState().loadSettings(),
    portfolioStore.getState().loadPortfolios(),
    marketStore.getState().loadSeries(),
  ]);
  const { unreadableRecords } = portfolioStore.getState();
  settingsStore.getState().pruneAcknowledgedKeys(unreadableRecords.map(({ key }) => key));
  lockStore.getState().restoreLockout();
  await marketStore.getState().removeUnusedSeries();

  const refreshPrices = (): void => void refreshStore.getState().refreshPrices();
  // Not awaited: the first paint waits neither for the network state nor for prices.
  void networkCheck.then(refreshPrices);
  // A saved or imported plan may need a new series or an earlier start.
  portfolioStore.subscribe(refreshPrices);

  return { sessionStore, settingsStore, lockStore, portfolioStore, marketStore, refreshStore };
}
