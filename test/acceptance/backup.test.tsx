import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/formats/backup';

import { enterPin, launchApp, press } from '../support/app-driver';
import { buildGrandchild, buildPortfolio } from '../support/builders';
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

const nana = buildPortfolio({
  id: 'nana',
  name: 'Nana Rose',
  shareId: '0b9d3c1e-62f4-4a7b-8e55-31c7d9a4f802',
});

async function openBackup(device, portfolios) {
  await launchApp(device, { url: '/restore' });
  await chooseFile(device, serializeBackup({ createdOn: TODAY, portfolios }).value);
  return device;
}

function listStoredNames(device) {
  return readStoredPortfolios(device).map(({ name }) => name);
}

it('offers a restore on an empty device', async () => {
  await launchApp();
  await press('Scan a code');

  await press('Restore a backup');

  expect(screen.getByText('Choose the file')).toBeOnTheScreen();
});

it('restores an editable portfolio from the file that another device saved', async () => {
  const bytes = await saveBackup(createDevice({ portfolios: [portfolio] }));
  const newPhone = await launchApp(createDevice(), { url: '/restore' });
  await chooseFile(newPhone, bytes);

  await press('Restore');

  expect(screen.getByText('Edit')).toBeOnTheScreen();
});

describe('a backup with a deleted portfolio and an outdated one', () => {
  const openOnDevice = () =>
    openBackup(createDevice({ portfolios: [buildPortfolio({ name: 'Oma', revision: 8 })] }), [
      portfolio,
      nana,
    ]);

  it('leaves the newer portfolio alone by default', async () => {
    const device = await openOnDevice();

    await press('Restore');

    expect(listStoredNames(device)).toEqual(['Oma', 'Nana Rose']);
  });

  it('follows the choice for each portfolio', async () => {
    const device = await openOnDevice();
    await press('Grandma & Grandpa');
    await press('Nana Rose');

    await press('Restore');

    expect(listStoredNames(device)).toEqual(['Grandma & Grandpa']);
  });
});

it('says that a received copy becomes editable', async () => {
  await openBackup(createDevice({ portfolios: [{ ...portfolio, origin: 'imported' }] }), [
    portfolio,
  ]);

  expect(screen.getByText('It becomes your own portfolio')).toBeOnTheScreen();
});

it('combines a backup that was changed elsewhere', async () => {
  const stored = buildPortfolio({
    versionVector: { aaaaaa: 1 },
    grandchildren: [buildGrandchild('Noah')],
  });
  const device = await openBackup(createDevice({ portfolios: [stored] }), [portfolio]);
  await press('Combine: Grandma & Grandpa');

  await press('Combine');
  await press('Done');

  expect(readStoredPortfolios(device)[0].grandchildren).toMatchObject([
    { name: 'Noah' },
    { name: 'Emma' },
  ]);
});

describe('a portfolio that was never sent or backed up', () => {
  const launchWithOnlyCopy = () =>
    launchApp(createDevice({ portfolios: [buildPortfolio({ isBackedUp: false })] }));

  it('tells its owner', async () => {
    await launchWithOnlyCopy();

    expect(screen.getByText('Only on this device')).toBeOnTheScreen();
  });

  it('is recorded as backed up after the notice’s button', async () => {
    const device = await launchWithOnlyCopy();

    await press('Save a backup');

    expect(readStoredPortfolios(device)).toMatchObject([{ isBackedUp: true }]);
  });

  it('loses the notice after a backup', async () => {
    await launchWithOnlyCopy();

    await press('Save a backup');

    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
    expect(screen.queryByText('Only on this device')).toBeNull();
  });
});

it('says when an unreadable portfolio is missing from the backup', async () => {
  await saveBackup(createDevice({ portfolios: [portfolio], entries: { 'portfolio:other': '{' } }));

  expect(screen.getByText(/missing from the backup/)).toBeOnTheScreen();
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

describe('a restore with the lock on', () => {
  async function startLockedRestore() {
    const device = await openBackup(createDevice({ isLockOn: true }), [portfolio]);
    await press('Restore');
    return device;
  }

  it('stores nothing before the PIN', async () => {
    const device = await startLockedRestore();

    expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
    expect(readStoredPortfolios(device)).toEqual([]);
  });

  it('stores the portfolio after the PIN', async () => {
    const device = await startLockedRestore();

    await enterPin(TEST_PIN);

    expect(listStoredNames(device)).toEqual(['Grandma & Grandpa']);
  });
});

it('explains a file that is no backup', async () => {
  const device = await launchApp(createDevice(), { url: '/restore' });

  await chooseFile(device, Buffer.from('%PDF-1.7'));

  expect(screen.getByText(/not a complete Lindling backup/)).toBeOnTheScreen();
});

it('refuses a file above 50 MB without reading it', async () => {
  const device = await launchApp(createDevice(), { url: '/restore' });
  const readBytes = jest.fn();
  device.pickFile.mockResolvedValue({ byteCount: 900_000_000, readBytes });

  await press('Choose the file');

  expect(screen.getByText(/at most 50 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('shows the list after restoring several portfolios', async () => {
  await openBackup(createDevice(), [portfolio, nana]);

  await press('Restore');

  expect(screen.getByText('Nana Rose')).toBeOnTheScreen();
  expect(screen.getByText('New portfolio')).toBeOnTheScreen();
});
