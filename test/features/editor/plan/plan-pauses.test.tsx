import { screen } from '@testing-library/react-native';

import { openPlan, PLAN_URL, raise, readPurchases, saveChange } from './support/plan-history';
import { launchApp, pickMonth, press, searchSecurity, typeText } from '../../../support/app-driver';
import { readStoredPlans } from '../../../support/test-device';

async function pausePlan() {
  await press('Pause');
  await press('Save the pause');
}

describe('a pause', () => {
  it('stops the purchases after a raise from the same month', async () => {
    const device = await openPlan();
    await saveChange(() => typeText('Amount', '150'));

    await pausePlan();

    expect(readPurchases(device, '2030-01-01')).toEqual({});
  });

  it('shows the plan as paused after a raise from the same month', async () => {
    await openPlan();
    await saveChange(() => typeText('Amount', '150'));

    await pausePlan();

    expect(screen.getByText('For Emma · Paused')).toBeOnTheScreen();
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
    await saveChange(() => searchSecurity('IQQH.DE'));

    await pausePlan();

    expect(readStoredPlans(device)).toMatchObject([
      { changes: [{ symbol: 'IQQH.DE' }], pauses: [{ firstMonth: '2027-01', lastMonth: null }] },
    ]);
  });
});
