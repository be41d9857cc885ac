import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Portfolio } from '@/domain/portfolio/portfolio';
import { listUnique } from '@/domain/util/collections';
import { toIsoDate, type IsoDate } from '@/domain/util/iso-date';
import type { MarketData } from '@/domain/valuation/market-data';

const EDIT_MODE_TIMEOUT_MS = 5 * 60_000;

type Demo = { portfolio: Portfolio; marketData: MarketData };

export type StorageFault =
  'series_unreadable' | 'series_write_failed' | 'settings_unreadable' | 'settings_write_failed';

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
  /** Reads `today` from the clock. */
  updateToday: () => void;
  setIsOnline: (isOnline: boolean) => void;
  enterBackground: () => void;
  /** Ends edit mode after EDIT_MODE_TIMEOUT_MS in the background. */
  enterForeground: () => void;
  startEditMode: () => void;
  endEditMode: () => void;
  startDemo: (demo: Demo) => void;
  endDemo: () => void;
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

    updateToday: () => set({ today: toIsoDate(new Date()) }),
    setIsOnline: (isOnline) => set({ isOnline }),
    enterBackground: () => {
      if (!get().isInBackground) set({ isInBackground: true, backgroundedAt: Date.now() });
    },
    enterForeground: () => {
      const { isInBackground, backgroundedAt, endEditMode } = get();
      if (!isInBackground) return;
      if (Math.abs(Date.now() - backgroundedAt) >= EDIT_MODE_TIMEOUT_MS) endEditMode();
      set({ isInBackground: false });
    },
    startEditMode: () => set({ isEditMode: true }),
    endEditMode: () => set({ isEditMode: false }),
    startDemo: (demo) => set({ demo }),
    endDemo: () => set({ demo: null }),
    reportFault: (fault) => set({ storageFaults: listUnique([...get().storageFaults, fault]) }),
    dismissFault: (fault) =>
      set({ storageFaults: get().storageFaults.filter((entry) => entry !== fault) }),
  }));
}
