import { screen } from '@testing-library/react-native';

import { received, renamePortfolio, withGift } from './support/two-parents';
import { launchApp, press } from '../support/app-driver';
import { buildImportPath } from '../support/builders';
import { createDevice, readStoredPortfolios } from '../support/test-device';

async function openEditorInEditMode(device) {
  await launchApp(device);
  await press('Settings');
  await press('Edit mode');
  await press('Back');
  await press('Edit');
  return device;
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
