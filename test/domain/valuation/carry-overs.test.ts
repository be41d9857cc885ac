import { summarizeRange } from '@/domain/valuation/history-range';

import { buildFundSwitch, buildOneOffPlan, buildStatement } from '../../support/builders';
import { computeLedgerFigures } from '../../support/ledger-figures';

// One unit, bought for €100 on 10 March, rises by €10 in the month before 10 June.
const closes = { '2026-03-10': 100, '2026-05-08': 100, '2026-05-15': 100, '2026-06-10': 110 };
const gift = buildOneOffPlan();

function summarizeFigures(fields, range) {
  const { history, carryOvers } = computeLedgerFigures({ securities: [{ closes }], ...fields });
  return summarizeRange(history, range, carryOvers);
}

describe('an opening balance', () => {
  const fields = {
    plans: [gift],
    transactions: [buildStatement({ units: 10, additionalPaidInCents: 50_000 })],
  };

  it('is neither a payment nor a rise of the month in which it is dated', () => {
    expect(summarizeFigures(fields, '1M')).toMatchObject({
      paidInCents: 0,
      openingValueCents: 90_000,
      gainCents: 10_000,
    });
  });

  it('is named apart in a range since the start too', () => {
    expect(summarizeFigures(fields, 'All')).toMatchObject({
      paidInCents: 10_000,
      openingValueCents: 90_000,
      gainCents: 10_000,
    });
  });

  it('leaves a later range alone', () => {
    const transactions = [{ ...fields.transactions[0], date: '2026-05-08' }];

    expect(summarizeFigures({ ...fields, transactions }, '1M')).toMatchObject({
      openingValueCents: 0,
      gainCents: 10_000,
    });
  });
});

it('leaves the lifetime gain of an unpriced security out of the month of its switch', () => {
  const fields = {
    plans: [gift, buildOneOffPlan({ id: 'unpriced', symbol: 'LCUW.DE' })],
    transactions: [
      buildFundSwitch({ symbol: 'LCUW.DE', targetSymbol: 'VWCE.DE', amountCents: 30_000 }),
    ],
  };

  expect(summarizeFigures(fields, '1M').gainCents).toBe(4000);
});
