import { listPlanDifferences } from '@/features/sharing/review/plan-difference-text';

import { buildPlan } from '../../../support/builders';
import { listVisibleLines, planTextContext } from '../../../support/text';

function describeEdit(previousFields, nextFields) {
  const names = { securityNames: { SPY: 'US ETF' } };
  return listVisibleLines(
    listPlanDifferences(buildPlan(previousFields), buildPlan(nextFields), names, planTextContext),
  );
}

it.each([
  [{ amountCents: 5000 }, 'Amount corrected from €100 to €50'],
  [
    { changes: [{ effectiveMonth: '2026-07', amountCents: 15_000 }] },
    'Raised to €150, from July 2026.',
  ],
  [
    { changes: [{ effectiveMonth: '2026-07', symbol: 'SPY', isin: null }] },
    'New fund: US ETF, from July 2026.',
  ],
  [
    { pauses: [{ firstMonth: '2026-07', lastMonth: '2026-09' }] },
    'The plan is paused: July to September 2026. It goes on from October 2026.',
  ],
  [{ intervalMonths: 3 }, 'Now every 3 months'],
  [{ dayOfMonth: 1 }, 'Now on day 1 of the month'],
  [{ endDate: '2026-12-31' }, 'Ends on 31 December 2026'],
  [{ fee: { kind: 'percentage', basisPoints: 150 } }, 'Fee of 1.5%'],
  [{ note: 'Birthday' }, 'Occasion: Birthday'],
  [{ reinvestsDistributions: true }, 'Payouts are reinvested'],
])('describes %j as "%s"', (fields, expectedLine) => {
  expect(describeEdit({}, fields)).toEqual([expectedLine]);
});

it('describes a removed pause', () => {
  expect(describeEdit({ pauses: [{ firstMonth: '2026-07', lastMonth: null }] }, {})).toEqual([
    'No longer applies: The plan is paused: July 2026 until further notice.',
  ]);
});
