import { findLatestPayment } from '@/domain/valuation/payments';

import { buildGrandchild, buildPlan } from '../../support/builders';
import { computeLedgerFigures } from '../../support/ledger-figures';

/** Two plans of €100 are due on 1 June. The first is in VWCE.DE, which has a close on that date. */
function findPayment(otherSymbol, otherCloses = {}, staleSince = null) {
  const fields = { startDate: '2026-06-01', dayOfMonth: 1 };
  const plans = [buildPlan(fields), buildPlan({ ...fields, id: 'other', symbol: otherSymbol })];
  const securities = [
    { closes: { '2026-06-01': 100 } },
    { symbol: 'IQQH.DE', closes: otherCloses, staleSince },
  ];
  return findLatestPayment(
    [buildGrandchild('Emma', plans)],
    computeLedgerFigures({ plans, securities }),
    '2026-06-10',
  );
}

it('adds up two plans in one security', () => {
  expect(findPayment('VWCE.DE').amountCents).toBe(20_000);
});

it('adds up plans that their exchanges execute on different days', () => {
  expect(findPayment('IQQH.DE', { '2026-06-02': 10 })).toMatchObject({
    amountCents: 20_000,
    isPending: false,
  });
});

it('is pending while one of its closes is missing', () => {
  expect(findPayment('IQQH.DE', { '2026-05-29': 10 })).toMatchObject({
    amountCents: 20_000,
    isPending: true,
  });
});

it('leaves out a plan in a stale security', () => {
  expect(findPayment('IQQH.DE', { '2026-01-30': 10 }, '2026-01-30')).toMatchObject({
    amountCents: 10_000,
    isPending: false,
  });
});
