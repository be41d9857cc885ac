import { computeValuation } from '@/domain/valuation/valuation';

import { buildOneOffPlan, buildPlan, buildValuationInput } from '../../support/builders';

const security = {
  closes: { '2026-03-16': 50, '2026-04-15': 40, '2026-05-15': 42, '2026-06-09': 100 },
  distributions: { '2026-04-15': 2, '2026-05-15': 4 },
};

function valuePlan(plan, securityFields) {
  return computeValuation(buildValuationInput([plan], { ...security, ...securityFields }));
}

describe('without reinvestment', () => {
  it('sums the distributions outside value and gain', () => {
    expect(valuePlan(buildOneOffPlan()).holdings).toMatchObject([
      { distributedCents: 1200, valueCents: 20_000, gainCents: 10_000 },
    ]);
  });

  it('pays nothing on units bought on the ex-date', () => {
    expect(
      valuePlan(buildOneOffPlan({ startDate: '2026-05-15' })).holdings[0].distributedCents,
    ).toBe(0);
  });

  it('keeps paying after the plan has ended', () => {
    expect(valuePlan(buildPlan({ endDate: '2026-03-31' })).holdings[0].distributedCents).toBe(1200);
  });

  it('converts each distribution at the rate of its ex-date', () => {
    const rates = { '2026-03-16': 1, '2026-04-15': 0.5, '2026-05-15': 0.75, '2026-06-09': 2 };

    expect(
      valuePlan(buildOneOffPlan(), { currency: 'USD', rates }).holdings[0].distributedCents,
    ).toBe(800);
  });

  it('ignores an ex-date after today', () => {
    expect(
      valuePlan(buildOneOffPlan(), { distributions: { '2026-06-11': 2 } }).holdings[0]
        .distributedCents,
    ).toBe(0);
  });
});

describe('with reinvestment', () => {
  const plan = buildOneOffPlan({ reinvestsDistributions: true });

  it('buys units at the close of each ex-date, which earn later distributions', () => {
    expect(valuePlan(plan).holdings).toMatchObject([
      { units: 2.3, valueCents: 23_000, distributedCents: 0 },
    ]);
  });

  it('buys units in the currency of the security, without a conversion', () => {
    const { holdings } = valuePlan(plan, { currency: 'USD', rates: { '2026-03-16': 0.5 } });

    // $200 / $50 = 4 units, plus 4 × $2 / $40, plus 4.2 × $4 / $42.
    expect(holdings).toMatchObject([{ units: 4.6 }]);
  });

  it('does not count the distributions as paid in', () => {
    expect(valuePlan(plan).paidInCents).toBe(10_000);
  });
});
