import { screen } from '@testing-library/react-native';

import { openPage, readTransactions, VIEWER_URL } from './support/grandchild-page';
import { openUrl, pickDate, press, typeText } from '../../../support/app-driver';
import {
  buildImportPath,
  buildPlan,
  buildPortfolio,
  buildWithdrawal,
} from '../../../support/builders';
import { readStoredPlans } from '../../../support/test-device';

async function withdrawEverything() {
  const device = await openPage();
  await press('Enter a withdrawal');
  await press('Everything');
  await press('Save the withdrawal');
  return device;
}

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

  it('of everything stores the whole value and closes the position', async () => {
    const device = await withdrawEverything();

    expect(readTransactions(device)).toMatchObject([{ amountCents: 51_000, closesPosition: true }]);
  });

  it('of everything ends the running plan', async () => {
    const device = await withdrawEverything();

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
