import {
  buildFundSwitch,
  buildOneOffPlan,
  buildPlan,
  buildStatement,
} from '../../support/builders';
import { computeLedgerFigures } from '../../support/ledger-figures';

// buildPlan() has paid in €300 by the date of BALANCE.
const closes = { '2026-03-01': 100, '2026-06-05': 100, '2026-06-08': 100 };
const securities = [{ closes }, { symbol: 'IQQH.DE', closes }];
const BALANCE = buildStatement({ totalPaidInCents: 50_000 });

function computePaidInCents(plans, transactions) {
  return computeLedgerFigures({ plans, transactions, securities }).paidInCents;
}

it.each([
  ['nothing', [], [BALANCE]],
  ['a plan', [buildPlan()], [BALANCE]],
  [
    'another opening balance',
    [],
    [{ ...BALANCE, id: 'earlier', date: '2026-04-01', totalPaidInCents: 20_000 }, BALANCE],
  ],
  [
    'a switch from another security',
    [buildPlan()],
    [buildFundSwitch(), { ...BALANCE, symbol: 'IQQH.DE' }],
  ],
])("counts an opening balance's total once, with %s before it", (_name, plans, transactions) => {
  expect(computePaidInCents(plans, transactions)).toBe(50_000);
});

it('counts the recorded payments when they exceed the total', () => {
  expect(computePaidInCents([buildPlan({ amountCents: 20_000 })], [BALANCE])).toBe(60_000);
});

it("adds Saturday's purchase to a total of Sunday, because it executes on Monday", () => {
  const plans = [buildOneOffPlan({ startDate: '2026-06-06' })];

  expect(computePaidInCents(plans, [{ ...BALANCE, date: '2026-06-07' }])).toBe(60_000);
});

it('names the total once while the security has no prices', () => {
  const { unpricedAmounts } = computeLedgerFigures({
    plans: [buildPlan()],
    transactions: [BALANCE],
    securities: [],
  });

  expect(unpricedAmounts).toEqual([{ symbol: 'VWCE.DE', amountCents: 50_000 }]);
});
