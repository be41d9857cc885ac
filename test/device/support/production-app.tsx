import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { AppRegistry } from 'react-native';

import { nativeEvents, nativeModules } from './native-modules';
import { advanceTime, runAndSettle, setWindowWidth } from '../../support/app-driver';
import { buildStorageEntries } from '../../support/stored-records';

// Jest has no require.context.
jest.mock('@/bootstrap/route-modules', () => ({
  routeModules: jest.requireActual('expo-router/testing-library').getMockContext('src/app'),
}));

/** Longer than expo-router's 150 ms timeout for the launch URL. */
const LAUNCH_DURATION_MS = 200;

/** Runs index.ts, after the native modules have been mocked. */
function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

const RootComponent = loadRootComponent();
let runningView;

beforeEach(() => {
  runningView = undefined;
});

/** A cold start, by `url` if given. A second call is a new activity in the same process. */
export async function launchProductionApp({ url, entries = [], ...storedData } = {}) {
  runningView?.unmount();
  useLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'IE', currencyCode: 'EUR' }]);
  await setWindowWidth(390);
  await AsyncStorage.multiSet([...Object.entries(buildStorageEntries(storedData)), ...entries]);
  nativeModules.Linking.getInitialURL.mockResolvedValue(url ?? null);
  if (url) nativeModules.ExpoLinking.getLinkingURL.mockReturnValue(url);
  runningView = render(<RootComponent />);
  // The router mounts, and starts its timeout, only after the stores have loaded.
  await advanceTime(0);
  await advanceTime(LAUNCH_DURATION_MS);
}

/** Passes `url` to the running app. */
export function deliverUrl(url) {
  nativeModules.ExpoLinking.getLinkingURL.mockReturnValue(url);
  return runAndSettle(() => nativeEvents.emit('url', { url }));
}
