import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';

import { computeValuation } from '@/domain/valuation/valuation';
import { computeValueHistory } from '@/domain/valuation/value-history';

import {
  assertProperty,
  gaplessValuationInputArbitrary,
  valuationInputArbitrary,
} from '../../support/arbitraries';
import { buildOneOffPlan } from '../../support/builders';

it('values a purchase at its amount on its price date', () => {
  assertProperty(gaplessValuationInputArbitrary, (input) => {
    const purchase = computeValuation(input).purchases.at(-1);
    fc.pre(purchase !== undefined && !purchase.isEstimated);
    const { symbol, amountCents, date, priceDate } = purchase;

    const { valueCents } = computeValuation({
      ...input,
      plans: [buildOneOffPlan({ symbol, amountCents, startDate: date })],
      today: priceDate,
    });

    expect(valueCents).toBe(amountCents);
  });
});

it.each(['valueCents', 'paidInCents', 'gainCents'])(
  'adds the %s of the grandchildren up to the total',
  (figure) => {
    assertProperty(valuationInputArbitrary, fc.nat(6), (input, splitIndex) => {
      const first = computeValuation({ ...input, plans: input.plans.slice(0, splitIndex) });
      const second = computeValuation({ ...input, plans: input.plans.slice(splitIndex) });

      expect(first[figure] + second[figure]).toBe(computeValuation(input)[figure]);
    });
  },
);

it('charts each day at the valuation of that day, within one cent per plan', () => {
  assertProperty(gaplessValuationInputArbitrary, fc.nat(), (input, index) => {
    const history = computeValueHistory(input, computeValuation(input));
    fc.pre(history.length > 0);
    const point = history[index % history.length];

    const { valueCents, paidInCents } = computeValuation({ ...input, today: point.date });

    expect(point.paidInCents).toBe(paidInCents);
    expect(Math.abs(point.valueCents - valueCents)).toBeLessThanOrEqual(input.plans.length);
  });
});

it('computes the same figures in every time zone', () => {
  const input = JSON.stringify(fc.sample(valuationInputArbitrary, { seed: 1, numRuns: 20 }));
  const computeInZone = (TZ) =>
    JSON.parse(
      execFileSync(process.execPath, ['--import=tsx', 'test/support/print-figures.ts'], {
        input,
        env: { ...process.env, TZ },
      }),
    );

  const { figures } = computeInZone('UTC');

  expect(computeInZone('America/Los_Angeles')).toEqual({ offsetMinutes: 480, figures });
  expect(computeInZone('Pacific/Auckland')).toEqual({ offsetMinutes: -780, figures });
});
