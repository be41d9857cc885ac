import { deflateSync } from 'node:zlib';

import { screen } from '@testing-library/react-native';

import { buildShareLink } from '@/domain/formats/share-link';

import {
  getViewfinder,
  launchApp,
  press,
  runAndSettle,
  scanCode,
  setAppState,
  typeText,
} from '../../../support/app-driver';
import { buildPortfolio } from '../../../support/builders';
import { createDevice, TODAY } from '../../../support/test-device';

const link = buildShareLink(buildPortfolio(), TODAY);

function openScan(cameraPermission) {
  return launchApp(createDevice({ cameraPermission }), { url: '/scan' });
}

describe('the camera', () => {
  it('is requested only after the explanation', async () => {
    const device = await openScan('undetermined');
    expect(device.scanner.requestPermission).not.toHaveBeenCalled();

    await press('Turn on the camera');

    expect(screen.getByLabelText('Camera picture')).toBeOnTheScreen();
  });

  it('starts after the permission was granted in the system settings', async () => {
    const device = await openScan('denied');
    device.scanner.getPermission.mockResolvedValue('granted');

    await setAppState('active');

    expect(screen.getByLabelText('Camera picture')).toBeOnTheScreen();
  });

  it('is reported when it cannot start', async () => {
    await openScan();

    await runAndSettle(getViewfinder().onUnavailable);

    expect(screen.getByText('No camera available')).toBeOnTheScreen();
  });

  it('opens one preview although it reports the code repeatedly', async () => {
    await openScan();
    await runAndSettle(() => [link, link, link].forEach(getViewfinder().onScan));

    await press('Cancel');

    expect(screen).toHavePathname('/scan');
  });

  it('scans the same code again after the preview was cancelled', async () => {
    await openScan();
    await scanCode(link);
    await press('Cancel');

    await scanCode(link);

    expect(screen.getByText('Import')).toBeOnTheScreen();
  });
});

it.each([
  ['the code of another app', 'WIFI:S:Home;T:WPA;;', 'This code could not be read'],
  ['a truncated link', link.slice(0, -20), 'This code could not be read'],
  [
    'a newer payload version',
    `lindling://import/${deflateSync('{"v":3}').toString('base64url')}`,
    'Please update Lindling',
  ],
])('explains %s', async (_name, text, expectedTitle) => {
  await openScan();

  await scanCode(text);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('opens the preview from a whole message on the clipboard', async () => {
  const device = await openScan();
  device.readClipboard.mockResolvedValue(`Hello Mum,\n${link}\nLove, Anna`);

  await press('Paste');

  expect(screen.getByText('Import')).toBeOnTheScreen();
});

it('names the limit for an oversized paste', async () => {
  await openScan();

  await typeText('Paste link', 'x'.repeat(1_100_000));

  expect(screen.getByText(/longer than 1 MB/)).toBeOnTheScreen();
});

it('opens the preview from a picture', async () => {
  const device = await openScan();
  device.scanner.scanImage.mockResolvedValue([link]);

  await press('Choose a picture');

  expect(screen.getByText('Import')).toBeOnTheScreen();
});

it('explains a picture that cannot be decoded', async () => {
  const device = await openScan();
  device.scanner.scanImage.mockRejectedValue(new Error('decoder unavailable'));

  await press('Choose a picture');

  expect(screen.getByText(/No Lindling code was found/)).toBeOnTheScreen();
});
