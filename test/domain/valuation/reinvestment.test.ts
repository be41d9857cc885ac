import {
  buildFundSwitch,
  buildOneOffPlan,
  buildStatement,
  buildWithdrawal,
} from '../../support/builders';
import { computeLedgerFigures } from '../../support/ledger-figures';

/** Each plan buys one unit, and each unit receives €10 in June. */
const securities = [
  {
    closes: { '2026-03-10': 100, '2026-05-15': 100, '2026-06-09': 100 },
    distributions: { '2026-06-09': 10 },
  },
];
const reinvestingPlan = buildOneOffPlan({ id: 'reinvesting', reinvestsDistributions: true });
const distributingPlan = buildOneOffPlan({ id: 'distributing' });

function computeHoldings(plans, transaction) {
  return computeLedgerFigures({ plans, transactions: [transaction], securities }).holdings;
}

it("reinvests for a statement's extra units if any plan in the security reinvests", () => {
  const holdings = computeHoldings([reinvestingPlan, distributingPlan], buildStatement());

  expect(holdings).toMatchObject([{ reinvestedUnits: 0.3, distributedCents: 1000 }]);
});

it("distributes for a statement's extra units if only a plan in another security reinvests", () => {
  const plans = [{ ...reinvestingPlan, symbol: 'IQQH.DE' }, distributingPlan];

  expect(computeHoldings(plans, buildStatement())).toMatchObject([
    { reinvestedUnits: 0, distributedCents: 4000 },
  ]);
});

it('reinvests for switched units if a plan in the target reinvests', () => {
  const fundSwitch = buildFundSwitch({
    symbol: 'IQQH.DE',
    targetSymbol: 'VWCE.DE',
    amountCents: 40_000,
  });

  expect(computeHoldings([reinvestingPlan], fundSwitch)).toMatchObject([
    { reinvestedUnits: 0.5, distributedCents: 0 },
  ]);
});

it('withdraws reinvesting and other units in proportion', () => {
  const holdings = computeHoldings([reinvestingPlan, distributingPlan], buildWithdrawal());

  expect(holdings).toMatchObject([{ reinvestedUnits: 0.05, distributedCents: 500 }]);
});

it('sells units from distributions in proportion', () => {
  const withdrawal = buildWithdrawal({ date: '2026-06-09', amountCents: 5500 });

  expect(computeHoldings([reinvestingPlan], withdrawal)).toMatchObject([
    { units: 0.55, reinvestedUnits: 0.05 },
  ]);
});
