import { screen } from '@testing-library/react-native';

import { launchApp, pickDate, press, searchFund, typeText } from '../../../support/app-driver';
import { buildGrandchild, buildPlan, buildPortfolio } from '../../../support/builders';
import { listPurchases } from '../../../support/purchases';
import { createDevice, readStoredPlans, readStoredPortfolios } from '../../../support/test-device';

const portfolio = buildPortfolio({
  grandchildren: [
    buildGrandchild('Emma', [buildPlan()], { birthDate: '2013-02-02' }),
    buildGrandchild('Noah', [], { birthDate: '2017-10-30' }),
    buildGrandchild('Lina'),
  ],
});

async function openForm(path = 'new?grandchildId=emma') {
  const device = await launchApp(createDevice({ portfolios: [portfolio] }), {
    url: `/edit/family/plans/${path}`,
  });
  await typeText('Amount', '50');
  return device;
}

function readNewPlans(device) {
  return readStoredPlans(device).filter(({ id }) => id !== 'plan');
}

it('buys a yearly gift on its one date', async () => {
  const device = await openForm();
  await press('Yearly');
  await pickDate('First date', '2025-12-24');

  await press('Save plan');

  expect(listPurchases(readNewPlans(device), '2027-01-31')).toEqual({
    '2025-12-24': 50,
    '2026-12-24': 50,
  });
});

describe('the day of the month', () => {
  it('follows the start date', async () => {
    await openForm();

    await pickDate('Start date', '2026-03-07');

    expect(screen.getByLabelText('Day of month: 7')).toBeOnTheScreen();
  });

  it('stays once it is set', async () => {
    await openForm();
    await press('Day of month: 10');
    await press('15');

    await pickDate('Start date', '2026-03-07');

    expect(screen.getByLabelText('Day of month: 15')).toBeOnTheScreen();
  });
});

it('stores a Christmas gift for each chosen grandchild', async () => {
  const device = await openForm();
  await press('Lina');
  await press('Christmas');

  await press('Save plan');

  const gift = { kind: 'oneoff', startDate: '2025-12-24', note: 'Christmas', symbol: 'VWCE.DE' };
  expect(readStoredPortfolios(device)[0].grandchildren).toMatchObject([
    { plans: [{ id: 'plan' }, gift] },
    { plans: [] },
    { plans: [gift] },
  ]);
});

it('dates a yearly birthday gift by the birthday of each grandchild, in its month', async () => {
  const device = await openForm();
  await press('Noah');
  await press('Yearly');
  await press('Birthday');

  await press('Save plan');

  expect(listPurchases(readNewPlans(device), '2026-06-10')).toEqual({
    '2026-02-02': 50,
    '2025-10-28': 50,
  });
});

it('asks for a birthday that is not known', async () => {
  await openForm('new?grandchildId=lina');

  await press('Birthday');

  expect(screen.getByText('Choose the date, or enter the birth date.')).toBeOnTheScreen();
});

describe('a security that distributes', () => {
  it('needs a choice on reinvestment before saving', async () => {
    await openForm();
    await searchFund('SPY');

    await press('Save plan');

    expect(
      screen.getByText('Choose one of the two. Your statement shows which applies.'),
    ).toBeOnTheScreen();
  });

  it('gets that choice when a plan changes to it', async () => {
    const device = await openForm('plan/change');
    await searchFund('SPY');
    await press('They buy more units');

    await press('Save the change');

    expect(readStoredPlans(device)).toMatchObject([{ reinvestsDistributions: true }]);
  });
});

describe('a second portfolio', () => {
  async function addKnownGrandchild() {
    const device = await launchApp(createDevice({ portfolios: [portfolio] }), { url: '/edit/new' });
    await press('Noah');
    return readStoredPortfolios(device)[1];
  }

  it('offers the grandchildren of the first, with their birth dates', async () => {
    expect((await addKnownGrandchild()).grandchildren).toMatchObject([
      { name: 'Noah', birthDate: '2017-10-30', plans: [] },
    ]);
  });

  it('gets another default name', async () => {
    expect((await addKnownGrandchild()).name).toBe('Grandma & Grandpa 2');
  });
});
