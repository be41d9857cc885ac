import { randomUUID } from 'node:crypto';

import { buildStorageEntries, hashSha256 } from './stored-records';
import { createTestPriceSource } from './test-market';

export const TODAY = '2026-06-10';

export function setToday(date) {
  jest.useFakeTimers({ now: new Date(`${date}T12:00:00`) });
}

function createMemoryStorage(initialEntries) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getAllKeys: jest.fn(async () => [...entries.keys()]),
    getItem: jest.fn(async (key) => entries.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void entries.set(key, value)),
    removeItem: jest.fn(async (key) => void entries.delete(key)),
  };
}

function createTestNetwork(isOnline) {
  const listeners = new Set();
  return {
    checkIsOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** Returns the AppServices of one device. Launching the app on it again is a restart. */
export function createDevice({
  isOnline = true,
  cameraPermission = 'granted',
  fontScale = 1,
  entries = {},
  ...storedData
} = {}) {
  return {
    priceSource: createTestPriceSource(),
    storage: createMemoryStorage({ ...buildStorageEntries(storedData), ...entries }),
    crypto: { createUuid: () => randomUUID(), hashSha256: async (text) => hashSha256(text) },
    network: createTestNetwork(isOnline),
    shareSheet: { shareText: jest.fn(async () => 'sent'), shareFile: jest.fn(async () => 'sent') },
    printer: { printDocument: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    scanner: {
      getPermission: jest.fn(async () => cameraPermission),
      requestPermission: jest.fn(async () => 'granted'),
      openSystemSettings: jest.fn(async () => {}),
      scanImage: jest.fn(async () => null),
      Viewfinder: () => null,
    },
    datePicker: { presentation: 'dialog', Picker: () => null },
    pickFile: jest.fn(async () => null),
    openReceivedFile: jest.fn(),
    readClipboard: jest.fn(async () => ''),
    setDialogTheme: jest.fn(),
    getFontScale: () => fontScale,
  };
}

export function readStoredPortfolios(device) {
  return [...device.storage.entries]
    .filter(([key]) => key.startsWith('portfolio:'))
    .map(([, text]) => JSON.parse(text).data);
}

export function readStoredPlans(device) {
  return readStoredPortfolios(device)[0].grandchildren.flatMap(({ plans }) => plans);
}

export function failReadsOf({ storage }, failingKey) {
  storage.getItem.mockImplementation(async (key) => {
    if (key === failingKey) throw new Error(`read of key=${key} failed`);
    return storage.entries.get(key) ?? null;
  });
}
