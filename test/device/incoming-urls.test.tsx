import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { buildShareLink } from '@/domain/formats/share-link';
import { MAX_PASTED_TEXT_LENGTH } from '@/domain/util/limits';

import { nativeModules, writeFile } from './support/native-modules';
import { deliverUrl, launchProductionApp } from './support/production-app';
import { press } from '../support/app-driver';
import { buildPortfolio } from '../support/builders';
import { TODAY } from '../support/test-device';

const INBOX_URI = 'file:///mock/document/Inbox/Gro%C3%9Feltern%20(1).lindling';
const FILE_URI = Platform.select({
  ios: INBOX_URI,
  android: 'content://org.example.messenger/item/msf%3A42%2F7?account=a%40b',
});
const link = buildShareLink(buildPortfolio(), TODAY);

describe.each([
  ['a link', () => link],
  ['a file', () => writeFile(FILE_URI, link)],
])('%s', (_name, createUrl) => {
  it('opens the preview at a cold start', async () => {
    await launchProductionApp({ url: createUrl() });

    expect(screen.getByText('Import')).toBeOnTheScreen();
  });

  it('opens the preview at a warm start', async () => {
    await launchProductionApp();

    await deliverUrl(createUrl());

    expect(screen.getByText('Import')).toBeOnTheScreen();
  });

  it('opens the preview when getInitialURL exceeds the timeout', async () => {
    nativeModules.Linking.getInitialURL.mockReturnValueOnce(new Promise(() => {}));

    await launchProductionApp({ url: createUrl() });

    expect(screen.getByText('Import')).toBeOnTheScreen();
  });

  it('is not opened again by a later start from the launcher', async () => {
    await launchProductionApp({ url: createUrl() });

    await launchProductionApp();

    expect(screen.getByText('Scan a code')).toBeOnTheScreen();
  });

  it('is stored by Import', async () => {
    await launchProductionApp({ url: createUrl() });
    await press('Import');

    await launchProductionApp();

    expect(screen.getByText('Sent by your family on 10 June 2026')).toBeOnTheScreen();
  });
});

it('shows a second file while the preview of the first is open', async () => {
  await launchProductionApp({ url: writeFile(FILE_URI, link) });

  await deliverUrl(
    writeFile(`${FILE_URI}2`, buildShareLink(buildPortfolio({ name: 'Oma' }), TODAY)),
  );

  expect(screen.getByText('Oma')).toBeOnTheScreen();
});

it('rejects a file above the size limit', async () => {
  await launchProductionApp({ url: writeFile(FILE_URI, link.padEnd(MAX_PASTED_TEXT_LENGTH + 1)) });

  expect(screen.getByText('This file is too large')).toBeOnTheScreen();
});

it('explains a file that no longer exists', async () => {
  await launchProductionApp({ url: `${FILE_URI}-deleted` });

  expect(screen.getByText('The file could not be opened')).toBeOnTheScreen();
});

it('leads from the file of another app to the start screen', async () => {
  await launchProductionApp({ url: writeFile(FILE_URI, '%PDF-1.7') });

  await press('OK');

  expect(screen.getByText('Scan a code')).toBeOnTheScreen();
});

it('deletes the copy in Documents/Inbox after reading it', async () => {
  await launchProductionApp({ url: writeFile(INBOX_URI, link) });

  expect(new File(INBOX_URI).exists).toBe(false);
});

it('does not delete a file outside Documents/Inbox', async () => {
  const uri = writeFile('file:///mock/document/family.lindling', link);

  await launchProductionApp({ url: uri });

  expect(new File(uri).exists).toBe(true);
});
