import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/formats/backup';
import { buildShareLink } from '@/domain/formats/share-link';
import { MAX_PASTED_TEXT_LENGTH } from '@/domain/util/limits';
import { getReceivedFilePath } from '@/features/sharing/import/received-file-path';

import { launchApp, press } from '../../../support/app-driver';
import { buildPortfolio } from '../../../support/builders';
import { createDevice, TODAY } from '../../../support/test-device';

const link = buildShareLink(buildPortfolio(), TODAY);
const backup = serializeBackup({ createdOn: TODAY, portfolios: [buildPortfolio()] }).value;

function buildFile(content) {
  const bytes = Buffer.from(content);
  return { byteCount: bytes.length, readBytes: jest.fn(async () => Uint8Array.from(bytes)) };
}

async function receiveFile(file) {
  const device = createDevice();
  device.openReceivedFile.mockReturnValue(file);
  await launchApp(device, { url: getReceivedFilePath('content://messenger/1') });
}

async function chooseFile(file) {
  const device = await launchApp(createDevice(), { url: '/scan' });
  device.pickFile.mockResolvedValue(file);
  await press('Choose a file');
}

describe.each([
  ['a received file', receiveFile],
  ['a chosen file', chooseFile],
])('%s', (_name, openFile) => {
  it('opens the preview at the size limit', async () => {
    await openFile(buildFile(link.padEnd(MAX_PASTED_TEXT_LENGTH)));

    expect(screen.getByText('Import')).toBeOnTheScreen();
  });

  it('is not read above the size limit', async () => {
    const file = buildFile(link.padEnd(MAX_PASTED_TEXT_LENGTH + 1));

    await openFile(file);

    expect(screen.getByText('This file is too large')).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['of another app', '%PDF-1.7', 'This is not a Lindling file'],
    ['with a truncated link', link.slice(0, -20), 'This code could not be read'],
    ['with a backup', backup, 'This is a Lindling backup'],
  ])('%s is explained', async (_case, content, expectedTitle) => {
    await openFile(buildFile(content));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('is explained when the read fails', async () => {
    await openFile({ byteCount: 1, readBytes: () => Promise.reject(new Error('EACCES')) });

    expect(screen.getByText('The file could not be opened')).toBeOnTheScreen();
  });
});

it('leads from a received backup to Restore', async () => {
  await receiveFile(buildFile(backup));

  await press('Restore a backup');

  expect(screen).toHavePathname('/restore');
});

it('preserves the percent escapes of a received URI', async () => {
  const uri = 'content://downloads/document/msf%3A42%2F7?account=a%40b';

  const device = await launchApp(createDevice(), { url: getReceivedFilePath(uri) });

  expect(device.openReceivedFile).toHaveBeenCalledWith(uri);
});

it('explains a file route that is not base64url', async () => {
  await launchApp(createDevice(), { url: '/import/file/!!' });

  expect(screen.getByText('The file could not be opened')).toBeOnTheScreen();
});
