import {
  buildOneOffPlan,
  buildPlan,
  buildStatement,
  buildWithdrawal,
} from '../../support/builders';
import { computeLedgerFigures } from '../../support/ledger-figures';

const closes = { '2026-03-16': 50, '2026-04-15': 80, '2026-05-15': 100, '2026-06-09': 200 };
const securities = [{ closes }];

/** Returns today's units for a statement, by default of 4 units at a close of 100 on 15 May. */
function computeUnits(security, statementFields) {
  return computeLedgerFigures({
    transactions: [buildStatement(statementFields)],
    securities: [security],
  }).unitsBySymbol['VWCE.DE'];
}

it.each([0, 1.2345, 7])('sets the units to %d and leaves paid in unchanged', (units) => {
  const figures = computeLedgerFigures({
    plans: [buildOneOffPlan()],
    transactions: [buildStatement({ units })],
    securities,
  });

  expect(figures).toMatchObject({ positions: [{ units }], paidInCents: 10_000 });
});

it('adds later purchases to the stated units', () => {
  const { unitsBySymbol } = computeLedgerFigures({
    plans: [buildPlan()],
    transactions: [buildStatement({ date: '2026-04-15', units: 3, close: 80 })],
    securities,
  });

  expect(unitsBySymbol).toEqual({ 'VWCE.DE': 4 });
});

it('supersedes the estimate of an earlier purchase in a gap', () => {
  const { holdings } = computeLedgerFigures({
    plans: [buildOneOffPlan({ startDate: '2026-04-01' })],
    transactions: [buildStatement()],
    securities,
  });

  expect(holdings).toMatchObject([{ units: 4, estimatedCents: 0 }]);
});

describe('a restated close', () => {
  it.each([
    ['a 10:1 split', 10, 40],
    ['a 10:1 split, ignoring a correction of 2%', 10.2, 40],
    ['a 1:4 reverse split', 400, 1],
    ['a 5:4 split', 80, 5],
  ])('scales the units of a statement before %s', (_, close, expectedUnits) => {
    expect(computeUnits({ closes: { '2026-05-15': close } })).toBe(expectedUnits);
  });

  it('keeps the units of a statement after the split', () => {
    const security = {
      closes: { '2026-04-15': 8, '2026-05-15': 10 },
      splits: [{ date: '2026-04-15', ratio: 10 }],
    };

    expect(computeUnits(security, { units: 40, close: 10 })).toBe(40);
  });

  it('keeps the units when it is a small correction', () => {
    expect(computeUnits({ closes: { '2026-05-15': 102 } })).toBe(4);
  });
});

it('keeps the units of a statement that stored the previous close', () => {
  expect(computeUnits({ closes: { '2026-05-14': 100, '2026-05-15': 90 } })).toBe(4);
});

describe('a statement whose close the series lacks', () => {
  it('keeps its units before the first close', () => {
    expect(computeUnits({ closes: { '2026-06-09': 130 } })).toBe(4);
  });

  it('keeps its units inside a gap', () => {
    expect(computeUnits({ closes: { '2026-01-15': 70, '2026-06-09': 130 } })).toBe(4);
  });

  it('keeps its units when a split is announced for its own date', () => {
    const splits = [{ date: '2026-05-15', ratio: 10 }];

    expect(computeUnits({ closes: { '2026-06-09': 130 }, splits })).toBe(4);
  });

  it('scales its units when the previous close is restated by a whole ratio', () => {
    expect(computeUnits({ closes: { '2026-05-14': 10 } })).toBe(40);
  });

  it('scales its units by the splits announced after its date', () => {
    const splits = [
      { date: '2026-02-02', ratio: 2 },
      { date: '2026-06-09', ratio: 10 },
    ];

    expect(computeUnits({ closes: { '2026-06-09': 13 }, splits })).toBe(40);
  });
});

describe('an opening balance', () => {
  const transactions = [buildStatement({ additionalPaidInCents: 30_000 })];

  it('gives totals without any plan', () => {
    expect(computeLedgerFigures({ transactions, securities })).toMatchObject({
      valueCents: 80_000,
      paidInCents: 30_000,
      gainCents: 50_000,
    });
  });

  it('starts the chart on its date', () => {
    expect(computeLedgerFigures({ transactions, securities }).history[0]).toEqual({
      date: '2026-05-15',
      valueCents: 40_000,
      paidInCents: 30_000,
      withdrawnCents: 0,
    });
  });

  it('is neither counted nor unpriced before its date', () => {
    const figures = computeLedgerFigures({
      transactions: [{ ...transactions[0], date: '2026-06-11' }],
      securities,
    });

    expect(figures).toMatchObject({ paidInCents: 0, unpricedAmounts: [] });
  });

  it('is unpriced while its security has no prices', () => {
    expect(computeLedgerFigures({ transactions, securities: [] })).toMatchObject({
      paidInCents: 0,
      unpricedAmounts: [{ symbol: 'VWCE.DE', amountCents: 30_000 }],
    });
  });
});

it('includes a withdrawal of the same weekend, although that executes on Monday', () => {
  const date = '2026-06-06';

  const { unitsBySymbol } = computeLedgerFigures({
    plans: [buildOneOffPlan()],
    transactions: [buildWithdrawal({ date }), buildStatement({ date, units: 1.5 })],
    securities,
  });

  expect(unitsBySymbol['VWCE.DE']).toBe(1.5);
});

it('leaves the date of a withdrawal from another security unchanged', () => {
  const date = '2026-06-06';

  const { positions } = computeLedgerFigures({
    plans: [buildOneOffPlan()],
    transactions: [buildWithdrawal({ date }), buildStatement({ date, symbol: 'IQQH.DE' })],
    securities: [{ closes }, { symbol: 'IQQH.DE', closes }],
  });

  expect(positions[0].entries.at(-1)).toMatchObject({ kind: 'withdrawal', date: '2026-06-09' });
});
