import { screen } from '@testing-library/react-native';

import { openPage, readTransactions } from './support/grandchild-page';
import { pickDate, press, searchSecurity, typeText } from '../../../support/app-driver';
import { buildStatement, buildWithdrawal } from '../../../support/builders';
import { TODAY } from '../../../support/test-device';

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

it('names the statement that the deletion of a plan would contradict', async () => {
  await openPage({ transactions: [buildStatement()] }, '/edit/family/plans/plan');

  await press('Delete plan');

  expect(
    screen.getByText(
      'This does not fit the statement of 15 May 2026 for Emma. Until that entry is corrected or removed, €400.00 would wrongly count as gain.',
    ),
  ).toBeOnTheScreen();
});

describe('a sale of everything before a statement', () => {
  async function submitSale() {
    const device = await openPage({ transactions: [buildStatement()] });
    await press('Enter a withdrawal');
    await pickDate('Date', '2026-04-15');
    await press('Everything');
    await press('Save the withdrawal');
    return device;
  }

  it('is not stored before a confirmation', async () => {
    const device = await submitSale();

    expect(screen.getByText('Please check this first')).toBeOnTheScreen();
    expect(readTransactions(device)).toHaveLength(1);
  });

  it('flags the statement after the confirmation', async () => {
    await submitSale();

    await press('Save anyway');

    expect(
      screen.getByText('Please check: Lindling now counts €0.00 for that day.'),
    ).toBeOnTheScreen();
  });
});

describe('an opening balance after recorded payments', () => {
  async function submitBalance(paidInText) {
    const device = await openPage({
      transactions: [buildStatement({ date: '2026-03-01', additionalPaidInCents: 20_000 })],
    });
    await press('Enter an opening balance');
    await searchSecurity('VWCE.DE');
    await typeText('Units on the statement', '10');
    await typeText('Paid in so far', paidInText);
    await press('Save');
    return device;
  }

  it('stores the total', async () => {
    expect(readTransactions(await submitBalance('800'))[1].totalPaidInCents).toBe(80_000);
  });

  it('is refused when the entries record the whole total', async () => {
    await submitBalance('500');

    expect(screen.getByText(/^€500.00 is already entered here/)).toBeOnTheScreen();
  });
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
