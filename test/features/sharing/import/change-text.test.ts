import { describeChange } from '@/features/sharing/import/change-text';

import { buildPlan } from '../../../support/builders';
import { listVisibleLines, planTextContext } from '../../../support/text';

it.each([
  [{ amountCents: 5000 }, 'Amount corrected from €100 to €50'],
  [
    { amountChanges: [{ effectiveDate: '2026-07-15', amountCents: 5000 }] },
    '€50 from 15 July 2026',
  ],
  [
    { amountChanges: [{ effectiveDate: '2026-07-15', amountCents: 0 }] },
    'Paused from 15 July 2026',
  ],
  [{ intervalMonths: 3 }, 'Now €100 every 3 months'],
  [{ dayOfMonth: 1 }, 'Now on day 1 of the month'],
  [{ endDate: '2026-12-31' }, 'Ends on 31 December 2026'],
  [{ note: 'Birthday' }, 'Occasion: Birthday'],
  [{ reinvestsDistributions: true }, 'Payouts are reinvested'],
])('describes %j as "%s"', (fields, expectedLine) => {
  const change = {
    type: 'plan_changed',
    grandchildName: 'Emma',
    previousPlan: buildPlan(),
    plan: buildPlan(fields),
  };

  const { details } = describeChange(
    change,
    { 'VWCE.DE': 'World UCITS ETF (Acc)' },
    planTextContext,
  );

  expect(listVisibleLines(details)).toEqual([expectedLine, 'World ETF']);
});
