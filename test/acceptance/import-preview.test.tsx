import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/formats/backup';
import { buildShareLink } from '@/domain/formats/share-link';

import {
  openLink,
  received,
  renamePortfolio,
  shared,
  withGift,
  withNoah,
} from './support/two-parents';
import { enterPin, launchApp, press, typeText } from '../support/app-driver';
import { buildGrandchild, buildImportPath, buildPlan } from '../support/builders';
import { TEST_PIN } from '../support/stored-records';
import { createDevice, readStoredPlans, readStoredPortfolios, TODAY } from '../support/test-device';

function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

describe('a third device that opens the versions of both parents', () => {
  const openSecondVersion = () => openLink(withNoah, { ...withGift, origin: 'imported' });

  it('leads with what would be lost', async () => {
    await openSecondVersion();

    expect(listHeadings()).toEqual([
      'Grandma & Grandpa',
      'What would be lost',
      'What would change',
    ]);
    expect(screen.getByText('Gift removed for Emma')).toBeOnTheScreen();
  });

  it('keeps its version with the main button', async () => {
    const device = await openSecondVersion();

    await press('Keep mine');

    expect(screen.getByLabelText('Paid in: €400.00')).toBeOnTheScreen();
    expect(readStoredPlans(device)).toHaveLength(2);
  });
});

it('lists a value that a conflict would overwrite as lost', async () => {
  await openLink({ ...withNoah, name: 'Oma' }, { ...received, versionVector: { aaaaaa: 2 } });

  expect(listHeadings()).toEqual(['Oma', 'What would be lost', 'What would change']);
});

it.each([
  ['a new phone', []],
  ['the phone that made the later edits', [{ ...withGift, editorId: 'aaaaaa' }]],
])(
  'reports a conflict after an old backup was restored and edited on %s',
  async (_name, portfolios) => {
    const phone = await launchApp(createDevice({ portfolios }), { url: '/restore' });
    const bytes = serializeBackup({
      createdOn: TODAY,
      portfolios: [{ ...shared, editorId: 'aaaaaa' }],
    }).value;
    phone.pickFile.mockResolvedValue({ byteCount: bytes.length, readBytes: async () => bytes });
    await press('Choose the file');
    if (portfolios.length > 0) await press('Grandma & Grandpa');
    await press('Restore');
    await press('Edit');
    await renamePortfolio('Oma');
    await renamePortfolio('Oma & Opa');

    await openLink(readStoredPortfolios(phone)[0], { ...withGift, origin: 'imported' });

    expect(screen.getByText('Changed in two places')).toBeOnTheScreen();
  },
);

describe('an old link', () => {
  async function startLockedReplacement() {
    const device = await openLink(shared, { ...withGift, origin: 'imported' }, { isLockOn: true });
    await press('Replace');
    return device;
  }

  it('replaces nothing before the PIN', async () => {
    const device = await startLockedReplacement();

    expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
    expect(readStoredPlans(device)).toHaveLength(2);
  });

  it('replaces the portfolio after the PIN', async () => {
    const device = await startLockedReplacement();

    await enterPin(TEST_PIN);

    expect(readStoredPlans(device)).toHaveLength(1);
  });

  it.each([
    ['2026-01-09', 1],
    ['2026-06-10', 0],
  ])(
    'that was sent on %s shows the stored date only if that is later',
    async (sharedAt, expectedCount) => {
      await launchApp(createDevice({ portfolios: [withGift] }), {
        url: buildImportPath(shared, sharedAt),
      });

      expect(screen.getByText('This is an older version')).toBeOnTheScreen();
      expect(screen.queryAllByText(/is from 15 March 2026/)).toHaveLength(expectedCount);
    },
  );
});

it('refuses a link whose edit count would overflow', async () => {
  await openLink({ ...shared, versionVector: { aaaaaa: Number.MAX_SAFE_INTEGER } }, shared);

  expect(screen.getByText('This code could not be read')).toBeOnTheScreen();
});

it('shows a renamed child as a rename', async () => {
  await openLink(
    { ...withGift, grandchildren: [buildGrandchild('Emmy', [buildPlan()])] },
    received,
  );

  expect(screen.getByText('New name: Emmy')).toBeOnTheScreen();
});

it('names a truncated link beside one that brings nothing new', async () => {
  await launchApp(createDevice({ portfolios: [received] }), { url: '/scan' });

  await typeText(
    'Paste link',
    `${buildShareLink(shared, TODAY)} ${buildShareLink(withGift, TODAY).slice(0, 90)}…`,
  );

  expect(screen.getByText(/a link that was cut off/)).toBeOnTheScreen();
});
