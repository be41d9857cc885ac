import { describeAmount, describePreviousAmount, listStatusLines } from '@/lib/plan-text';

import { buildAmountChanges, buildOneOffPlan, buildPlan } from '../support/builders';
import { listVisibleLines, planTextContext } from '../support/text';

it.each([
  ['€25.50 a month', buildPlan({ amountCents: 2550 })],
  ['€100 a year', buildPlan({ intervalMonths: 12 })],
  ['€100 once', buildOneOffPlan()],
])('describes the amount as "%s"', (expectedText, plan) => {
  expect(describeAmount(plan, planTextContext)).toBe(expectedText);
});

it.each([
  [
    'a past raise',
    { '2026-04-01': 15_000, '2026-05-01': 20_000 },
    'since May 2026, before that €150',
  ],
  ['a raise from the next purchase', { '2026-06-15': 15_000 }, 'from June 2026, before that €100'],
  ['a resumption at the same amount', { '2026-04-01': 0, '2026-05-01': 10_000 }, undefined],
])('describes the previous amount after %s', (_name, changes, expectedText) => {
  const plan = buildPlan({ amountChanges: buildAmountChanges(changes) });

  expect(describePreviousAmount(plan, planTextContext)).toBe(expectedText);
});

it.each([
  ['Paused since May 2026', { amountChanges: buildAmountChanges({ '2026-05-01': 0 }) }],
  ['Paused from 15 June 2026', { amountChanges: buildAmountChanges({ '2026-06-15': 0 }) }],
  ['€150 from 1 January 2027', { amountChanges: buildAmountChanges({ '2027-01-01': 15_000 }) }],
  ['Ended on 31 May 2026', { endDate: '2026-05-31' }],
])('gives the status "%s"', (expectedLine, fields) => {
  expect(listVisibleLines(listStatusLines(buildPlan(fields), planTextContext))).toEqual([
    expectedLine,
  ]);
});
