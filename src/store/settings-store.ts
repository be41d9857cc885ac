import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_PIN_ATTEMPTS, NO_FAILED_ATTEMPTS } from '@/domain/lock/pin-attempts';
import { createTaskQueue } from '@/lib/task-queue';
import type { KeyValueStorage } from '@/services/app-services';

import { parseRecord, saveRecord, type RecordFormat } from './records';
import type { SessionStore } from './session-store';

const SETTINGS_KEY = 'settings';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  /** The edit lock is on exactly when a PIN is set. */
  pin: z.object({ hash: z.string().min(1), salt: z.string().min(1) }).nullable(),
  failedPinCount: z.int().min(0).lt(MAX_PIN_ATTEMPTS),
  lockedUntil: z.number().nullable(),
  /** Corrupt portfolio records that the user has been told about. */
  acknowledgedKeys: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

const SETTINGS_FORMAT: RecordFormat<Settings> = {
  version: 1,
  parseData: (data) => settingsSchema.safeParse(data).data,
};

type SettingsState = {
  settings: Settings;
  /** Rejects when the read fails, so that a temporary fault cannot turn the lock off. */
  loadSettings: () => Promise<void>;
  /** Applies `changes` in memory at once. Resolves to false when the write fails. */
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
  /** Forgets the acknowledgement of every record that is not among `unreadableKeys`. */
  pruneAcknowledgedKeys: (unreadableKeys: string[]) => void;
  /** Rolls back after a failed write, so that the PIN in force is the same after a restart. */
  replacePin: (pin: Settings['pin']) => Promise<boolean>;
};

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  storage: KeyValueStorage,
  session: SessionStore,
): SettingsStore {
  const enqueueWrite = createTaskQueue();

  return createStore<SettingsState>((set, get) => ({
    settings: { theme: 'system', pin: null, acknowledgedKeys: [], ...NO_FAILED_ATTEMPTS },

    loadSettings: async () => {
      const text = await storage.getItem(SETTINGS_KEY);
      if (text === null) return;
      const record = parseRecord(text, SETTINGS_FORMAT);
      if (record.ok) set({ settings: record.value });
      else session.getState().reportFault('settings_unreadable');
    },

    updateSettings: async (changes) => {
      set({ settings: { ...get().settings, ...changes } });
      const isSaved = await enqueueWrite(() =>
        saveRecord(storage, SETTINGS_KEY, SETTINGS_FORMAT, get().settings),
      );
      if (!isSaved) session.getState().reportFault('settings_write_failed');
      return isSaved;
    },

    pruneAcknowledgedKeys: (unreadableKeys) => {
      const { settings, updateSettings } = get();
      const acknowledgedKeys = settings.acknowledgedKeys.filter((key) =>
        unreadableKeys.includes(key),
      );
      if (acknowledgedKeys.length < settings.acknowledgedKeys.length)
        void updateSettings({ acknowledgedKeys });
    },

    replacePin: async (pin) => {
      const { settings, updateSettings } = get();
      const isSaved = await updateSettings({ pin, ...NO_FAILED_ATTEMPTS });
      if (!isSaved) set({ settings });
      return isSaved;
    },
  }));
}
