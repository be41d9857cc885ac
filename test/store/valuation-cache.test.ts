import { upsertPlan } from '@/domain/portfolio/portfolio-edits';
import { getFigures } from '@/store/valuation-cache';

import {
  buildGrandchild,
  buildOneOffPlan,
  buildPortfolio,
  buildValuationInput,
} from '../support/builders';

const market = buildValuationInput([], { closes: { '2026-03-10': 50, '2026-06-09': 100 } });
const portfolio = buildPortfolio({
  grandchildren: [
    buildGrandchild('Emma', [buildOneOffPlan()]),
    buildGrandchild('Noah', [buildOneOffPlan({ id: 'other' })]),
  ],
});
const edited = upsertPlan(portfolio, 'emma', buildOneOffPlan({ amountCents: 5000 }));

function getValuation({ grandchildren }, grandchildIndex) {
  return getFigures({ ...market, grandchildren }, grandchildren[grandchildIndex]).getValuation();
}

it("keeps a grandchild's valuation when a sibling's plan is edited", () => {
  const valuation = getValuation(portfolio, 1);

  expect(getValuation(edited, 1)).toBe(valuation);
});

it('values the edited plan anew in the total', () => {
  getValuation(portfolio);

  expect(getValuation(edited).valueCents).toBe(30_000);
});
