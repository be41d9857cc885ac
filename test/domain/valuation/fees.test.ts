import { buildOneOffPlan, buildPlan } from '../../support/builders';
import { computeLedgerFigures } from '../../support/ledger-figures';

const closes = { '2026-03-16': 10, '2026-04-15': 10, '2026-05-15': 10 };
const flatFee = { kind: 'flat', amountCents: 150 };

function valuePlan(plan) {
  return computeLedgerFigures({ plans: [plan], securities: [{ closes }] });
}

it('buys units with the amount less a flat fee', () => {
  const plan = buildOneOffPlan({ amountCents: 2500, fee: flatFee });

  expect(valuePlan(plan).unitsBySymbol).toEqual({ 'VWCE.DE': 2.35 });
});

it('counts a fee as paid in, and so as a loss', () => {
  const plan = buildOneOffPlan({ amountCents: 2500, fee: flatFee });

  expect(valuePlan(plan)).toMatchObject({ paidInCents: 2500, gainCents: -150 });
});

it('rounds a percentage fee to the cent', () => {
  const plan = buildOneOffPlan({
    amountCents: 2500,
    fee: { kind: 'percentage', basisPoints: 150 },
  });

  expect(valuePlan(plan).unitsBySymbol).toEqual({ 'VWCE.DE': 2.462 });
});

it('charges no fee from the month in which a change removes it', () => {
  const plan = buildPlan({ fee: flatFee, changes: [{ effectiveMonth: '2026-05', fee: null }] });

  expect(valuePlan(plan)).toMatchObject({ paidInCents: 30_000, gainCents: -300 });
});
