import { screen } from '@testing-library/react-native';

import { launchApp, pickDate, press, searchSecurity, typeText } from '../../../support/app-driver';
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

it('asks for a birthday that is not known', async () => {
  await openForm('new?grandchildId=lina');

  await press('Birthday');

  expect(screen.getByText('Choose the date, or enter the birth date.')).toBeOnTheScreen();
});

describe('a security that distributes', () => {
  it('needs a choice on reinvestment before saving', async () => {
    await openForm();
    await searchSecurity('SPY');

    await press('Save plan');

    expect(
      screen.getByText('Choose one of the two. Your statement shows which applies.'),
    ).toBeOnTheScreen();
  });

  it('gets that choice when a plan changes to it', async () => {
    const device = await openForm('plan/change');
    await searchSecurity('SPY');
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

describe('an entry for several grandchildren from before Noah’s birth', () => {
  async function enterEarlyDate(frequencyLabel, dateLabel) {
    const grandchildren = [
      portfolio.grandchildren[0],
      buildGrandchild('Noah', [], { birthDate: '2026-04-20' }),
    ];
    const device = await launchApp(
      createDevice({ portfolios: [{ ...portfolio, grandchildren }] }),
      { url: '/edit/family/plans/new?grandchildId=emma' },
    );
    await typeText('Amount', '50');
    await press('Noah');
    await press(frequencyLabel);
    await pickDate(dateLabel, '2026-03-12');
    await press('Save plan');
    return readNewPlans(device).map((plan) => Object.keys(listPurchases([plan], '2027-12-31'))[0]);
  }

  it.each([
    ['Monthly', 'Start date', '2026-05-12'],
    ['Yearly', 'First date', '2027-03-12'],
  ])('%s buys for him only after his birth', async (frequencyLabel, dateLabel, expectedDate) => {
    expect(await enterEarlyDate(frequencyLabel, dateLabel)).toEqual(['2026-03-12', expectedDate]);
  });

  it('is refused as a one-off', async () => {
    await enterEarlyDate('One-off', 'Date');

    expect(screen.getByText(/Noah was not born yet/)).toBeOnTheScreen();
  });
});

it('keeps an entered year when an occasion is chosen', async () => {
  const device = await openForm();
  await pickDate('Start date', '2028-03-07');
  await press('Christmas');

  await press('Save plan');

  expect(readNewPlans(device)).toMatchObject([{ startDate: '2028-12-24' }]);
});

it('restores the form when an occasion is cleared', async () => {
  const device = await openForm();
  await pickDate('Start date', '2026-03-07');
  await press('Christmas');
  await press('Christmas');

  await press('Save plan');

  expect(readNewPlans(device)).toMatchObject([
    { kind: 'monthly', startDate: '2026-03-07', note: null },
  ]);
});

it('starts a yearly birthday gift with each child’s next birthday', async () => {
  const device = await openForm();
  await press('Noah');
  await press('Yearly');
  await press('Birthday');

  await press('Save plan');

  expect(readNewPlans(device)).toMatchObject([
    { startDate: '2027-02-02' },
    { startDate: '2026-10-28' },
  ]);
});

it('counts the first payment of a monthly plan that starts on the 30th', async () => {
  const device = await openForm();
  await pickDate('Start date', '2026-04-30');

  await press('Save plan');

  expect(listPurchases(readNewPlans(device), '2026-05-31')).toEqual({
    '2026-04-28': 50,
    '2026-05-28': 50,
  });
});
