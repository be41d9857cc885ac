import {
  buildFundSwitch,
  buildPlan,
  buildStatement,
  buildWithdrawal,
} from '../../support/builders';
import { computeLedgerFigures } from '../../support/ledger-figures';

const plans = [buildPlan()];

describe('purchases without prices before a statement', () => {
  const securities = [{ closes: { '2026-05-14': 100, '2026-05-15': 100 } }];
  const transactions = [buildStatement()];

  it('count as paid in, without an unpriced amount', () => {
    expect(computeLedgerFigures({ plans, transactions, securities })).toMatchObject({
      paidInCents: 30_000,
      unpricedAmounts: [],
    });
  });

  it('are charted at cost until the statement', () => {
    expect(computeLedgerFigures({ plans, transactions, securities }).valuesByDate).toEqual({
      '2026-03-15': 10_000,
      '2026-04-15': 20_000,
      '2026-05-14': 20_000,
      '2026-05-15': 40_000,
    });
  });

  it.each([
    ['without a close', '2026-04-20'],
    ['with a close', '2026-05-14'],
  ])('are charted less a withdrawal %s', (_, date) => {
    const withdrawal = buildWithdrawal({ date, amountCents: 5000 });

    const { valuesByDate } = computeLedgerFigures({
      plans,
      transactions: [withdrawal, ...transactions],
      securities,
    });

    expect(valuesByDate[date]).toBe(15_000);
  });
});

it.each([
  [5000, 25_000],
  [15_000, 15_000],
  [40_000, 0],
])(
  'charts €100 in units and €200 at cost, less %i withdrawn cents, at %i cents',
  (amountCents, expectedCents) => {
    const { valuesByDate } = computeLedgerFigures({
      plans,
      transactions: [buildWithdrawal({ amountCents }), buildStatement({ date: '2026-06-09' })],
      securities: [{ closes: { '2026-05-15': 100, '2026-06-09': 100 } }],
    });

    expect(valuesByDate['2026-05-15']).toBe(expectedCents);
  },
);

describe('purchases of a security that the provider has dropped', () => {
  it('count as paid in before a closing withdrawal', () => {
    const transactions = [buildWithdrawal({ amountCents: 35_000, closesPosition: true })];

    expect(computeLedgerFigures({ plans, transactions, securities: [] })).toMatchObject({
      paidInCents: 30_000,
      gainCents: 5000,
      unpricedAmounts: [],
    });
  });

  it('count as paid in between two closing withdrawals', () => {
    const transactions = [
      buildWithdrawal({ id: 'first', date: '2026-03-20', closesPosition: true }),
      buildWithdrawal({ closesPosition: true }),
    ];

    expect(computeLedgerFigures({ plans, transactions, securities: [] }).paidInCents).toBe(30_000);
  });

  it('are unpriced after a closing withdrawal', () => {
    const transactions = [buildWithdrawal({ date: '2026-04-20', closesPosition: true })];

    expect(computeLedgerFigures({ plans, transactions, securities: [] })).toMatchObject({
      paidInCents: 20_000,
      unpricedAmounts: [{ symbol: 'VWCE.DE', amountCents: 10_000 }],
    });
  });

  it('count as paid in between the last close and a closing withdrawal', () => {
    const figures = computeLedgerFigures({
      plans,
      transactions: [buildWithdrawal({ closesPosition: true })],
      securities: [{ closes: { '2026-03-16': 50 } }],
    });

    expect(figures).toMatchObject({ paidInCents: 30_000, pendingCount: 0 });
  });

  it('share one chart point when their date is the same', () => {
    const { history } = computeLedgerFigures({
      plans: [buildPlan(), buildPlan({ id: 'second' })],
      transactions: [buildWithdrawal({ closesPosition: true })],
      securities: [],
    });

    expect(history.map(({ date }) => date)).toEqual(['2026-03-15', '2026-04-15', '2026-05-15']);
  });
});

it('keeps a security without any price at cost across a statement', () => {
  const { valuesByDate } = computeLedgerFigures({
    plans,
    transactions: [buildStatement({ date: '2026-04-20' }), buildFundSwitch()],
    securities: [{ symbol: 'IQQH.DE', closes: { '2026-04-20': 10, '2026-05-15': 10 } }],
  });

  expect(valuesByDate['2026-04-20']).toBe(20_000);
});

it("estimates a switch from before its target's first close at that close", () => {
  const { holdings } = computeLedgerFigures({
    plans,
    transactions: [buildFundSwitch()],
    securities: [
      { closes: { '2026-03-16': 50, '2026-06-09': 50 } },
      { symbol: 'IQQH.DE', closes: { '2026-06-09': 10 } },
    ],
  });

  expect(holdings).toMatchObject([{ symbol: 'IQQH.DE', units: 42.5, estimatedCents: 42_500 }]);
});

it('estimates a withdrawal from before the first close at that close', () => {
  const figures = computeLedgerFigures({
    transactions: [
      buildStatement({ date: '2025-06-02', additionalPaidInCents: 40_000 }),
      buildWithdrawal(),
    ],
    securities: [{ closes: { '2026-06-09': 100 } }],
  });

  expect(figures).toMatchObject({ valueCents: 30_000, withdrawnCents: 10_000 });
});
