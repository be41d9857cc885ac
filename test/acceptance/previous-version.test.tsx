import { screen } from '@testing-library/react-native';

import { openLink, withGift, withNoah } from './support/two-parents';
import { launchApp, press } from '../support/app-driver';
import { buildImportPath } from '../support/builders';
import { readStoredPortfolios } from '../support/test-device';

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
