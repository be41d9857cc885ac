import { createHash, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { Linking, NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** Carries every native event by its name, such as 'url' and 'onNetworkStateChanged'. */
export const nativeEvents = new EventEmitter();

function addListener(eventName, listener) {
  nativeEvents.on(eventName, listener);
  return { remove: () => nativeEvents.off(eventName, listener) };
}

/** What each function does in its Kotlin and Swift source. Add further modules here or below. */
const EXPO_MODULE_DEFAULTS = {
  ExpoCamera: {
    getCameraPermissionsAsync: async () => ({
      status: 'granted',
      granted: true,
      canAskAgain: true,
    }),
    scanFromURLAsync: async () => [],
  },
  ExpoDocumentPicker: { getDocumentAsync: async () => ({ canceled: true, assets: null }) },
  ExpoNetwork: {
    addListener,
    getNetworkStateAsync: async () => ({
      type: 'WIFI',
      isConnected: true,
      isInternetReachable: true,
    }),
  },
  ExpoPrint: {
    print: async () => null,
    printToFileAsync: async () => ({
      uri: writeFile('file:///mock/cache/Print/page.pdf', '%PDF'),
      numberOfPages: 1,
    }),
  },
  ExpoSharing: { shareAsync: async () => null },
  ExponentImagePicker: { launchImageLibraryAsync: async () => ({ canceled: true, assets: null }) },
};

const DATE_DIALOG_DEFAULTS = {
  open: async () => ({ action: 'dismissedAction' }),
  dismiss: async () => false,
};

const TURBO_MODULE_DEFAULTS = {
  ActionSheetManager: {
    showShareActionSheetWithOptions: (_options, _onError, onComplete) =>
      onComplete(true, 'com.apple.UIKit.activity.Message'),
  },
  RNCDatePicker: DATE_DIALOG_DEFAULTS,
  RNCMaterialDatePicker: DATE_DIALOG_DEFAULTS,
  RNCMaterialTimePicker: DATE_DIALOG_DEFAULTS,
  RNCTimePicker: DATE_DIALOG_DEFAULTS,
  RNSVGSvgViewModule: { toDataURL: (_tag, _size, callback) => callback('iVBORw==') },
  ShareModule: { share: async () => ({ action: 'sharedAction' }) },
};

const defaultImplementations = new Map();

/** Assigns a Jest mock to `target` for each entry of `defaults`. Each test starts with those. */
function mockFunctions(target, defaults) {
  for (const [name, implementation] of Object.entries(defaults)) {
    target[name] = jest.fn(implementation);
    defaultImplementations.set(target[name], implementation);
  }
  return target;
}

/** Extends a module that jest-expo already defines in `registry`, and adds any other. */
function registerModules(registry, moduleDefaults) {
  const modules = {};
  for (const [name, defaults] of Object.entries(moduleDefaults)) {
    registry[name] ??= {};
    modules[name] = mockFunctions(registry[name], defaults);
  }
  return modules;
}

// expo-router's testing library mocks this package, with an addEventListener that does nothing.
const ExpoLinking = jest.requireMock('expo-linking');
ExpoLinking.addEventListener = jest.requireActual('expo-linking').addEventListener;

export const nativeModules = {
  ...registerModules(globalThis.expo.modules, EXPO_MODULE_DEFAULTS),
  ...registerModules(NativeModules, TURBO_MODULE_DEFAULTS),
  ExpoCrypto: mockFunctions(jest.requireActual('expo-crypto/build/ExpoCrypto').default, {
    randomUUID,
    digestStringAsync: async (_algorithm, text) => createHash('sha256').update(text).digest('hex'),
  }),
  ExpoLinking: mockFunctions(ExpoLinking, {
    getLinkingURL: () => null,
    clearInitialURL: () => void ExpoLinking.getLinkingURL.mockReturnValue(null),
  }),
  Linking: mockFunctions(Linking, {
    getInitialURL: async () => null,
    addEventListener: addListener,
  }),
};

mockFunctions(globalThis, { fetch: () => Promise.reject(new TypeError('Network request failed')) });

/** Writes to expo-file-system's in-memory native module, and returns `uri`. */
export function writeFile(uri, content) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return uri;
}

beforeEach(async () => {
  defaultImplementations.forEach((implementation, mock) =>
    mock.mockReset().mockImplementation(implementation),
  );
  await AsyncStorage.clear();
});
