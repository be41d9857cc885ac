import { screen } from '@testing-library/react-native';

import { launchApp, openUrl, press, pressSystemBack } from '../support/app-driver';
import { buildImportPath, buildPortfolio } from '../support/builders';
import { createDevice } from '../support/test-device';

async function startDemo(device) {
  const launchedDevice = await launchApp(device);
  await press('Try the demo');
  return launchedDevice;
}

it('leaves no portfolio behind after the exit', async () => {
  await startDemo();
  await press('Exit demo');

  await openUrl('/portfolios');

  expect(screen.getByText('Try the demo')).toBeOnTheScreen();
  expect(screen.queryByText('Grandma & Grandpa')).toBeNull();
});

it('opens without a write', async () => {
  const device = await startDemo();

  expect(screen.getByText('Lina')).toBeOnTheScreen();
  expect(device.storage.setItem).not.toHaveBeenCalled();
});

it('opens without a request', async () => {
  const device = await startDemo();

  expect(screen.getByText('Lina')).toBeOnTheScreen();
  expect(device.priceSource.requests).toEqual([]);
});

it('shows prices that end today without a network', async () => {
  await startDemo(createDevice({ isOnline: false }));

  expect(screen.getByText('Prices as of 10 June 2026')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

it.each(['Lina', 'Holdings'])('can be left from %s', async (name) => {
  await startDemo();
  await press(name);

  await press('Exit demo');

  expect(screen.getByText('Try the demo')).toBeOnTheScreen();
});

it('ends with the system back button', async () => {
  await startDemo();
  await pressSystemBack();

  await openUrl('/portfolios/demo');

  expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
});

it('gives way to a portfolio that a deep link imports', async () => {
  await startDemo();
  await openUrl(buildImportPath(buildPortfolio()));

  await press('Import');

  expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
  expect(screen.queryByText('Demo')).toBeNull();
});
