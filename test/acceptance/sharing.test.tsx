import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import QRCode from 'react-native-qrcode-svg';

import {
  blurField,
  launchApp,
  openUrl,
  pickDate,
  press,
  runAndSettle,
  scanCode,
  typeText,
} from '../support/app-driver';
import {
  buildGrandchild,
  buildImportPath,
  buildOversizedPortfolio,
  buildPortfolio,
} from '../support/builders';
import { createDevice, readStoredPortfolios } from '../support/test-device';

const SHARE_URL = '/edit/family/share';
const received = buildPortfolio({
  origin: 'imported',
  revision: 5,
  lastShare: { date: '2026-06-01', revision: 5 },
});

function createParentDevice(portfolio = buildPortfolio()) {
  return createDevice({ portfolios: [portfolio] });
}

async function scanFromDevice(sender, receiver) {
  await launchApp(sender, { url: SHARE_URL });
  const codeText = screen.UNSAFE_getByType(QRCode).props.value;
  await launchApp(receiver, { url: '/scan' });
  await scanCode(codeText);
}

describe('two devices', () => {
  it('previews the scanned portfolio', async () => {
    await scanFromDevice(createParentDevice(), createDevice());

    expect(screen.getByText('Grandma & Grandpa')).toBeOnTheScreen();
    expect(screen.getByText('1 grandchild')).toBeOnTheScreen();
    expect(screen.getByText('Shared on 10 June 2026')).toBeOnTheScreen();
  });

  it('shows the same paid-in total and no Edit button after the import', async () => {
    await scanFromDevice(createParentDevice(), createDevice());

    await press('Import');

    expect(screen.getByLabelText('Paid in: €300.00')).toBeOnTheScreen();
    expect(screen.queryByText('Edit')).toBeNull();
  });

  it('updates the copy without a duplicate after a plan was added', async () => {
    const [parent, grandparent] = [createParentDevice(), createDevice()];
    await scanFromDevice(parent, grandparent);
    await press('Import');
    await launchApp(parent, { url: '/edit/family/plans/new?grandchildId=emma' });
    await press(/^Fund: /);
    await press('World ETF');
    await press('One-off');
    await typeText('Amount', '50');
    await pickDate('Date', '2026-05-15');
    await press('Save plan');

    await scanFromDevice(parent, grandparent);
    expect(screen.getByText('New gift for Emma')).toBeOnTheScreen();
    await press('Update');
    await press('Emma');

    expect(screen.getByText('€50 once')).toBeOnTheScreen();
    expect(readStoredPortfolios(grandparent)).toHaveLength(1);
  });
});

it('explains a denied camera and offers the settings and the paste field', async () => {
  const device = await launchApp(createDevice({ cameraPermission: 'denied' }));
  await press('Scan a code');

  await press('Open settings');

  expect(
    screen.getByText('Lindling needs the camera only to read your family’s code.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Paste link')).toBeOnTheScreen();
  expect(device.scanner.openSystemSettings).toHaveBeenCalledTimes(1);
});

describe('Share', () => {
  it('offers no picture for a portfolio that is too large for a code', async () => {
    await launchApp(createParentDevice(buildOversizedPortfolio()), { url: SHARE_URL });

    expect(screen.getByText(/too large for a code/)).toBeOnTheScreen();
    expect(screen.queryByText('As a picture')).toBeNull();
  });

  it('reminds the parent of changes made after sharing', async () => {
    await launchApp(createParentDevice(), { url: '/edit/family' });
    await press('Share');
    await press('They have scanned it');
    await press('Back');
    expect(screen.queryByText('Changes not shared yet')).toBeNull();

    await typeText('Name', 'Oma');
    await blurField('Name');

    expect(screen.getByText('Changes not shared yet')).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  it('opens the preview from a cold start and imports nothing by itself', async () => {
    const device = await launchApp(createDevice(), { url: buildImportPath(received) });

    expect(screen.getByText('Import')).toBeOnTheScreen();
    expect(readStoredPortfolios(device)).toEqual([]);
  });

  it('shows a screen and stores nothing, however it was mutated', async () => {
    const device = await launchApp(createParentDevice());
    const path = buildImportPath({ ...received, name: 'Oma' });
    const mutations = fc.tuple(
      fc.integer({ min: '/import/'.length, max: path.length }),
      fc.nat(20),
      fc.string({ unit: fc.constantFrom(...'Aa0_%/?#. ü'), maxLength: 3 }),
    );

    for (const [index, removedCount, insertedText] of fc.sample(mutations, {
      seed: 1,
      numRuns: 30,
    })) {
      await launchApp(device, {
        url: path.slice(0, index) + insertedText + path.slice(index + removedCount),
      });
      expect(screen.getByText(/could not be read|does not exist|What is new/)).toBeOnTheScreen();
    }

    expect(readStoredPortfolios(device)).toEqual([buildPortfolio()]);
  });

  it('says when the portfolio is already up to date', async () => {
    await launchApp(createDevice({ portfolios: [received] }));

    await openUrl(buildImportPath(received));

    expect(screen.getByText('Already up to date')).toBeOnTheScreen();
  });

  it('imports while offline and fills in when prices arrive', async () => {
    const device = await launchApp(createDevice({ isOnline: false }), {
      url: buildImportPath(received),
    });
    await press('Import');

    await runAndSettle(() => device.network.setOnline(true));

    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
  });

  it('keeps the preview open after a failed write', async () => {
    const device = await launchApp(createDevice(), { url: buildImportPath(received) });
    device.storage.setItem.mockRejectedValue(new Error('disk full'));

    await press('Import');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  it('displays a name with emoji, a placeholder and markup unchanged', async () => {
    const name = 'Jö 🌱 %{name} <b>$&</b>';
    const url = buildImportPath({ ...received, grandchildren: [buildGrandchild(name)] });

    await launchApp(createDevice({ portfolios: [received] }), { url });

    expect(screen.getByText(`New grandchild: ${name}`)).toBeOnTheScreen();
  });
});

it('shows when a received portfolio was sent', async () => {
  await launchApp(createDevice({ portfolios: [received] }));

  expect(screen.getByText('Sent by your family on 1 June 2026')).toBeOnTheScreen();
});
