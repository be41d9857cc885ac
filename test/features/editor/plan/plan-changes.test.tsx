import { screen } from '@testing-library/react-native';

import { openPlan, PLAN_URL, raise, readPurchases, saveChange } from './support/plan-history';
import {
  launchApp,
  openUrl,
  pickMonth,
  press,
  searchSecurity,
  typeText,
} from '../../../support/app-driver';
import { buildImportPath, buildPlan, buildPortfolio } from '../../../support/builders';
import { createDevice, readStoredPlans } from '../../../support/test-device';

async function selectOption(label, option) {
  await press(new RegExp(`^${label}: `));
  await press(option);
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

  it('counts from the new month when the same interval is chosen again', async () => {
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

    await saveChange(() => searchSecurity('IQQH.DE'));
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
      await searchSecurity('IQQH.DE');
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

it('stores a fee from a month on', async () => {
  const device = createDevice({ portfolios: [buildPortfolio()] });
  await launchApp(device, { url: `${PLAN_URL}/change` });
  await press('More options');
  await typeText('Fee per purchase (optional)', '1.5');
  await press('Percentage');

  await press('Save the change');

  expect(readStoredPlans(device)[0].changes).toEqual([
    { effectiveMonth: '2026-06', fee: { kind: 'percentage', basisPoints: 150 } },
  ]);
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
