import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/formats/backup';

import { blurField, enterPin, launchApp, press, typeText } from '../support/app-driver';
import { buildPortfolio } from '../support/builders';
import { TEST_PIN } from '../support/stored-records';
import { createDevice, readStoredPortfolios, TODAY } from '../support/test-device';

const portfolio = buildPortfolio({ revision: 7 });

async function saveBackup(device) {
  await launchApp(device, { url: '/settings' });
  await press('Save a backup');
  return device.shareSheet.shareFile.mock.lastCall[0].bytes;
}

async function chooseFile(device, bytes) {
  device.pickFile.mockResolvedValue({ byteCount: bytes.length, readBytes: async () => bytes });
  await press('Choose the file');
}

it('restores on an empty device, which then updates the copy on a third device', async () => {
  const bytes = await saveBackup(createDevice({ portfolios: [portfolio] }));
  const newPhone = await launchApp();
  await press('Scan a code');
  await press('Restore a backup');
  await chooseFile(newPhone, bytes);
  await press('Restore');
  await press('Edit');
  await typeText('Name', 'Oma & Opa');
  await blurField('Name');
  await press('Share');
  await press('As a link');

  const tablet = await launchApp(
    createDevice({ portfolios: [{ ...portfolio, origin: 'imported' }] }),
    { url: '/scan' },
  );
  await typeText('Paste link', newPhone.shareSheet.shareText.mock.lastCall[0]);
  await press('Update');

  expect(readStoredPortfolios(tablet)).toMatchObject([{ name: 'Oma & Opa', revision: 8 }]);
});

it('holds the portfolios and no PIN', async () => {
  const bytes = await saveBackup(createDevice({ portfolios: [portfolio], isLockOn: true }));

  expect(JSON.parse(Buffer.from(bytes).toString())).toEqual({
    format: 'lindling-backup',
    version: 2,
    createdOn: '2026-06-10',
    portfolios: [portfolio],
  });
});

it('restores only after the PIN when the lock is on', async () => {
  const device = await launchApp(createDevice({ isLockOn: true }), { url: '/restore' });
  await chooseFile(device, serializeBackup({ createdOn: TODAY, portfolios: [portfolio] }).value);
  await press('Restore');
  expect(readStoredPortfolios(device)).toEqual([]);

  await enterPin(TEST_PIN);

  expect(readStoredPortfolios(device)).toHaveLength(1);
});

it('explains a file that is no backup', async () => {
  const device = await launchApp(createDevice(), { url: '/restore' });

  await chooseFile(device, Buffer.from('%PDF-1.7'));

  expect(screen.getByText(/not a complete Lindling backup/)).toBeOnTheScreen();
});

it('refuses a file above 5 MB without reading it', async () => {
  const device = await launchApp(createDevice(), { url: '/restore' });
  const readBytes = jest.fn();
  device.pickFile.mockResolvedValue({ byteCount: 900_000_000, readBytes });

  await press('Choose the file');

  expect(screen.getByText(/at most 5 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('shows the list after restoring several portfolios', async () => {
  const nana = buildPortfolio({
    name: 'Nana Rose',
    shareId: '0b9d3c1e-62f4-4a7b-8e55-31c7d9a4f802',
  });
  const device = await launchApp(
    createDevice({ portfolios: [{ ...portfolio, origin: 'imported' }] }),
  );
  await press('Settings');
  await press('Restore a backup');
  await chooseFile(
    device,
    serializeBackup({ createdOn: TODAY, portfolios: [portfolio, nana] }).value,
  );

  await press('Restore');

  expect(screen.getByText('Nana Rose')).toBeOnTheScreen();
  expect(screen.getByText('Grandma & Grandpa')).toBeOnTheScreen();
});
