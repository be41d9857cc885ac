import { computeValuation } from '@/domain/valuation/valuation';
import { listHoldingsItems } from '@/features/viewer/holdings/holdings-items';

import { buildPlan, buildValuationInput } from '../../support/builders';

it('lists the latest 20 purchases of all plans, newest first', () => {
  const plans = ['2010-07-15', '2010-01-15'].map((startDate) =>
    buildPlan({ startDate, intervalMonths: 12, endDate: '2024-12-31' }),
  );
  const valuation = computeValuation(
    buildValuationInput(plans, { closes: { '2010-01-01': 50, '2026-06-09': 50 } }),
  );

  const dates = listHoldingsItems(valuation).flatMap(({ purchase }) => purchase?.date ?? []);

  expect(dates).toHaveLength(20);
  expect([dates[0], dates[1], dates[19]]).toEqual(['2024-07-15', '2024-01-15', '2015-01-15']);
});
