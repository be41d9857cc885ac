import { screen } from '@testing-library/react-native';

import { openPlan, PLAN_URL, readPurchases } from './support/plan-history';
import { launchApp, pickDate, press, typeText } from '../../../support/app-driver';
import { buildPortfolio } from '../../../support/builders';
import { listPurchases } from '../../../support/purchases';
import { createDevice, readStoredPlans, readStoredPortfolios } from '../../../support/test-device';

describe('the first line', () => {
  it('stores a later start and a new amount together', async () => {
    const device = await openPlan();

    await press('Started with €50');
    await pickDate('Start date', '2026-12-01');
    await typeText('Amount', '75');
    await press('Save plan');

    expect(readStoredPlans(device)).toMatchObject([{ startDate: '2026-12-01', amountCents: 7500 }]);
  });

  it('refuses a start before the first close of the first fund, although a later fund has one', async () => {
    await openPlan({
      symbol: 'IQQH.DE',
      changes: [{ effectiveMonth: '2026-12', symbol: 'VWCE.DE', isin: null }],
    });

    await press('Started with €50');
    await pickDate('Start date', '2025-01-01');
    await press('Save plan');

    expect(screen.getByText(/^Prices for this fund begin on 16 March 2026/)).toBeOnTheScreen();
  });
});

it('allows a start at birth once the birth date is entered from the message', async () => {
  const device = createDevice({ portfolios: [buildPortfolio()] });
  device.priceSource.market.priceHistories['VWCE.DE'].points.unshift({
    date: '2013-01-02',
    close: 20,
  });
  await launchApp(device, { url: `${PLAN_URL}/start` });
  await pickDate('Start date', '2013-02-02');

  await press('Enter the birth date');
  await pickDate('Birth date', '2013-02-02');
  await press('Save');
  await press('Save plan');

  expect(readStoredPlans(device)).toMatchObject([{ startDate: '2013-02-02' }]);
});

it('ends today by default', async () => {
  await openPlan();

  await press('End');
  await press('Save the end');

  expect(screen.getByText('For Emma · Ended on 9 January 2027')).toBeOnTheScreen();
});

describe('an ended plan', () => {
  const endedPlan = { amountCents: 50_000, startDate: '2025-01-01', endDate: '2026-06-30' };

  it('previews what the corrected amount has paid in', async () => {
    await openPlan(endedPlan);
    await press('Started with €500');

    await typeText('Amount', '50');

    expect(screen.getByText('€900.00 paid in.')).toBeOnTheScreen();
  });

  it('stores the corrected amount', async () => {
    const device = await openPlan(endedPlan);
    await press('Started with €500');
    await typeText('Amount', '50');

    await press('Save plan');

    expect(Object.values(readPurchases(device, '2027-01-09', '2024-12-31'))).toEqual(
      Array(18).fill(50),
    );
  });

  it('stores a corrected end date', async () => {
    const device = await openPlan(endedPlan);

    await press('Ended');
    await pickDate('Last day', '2026-09-30');
    await press('Save the correction');

    expect(readStoredPlans(device)[0].endDate).toBe('2026-09-30');
  });

  it('resumes without purchases for the time in between', async () => {
    const device = await openPlan(endedPlan);

    await press('Resume');
    await press('Save and resume');

    expect(readPurchases(device, '2027-01-31', '2026-06-01')).toEqual({
      '2026-06-15': 500,
      '2027-01-15': 500,
    });
  });
});

it('copies a yearly gift with its day and month', async () => {
  const device = await openPlan({ intervalMonths: 12, dayOfMonth: 24, startDate: '2024-12-24' });

  await press('Copy to another grandchild');
  await press('Noah');
  await press('Save plan');

  expect(
    listPurchases(readStoredPortfolios(device)[0].grandchildren[1].plans, '2028-01-31'),
  ).toEqual({ '2027-12-24': 50 });
});

it('deletes the plan after a confirmation', async () => {
  const device = await openPlan();

  await press('Delete plan');
  await press('Delete');

  expect(readStoredPlans(device)).toEqual([]);
});
