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
  buildGrandchild,
  buildImportPath,
  buildPlan,
  buildPortfolio,
} from '../../../support/builders';
import { createDevice, readStoredPlans, readStoredPortfolios } from '../../../support/test-device';

const raise = { effectiveDate: '2026-05-01', amountCents: 15_000 };

function openStoredPlan(fields) {
  const portfolio = buildPortfolio({
    grandchildren: [buildGrandchild('Emma', [buildPlan(fields)]), buildGrandchild('Noah')],
  });
  return launchApp(createDevice({ portfolios: [portfolio] }), {
    url: '/edit/family/plan?planId=plan',
  });
}

async function saveNewAmount() {
  const device = await openStoredPlan();
  await typeText('Amount', '150');
  await press('Save plan');
  return device;
}

it('keeps the revision when nothing changed', async () => {
  const device = await openStoredPlan({ amountChanges: [raise] });

  await press('Save plan');

  expect(readStoredPortfolios(device)).toMatchObject([{ revision: 1 }]);
});

describe('a new amount', () => {
  it('applies from the next purchase by default', async () => {
    const device = await saveNewAmount();

    await press('Confirm');

    expect(readStoredPlans(device)).toMatchObject([
      {
        amountCents: 10_000,
        amountChanges: [{ effectiveDate: '2026-06-15', amountCents: 15_000 }],
      },
    ]);
  });

  it('applies from a chosen date', async () => {
    const device = await saveNewAmount();
    await press('From a chosen date');
    await pickDate('Date', '2026-05-01');

    await press('Confirm');

    expect(readStoredPlans(device)).toMatchObject([{ amountChanges: [raise] }]);
  });

  it('corrects the plan from the start', async () => {
    const device = await saveNewAmount();
    await press('From the start');

    await press('Confirm');

    expect(readStoredPlans(device)).toMatchObject([{ amountCents: 15_000, amountChanges: [] }]);
  });
});

it('removes a listed amount change', async () => {
  const device = await openStoredPlan({ amountChanges: [raise] });
  await press('Remove: €150 from 1 May 2026');

  await press('Save plan');

  expect(readStoredPlans(device)).toEqual([buildPlan()]);
});

it('pauses from the next purchase', async () => {
  const device = await openStoredPlan();
  await press('Pause plan');
  await press('Confirm');

  await press('Save plan');

  expect(readStoredPlans(device)[0].amountChanges).toEqual([
    { effectiveDate: '2026-06-15', amountCents: 0 },
  ]);
});

it('resumes at the amount before the pause', async () => {
  const device = await openStoredPlan({
    amountChanges: [raise, { effectiveDate: '2026-06-01', amountCents: 0 }],
  });
  await press('Resume plan');
  await press('Confirm');

  await press('Save plan');

  expect(readStoredPlans(device)[0].amountChanges.at(-1)).toEqual({
    effectiveDate: '2026-06-15',
    amountCents: 15_000,
  });
});

describe('a new fund', () => {
  async function saveYoungerFund() {
    const device = await openStoredPlan({ startDate: '2020-01-01' });
    await searchFund('SPY');
    await press('Save plan');
    return device;
  }

  it('ends the plan and starts a new one', async () => {
    const device = await saveYoungerFund();

    await press('Confirm');

    expect(readStoredPlans(device)).toMatchObject([
      { symbol: 'VWCE.DE', startDate: '2020-01-01', endDate: '2026-06-14' },
      { symbol: 'SPY', startDate: '2026-06-15', endDate: null },
    ]);
  });

  it('cannot apply from before its first close', async () => {
    await saveYoungerFund();

    await press('From the start');

    expect(screen.getByText(/begin on 16 March 2026/)).toBeOnTheScreen();
    expect(screen.queryByText('Confirm')).toBeNull();
  });
});

it('copies to another grandchild from today, at the current amount', async () => {
  const device = await openStoredPlan({ amountChanges: [raise] });
  await press('Copy to another grandchild');
  await press('Noah');

  await press('Save plan');

  expect(readStoredPortfolios(device)[0].grandchildren).toMatchObject([
    { plans: [{ startDate: '2026-03-10' }] },
    { plans: [{ startDate: '2026-06-10', amountCents: 15_000, amountChanges: [] }] },
  ]);
});

it('deletes the plan after a confirmation', async () => {
  const device = await openStoredPlan();
  await press('Delete plan');

  await press('Delete');

  expect(readStoredPlans(device)).toEqual([]);
});

it('corrects the current amount and leaves the first one', async () => {
  const device = await openStoredPlan({ amountChanges: [raise] });
  await typeText('Amount', '160');
  await press('Save plan');
  await press('Since 1 May 2026');

  await press('Confirm');

  expect(readStoredPlans(device)).toEqual([
    buildPlan({ amountChanges: [{ ...raise, amountCents: 16_000 }] }),
  ]);
});

it('offers to resume a pause that a later raise would end', async () => {
  await openStoredPlan({
    amountChanges: [
      { ...raise, amountCents: 0 },
      { ...raise, effectiveDate: '2027-01-01' },
    ],
  });

  expect(screen.getByText('Resume plan')).toBeOnTheScreen();
});

it('cannot turn a plan with purchases into a one-off', async () => {
  await openStoredPlan();

  expect(screen.queryByText('One-off')).toBeNull();
});

it('does not duplicate a plan that an import replaced during the edit', async () => {
  const device = await openStoredPlan();
  await pickDate('End date', '2030-01-01');
  await openUrl(buildImportPath(buildPortfolio()));
  await press('Replace');
  await press('Keep editing');

  await press('Save plan');

  expect(screen.getByText(/This change cannot be saved/)).toBeOnTheScreen();
  expect(readStoredPlans(device)).toHaveLength(1);
});
