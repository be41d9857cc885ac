import { screen } from '@testing-library/react-native';

import {
  launchApp,
  openUrl,
  pickDate,
  pickMonth,
  press,
  searchFund,
  typeText,
} from '../../../support/app-driver';
import {
  buildGrandchild,
  buildImportPath,
  buildPlan,
  buildPortfolio,
} from '../../../support/builders';
import { listPurchases } from '../../../support/purchases';
import {
  createDevice,
  readStoredPlans,
  readStoredPortfolios,
  setToday,
} from '../../../support/test-device';

const PLAN_URL = '/edit/family/plans/plan';
const raise = { effectiveMonth: '2026-11', amountCents: 15_000 };

/** On 9 January 2027, opens a plan of €50 on day 15 since October 2026. */
function openPlan(fields) {
  setToday('2027-01-09');
  const plan = buildPlan({ amountCents: 5000, startDate: '2026-10-01', ...fields });
  const grandchildren = [buildGrandchild('Emma', [plan]), buildGrandchild('Noah')];
  return launchApp(createDevice({ portfolios: [buildPortfolio({ grandchildren })] }), {
    url: PLAN_URL,
  });
}

/** Maps the dates of the stored plans' purchases after `afterDate` to their amounts in euros. */
function readPurchases(device, untilDate, afterDate = '2026-12-31') {
  return listPurchases(readStoredPlans(device), untilDate, afterDate);
}

async function saveChange(fillForm) {
  await press('Change from a month on');
  await fillForm();
  await press('Save the change');
}

async function selectOption(label, option) {
  await press(new RegExp(`^${label}: `));
  await press(option);
}

async function pausePlan() {
  await press('Pause');
  await press('Save the pause');
}

describe('a change', () => {
  it('applies from the next purchase by default', async () => {
    const device = await openPlan();

    await saveChange(() => typeText('Amount', '150'));

    expect(readPurchases(device, '2027-01-31', '2026-12-01')).toEqual({
      '2026-12-15': 50,
      '2027-01-15': 150,
    });
  });

  it('stores only the terms that it sets, whatever month is chosen', async () => {
    const device = await openPlan({ startDate: '2026-01-01', changes: [raise] });

    await saveChange(async () => {
      await selectOption('Day of month', '20');
      await pickMonth('From', 'May 2026');
    });

    expect(readStoredPlans(device)[0].changes).toEqual([
      { effectiveMonth: '2026-05', dayOfMonth: 20 },
      raise,
    ]);
  });

  it('says so when it sets nothing', async () => {
    await openPlan();

    await saveChange(() => {});

    expect(screen.getByText('Nothing has been changed yet.')).toBeOnTheScreen();
  });

  it('starts a new rhythm when the same interval is chosen again', async () => {
    const device = await openPlan({ intervalMonths: 3 });

    await saveChange(async () => {
      await pickMonth('From', 'February 2027');
      await selectOption('How often', 'Every 3 months');
    });

    expect(readPurchases(device, '2027-05-31')).toEqual({
      '2027-01-15': 50,
      '2027-02-15': 50,
      '2027-05-15': 50,
    });
  });

  it('cannot be moved onto another change', async () => {
    await openPlan({ changes: [raise, { effectiveMonth: '2026-12', amountCents: 20_000 }] });
    await press('Raised to €150');

    await pickMonth('From', 'December 2026');

    expect(screen.getByText(/^That month has a change already/)).toBeOnTheScreen();
  });

  it('of the fund and then of the day buys once in every month', async () => {
    const device = await openPlan({ dayOfMonth: 5 });

    await saveChange(() => searchFund('IQQH.DE'));
    await saveChange(() => selectOption('Day of month', '1'));

    expect(readPurchases(device, '2027-03-31')).toEqual({
      '2027-01-05': 50,
      '2027-02-01': 50,
      '2027-03-01': 50,
    });
  });

  it('of day and interval from the current month buys once in that month', async () => {
    const device = await openPlan({ dayOfMonth: 5 });

    await saveChange(async () => {
      await pickMonth('From', 'January 2027');
      await selectOption('Day of month', '20');
      await press('More options');
      await selectOption('How often', 'Every 3 months');
    });

    expect(readPurchases(device, '2027-05-31')).toEqual({ '2027-01-20': 50, '2027-04-20': 50 });
  });

  it('to a day that has passed applies from the next month by default', async () => {
    const device = await openPlan();

    await saveChange(() => selectOption('Day of month', '1'));

    expect(readPurchases(device, '2027-02-28')).toEqual({ '2027-01-15': 50, '2027-02-01': 50 });
  });

  it('of the fund is refused before its first close', async () => {
    await openPlan({ startDate: '2025-01-01' });

    await saveChange(async () => {
      await searchFund('IQQH.DE');
      await pickMonth('From', 'January 2026');
    });

    expect(screen.getByText(/^Prices for this fund begin on 16 March 2026/)).toBeOnTheScreen();
  });

  it('can be moved to another month from its line', async () => {
    const device = await openPlan({ changes: [raise] });

    await press('Raised to €150');
    await pickMonth('From', 'December 2026');
    await press('Save the correction');

    expect(readStoredPlans(device)[0].changes).toEqual([{ ...raise, effectiveMonth: '2026-12' }]);
  });

  it('can be removed from its line', async () => {
    const device = await openPlan({ changes: [raise] });

    await press('Raised to €150');
    await press('Remove this line');
    await press('Delete');

    expect(readPurchases(device, '2027-01-31')).toEqual({ '2027-01-15': 50 });
  });
});

