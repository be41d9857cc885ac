import { screen } from '@testing-library/react-native';

import {
  launchApp,
  openUrl,
  pickDate,
  press,
  searchFund,
  typeText,
} from '../../../support/app-driver';
import {
  buildFundSwitch,
  buildImportPath,
  buildPlan,
  buildPortfolio,
  buildStatement,
  buildWithdrawal,
} from '../../../support/builders';
import { createDevice, readStoredPlans, readStoredPortfolios } from '../../../support/test-device';

// By default Emma holds 4.25 units, worth €425 on 15 May and €510 today.
const EDITOR_URL = '/edit/family/grandchildren/emma';
const VIEWER_URL = '/portfolios/family/grandchildren/emma';

function createFamilyDevice(fields) {
  return createDevice({ portfolios: [buildPortfolio(fields)] });
}

function openPage(fields, url = EDITOR_URL) {
  return launchApp(createFamilyDevice(fields), { url });
}

function readTransactions(device) {
  return readStoredPortfolios(device)[0].grandchildren[0].transactions;
}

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
  await searchFund('VWCE.DE');
  await typeText('Units on the statement', '2,000.5');
  await typeText('Paid in so far', '150,000');

  await press('Save');
  await openUrl(VIEWER_URL);

  expect(screen.getByLabelText('Current value: €240,060.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid in: €150,000.00')).toBeOnTheScreen();
});

describe('a withdrawal', () => {
  it('is a plain line for the grandparents', async () => {
    await openPage();
    await press('Enter a withdrawal');
    await typeText('Amount taken out', '450');
    await typeText('Occasion (optional)', 'Bicycle');

    await press('Save the withdrawal');
    await openUrl(VIEWER_URL);

    expect(screen.getByText('€450 taken out')).toBeOnTheScreen();
    expect(screen.getByText('Bicycle · 10 June 2026')).toBeOnTheScreen();
  });

  it('is refused above the value of its date', async () => {
    await openPage();
    await press('Enter a withdrawal');
    await pickDate('Date', '2026-05-15');
    await typeText('Amount taken out', '425.01');

    await press('Save the withdrawal');

    expect(screen.getByText(/^The fund was worth only €425\.00/)).toBeOnTheScreen();
  });

  it('can be corrected up to the value without itself', async () => {
    const device = await openPage({ transactions: [buildWithdrawal()] });
    await press('€100 taken out');
    await typeText('Amount taken out', '400');

    await press('Save the withdrawal');

    expect(readTransactions(device)).toEqual([buildWithdrawal({ amountCents: 40_000 })]);
  });

  it('of everything ends the running plan', async () => {
    const device = await openPage();
    await press('Enter a withdrawal');
    await press('Everything');

    await press('Save the withdrawal');

    expect(readTransactions(device)).toMatchObject([{ amountCents: 51_000, closesPosition: true }]);
    expect(readStoredPlans(device)).toMatchObject([{ endDate: '2026-06-10' }]);
  });

  it('of everything leads the screen of the grandchild, with the gain', async () => {
    const transactions = [buildWithdrawal({ amountCents: 42_500, closesPosition: true })];

    await openPage({ plans: [buildPlan({ endDate: '2026-05-15' })], transactions }, VIEWER_URL);

    expect(screen.getByLabelText('Paid out: €425.00')).toBeOnTheScreen();
    expect(screen.getByText('▲ +€125.00')).toBeOnTheScreen();
  });

  it('appears in the update preview', async () => {
    const url = buildImportPath(
      buildPortfolio({ revision: 2, transactions: [buildWithdrawal({ note: 'Bicycle' })] }),
    );

    await openPage({ origin: 'imported' }, url);

    expect(screen.getByText('€100 taken out · Bicycle · 15 May 2026')).toBeOnTheScreen();
  });
});

describe('a fund switch', () => {
  async function saveSwitch() {
    const device = await openPage();
    await press('Enter a change of fund');
    await pickDate('Date', '2026-05-15');
    await searchFund('IQQH.DE');
    await press('Save the change of fund');
    return device;
  }

  it('moves the computed value by default', async () => {
    expect(readTransactions(await saveSwitch())).toEqual([
      buildFundSwitch({ id: expect.any(String) }),
    ]);
  });

  it('moves the running plan from its next purchase', async () => {
    expect(readStoredPlans(await saveSwitch())[0].changes).toMatchObject([
      { effectiveMonth: '2026-06', symbol: 'IQQH.DE' },
    ]);
  });

  it('is flagged when a correction leaves it more than 5% from the computed value', async () => {
    await openPage({
      plans: [buildPlan({ amountCents: 9000 })],
      transactions: [buildFundSwitch()],
    });

    expect(
      screen.getByText('Please check: Lindling now counts €382.50 for that day.'),
    ).toBeOnTheScreen();
  });

  it('leaves the gain of the old security as one line in Holdings', async () => {
    await openPage(
      { plans: [buildPlan({ endDate: '2026-05-15' })], transactions: [buildFundSwitch()] },
      '/portfolios/family/holdings',
    );

    expect(screen.getByText('Funds no longer held')).toBeOnTheScreen();
    expect(screen.getByText('▲ +€125.00')).toBeOnTheScreen();
  });
});

it('stores a fee from a month on', async () => {
  const device = await openPage({}, '/edit/family/plans/plan/change');
  await press('More options');
  await typeText('Fee per purchase (optional)', '1.5');
  await press('Percentage');

  await press('Save the change');

  expect(readStoredPlans(device)[0].changes).toEqual([
    { effectiveMonth: '2026-06', fee: { kind: 'percentage', basisPoints: 150 } },
  ]);
});

it('allows a start at birth once the birth date is entered from the message', async () => {
  const device = createFamilyDevice();
  device.priceSource.market.priceHistories['VWCE.DE'].points.unshift({
    date: '2013-01-02',
    close: 20,
  });
  await launchApp(device, { url: '/edit/family/plans/plan/start' });
  await pickDate('Start date', '2013-02-02');

  await press('Enter the birth date');
  await pickDate('Birth date', '2013-02-02');
  await press('Save');
  await press('Save plan');

  expect(readStoredPlans(device)).toMatchObject([{ startDate: '2013-02-02' }]);
});

describe('a plan that ended with a withdrawal', () => {
  const fields = {
    plans: [buildPlan({ endDate: '2026-05-15' })],
    transactions: [buildWithdrawal({ closesPosition: true })],
  };

  it('follows a corrected date', async () => {
    const device = await openPage(fields);
    await press('€100 taken out');
    await pickDate('Date', '2026-04-15');

    await press('Save the withdrawal');

    expect(readStoredPlans(device)[0].endDate).toBe('2026-04-15');
  });

  it('goes on when the withdrawal is removed', async () => {
    const device = await openPage(fields);
    await press('€100 taken out');

    await press('Remove this entry');
    await press('Delete');

    expect(readStoredPlans(device)[0].endDate).toBeNull();
  });
});

it('refuses a new plan whose purchases an opening balance includes', async () => {
  await openPage(
    { transactions: [buildStatement({ additionalPaidInCents: 50_000 })] },
    '/edit/family/plans/new?grandchildId=emma',
  );

  await pickDate('Start date', '2026-04-01');

  expect(screen.getByText(/^The opening balance already includes/)).toBeOnTheScreen();
});
