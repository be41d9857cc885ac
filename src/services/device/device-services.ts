import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Appearance, PixelRatio } from 'react-native';

import { createYahooPriceSource } from '@/market-data/yahoo/yahoo-price-source';

import { deviceNetwork } from './network';
import type { AppServices } from '../app-services';
import { deviceDatePicker } from './date-picker';
import { deviceShareSheet, openReceivedDeviceFile, pickDeviceFile } from './files';
import { devicePrinter } from './printer';
import { deviceScanner } from './scanner';

export function createDeviceServices(): AppServices {
  return {
    priceSource: createYahooPriceSource(fetch),
    storage: AsyncStorage,
    crypto: {
      createUuid: randomUUID,
      hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    },
    network: deviceNetwork,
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
