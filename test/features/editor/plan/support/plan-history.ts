import { launchApp, press } from '../../../../support/app-driver';
import { buildGrandchild, buildPlan, buildPortfolio } from '../../../../support/builders';
import { listPurchases } from '../../../../support/purchases';
import { createDevice, readStoredPlans, setToday } from '../../../../support/test-device';

export const PLAN_URL = '/edit/family/plans/plan';
export const raise = { effectiveMonth: '2026-11', amountCents: 15_000 };

/** On 9 January 2027, opens a plan of €50 on day 15 since October 2026. */
export function openPlan(fields) {
  setToday('2027-01-09');
  const plan = buildPlan({ amountCents: 5000, startDate: '2026-10-01', ...fields });
  const grandchildren = [buildGrandchild('Emma', [plan]), buildGrandchild('Noah')];
  return launchApp(createDevice({ portfolios: [buildPortfolio({ grandchildren })] }), {
    url: PLAN_URL,
  });
}

/** Maps the dates of the stored plans' purchases after `afterDate` to their amounts in euros. */
export function readPurchases(device, untilDate, afterDate = '2026-12-31') {
  return listPurchases(readStoredPlans(device), untilDate, afterDate);
}

export async function saveChange(fillForm) {
  await press('Change from a month on');
  await fillForm();
  await press('Save the change');
}
