import { screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { buildShareLink } from '@/domain/formats/share-link';

import { launchApp, press } from '../../../support/app-driver';
import { buildPortfolio } from '../../../support/builders';
import { createDevice, TODAY } from '../../../support/test-device';

const REMINDER = 'Changes not shared yet';
const portfolio = buildPortfolio({ revision: 7, lastShare: { date: '2026-06-01', revision: 6 } });

async function openShareScreen() {
  const device = await launchApp(createDevice({ portfolios: [portfolio] }), {
    url: '/edit/family',
  });
  await press('Share again');
  return device;
}

describe('the reminder of unshared changes', () => {
  it.each([
    ['the code was only shown', 'sent', []],
    ['a cancelled share', 'cancelled', ['As a link']],
    ['an unknown result that the parent denies', 'unknown', ['Send as a file', 'Not yet']],
    ['a cancelled image preview', 'sent', ['As a picture', 'Cancel']],
  ])('remains after %s', async (_name, result, labels) => {
    const { shareSheet } = await openShareScreen();
    shareSheet.shareText.mockResolvedValue(result);
    shareSheet.shareFile.mockResolvedValue(result);

    for (const label of [...labels, 'Back']) await press(label);

    expect(screen.getByText(REMINDER)).toBeOnTheScreen();
  });

  it.each([
    ['a confirmed scan', 'cancelled', ['They have scanned it']],
    ['a completed share', 'sent', ['Send as a file']],
    ['an unknown result that the parent confirms', 'unknown', ['Send as a file', 'Yes']],
  ])('is cleared by %s', async (_name, result, labels) => {
    const { shareSheet } = await openShareScreen();
    shareSheet.shareFile.mockResolvedValue(result);

    for (const label of [...labels, 'Back']) await press(label);

    expect(screen).toHavePathname('/edit/family');
    expect(screen.getByText('Share')).toBeOnTheScreen();
    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});

it('needs no confirmation for a version that is already shared', async () => {
  const { shareSheet } = await openShareScreen();
  shareSheet.shareFile.mockResolvedValue('unknown');
  await press('They have scanned it');

  await press('Send as a file');

  expect(screen.getByText('Shared')).toBeOnTheScreen();
  expect(screen.queryByText('Did you send it?')).toBeNull();
});

it('reports a share sheet that fails', async () => {
  const { shareSheet } = await openShareScreen();
  shareSheet.shareFile.mockRejectedValue(new Error('disk full'));

  await press('Send as a file');

  expect(screen.getByText('Sharing did not work. Try again.')).toBeOnTheScreen();
});

it('reports a share that could not be recorded', async () => {
  const { storage } = await openShareScreen();
  storage.setItem.mockRejectedValue(new Error('disk full'));

  await press('They have scanned it');

  expect(screen.getByText(/could not save that you did/)).toBeOnTheScreen();
});

it('sends the link after instructions that need no tappable link', async () => {
  const { shareSheet } = await openShareScreen();

  await press('As a link');

  expect(shareSheet.shareText.mock.lastCall[0].split('\n')).toEqual([
    'Here are the savings in “Grandma & Grandpa”. To see them, you need the Lindling app installed.',
    '1. Copy this whole message.',
    '2. Open Lindling and tap “Scan a code”.',
    '3. Tap “Paste”.',
    '',
    buildShareLink(portfolio, TODAY),
  ]);
});

it('draws the name, the instructions and the version into the image', async () => {
  await openShareScreen();

  await press('As a picture');

  expect(screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children)).toEqual([
    'Lindling',
    'For Grandma & Grandpa',
    'Open Lindling, tap “Scan a code”,',
    'then “Choose a picture”.',
    expect.stringMatching(/^Version 7 · 10\sJune\s2026$/),
  ]);
});
