import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterPin,
  launchApp,
  openUrl,
  press,
  setAppState,
  typeText,
} from '../support/app-driver';
import { buildImportPath, buildPortfolio } from '../support/builders';
import { hashSha256, TEST_PIN } from '../support/stored-records';
import { createDevice, readStoredPortfolios } from '../support/test-device';

const WRONG_PIN = '0000';

function launchLocked(url = '/edit/family', portfolio = buildPortfolio()) {
  return launchApp(createDevice({ portfolios: [portfolio], isLockOn: true }), { url });
}

async function returnFromBackgroundAfter(minuteCount) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + minuteCount * 60_000);
  await setAppState('active');
}

function readStoredPin(device) {
  return JSON.parse(device.storage.entries.get('settings')).data.pin;
}

describe('the PIN prompt', () => {
  it('rejects the right PIN after five wrong tries', async () => {
    await launchLocked();
    await enterPin(WRONG_PIN.repeat(5));

    await enterPin(TEST_PIN);

    expect(screen.getByText(/Wait 60 seconds/)).toBeOnTheScreen();
  });

  it('opens the editor for the right PIN once the lockout has ended', async () => {
    await launchLocked('/');
    await press('Edit');
    await enterPin(WRONG_PIN.repeat(5));
    await advanceTime(60_000);

    await enterPin(TEST_PIN);

    expect(screen.getByText('Edit portfolio')).toBeOnTheScreen();
  });

  it('shows the tries that are left', async () => {
    await launchLocked();

    await enterPin(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  it('offers a backup to someone who forgot the PIN', async () => {
    const device = await launchLocked();
    await press('Forgot the PIN?');

    await press('Save a backup');

    expect(device.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('while locked', () => {
  it.each([
    '/edit/new',
    '/edit/family',
    '/edit/family/plans/plan',
    '/edit/family/share',
    '/lock/set-pin',
    '/lock/turn-off',
  ])('%s mounts nothing but the PIN prompt', async (url) => {
    await launchLocked(url);

    expect(
      screen
        .getAllByRole('heading', { includeHiddenElements: true })
        .map(({ props }) => props.children),
    ).toEqual(['Enter the PIN']);
  });

  it('the list has no "New portfolio"', async () => {
    await launchLocked('/portfolios');

    expect(screen.getByText('Scan a code')).toBeOnTheScreen();
    expect(screen.queryByText('New portfolio')).toBeNull();
  });

  it('a link replaces no own portfolio before the PIN', async () => {
    const device = await launchLocked(buildImportPath(buildPortfolio({ name: 'Oma' })));

    await press('Replace');

    expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
    expect(readStoredPortfolios(device)).toEqual([buildPortfolio()]);
  });

  it('a link replaces an own portfolio after the PIN', async () => {
    const device = await launchLocked(buildImportPath(buildPortfolio({ name: 'Oma' })));
    await press('Replace');

    await enterPin(TEST_PIN);

    expect(readStoredPortfolios(device)).toMatchObject([{ name: 'Oma', origin: 'own' }]);
  });

  it('a link updates a received portfolio without the PIN', async () => {
    const device = await launchLocked(
      buildImportPath(buildPortfolio({ name: 'Oma', revision: 2 })),
      buildPortfolio({ origin: 'imported' }),
    );

    await press('Update');

    expect(readStoredPortfolios(device)).toMatchObject([{ name: 'Oma' }]);
  });
});

describe('edit mode', () => {
  it.each([
    [4, 'Edit portfolio'],
    [5, 'Enter the PIN'],
  ])('after %i minutes in the background shows "%s"', async (minuteCount, expectedTitle) => {
    await launchLocked();
    await enterPin(TEST_PIN);

    await returnFromBackgroundAfter(minuteCount);

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedTitle);
  });

  it('closes an open delete confirmation when it times out', async () => {
    await launchLocked();
    await enterPin(TEST_PIN);
    await press('Delete portfolio');

    await returnFromBackgroundAfter(5);

    expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
    expect(screen.queryByText('Delete', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps unsaved input across a timeout', async () => {
    await launchLocked('/edit/family/plans/new?grandchildId=emma');
    await enterPin(TEST_PIN);
    await typeText('Amount', '75');
    await returnFromBackgroundAfter(5);

    await enterPin(TEST_PIN);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('75');
  });

  describe('for a received portfolio with the lock off', () => {
    const openReceivedEditor = () =>
      launchApp(createDevice({ portfolios: [buildPortfolio({ origin: 'imported' })] }), {
        url: '/edit/family',
      });

    it('is needed', async () => {
      await openReceivedEditor();

      expect(screen.getByText('For viewing only')).toBeOnTheScreen();
    });

    it('offers the ownership', async () => {
      await openReceivedEditor();

      await press('Settings');
      await press('Edit mode');
      await press('Back');

      expect(screen.getByText('Yes, make it mine')).toBeOnTheScreen();
    });
  });

  it('starts from Settings after the PIN', async () => {
    await launchLocked('/settings');
    await press('Edit mode');

    await enterPin(TEST_PIN);

    expect(screen.getByLabelText('Edit mode')).toBeChecked();
  });
});

describe('Settings', () => {
  it('stores a confirmed PIN only as a salted hash', async () => {
    const device = await launchApp(createDevice(), { url: '/settings' });
    await press('Edit lock');

    await enterPin('2468' + '2468');

    const { salt } = readStoredPin(device);
    expect(readStoredPin(device)).toEqual({ salt, hash: hashSha256(`${salt}:2468`) });
  });

  it('starts again when the confirmation differs', async () => {
    const device = await launchApp(createDevice(), { url: '/lock/set-pin' });

    await enterPin('2468' + '2469');

    expect(screen.getByText('The two PINs differ. Start again.')).toBeOnTheScreen();
    expect(device.storage.setItem).not.toHaveBeenCalled();
  });

  it('changes the PIN after the current one', async () => {
    await launchLocked('/settings');
    await press('Change PIN');
    await enterPin(TEST_PIN + '2468' + '2468');

    await openUrl('/edit/family');
    await enterPin('2468');

    expect(screen.getByText('Edit portfolio')).toBeOnTheScreen();
  });

  it('turns the lock off after the PIN', async () => {
    const device = await launchLocked('/settings');
    await press('Edit lock');

    await enterPin(TEST_PIN);

    expect(readStoredPin(device)).toBeNull();
  });
});

it('asks for the current PIN again when the app was left during a PIN change', async () => {
  await launchLocked('/lock/set-pin');
  await enterPin(TEST_PIN);

  await returnFromBackgroundAfter(1);

  expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
});
