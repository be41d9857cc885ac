import { screen } from '@testing-library/react-native';

import { enterPin, launchApp, press } from '../support/app-driver';
import { readVersion1Fixture } from '../support/stored-records';
import { createDevice } from '../support/test-device';

const rows = JSON.parse(readVersion1Fixture('storage.json'));
const seriesRows = Object.fromEntries(
  Object.entries(rows).filter(([key]) => key.startsWith('series:')),
);

/** The figures that version 1.0.0 computed from the fixtures. */
function expectReleasedFigures() {
  expect(screen.getByLabelText('Current value: €1,845.70')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid in: €926.00')).toBeOnTheScreen();
}

describe('what version 1.0.0 wrote', () => {
  it('opens from storage with the same figures', async () => {
    await launchApp(createDevice({ entries: rows, isOnline: false }));

    expectReleasedFigures();
  });

  it('keeps the PIN', async () => {
    await launchApp(createDevice({ entries: rows, isOnline: false }), { url: '/edit/family' });

    await enterPin('1234');

    expect(screen.getByText('Zur Taufe 🎁 · 2026')).toBeOnTheScreen();
  });

  it('imports from a link with the same figures', async () => {
    const url = readVersion1Fixture('link.txt').replace('lindling:/', '');
    await launchApp(createDevice({ entries: rows, isOnline: false }), { url });

    expect(screen.getByText('Already up to date')).toBeOnTheScreen();
  });

  it('restores from a backup with the same figures', async () => {
    // The unreadable row keeps the series from being removed as unused.
    const device = createDevice({
      entries: { ...seriesRows, 'portfolio:other': '{' },
      isOnline: false,
    });
    const bytes = Buffer.from(readVersion1Fixture('backup.json'));
    device.pickFile.mockResolvedValue({ byteCount: bytes.length, readBytes: async () => bytes });
    await launchApp(device, { url: '/restore' });

    await press('Choose the file');
    await press('Restore');

    expectReleasedFigures();
  });

  it('stays intact when the first write in the new format fails', async () => {
    const { settings, ...unlockedRows } = rows;
    const device = await launchApp(createDevice({ entries: unlockedRows, isOnline: false }), {
      url: '/edit/family/plans/plan/pause',
    });
    device.storage.setItem.mockRejectedValue(new Error('disk full'));
    await press('Save the pause');

    await launchApp(device);

    expectReleasedFigures();
  });
});
