import { summarizeRange } from '@/domain/valuation/history-range';
import { computeValuation } from '@/domain/valuation/valuation';
import { computeValueHistory } from '@/domain/valuation/value-history';

import { buildOneOffPlan, buildPlan, buildValuationInput } from '../../support/builders';

const closes = { '2026-03-13': 40, '2026-03-16': 50, '2026-04-15': 80, '2026-05-15': 100 };

function computeHistory(plans, ...securities) {
  const input = buildValuationInput(plans, ...securities);
  return computeValueHistory(input, computeValuation(input));
}

it('runs from the first purchase to the newest close', () => {
  expect(computeHistory([buildPlan()], { closes })).toMatchObject([
    { date: '2026-03-16', valueCents: 10_000, paidInCents: 10_000 },
    { date: '2026-04-15', valueCents: 26_000, paidInCents: 20_000 },
    { date: '2026-05-15', valueCents: 42_500, paidInCents: 30_000 },
  ]);
});

it('is empty without a priced purchase', () => {
  expect(computeHistory([buildPlan()])).toEqual([]);
});

it('carries a close forward over a holiday of one exchange', () => {
  const plans = [buildOneOffPlan({ symbol: 'A' }), buildOneOffPlan({ symbol: 'B' })];

  const history = computeHistory(
    plans,
    { symbol: 'A', closes: { '2026-03-16': 50 } },
    { symbol: 'B', closes: { '2026-03-16': 10, '2026-03-17': 11 } },
  );

  expect(history[1]).toMatchObject({ date: '2026-03-17', valueCents: 21_000 });
});

it("values the last point at today's exchange rate", () => {
  const history = computeHistory([buildOneOffPlan()], {
    currency: 'USD',
    closes: { '2026-03-16': 250 },
    rates: { '2026-03-16': 0.8, '2026-06-10': 0.9 },
  });

  expect(history).toMatchObject([{ date: '2026-03-16', valueCents: 11_250 }]);
});

describe('a range', () => {
  it.each([
    ['6M', '2025-11-15'],
    ['1Y', '2025-05-15'],
    ['All', '2024-03-15'],
  ])('%s that ends on 15 May 2026 starts on %s', (range, expectedDate) => {
    const history = computeHistory([buildOneOffPlan({ startDate: '2024-03-15' })], {
      closes: { '2024-03-15': 20, ...closes },
    });

    expect(summarizeRange(history, range).points[0].date).toBe(expectedDate);
  });

  it('starts with the figures that held on its first day', () => {
    const { points } = summarizeRange(
      computeHistory([buildPlan()], { closes: { ...closes, '2026-06-10': 110 } }),
      '1M',
    );

    expect(points[0]).toMatchObject({
      date: '2026-05-10',
      valueCents: 26_000,
      paidInCents: 20_000,
    });
  });

  it('never counts a deposit as a gain', () => {
    const history = computeHistory([buildPlan()], {
      closes: { '2026-03-16': 50, '2026-04-15': 50, '2026-05-15': 50 },
    });

    expect(summarizeRange(history, '1M')).toMatchObject({
      paidInCents: 10_000,
      gainCents: 0,
    });
  });

  it('includes the first purchase when it reaches back further', () => {
    expect(summarizeRange(computeHistory([buildPlan()], { closes }), '1Y')).toMatchObject({
      isSinceStart: true,
      paidInCents: 30_000,
      gainCents: 12_500,
    });
  });
});
