import { screen } from '@testing-library/react-native';

import { nativeEvents, nativeModules } from './support/native-modules';
import { launchProductionApp } from './support/production-app';
import { advanceTime, press, runAndSettle } from '../support/app-driver';
import { buildPortfolio } from '../support/builders';

const { getNetworkStateAsync } = nativeModules.ExpoNetwork;
const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const ONLINE = { type: 'WIFI', isConnected: true, isInternetReachable: true };

function launchWithState(state) {
  getNetworkStateAsync.mockReturnValue(Promise.resolve(state));
  return launchProductionApp({ portfolios: [buildPortfolio()] });
}

function emitState(state) {
  return runAndSettle(() => nativeEvents.emit('onNetworkStateChanged', state));
}

it.each([
  ['an unknown state', { ...OFFLINE, type: 'UNKNOWN' }, 1],
  ['no network', OFFLINE, 0],
])('counts the requests at a launch with %s', async (_name, state, expectedCount) => {
  await launchWithState(state);

  expect(fetch).toHaveBeenCalledTimes(expectedCount);
});

it('shows the portfolio while the first query is pending', async () => {
  await launchWithState(new Promise(() => {}));

  expect(screen.getByText('Grandma & Grandpa')).toBeOnTheScreen();
});

it('requests the prices when the network returns', async () => {
  await launchWithState(OFFLINE);

  await emitState(ONLINE);

  expect(fetch).toHaveBeenCalledTimes(1);
});

it('queries again after an offline event', async () => {
  await launchWithState(OFFLINE);
  getNetworkStateAsync.mockResolvedValue(ONLINE);

  await emitState(OFFLINE);
  await advanceTime(2000);

  expect(fetch).toHaveBeenCalledTimes(1);
});

it('sends what the user asks for while the state is offline', async () => {
  await launchWithState(OFFLINE);

  await press('Try again');

  expect(fetch).toHaveBeenCalledTimes(1);
});
