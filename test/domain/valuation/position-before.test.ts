import { computePositionBefore } from '@/domain/valuation/position-before';

import { buildGrandchild, buildPlan, buildValuationInput } from '../../support/builders';

// €100 on 10 April, 10 May and today, 10 June.
const plans = [buildPlan({ startDate: '2026-04-10', dayOfMonth: 10 })];

function computeSaleValueCents(lastCloseDate) {
  const closes = { '2026-04-10': 100, '2026-05-10': 100, [lastCloseDate]: 100 };
  return computePositionBefore(
    { id: 'sale', kind: 'withdrawal', date: '2026-06-10', symbol: 'VWCE.DE' },
    buildGrandchild('Emma', plans),
    buildValuationInput(plans, { closes }),
  ).valueCents;
}

it("includes today's purchase, whose close does not exist yet", () => {
  expect(computeSaleValueCents('2026-06-09')).toBe(30_000);
});

it("includes today's purchase once, when its close exists", () => {
  expect(computeSaleValueCents('2026-06-10')).toBe(30_000);
});

it('includes a purchase after the last close of a dropped security', () => {
  expect(computeSaleValueCents('2026-05-11')).toBe(30_000);
});
