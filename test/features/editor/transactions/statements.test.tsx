import { screen } from '@testing-library/react-native';

import { createFamilyDevice, EDITOR_URL, openPage, VIEWER_URL } from './support/grandchild-page';
import {
  launchApp,
  openUrl,
  pickDate,
  press,
  searchSecurity,
  typeText,
} from '../../../support/app-driver';
import { buildStatement } from '../../../support/builders';

async function fillStatement(unitsText, date = '2026-05-15') {
  await press('Compare with a statement');
  await pickDate('Date of the statement', date);
  await typeText('Units on the statement', unitsText);
}

describe('a statement', () => {
  it('shows both counts and their difference before saving', async () => {
    await openPage();

    await fillStatement('4,1863');

    for (const text of ['4.2500', '4.1863', '1.5% fewer units.'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('sets the units', async () => {
    await openPage();
    await fillStatement('4.1863');

    await press('Use the statement');

    expect(screen.getByText('4.1863 units · €502.36')).toBeOnTheScreen();
  });

  it('asks what is missing when it differs by more than 20%', async () => {
    await openPage();

    await fillStatement('5.2');

    expect(screen.getByText(/Is a plan, a withdrawal or a split missing\?/)).toBeOnTheScreen();
  });

  it('is refused while the first close after a split is missing', async () => {
    const device = createFamilyDevice();
    device.priceSource.market.priceHistories['VWCE.DE'].splits = [
      { date: '2026-06-10', ratio: 10 },
    ];
    await launchApp(device, { url: EDITOR_URL });

    await fillStatement('42.5', '2026-06-10');

    expect(screen.getByText(/^This fund has just been split/)).toBeOnTheScreen();
  });

  it('from before an announced split counts in new units', async () => {
    const device = createFamilyDevice();
    device.priceSource.market.priceHistories['VWCE.DE'].splits = [
      { date: '2026-06-01', ratio: 10 },
    ];
    await launchApp(device, { url: EDITOR_URL });
    await fillStatement('0.42');

    await press('Use the statement');

    expect(screen.getByText('4.2000 units · €504.00')).toBeOnTheScreen();
  });

  it('offers a split that the provider has not announced', async () => {
    await openPage();
    await fillStatement('0.42');

    await press('Has the fund been split since?');
    await press('Use the statement');

    expect(screen.getByText('4.2000 units · €504.00')).toBeOnTheScreen();
  });

  it('is refused for a future date', async () => {
    await openPage();

    await fillStatement('4', '2026-06-11');

    expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await openPage({ transactions: [buildStatement()] });

    await press('Statement');
    await press('Remove this entry');
    await press('Delete');

    expect(screen.getByText('4.2500 units · €510.00')).toBeOnTheScreen();
  });

  it('shows its date to the grandparents', async () => {
    await openPage({ transactions: [buildStatement()] }, VIEWER_URL);

    expect(screen.getByText('Last compared with a statement of 15 May 2026')).toBeOnTheScreen();
  });
});

it('values an opening balance in a security that no plan names', async () => {
  await openPage({ plans: [] });
  await press('Enter an opening balance');
  await searchSecurity('VWCE.DE');
  await typeText('Units on the statement', '2,000.5');
  await typeText('Paid in so far', '150,000');

  await press('Save');
  await openUrl(VIEWER_URL);

  expect(screen.getByLabelText('Current value: €240,060.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid in: €150,000.00')).toBeOnTheScreen();
});

it('keeps the total of an opening balance when an earlier plan is added', async () => {
  await openPage(
    { plans: [], transactions: [buildStatement({ totalPaidInCents: 50_000 })] },
    '/edit/family/plans/new?grandchildId=emma',
  );
  await searchSecurity('VWCE.DE');
  await typeText('Amount', '100');
  await pickDate('Start date', '2026-04-15');

  await press('Save plan');
  await openUrl(VIEWER_URL);

  expect(screen.getByText('€100 a month')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid in: €500.00')).toBeOnTheScreen();
});

it("names an opening balance apart from a month's payments", async () => {
  await openPage(
    { transactions: [buildStatement({ units: 14.25, additionalPaidInCents: 60_000 })] },
    VIEWER_URL,
  );

  await press('1M');

  expect(
    screen.getByText('In the last month, €100 was paid in. Earlier savings of €1,000 were added.'),
  ).toBeOnTheScreen();
});
