import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/formats/backup';
import { buildShareLink } from '@/domain/formats/share-link';

import { blurField, enterPin, launchApp, press, typeText } from '../support/app-driver';
import {
  buildGrandchild,
  buildImportPath,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
} from '../support/builders';
import { TEST_PIN } from '../support/stored-records';
import { createDevice, readStoredPlans, readStoredPortfolios, TODAY } from '../support/test-device';

const shared = buildPortfolio({
  versionVector: { aaaaaa: 1 },
  lastShare: { date: '2026-01-09', revision: 1 },
});
const received = { ...shared, origin: 'imported' };
const withGift = buildPortfolio({
  versionVector: { aaaaaa: 2 },
  lastShare: { date: '2026-03-15', revision: 2 },
  plans: [buildPlan(), buildOneOffPlan()],
});
const withNoah = buildPortfolio({
  versionVector: { aaaaaa: 1, bbbbbb: 1 },
  lastShare: shared.lastShare,
  grandchildren: [...shared.grandchildren, buildGrandchild('Noah')],
});

function openLink(incoming, stored, deviceOptions) {
  return launchApp(createDevice({ portfolios: [stored], ...deviceOptions }), {
    url: buildImportPath(incoming),
  });
}

async function openEditorInEditMode(device) {
  await launchApp(device);
  await press('Settings');
  await press('Edit mode');
  await press('Back');
  await press('Edit');
  return device;
}

async function renamePortfolio(name) {
  await typeText('Name', name);
  await blurField('Name');
}

function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

describe('a received portfolio in edit mode', () => {
  it('stays received until the question is answered', async () => {
    const device = await openEditorInEditMode(createDevice({ portfolios: [received] }));

    expect(screen.getByText('Do you look after these savings too?')).toBeOnTheScreen();
    expect(readStoredPortfolios(device)).toEqual([received]);
  });

  it('reminds its new owner to share a change, also after a restart', async () => {
    const device = await openEditorInEditMode(createDevice({ portfolios: [received] }));
    await press('Yes, make it mine');
    await renamePortfolio('Oma');

    await launchApp(device);

    expect(screen.getByText('Changes not shared yet')).toBeOnTheScreen();
  });

  it('conflicts with the sender’s next version once it was changed', async () => {
    const device = await openEditorInEditMode(createDevice({ portfolios: [received] }));
    await press('Yes, make it mine');
    await renamePortfolio('Oma');

    await launchApp(device, { url: buildImportPath(withGift) });

    expect(screen.getByText('Changed in two places')).toBeOnTheScreen();
  });

  it('can become a received one again', async () => {
    const device = await openEditorInEditMode(createDevice({ portfolios: [received] }));
    await press('Yes, make it mine');

    await press('Only view it on this device');
    await press('Only view it');

    expect(readStoredPortfolios(device)).toEqual([received]);
  });
});

describe('Combine', () => {
  async function combineWithDefaults(deviceOptions) {
    const device = await openLink(withGift, withNoah, deviceOptions);
    await press('Combine');
    await press('Combine');
    return device;
  }

  it('keeps the entries of both parents', async () => {
    const device = await combineWithDefaults();

    expect(readStoredPortfolios(device)[0].grandchildren).toMatchObject([
      { name: 'Emma', plans: [{ kind: 'monthly' }, { kind: 'oneoff' }] },
      { name: 'Noah' },
    ]);
  });

  it('stores nothing before the PIN', async () => {
    const device = await combineWithDefaults({ isLockOn: true });

    expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
    expect(readStoredPlans(device)).toHaveLength(1);
  });

  it('stores the combination after the PIN', async () => {
    const device = await combineWithDefaults({ isLockOn: true });

    await enterPin(TEST_PIN);

    expect(readStoredPlans(device)).toHaveLength(2);
  });

  it('gives the other parent a plain update', async () => {
    const [combined] = readStoredPortfolios(await combineWithDefaults());

    await openLink(combined, withGift);

    expect(screen.getByText('Update')).toBeOnTheScreen();
  });

  it('leaves out an entry that is switched off', async () => {
    const device = await openLink(withGift, withNoah);
    await press('Combine');

    await press('Grandchild: Noah');
    await press('Combine');

    expect(readStoredPortfolios(device)[0].grandchildren).toMatchObject([{ name: 'Emma' }]);
  });

  describe('with two amounts for one plan', () => {
    const corrected = buildPortfolio({
      versionVector: { aaaaaa: 2 },
      plans: [buildPlan({ amountCents: 5000 })],
    });

    it('requires a choice', async () => {
      await openLink(corrected, withNoah);
      await press('Combine');

      await press('Combine');

      expect(screen.getByText(/Choose which is right first/)).toBeOnTheScreen();
    });

    it('stores the chosen amount', async () => {
      const device = await openLink(corrected, withNoah);
      await press('Combine');

      await press('€50 a month');
      await press('Combine');

      expect(readStoredPlans(device)).toMatchObject([{ amountCents: 5000 }]);
    });
  });
});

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

describe('the previous version', () => {
  async function replaceVersion() {
    const device = await openLink(withNoah, withGift);
    await press('Replace');
    return device;
  }

  async function restorePreviousVersion(device) {
    await launchApp(device, { url: '/settings' });
    await press('Grandma & Grandpa');
    await press('Go back to this version');
  }

  it('comes back from Settings after a restart', async () => {
    const device = await replaceVersion();

    await restorePreviousVersion(device);

    expect(readStoredPortfolios(device)[0].grandchildren).toEqual(withGift.grandchildren);
  });

  it('counts as a change that is not shared yet', async () => {
    await restorePreviousVersion(await replaceVersion());

    expect(screen.getByText('Changes not shared yet')).toBeOnTheScreen();
  });

  it('keeps the version that it replaces', async () => {
    const device = await replaceVersion();
    const [{ grandchildren }] = readStoredPortfolios(device);

    await restorePreviousVersion(device);
    await restorePreviousVersion(device);

    expect(readStoredPortfolios(device)[0].grandchildren).toEqual(grandchildren);
  });

  it('survives opening the same link again', async () => {
    const device = await replaceVersion();
    await launchApp(device, { url: buildImportPath(withNoah) });
    await press('Open');

    await restorePreviousVersion(device);

    expect(readStoredPortfolios(device)[0].grandchildren).toEqual(withGift.grandchildren);
  });

  it('is deleted with its portfolio', async () => {
    const device = await replaceVersion();
    await press('Edit');

    await press('Delete portfolio');
    await press('Delete');

    expect([...device.storage.entries.keys()]).toEqual(['series:price:VWCE.DE']);
  });
});

it('names a truncated link beside one that brings nothing new', async () => {
  await launchApp(createDevice({ portfolios: [received] }), { url: '/scan' });

  await typeText(
    'Paste link',
    `${buildShareLink(shared, TODAY)} ${buildShareLink(withGift, TODAY).slice(0, 90)}…`,
  );

  expect(screen.getByText(/a link that was cut off/)).toBeOnTheScreen();
});

it('lists a value that a conflict would overwrite as lost', async () => {
  await openLink({ ...withNoah, name: 'Oma' }, { ...received, versionVector: { aaaaaa: 2 } });

  expect(listHeadings()).toEqual(['Oma', 'What would be lost', 'What would change']);
});