describe('a pause', () => {
  it('stops the purchases after a raise from the same month', async () => {
    const device = await openPlan();
    await saveChange(() => typeText('Amount', '150'));

    await pausePlan();

    expect(screen.getByText('For Emma · Paused')).toBeOnTheScreen();
    expect(readPurchases(device, '2030-01-01')).toEqual({});
  });

  it('resumes at the amount of the raise before it', async () => {
    const device = await openPlan();
    await saveChange(() => typeText('Amount', '150'));
    await pausePlan();

    await press('Resume');
    await pickMonth('From', 'March 2027');
    await press('Save and resume');

    expect(readPurchases(device, '2027-03-31')).toEqual({ '2027-03-15': 150 });
  });

  it('of three months before a later raise removes three purchases', async () => {
    const device = await openPlan({ startDate: '2026-06-01', changes: [raise] });

    await press('Pause');
    await pickMonth('First month without a purchase', 'July 2026');
    await pickMonth('Last month without a purchase', 'September 2026');
    await press('Save the pause');

    expect(readPurchases(device, '2026-11-30', '2026-01-01')).toEqual({
      '2026-06-15': 50,
      '2026-10-15': 50,
      '2026-11-15': 150,
    });
  });

  it('can have its planned end moved from its line', async () => {
    const device = await openPlan({ pauses: [{ firstMonth: '2026-12', lastMonth: '2027-02' }] });

    await press('December 2026 to February 2027');
    await pickMonth('Last month without a purchase', 'May 2027');
    await press('Save the correction');

    expect(readPurchases(device, '2027-06-30')).toEqual({ '2027-06-15': 50 });
  });

  it('names another pause that it would overlap', async () => {
    await openPlan({ pauses: [{ firstMonth: '2027-06', lastMonth: '2027-08' }] });

    await pausePlan();

    expect(
      screen.getByText('There is already a pause in that time: June to August 2027.'),
    ).toBeOnTheScreen();
  });

  it('survives a restart right after it is confirmed', async () => {
    const device = await openPlan();
    await pausePlan();

    await launchApp(device, { url: PLAN_URL });

    expect(screen.getByText('January 2027 until further notice')).toBeOnTheScreen();
  });

  it('keeps the chosen month for a retry after a failed write', async () => {
    const device = await openPlan();
    await press('Pause');
    await pickMonth('First month without a purchase', 'April 2027');
    device.storage.setItem.mockRejectedValueOnce(new Error('disk full'));
    await press('Save the pause');

    await press('Save the pause');

    expect(readStoredPlans(device)[0].pauses).toEqual([{ firstMonth: '2027-04', lastMonth: null }]);
  });

  it('stops the whole plan after a change of fund', async () => {
    const device = await openPlan();
    await saveChange(() => searchFund('IQQH.DE'));

    await pausePlan();

    expect(readStoredPlans(device)).toMatchObject([
      { changes: [{ symbol: 'IQQH.DE' }], pauses: [{ firstMonth: '2027-01', lastMonth: null }] },
    ]);
  });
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

it('ends today by default', async () => {
  await openPlan();

  await press('End');
  await press('Save the end');

  expect(screen.getByText('For Emma · Ended on 9 January 2027')).toBeOnTheScreen();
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

it('does not duplicate a plan that an import replaced during the edit', async () => {
  const device = await openPlan();
  await press('Change from a month on');
  await typeText('Amount', '150');
  await openUrl(buildImportPath(buildPortfolio({ plans: [buildPlan({ amountCents: 2500 })] })));
  await press('Replace');
  await press('Keep editing');

  await press('Save the change');

  expect(readStoredPlans(device)).toMatchObject([{ amountCents: 2500, changes: [] }]);
});
