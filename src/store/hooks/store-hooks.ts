import { createContext } from 'react';
import { useStore } from 'zustand';

import type { LockState } from '@/domain/lock/edit-access';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import type { IsoDate } from '@/domain/util/iso-date';
import type { MarketData } from '@/domain/valuation/market-data';
import { useRequiredContext } from '@/lib/required-context';

import type { AppStores } from '../app-stores';
import type { SessionState } from '../session-store';
import type { Settings } from '../settings-store';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useStores().sessionStore, select);
}

export function useSettings<Value>(select: (settings: Settings) => Value): Value {
  return useStore(useStores().settingsStore, (state) => select(state.settings));
}

export function useToday(): IsoDate {
  return useSession((session) => session.today);
}

export function useIsDemo(): boolean {
  return useSession((session) => session.demo !== null);
}

/** The stored portfolios. The demo is never among them. */
export function usePortfolios(): Portfolio[] {
  return useStore(useStores().portfolioStore, (state) => state.portfolios);
}

/** Finds a stored portfolio or the demo. */
export function usePortfolio(portfolioId: string | undefined): Portfolio | undefined {
  const demoPortfolio = useSession((session) => session.demo?.portfolio);
  const storedPortfolio = useStore(useStores().portfolioStore, (state) =>
    state.portfolios.find(({ id }) => id === portfolioId),
  );
  return demoPortfolio && demoPortfolio.id === portfolioId ? demoPortfolio : storedPortfolio;
}

export function useMarketData(): MarketData {
  const demoMarketData = useSession((session) => session.demo?.marketData);
  const cachedMarketData = useStore(useStores().marketStore, (state) => state.marketData);
  return demoMarketData ?? cachedMarketData;
}

export function useIsRefreshing(): boolean {
  return useStore(useStores().refreshStore, (state) => state.activeRefreshCount > 0);
}

export function useLockState(): LockState {
  const isLockOn = useSettings((settings) => settings.pin !== null);
  const isEditMode = useSession((session) => session.isEditMode);
  return { isLockOn, isEditMode };
}
