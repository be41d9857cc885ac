import { summarizeRange } from '@/domain/valuation/history-range';

import { buildOneOffPlan, buildWithdrawal } from '../../support/builders';
import { computeLedgerFigures } from '../../support/ledger-figures';

const closes = {
  '2026-03-10': 25,
  '2026-05-08': 80,
  '2026-05-15': 100,
  '2026-05-18': 50,
  '2026-06-09': 200,
};

/** €100 buy 4 units in March. By default, €100 are withdrawn on 15 May. */
function valueWithdrawal(fields, securityFields) {
  return computeLedgerFigures({
    plans: [buildOneOffPlan()],
    transactions: [buildWithdrawal(fields)],
    securities: [{ closes, ...securityFields }],
  });
}

describe('a partial withdrawal', () => {
  it('sells units at the close of its date', () => {
    expect(valueWithdrawal().unitsBySymbol).toEqual({ 'VWCE.DE': 3 });
  });

  it('counts towards the gain and leaves paid in unchanged', () => {
    expect(valueWithdrawal()).toMatchObject({
      valueCents: 60_000,
      paidInCents: 10_000,
      withdrawnCents: 10_000,
      gainCents: 60_000,
    });
  });

  it('sells at the Monday close when its date is a Saturday', () => {
    expect(valueWithdrawal({ date: '2026-05-16' }).unitsBySymbol).toEqual({ 'VWCE.DE': 2 });
  });

  it('sells at the latest close until its own close exists', () => {
    expect(valueWithdrawal({ date: '2026-06-10' }).unitsBySymbol).toEqual({ 'VWCE.DE': 3.5 });
  });

  it('converts its amount at the rate of its date', () => {
    const rates = { '2026-03-10': 1, '2026-05-15': 0.5, '2026-06-09': 2 };

    expect(valueWithdrawal({}, { currency: 'USD', rates }).unitsBySymbol).toEqual({ 'VWCE.DE': 2 });
  });

  it('has no effect before its date', () => {
    expect(valueWithdrawal({ date: '2026-06-11' })).toMatchObject({
      valueCents: 80_000,
      withdrawnCents: 0,
    });
  });

  it('stops at zero units when its amount exceeds the value', () => {
    expect(valueWithdrawal({ amountCents: 50_000 })).toMatchObject({
      positions: [{ units: 0 }],
      withdrawnCents: 50_000,
    });
  });

  it('is no loss in a chart range that includes it', () => {
    expect(summarizeRange(valueWithdrawal().history, '1M')).toMatchObject({
      withdrawnCents: 10_000,
      gainCents: 38_000,
    });
  });

  it('is left out of a chart range that starts after it', () => {
    const { history } = valueWithdrawal({ date: '2026-05-08', amountCents: 8000 });

    expect(summarizeRange(history, '1M')).toMatchObject({ withdrawnCents: 0, gainCents: 36_000 });
  });
});

describe('a closing withdrawal', () => {
  const fields = { amountCents: 39_000, closesPosition: true };

  it('sells all units although its amount is below their value', () => {
    expect(valueWithdrawal(fields)).toMatchObject({
      holdings: [],
      valueCents: 0,
      gainCents: 29_000,
    });
  });

  it('is charted at zero from its date', () => {
    expect(valueWithdrawal(fields).valuesByDate).toMatchObject({
      '2026-05-08': 32_000,
      '2026-05-15': 0,
      '2026-05-18': 0,
    });
  });

  it('lets a later purchase reopen the position', () => {
    const { valuesByDate } = computeLedgerFigures({
      plans: [buildOneOffPlan(), buildOneOffPlan({ id: 'later', startDate: '2026-05-18' })],
      transactions: [buildWithdrawal({ ...fields, date: '2026-05-08' })],
      securities: [{ closes }],
    });

    expect(valuesByDate).toMatchObject({
      '2026-05-15': 0,
      '2026-05-18': 10_000,
      '2026-06-09': 40_000,
    });
  });
});
