import { screen } from '@testing-library/react-native';

import { launchApp, press } from '../support/app-driver';
import { buildPortfolio } from '../support/builders';
import { serializeRecord } from '../support/stored-records';
import { createDevice, failReadsOf } from '../support/test-device';

const portfolios = [buildPortfolio()];

it('shows no screen until the stored data has loaded', async () => {
  const device = createDevice({ portfolios });
  device.storage.getAllKeys.mockReturnValue(new Promise(() => {}));

  await launchApp(device);

  expect(screen.toJSON()).toBeNull();
});

it('starts in the stored theme', async () => {
  const device = await launchApp(createDevice({ portfolios }), { url: '/settings' });
  await press('Dark');

  await launchApp(device);

  expect(screen.getByText('Grandma & Grandpa')).toHaveStyle({ color: '#FAFAFA' });
});

describe('a failed read', () => {
  async function launchWithFailedRead() {
    const device = createDevice({ portfolios });
    device.storage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
    return launchApp(device);
  }

  it('is reported and writes nothing', async () => {
    const device = await launchWithFailedRead();

    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
    expect(device.storage.setItem).not.toHaveBeenCalled();
  });

  it('can be retried', async () => {
    await launchWithFailedRead();

    await press('Try again');

    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
  });
});

it.each([
  ['a corrupt portfolio', { 'portfolio:other': '{"vers' }, /A saved portfolio could not be opened/],
  [
    'a portfolio from a newer version',
    { 'portfolio:other': serializeRecord({}, 3) },
    /saved by a newer version/,
  ],
  ['a corrupt series', { 'series:price:VWCE.DE': '[' }, /Some saved prices could not be read/],
  ['corrupt settings', { settings: 'null' }, /back at their defaults/],
])('reports %s and opens the readable portfolio', async (_name, entries, expectedNotice) => {
  await launchApp(createDevice({ portfolios, entries }));

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
});

it('does not repeat an acknowledged notice about a corrupt portfolio', async () => {
  const device = await launchApp(createDevice({ portfolios, entries: { 'portfolio:other': '{' } }));
  await press('OK');

  await launchApp(device);

  expect(screen.getByText('Grandma & Grandpa')).toBeOnTheScreen();
  expect(screen.queryByText(/could not be opened/)).toBeNull();
});

describe('a portfolio whose notice was once acknowledged', () => {
  async function createAcknowledgedDevice() {
    const device = await launchApp(createDevice({ entries: { 'portfolio:family': '{' } }));
    await press('OK');
    device.storage.entries.set('portfolio:family', serializeRecord(portfolios[0], 2));
    return device;
  }

  it('opens after "Try again" when its read has failed', async () => {
    const device = await createAcknowledgedDevice();
    failReadsOf(device, 'portfolio:family');
    await launchApp(device);
    failReadsOf(device, null);

    await press('Try again');

    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
  });

  it('is reported again when it becomes corrupt a second time', async () => {
    const device = await launchApp(await createAcknowledgedDevice());
    device.storage.entries.set('portfolio:family', '{');

    await launchApp(device);

    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  });
});
