import { describeAmount, describeOutlook } from '@/lib/plan-text';

import { buildOneOffPlan, buildPlan } from '../support/builders';
import { planTextContext, replaceNoBreakSpaces } from '../support/text';

it.each([
  ['€25.50 a month', buildPlan({ amountCents: 2550 })],
  ['€100 a year', buildPlan({ intervalMonths: 12 })],
  ['€100 once', buildOneOffPlan()],
  ['€150 a month', buildPlan({ changes: [{ effectiveMonth: '2026-06', amountCents: 15_000 }] })],
  ['€100 a month', buildPlan({ changes: [{ effectiveMonth: '2026-07', amountCents: 15_000 }] })],
])('describes the amount as "%s"', (expectedText, plan) => {
  expect(describeAmount(plan, planTextContext)).toBe(expectedText);
});

it.each([
  ['Next on 15 June', {}],
  ['Paused', { pauses: [{ firstMonth: '2026-06', lastMonth: null }] }],
  [
    'Paused until the end of August 2026',
    { pauses: [{ firstMonth: '2026-05', lastMonth: '2026-08' }] },
  ],
  ['Ends on 14 June 2026', { endDate: '2026-06-14' }],
  ['Ended on 31 May 2026', { endDate: '2026-05-31' }],
])('gives the outlook "%s"', (expectedText, fields) => {
  expect(replaceNoBreakSpaces(describeOutlook(buildPlan(fields), planTextContext))).toBe(
    expectedText,
  );
});
