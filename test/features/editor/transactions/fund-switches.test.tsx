import { screen } from '@testing-library/react-native';

import { openPage, readTransactions } from './support/grandchild-page';
import { pickDate, press, searchSecurity } from '../../../support/app-driver';
import { buildFundSwitch, buildPlan } from '../../../support/builders';
import { readStoredPlans } from '../../../support/test-device';

describe('a fund switch', () => {
  async function saveSwitch() {
    const device = await openPage();
    await press('Enter a change of fund');
    await pickDate('Date', '2026-05-15');
    await searchSecurity('IQQH.DE');
    await press('Save the change of fund');
    return device;
  }

  it('moves the computed value by default', async () => {
    expect(readTransactions(await saveSwitch())).toEqual([
      buildFundSwitch({ id: expect.any(String) }),
    ]);
  });

  it('moves the running plan from its next purchase', async () => {
    expect(readStoredPlans(await saveSwitch())[0].changes).toMatchObject([
      { effectiveMonth: '2026-06', symbol: 'IQQH.DE' },
    ]);
  });

  it('is flagged when a correction leaves it more than 5% from the computed value', async () => {
    await openPage({
      plans: [buildPlan({ amountCents: 9000 })],
      transactions: [buildFundSwitch()],
    });

    expect(
      screen.getByText('Please check: Lindling now counts €382.50 for that day.'),
    ).toBeOnTheScreen();
  });

  it('leaves the gain of the old security as one line in Holdings', async () => {
    await openPage(
      { plans: [buildPlan({ endDate: '2026-05-15' })], transactions: [buildFundSwitch()] },
      '/portfolios/family/holdings',
    );

    expect(screen.getByText('Funds no longer held')).toBeOnTheScreen();
    expect(screen.getByText('▲ +€125.00')).toBeOnTheScreen();
  });
});
