import { findLatestPayment } from '@/domain/valuation/payments';

import { buildGrandchild, buildPlan } from '../../support/builders';
import { computeLedgerFigures } from '../../support/ledger-figures';

it('adds up the plans of one day although their exchanges execute them on different days', () => {
  const fields = { startDate: '2026-06-01', dayOfMonth: 1 };
  const plans = [buildPlan(fields), buildPlan({ ...fields, id: 'other', symbol: 'IQQH.DE' })];
  const valuation = computeLedgerFigures({
    plans,
    securities: [
      { closes: { '2026-06-01': 100 } },
      { symbol: 'IQQH.DE', closes: { '2026-06-02': 10 } },
    ],
  });

  expect(
    findLatestPayment([buildGrandchild('Emma', plans)], valuation, '2026-06-10').amountCents,
  ).toBe(20_000);
});
