import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getRemainingLockoutMs,
  NO_FAILED_ATTEMPTS,
  recordFailedAttempt,
} from '@/domain/lock/pin-attempts';
import type { CryptoService } from '@/services/app-services';

import type { SessionStore } from './session-store';
import type { Settings, SettingsStore } from './settings-store';

export type LockStoreState = {
  /** Zero when a PIN may be entered. */
  lockoutSeconds: number;
  /** Reads lockoutSeconds from the stored deadline. */
  restoreLockout: () => void;
  /** Call once a second during a lockout. */
  advanceLockout: () => void;
  verifyPin: (pin: string) => Promise<boolean>;
  /** Turns the lock on or changes the PIN. Resolves to false when the write fails. */
  setPin: (pin: string) => Promise<boolean>;
  removePin: () => Promise<boolean>;
};

export function createLockStore(
  crypto: CryptoService,
  settingsStore: SettingsStore,
  session: SessionStore,
): StoreApi<LockStoreState> {
  const { updateSettings, replacePin } = settingsStore.getState();
  const getSettings = (): Settings => settingsStore.getState().settings;
  const hashPin = (pin: string, salt: string): Promise<string> =>
    crypto.hashSha256(`${salt}:${pin}`);
  const getSecondsUntilDeadline = (): number =>
    Math.ceil(getRemainingLockoutMs(getSettings(), Date.now()) / 1000);

  return createStore<LockStoreState>((set, get) => ({
    lockoutSeconds: 0,

    restoreLockout: () => set({ lockoutSeconds: getSecondsUntilDeadline() }),

    advanceLockout: () => {
      // Counting ticks as well as reading the clock ends the lockout when the clock is set back.
      const lockoutSeconds = Math.max(
        0,
        Math.min(get().lockoutSeconds - 1, getSecondsUntilDeadline()),
      );
      set({ lockoutSeconds });
      if (lockoutSeconds === 0) void updateSettings({ lockedUntil: null });
    },

    verifyPin: async (pin) => {
      const storedPin = getSettings().pin;
      if (!storedPin || get().lockoutSeconds > 0) return false;
      const isCorrect = (await hashPin(pin, storedPin.salt)) === storedPin.hash;
      const write = updateSettings(
        isCorrect ? NO_FAILED_ATTEMPTS : recordFailedAttempt(getSettings(), Date.now()),
      );
      get().restoreLockout();
      await write;
      return isCorrect;
    },

    setPin: async (pin) => {
      const wasLockOff = getSettings().pin === null;
      const salt = crypto.createUuid();
      const isSaved = await replacePin({ hash: await hashPin(pin, salt), salt });
      if (isSaved && wasLockOff) session.getState().endEditMode();
      return isSaved;
    },

    removePin: () => replacePin(null),
  }));
}
