import {
  buildFundSwitch,
  buildOneOffPlan,
  buildStatement,
  buildWithdrawal,
} from '../../support/builders';
import { computeLedgerFigures } from '../../support/ledger-figures';

const closes = { '2026-03-10': 25, '2026-05-15': 100, '2026-05-18': 100 };
const securities = [{ closes }, { symbol: 'IQQH.DE', closes }, { symbol: 'EUNL.DE', closes }];

it('orders a day as distribution, purchase, withdrawal, statement', () => {
  const { positions } = computeLedgerFigures({
    plans: [buildOneOffPlan({ startDate: '2026-05-15' })],
    transactions: [buildStatement(), buildWithdrawal()],
    securities: [{ closes, distributions: { '2026-05-15': 1 } }],
  });

  expect(positions[0].entries.map(({ kind }) => kind)).toEqual([
    'distribution',
    'purchase',
    'withdrawal',
    'statement',
  ]);
});

it("includes that day's purchase in a switch", () => {
  const { unitsBySymbol } = computeLedgerFigures({
    plans: [buildOneOffPlan({ startDate: '2026-05-15' })],
    transactions: [buildFundSwitch({ amountCents: 10_000 })],
    securities,
  });

  expect(unitsBySymbol).toEqual({ 'IQQH.DE': 1 });
});

it.each([
  ['on to a third security', 'EUNL.DE'],
  ['back to the source', 'VWCE.DE'],
])('follows a second switch of the same day %s', (_, targetSymbol) => {
  const { unitsBySymbol } = computeLedgerFigures({
    plans: [buildOneOffPlan()],
    transactions: [
      buildFundSwitch(),
      buildFundSwitch({ id: 'second', symbol: 'IQQH.DE', targetSymbol }),
    ],
    securities,
  });

  expect(unitsBySymbol).toEqual({ [targetSymbol]: 4.25 });
});

it('orders transactions that execute at the same close by their own dates', () => {
  const { unitsBySymbol } = computeLedgerFigures({
    plans: [buildOneOffPlan(), buildOneOffPlan({ id: 'target', symbol: 'IQQH.DE' })],
    transactions: [
      buildFundSwitch({ date: '2026-05-18' }),
      buildWithdrawal({ date: '2026-05-16', symbol: 'IQQH.DE', closesPosition: true }),
    ],
    securities,
  });

  expect(unitsBySymbol).toEqual({ 'IQQH.DE': 4.25 });
});

it("counts a withdrawal without a price that is stored after that day's statement", () => {
  const { withdrawnCents } = computeLedgerFigures({
    transactions: [
      buildStatement({ date: '2026-01-15', close: 25 }),
      buildWithdrawal({ date: '2026-01-15' }),
    ],
    securities,
  });

  expect(withdrawnCents).toBe(10_000);
});

it("includes that day's purchase in a switch when only the target has a close", () => {
  const { unitsBySymbol } = computeLedgerFigures({
    plans: [buildOneOffPlan({ startDate: '2026-05-15' })],
    transactions: [buildFundSwitch({ amountCents: 10_000 })],
    securities: [{ closes: { '2026-05-14': 100, '2026-05-18': 100 } }, securities[1]],
  });

  expect(unitsBySymbol).toEqual({ 'IQQH.DE': 1 });
});

it('keeps a switch before a sale of its target, although the source trades only later', () => {
  const { unitsBySymbol } = computeLedgerFigures({
    plans: [buildOneOffPlan()],
    transactions: [
      buildFundSwitch(),
      buildWithdrawal({ symbol: 'IQQH.DE', date: '2026-05-18', closesPosition: true }),
    ],
    securities: [
      { closes: { '2026-03-10': 25, '2026-05-14': 100, '2026-05-19': 100 } },
      securities[1],
    ],
  });

  expect(unitsBySymbol).toEqual({});
});

it("dates both sides of a weekend's switch on the target's statement", () => {
  const date = '2026-05-16';

  const { positions } = computeLedgerFigures({
    plans: [buildOneOffPlan()],
    transactions: [buildFundSwitch({ date }), buildStatement({ date, symbol: 'IQQH.DE' })],
    securities,
  });

  expect(positions[0].entries.at(-1)).toMatchObject({ kind: 'switch_out', date });
});

it('counts a pending purchase as paid in when everything is sold on its day', () => {
  const date = '2026-06-10';

  const { paidInCents } = computeLedgerFigures({
    plans: [buildOneOffPlan(), buildOneOffPlan({ id: 'pending', startDate: date })],
    transactions: [buildWithdrawal({ date, closesPosition: true })],
    securities,
  });

  expect(paidInCents).toBe(20_000);
});

it.each([
  ['counts a pending purchase of a weekday', '2026-06-09', 20_000],
  ['leaves out a pending purchase of a weekend', '2026-06-07', 10_000],
])('%s that has a statement', (_name, date, expectedCents) => {
  const { paidInCents } = computeLedgerFigures({
    plans: [buildOneOffPlan(), buildOneOffPlan({ id: 'pending', startDate: date })],
    transactions: [buildStatement({ date })],
    securities,
  });

  expect(paidInCents).toBe(expectedCents);
});
