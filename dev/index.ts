import { registerApp } from '@/bootstrap/register-app';
import { createDeviceServices } from '@/services/device/device-services';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/browser-services';
import { readPriceMode } from './dev-options';
import { createFakeMarketServices } from './fake-market/fake-market-services';
import { createPrefixedStorage } from './prefixed-storage';

const deviceServices = createDeviceServices();
const priceMode = readPriceMode();

registerApp({
  ...deviceServices,
  ...(Platform.OS === 'web' && createBrowserServices()),
  ...(priceMode !== 'yahoo' && createFakeMarketServices(priceMode)),
  storage: createPrefixedStorage(deviceServices.storage, 'dev:'),
});
