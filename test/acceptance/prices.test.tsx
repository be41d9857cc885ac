import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, press, runAndSettle, setAppState } from '../support/app-driver';
import { buildOneOffPlan, buildPlan, buildPortfolio } from '../support/builders';
import { createDevice, setToday } from '../support/test-device';
import { resolveRequest, stallRequest, rejectWithRateLimit } from '../support/test-market';

async function launchWithCachedPrices() {
  const device = await launchApp(createDevice({ portfolios: [buildPortfolio()] }));
  device.priceSource.requests = [];
  return device;
}

async function launchWithFailedRefresh(options) {
  const device = await launchWithCachedPrices();
  setToday('2026-06-11');
  device.priceSource.beforeResponse = rejectWithRateLimit;
  return launchApp(device, options);
}

describe('the daily refresh', () => {
  it('sends no request when the app is reopened on the same day', async () => {
    const device = await launchWithCachedPrices();

    await launchApp(device);

    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
    expect(device.priceSource.requests).toEqual([]);
  });

  it('runs on return to the foreground after midnight', async () => {
    const device = await launchWithCachedPrices();
    await setAppState('background');
    jest.setSystemTime(new Date('2026-06-11T00:05:00'));

    await setAppState('active');

    expect(device.priceSource.requests).toEqual(['VWCE.DE']);
  });

  it('runs after midnight on a tablet that stays open', async () => {
    const device = await launchWithCachedPrices();
    jest.setSystemTime(new Date('2026-06-10T23:59:30'));

    await advanceTime(60_000);

    expect(device.priceSource.requests).toEqual(['VWCE.DE']);
  });

  it('repeats a request that failed while the app was in the background', async () => {
    const device = createDevice({ portfolios: [buildPortfolio()] });
    device.priceSource.beforeResponse = () =>
      new Promise((_resolve, reject) => setTimeout(reject, 1000));
    await launchApp(device);
    await setAppState('background');
    await advanceTime(1000);
    device.priceSource.beforeResponse = resolveRequest;

    await setAppState('active');

    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
  });

  it('runs when the device reconnects', async () => {
    const device = await launchApp(
      createDevice({ portfolios: [buildPortfolio()], isOnline: false }),
    );

    await runAndSettle(() => device.network.setOnline(true));

    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
  });
});

it('shows cached values with the offline badge and their date in airplane mode', async () => {
  const device = await launchWithCachedPrices();
  setToday('2026-06-12');
  await runAndSettle(() => device.network.setOnline(false));

  await launchApp(device);

  expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Prices as of 9 June 2026')).toBeOnTheScreen();
});

describe('a refusing provider', () => {
  it('keeps the cached value and names the cause', async () => {
    await launchWithFailedRefresh();

    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
    expect(screen.getByText('The latest prices could not be loaded.')).toBeOnTheScreen();
  });

  it('leaves no offline badge after a successful "Try again"', async () => {
    const device = await launchWithFailedRefresh();
    device.priceSource.beforeResponse = resolveRequest;

    await press('Try again');

    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
  });
});

it('notes a closed fund without showing the offline badge', async () => {
  const plans = [buildPlan(), buildOneOffPlan({ symbol: 'IQQH.DE' })];
  const device = createDevice({ portfolios: [buildPortfolio({ plans })] });
  device.priceSource.market.priceHistories['IQQH.DE'].points.pop();
  await launchApp(device);
  delete device.priceSource.market.priceHistories['IQQH.DE'];
  setToday('2026-06-11');

  await launchApp(device);

  expect(screen.getByText('No prices since 16 March 2026')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

describe('"Refresh prices now"', () => {
  it('stays within the daily limit and reports the result', async () => {
    const device = await launchApp(await launchWithCachedPrices(), { url: '/settings' });

    await press('Refresh prices now');

    expect(device.priceSource.requests).toEqual([]);
    expect(screen.getByText('Checked today. New prices come once a day.')).toBeOnTheScreen();
  });

  it('shows its progress when it retries after an error', async () => {
    const device = await launchWithFailedRefresh({ url: '/settings' });
    device.priceSource.beforeResponse = stallRequest;

    await press('Refresh prices now');

    expect(screen.getByText('Loading 1 of 1…')).toBeOnTheScreen();
  });
});
