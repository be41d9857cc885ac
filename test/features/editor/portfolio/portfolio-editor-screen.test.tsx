import { screen } from '@testing-library/react-native';

import { blurField, launchApp, press, pressTwice, typeText } from '../../../support/app-driver';
import { buildGrandchild, buildPortfolio } from '../../../support/builders';
import { createDevice, readStoredPortfolios } from '../../../support/test-device';

async function openEditor(
  portfolio = buildPortfolio({ versionVector: { aaaaaa: 1 }, editorId: 'aaaaaa' }),
) {
  const device = await launchApp(createDevice({ portfolios: [portfolio] }));
  await press('Edit');
  return device;
}

it('does not store an untouched new portfolio', async () => {
  const device = await launchApp();
  await press('Set up for my parents');

  await press('Back');

  expect(screen.getByText('Set up for my parents')).toBeOnTheScreen();
  expect(readStoredPortfolios(device)).toEqual([]);
});

it('takes the default currency from the region', async () => {
  await launchApp(createDevice(), { url: '/edit/new', locale: 'en-CH', currency: 'CHF' });

  expect(screen.getByText('Swiss franc (CHF)')).toBeOnTheScreen();
});

describe('the name', () => {
  it('is stored when the editor closes while the field has the focus', async () => {
    const device = await openEditor();
    await typeText('Name', '  Oma   Rose ');

    await press('Done');

    expect(readStoredPortfolios(device)).toMatchObject([
      { name: 'Oma Rose', versionVector: { aaaaaa: 2 } },
    ]);
  });

  it('names its length limit', async () => {
    await openEditor();

    await typeText('Name', 'x'.repeat(41));

    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
  });

  it('stays in the field after a failed write', async () => {
    const device = await openEditor();
    device.storage.setItem.mockRejectedValue(new Error('disk full'));

    await typeText('Name', 'Oma');
    await blurField('Name');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oma');
  });
});

describe('a new currency for a portfolio with plans', () => {
  async function selectPoundSterling() {
    const device = await openEditor();
    await press('Currency: Euro (€)');
    await press('Pound sterling (£)');
    return device;
  }

  it('warns that the amounts are not converted', async () => {
    await selectPoundSterling();

    expect(screen.getByText(/€100 becomes £100/)).toBeOnTheScreen();
  });

  it('is stored after a confirmation', async () => {
    const device = await selectPoundSterling();

    await press('Change currency');

    expect(readStoredPortfolios(device)).toMatchObject([{ currency: 'GBP' }]);
  });
});

describe('a grandchild', () => {
  it('is added once after a double tap', async () => {
    const device = await openEditor();
    await press('Add a grandchild');
    await typeText('First name', 'Noah');

    await pressTwice('Save');

    expect(readStoredPortfolios(device)).toMatchObject([
      { versionVector: { aaaaaa: 2 }, grandchildren: [{ name: 'Emma' }, { name: 'Noah' }] },
    ]);
  });

  it('cannot take the name of another one', async () => {
    await openEditor();
    await press('Add a grandchild');
    await typeText('First name', ' emma');

    await press('Save');

    expect(screen.getByText(/Emma is already on the list/)).toBeOnTheScreen();
  });

  it('keeps their plans when renamed', async () => {
    const device = await openEditor();
    await press('Emma');
    await press('Change Emma');
    await typeText('First name', 'Emmy');

    await press('Save');

    expect(readStoredPortfolios(device)[0].grandchildren).toMatchObject([
      { name: 'Emmy', plans: [{ id: 'plan' }] },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    const device = await openEditor();
    await press('Emma');
    await press('Change Emma');
    await press('Remove from the list');

    await press('Delete');

    expect(readStoredPortfolios(device)[0].grandchildren).toEqual([]);
  });

  it('is refused at once at the limit', async () => {
    await openEditor(
      buildPortfolio({
        grandchildren: Array.from({ length: 20 }, (_, index) => buildGrandchild(`Child ${index}`)),
      }),
    );

    await press('Add a grandchild');

    expect(screen.getByText('A portfolio can have at most 20 grandchildren.')).toBeOnTheScreen();
  });
});

it('deletes the portfolio after a confirmation, even with a name being typed', async () => {
  const device = await openEditor();
  await typeText('Name', 'Oma');
  await press('Delete portfolio');

  await press('Delete');

  expect(readStoredPortfolios(device)).toEqual([]);
  expect(screen.getByText('Set up for my parents')).toBeOnTheScreen();
});

it('reports a deletion that fails', async () => {
  const device = await openEditor();
  device.storage.removeItem.mockRejectedValue(new Error('disk I/O error'));
  await press('Delete portfolio');

  await press('Delete');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

it.each([390, 1180])(
  'shows the remaining portfolio after a deletion at width %i',
  async (width) => {
    const portfolios = [buildPortfolio(), buildPortfolio({ id: 'nana', name: 'Nana Rose' })];
    await launchApp(createDevice({ portfolios }), { width });
    await press('Nana Rose');
    await press('Edit');
    await press('Delete portfolio');

    await press('Delete');

    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
  },
);

it('opens a new portfolio beside the list of a tablet', async () => {
  await launchApp(createDevice({ portfolios: [buildPortfolio()] }), {
    url: '/edit/new',
    width: 1180,
  });
  await typeText('Name', 'Zita');
  await blurField('Name');

  await press('Done');

  expect(screen.getByRole('heading', { name: 'Zita' })).toBeOnTheScreen();
});
