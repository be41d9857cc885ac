import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Portfolio } from '@/domain/portfolio/portfolio';
import { listUnique } from '@/domain/util/collections';
import { toIsoDate, type IsoDate } from '@/domain/util/iso-date';
import type { MarketData } from '@/domain/valuation/market-data';

type Demo = { portfolio: Portfolio; marketData: MarketData };

export type StorageFault =
  | 'portfolio_unreadable'
  | 'portfolio_newer_version'
  | 'portfolio_read_failed'
  | 'series_unreadable'
  | 'series_write_failed'
  | 'settings_unreadable'
  | 'settings_write_failed';

/** State that ends with the process. Nothing here is persisted. */
export type SessionState = {
  today: IsoDate;
  isOnline: boolean;
  isInBackground: boolean;
  /** When the app last entered the background, in milliseconds since the epoch. */
  backgroundedAt: number;
  isEditMode: boolean;
  demo: Demo | null;
  storageFaults: StorageFault[];
  reportFault: (fault: StorageFault) => void;
  dismissFault: (fault: StorageFault) => void;
};

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>((set, get) => ({
    today: toIsoDate(new Date()),
    isOnline: true,
    isInBackground: false,
    backgroundedAt: 0,
    isEditMode: false,
    demo: null,
    storageFaults: [],
    reportFault: (fault) => set({ storageFaults: listUnique([...get().storageFaults, fault]) }),
    dismissFault: (fault) =>
      set({ storageFaults: get().storageFaults.filter((entry) => entry !== fault) }),
  }));
}
