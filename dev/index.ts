import { registerApp } from '@/bootstrap/register-app';
import { createDeviceServices } from '@/services/device/device-services';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/browser-services';
import { readPriceMode } from './dev-options';
import { createFakePriceSource } from './fake-market/fake-price-source';
import { createPrefixedStorage } from './prefixed-storage';

const deviceServices = createDeviceServices();
const priceMode = readPriceMode();

registerApp({
  ...deviceServices,
  ...(Platform.OS === 'web' && createBrowserServices()),
  priceSource: createFakePriceSource(() => priceMode),
  // The fake needs no network, so the real connection state is irrelevant.
  network: {
    checkIsOnline: () => Promise.resolve(priceMode !== 'offline'),
    subscribe: () => () => undefined,
  },
  storage: createPrefixedStorage(deviceServices.storage, 'dev:'),
});
