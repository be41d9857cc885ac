import { screen } from '@testing-library/react-native';

import { launchApp, pickDate, press, searchSecurity, typeText } from '../../../support/app-driver';
import {
  buildFundSwitch,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
  buildStatement,
  buildWithdrawal,
} from '../../../support/builders';
import { createDevice, readStoredPlans, TODAY } from '../../../support/test-device';

// By default Emma holds 4.25 units, worth €510 today.
function openPage(fields, url = '/edit/family/grandchildren/emma') {
  return launchApp(createDevice({ portfolios: [buildPortfolio(fields)] }), { url });
}

describe('a statement and a sale on one day', () => {
  it('leave the units after the sale, with the default dates', async () => {
    await openPage();
    await press('Compare with a statement');
    await typeText('Units on the statement', '4');
    await press('Use the statement');
    await press('Enter a withdrawal');
    await typeText('Amount taken out', '120');

    await press('Save the withdrawal');

    expect(screen.getByText('3.0000 units · €360.00')).toBeOnTheScreen();
  });

  it('leave the stated units when the sale was entered first', async () => {
    await openPage({ transactions: [buildWithdrawal({ date: TODAY, amountCents: 12_000 })] });
    await press('Compare with a statement');
    await typeText('Units on the statement', '3');

    await press('Use the statement');

    expect(screen.getByText('3.0000 units · €360.00')).toBeOnTheScreen();
  });

  it('are refused when the sale of everything comes second', async () => {
    await openPage({ transactions: [buildStatement({ date: TODAY })] });
    await press('Enter a withdrawal');
    await press('Everything');

    await press('Save the withdrawal');

    expect(screen.getByText(/^A statement counts units at the end of that day/)).toBeOnTheScreen();
  });

  it('are refused when the statement with units comes second', async () => {
    await openPage({
      transactions: [buildWithdrawal({ closesPosition: true, date: '2026-04-15' })],
    });
    await press('Compare with a statement');
    await pickDate('Date of the statement', '2026-04-15');

    await typeText('Units on the statement', '3.25');

    expect(screen.getByText(/^All units were sold on that day/)).toBeOnTheScreen();
  });
});

describe('a plan that ends on the date of a withdrawal of everything', () => {
  const fields = {
    plans: [buildPlan({ endDate: '2026-05-15' })],
    transactions: [buildWithdrawal({ closesPosition: true })],
  };

  it('keeps its end when the withdrawal becomes a partial one', async () => {
    const device = await openPage(fields);
    await press('€100 taken out');
    await press('An amount');

    await press('Save the withdrawal');

    expect(readStoredPlans(device)[0].endDate).toBe('2026-05-15');
  });

  it('goes on when its switch is turned off in the correction', async () => {
    const device = await openPage(fields);
    await press('€100 taken out');
    await press('An amount');
    await press('End the plan too');

    await press('Save the withdrawal');

    expect(readStoredPlans(device)[0].endDate).toBeNull();
  });

  it('keeps its end when its switch is turned off in the removal', async () => {
    const device = await openPage(fields);
    await press('€100 taken out');
    await press('Remove this entry');
    await press('Let the plan go on, without an end');

    await press('Delete');

    expect(readStoredPlans(device)[0].endDate).toBe('2026-05-15');
  });
});

it('keeps the past end of a plan when everything was withdrawn before it', async () => {
  const device = await openPage({ plans: [buildPlan({ endDate: '2026-05-31' })] });
  await press('Enter a withdrawal');
  await pickDate('Date', '2026-04-15');
  await press('Everything');

  await press('Save the withdrawal');

  expect(screen.getByText('€260 taken out')).toBeOnTheScreen();
  expect(readStoredPlans(device)[0].endDate).toBe('2026-05-31');
});

describe('a fund switch', () => {
  it.each([
    ['gift', buildOneOffPlan({ startDate: '2026-12-24' }), { symbol: 'IQQH.DE' }],
    [
      'plan',
      buildPlan({ id: 'later', startDate: '2026-09-01' }),
      { changes: [{ effectiveMonth: '2026-09', symbol: 'IQQH.DE' }] },
    ],
  ])('moves a %s that has not started yet', async (_name, laterPlan, expectedFields) => {
    const device = await openPage({ plans: [buildPlan(), laterPlan] });
    await press('Enter a change of fund');
    await searchSecurity('IQQH.DE');

    await press('Save the change of fund');

    expect(readStoredPlans(device)[1]).toMatchObject(expectedFields);
  });

  it('moves its plan back when it is removed', async () => {
    const changes = [{ effectiveMonth: '2026-06', symbol: 'IQQH.DE', isin: null }];
    const device = await openPage({
      plans: [buildPlan({ changes })],
      transactions: [buildFundSwitch()],
    });
    await press(/^€425 moved/);
    await press('Remove this entry');

    await press('Delete');

    expect(readStoredPlans(device)[0].changes).toEqual([]);
  });
});

it('refuses to delete the only plan before a statement, and names the statement', async () => {
  const device = await openPage({ transactions: [buildStatement()] }, '/edit/family/plans/plan');
  await press('Delete plan');

  await press('Delete');

  expect(
    screen.getByText(/^The statement of 15 May 2026 for Emma would have no payment/),
  ).toBeOnTheScreen();
  expect(readStoredPlans(device)).toHaveLength(1);
});

describe('with only an opening balance', () => {
  const fields = { plans: [], transactions: [buildStatement({ additionalPaidInCents: 30_000 })] };

  it('a change of currency asks first', async () => {
    await openPage(fields, '/edit/family');
    await press('Euro (€)');

    await press('Pound sterling (£)');

    expect(screen.getByText(/€300 becomes £300/)).toBeOnTheScreen();
  });

  it('deleting the grandchild names the entry', async () => {
    await openPage(fields);
    await press('Change');

    await press('Remove from the list');

    expect(screen.getByText('This also deletes 1 entry and cannot be undone.')).toBeOnTheScreen();
  });
});
