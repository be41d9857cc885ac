import { buildFundSwitch, buildOneOffPlan } from '../../support/builders';
import { computeLedgerFigures } from '../../support/ledger-figures';

const source = {
  closes: { '2026-03-10': 25, '2026-04-15': 75, '2026-05-15': 100, '2026-06-09': 200 },
};
const target = {
  symbol: 'IQQH.DE',
  closes: { '2026-05-15': 10, '2026-05-18': 17, '2026-06-09': 20 },
};

/** €100 buy 4 units of the source in March. By default, a switch moves €425 on 15 May. */
function valueSwitches(transactions, securities = [source, target]) {
  return computeLedgerFigures({ plans: [buildOneOffPlan()], transactions, securities });
}

it('closes the source and buys the target with its amount', () => {
  expect(valueSwitches([buildFundSwitch()]).unitsBySymbol).toEqual({ 'IQQH.DE': 42.5 });
});

it('changes neither paid in nor withdrawn', () => {
  expect(valueSwitches([buildFundSwitch()])).toMatchObject({
    paidInCents: 10_000,
    withdrawnCents: 0,
  });
});

it("counts its amount as paid in for the target's holding", () => {
  expect(valueSwitches([buildFundSwitch()]).holdings).toMatchObject([{ paidInCents: 42_500 }]);
});

it('counts its amount as withdrawn for the holding of a source that is bought again', () => {
  const { holdings } = computeLedgerFigures({
    plans: [buildOneOffPlan(), buildOneOffPlan({ id: 'later', startDate: '2026-06-09' })],
    transactions: [buildFundSwitch()],
    securities: [source, target],
  });

  expect(holdings.find(({ symbol }) => symbol === 'VWCE.DE')).toMatchObject({
    withdrawnCents: 42_500,
    gainCents: 32_500,
  });
});

it("executes at the target's next close", () => {
  expect(valueSwitches([buildFundSwitch({ date: '2026-05-16' })]).unitsBySymbol).toEqual({
    'IQQH.DE': 25,
  });
});

it("executes at the target's latest close until its own close exists", () => {
  expect(valueSwitches([buildFundSwitch({ date: '2026-06-10' })]).unitsBySymbol).toEqual({
    'IQQH.DE': 21.25,
  });
});

it('needs no prices of the source', () => {
  expect(valueSwitches([buildFundSwitch()], [target])).toMatchObject({
    valueCents: 85_000,
    paidInCents: 10_000,
    unpricedAmounts: [],
  });
});

it('is reported instead of executed while the target has no prices', () => {
  expect(valueSwitches([buildFundSwitch()], [source])).toMatchObject({
    unitsBySymbol: { 'VWCE.DE': 4 },
    unpricedAmounts: [{ symbol: 'IQQH.DE', amountCents: 42_500 }],
  });
});

describe('a chain through a security without prices', () => {
  const transactions = [
    buildFundSwitch({
      id: 'first',
      date: '2026-04-15',
      targetSymbol: 'DROPPED.DE',
      amountCents: 29_000,
    }),
    buildFundSwitch({ id: 'second', symbol: 'DROPPED.DE' }),
  ];

  it('ends in the last target without an unpriced amount', () => {
    expect(valueSwitches(transactions)).toMatchObject({
      holdings: [{ symbol: 'IQQH.DE', units: 42.5 }],
      unpricedAmounts: [],
    });
  });

  it('is charted at the switched amount in between', () => {
    expect(valueSwitches(transactions).valuesByDate).toMatchObject({
      '2026-04-15': 29_000,
      '2026-05-15': 42_500,
    });
  });
});
