import { screen } from '@testing-library/react-native';

import * as valueHistory from '@/domain/valuation/value-history';

import {
  launchApp,
  openUrl,
  pickDate,
  press,
  pressSystemBack,
  pressTwice,
  searchSecurity,
  typeText,
} from '../../../support/app-driver';
import { buildPortfolio } from '../../../support/builders';
import { createDevice, readStoredPlans } from '../../../support/test-device';

const NEW_PLAN_URL = '/edit/family/plans/new?grandchildId=emma';

async function openNewPlan(portfolio = buildPortfolio({ plans: [] })) {
  const device = await launchApp(createDevice({ portfolios: [portfolio] }));
  await openUrl(NEW_PLAN_URL);
  return device;
}

async function fillValidPlan(symbol = 'VWCE.DE') {
  const device = await openNewPlan();
  await searchSecurity(symbol);
  await typeText('Amount', '100');
  return device;
}

describe('validation', () => {
  it('shows a message at each missing field and stores nothing', async () => {
    const device = await openNewPlan();

    await press('Save plan');

    expect(screen.getByText('Choose a fund.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(readStoredPlans(device)).toEqual([]);
  });

  it('names the first close when the start is too early', async () => {
    await fillValidPlan();

    await pickDate('Start date', '2019-01-01');

    expect(screen.getByText(/begin on 25 July 2019/)).toBeOnTheScreen();
  });
});

it('previews the result before saving', async () => {
  await fillValidPlan();

  await press(/^Day of month/);
  await press('15');
  await pickDate('Start date', '2026-03-10');

  expect(screen.getByText('3 purchases so far.')).toBeOnTheScreen();
  expect(screen.getByText('€300.00 paid in, worth €510.00.')).toBeOnTheScreen();
});

it('stores interval, occasion and reinvestment', async () => {
  const device = await fillValidPlan('SPY');
  await press('More options');
  await press('How often: Monthly');
  await press('Yearly');
  await typeText('Occasion (optional)', 'Birthday ');
  await press('They buy more units');

  await press('Save plan');

  expect(readStoredPlans(device)).toMatchObject([
    { intervalMonths: 12, note: 'Birthday', reinvestsDistributions: true },
  ]);
});

it('needs no choice on reinvestment for an accumulating security', async () => {
  const device = await fillValidPlan();

  await press('Save plan');

  expect(readStoredPlans(device)).toHaveLength(1);
});

it('stores one plan after a double tap', async () => {
  const device = await fillValidPlan();

  await pressTwice('Save plan');

  expect(readStoredPlans(device)).toHaveLength(1);
});

it('does not recompute the Overview while the parent types', async () => {
  await openNewPlan(buildPortfolio());
  const computeValueHistory = jest.spyOn(valueHistory, 'computeValueHistory');

  await searchSecurity('VWCE.DE');
  await typeText('Amount', '75');

  expect(screen.getByDisplayValue('75')).toBeOnTheScreen();
  expect(computeValueHistory).not.toHaveBeenCalled();
});

describe('leaving with unsaved input', () => {
  it('keeps the input after "Keep editing"', async () => {
    await fillValidPlan();
    await pressSystemBack();

    await press('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  it('closes the editor after "Discard"', async () => {
    await fillValidPlan();
    await press('Cancel');

    await press('Discard');

    expect(screen).toHavePathname('/portfolios/family');
  });
});
