import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { Appearance, PixelRatio } from 'react-native';

import { createYahooPriceSource } from '@/market-data/yahoo/yahoo-price-source';

import type { AppServices } from '../app-services';
import { deviceDatePicker } from './date-picker';
import { deviceShareSheet, openReceivedDeviceFile, pickDeviceFile } from './files';
import { devicePrinter } from './printer';
import { deviceScanner } from './scanner';

/** An unknown state counts as online: the request then reports its own failure. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createDeviceServices(): AppServices {
  return {
    priceSource: createYahooPriceSource(fetch),
    storage: AsyncStorage,
    crypto: {
      createUuid: randomUUID,
      hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    },
    network: {
      checkIsOnline: () => getNetworkStateAsync().then(isOnline, () => true),
      subscribe: (listener) => {
        const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
        return () => subscription.remove();
      },
    },
    shareSheet: deviceShareSheet,
    printer: devicePrinter,
    scanner: deviceScanner,
    datePicker: deviceDatePicker,
    pickFile: pickDeviceFile,
    openReceivedFile: openReceivedDeviceFile,
    readClipboard: getStringAsync,
    setDialogTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    getFontScale: () => PixelRatio.getFontScale(),
  };
}
