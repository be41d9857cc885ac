import { screen } from '@testing-library/react-native';

import { openPage } from './support/grandchild-page';
import { pickDate, press, typeText } from '../../../support/app-driver';
import { buildFundSwitch, buildPlan, buildWithdrawal } from '../../../support/builders';
import { readStoredPlans } from '../../../support/test-device';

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
  it('moves its plan back to the target of an earlier switch of the same month', async () => {
    const changes = [{ effectiveMonth: '2026-06', symbol: 'SPY', isin: null }];
    const secondSwitch = buildFundSwitch({
      id: 'second',
      date: '2026-05-20',
      symbol: 'IQQH.DE',
      targetSymbol: 'SPY',
      amountCents: 42_000,
    });
    const device = await openPage({
      plans: [buildPlan({ changes })],
      transactions: [buildFundSwitch(), secondSwitch],
    });
    await press(/^€420 moved/);
    await press('Remove this entry');

    await press('Delete');

    expect(readStoredPlans(device)[0].changes).toMatchObject([{ symbol: 'IQQH.DE' }]);
  });

  it('keeps its reinvestment choice when it is corrected', async () => {
    const changes = [{ effectiveMonth: '2026-06', symbol: 'SPY', isin: null }];
    await openPage({
      plans: [buildPlan({ changes, reinvestsDistributions: true })],
      transactions: [buildFundSwitch({ targetSymbol: 'SPY' })],
    });

    await press(/^€425 moved/);

    expect(screen.getByRole('radio', { name: 'They buy more units' })).toBeChecked();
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

it("presets a later date's value with the purchases that the plan's end had prevented", async () => {
  await openPage({
    plans: [buildPlan({ endDate: '2026-04-15' })],
    transactions: [buildWithdrawal({ date: '2026-04-15', closesPosition: true })],
  });
  await press('€100 taken out');

  await pickDate('Date', '2026-05-15');

  expect(screen.getByText(/^Lindling counts €425.00/)).toBeOnTheScreen();
});

it("keeps a later plan moved when a switch is corrected without the source's prices", async () => {
  const symbol = 'LCUW.DE';
  const changes = [{ effectiveMonth: '2026-09', symbol: 'IQQH.DE', isin: null }];
  const device = await openPage({
    plans: [
      buildPlan({ symbol, endDate: '2026-05-15' }),
      buildPlan({ id: 'later', symbol, startDate: '2026-09-01', changes }),
    ],
    transactions: [buildFundSwitch({ symbol })],
  });
  await press(/^€425 moved/);
  await typeText('Amount that moved', '430');

  await press('Save the change of fund');

  expect(screen.getByText(/^€430 moved/)).toBeOnTheScreen();
  expect(readStoredPlans(device)[1].changes).toEqual(changes);
});
