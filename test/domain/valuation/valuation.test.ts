import { computeValuation } from '@/domain/valuation/valuation';

import {
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildValuationInput,
  buildWithdrawal,
} from '../../support/builders';

const gift = buildOneOffPlan({ startDate: '2026-03-16' });

function valuePlans(plans, ...securities) {
  return computeValuation(buildValuationInput(plans, ...securities));
}

function listEntries(plans, ...securities) {
  return valuePlans(plans, ...securities).positions[0].entries;
}

it('totals value, paid in and gain', () => {
  const valuation = valuePlans([buildPlan()], {
    closes: { '2026-03-16': 50, '2026-04-15': 80, '2026-05-15': 100, '2026-06-09': 120 },
  });

  expect(valuation).toMatchObject({ valueCents: 51_000, paidInCents: 30_000, gainCents: 21_000 });
});

it('rounds units to six decimals', () => {
  expect(valuePlans([gift], { closes: { '2026-03-16': 30 } }).holdings[0].units).toBe(3.333333);
});

it('merges the plans of one security into one holding', () => {
  const { holdings } = valuePlans([gift, { ...gift, id: 'second' }], {
    closes: { '2026-03-16': 50 },
  });

  expect(holdings).toMatchObject([{ symbol: 'VWCE.DE', units: 4, valueCents: 20_000 }]);
});

it('lists the holdings in descending order of value', () => {
  const closes = { '2026-03-16': 50 };
  const plans = [
    { ...gift, symbol: 'A', amountCents: 2000 },
    { ...gift, symbol: 'B', amountCents: 3000 },
    { ...gift, symbol: 'C', amountCents: 1000 },
  ];

  const { holdings } = valuePlans(plans, ...plans.map(({ symbol }) => ({ symbol, closes })));

  expect(holdings.map(({ symbol }) => symbol)).toEqual(['B', 'A', 'C']);
});

it('keeps a holding that only one of two grandchildren has sold', () => {
  const transactions = [buildWithdrawal({ closesPosition: true })];

  const { holdings } = computeValuation({
    ...buildValuationInput([], { closes: { '2026-03-16': 50 } }),
    grandchildren: [
      buildGrandchild('Emma', [gift], { transactions }),
      buildGrandchild('Noah', [gift]),
    ],
  });

  expect(holdings).toMatchObject([{ units: 2, valueCents: 10_000 }]);
});

it('ignores closes after today', () => {
  expect(valuePlans([gift], { closes: { '2026-03-16': 50, '2026-06-11': 99 } }).valueCents).toBe(
    10_000,
  );
});

it('keeps a purchase without a later close pending', () => {
  expect(valuePlans([gift], { closes: { '2026-03-13': 50 } })).toMatchObject({
    paidInCents: 0,
    pendingCount: 1,
    unpricedAmounts: [],
  });
});

it('executes a purchase ten days before the first close at that close', () => {
  expect(listEntries([gift], { closes: { '2026-03-26': 50 } })).toMatchObject([
    { date: '2026-03-26' },
  ]);
});

describe('a security in another currency', () => {
  const security = {
    currency: 'USD',
    closes: { '2026-03-16': 250 },
    rates: { '2026-03-13': 0.8, '2026-03-17': 0.5, '2026-06-10': 0.9 },
  };

  it('is bought at the latest rate on or before the price date', () => {
    expect(listEntries([gift], security)).toMatchObject([{ units: 0.5 }]);
  });

  it('is valued at the current rate', () => {
    expect(valuePlans([gift], security).valueCents).toBe(11_250);
  });
});

it.each([
  ['the security has no cache', []],
  ['the currency pair has no cache', [{ currency: 'USD', closes: { '2026-03-16': 50 } }]],
  [
    'the rates begin after the price date',
    [{ currency: 'USD', closes: { '2026-03-16': 50 }, rates: { '2026-03-17': 0.9 } }],
  ],
  ['the first close is eleven days later', [{ closes: { '2026-03-27': 50 } }]],
])('leaves a purchase out of all totals when %s', (_name, securities) => {
  expect(valuePlans([gift], ...securities)).toMatchObject({
    valueCents: 0,
    paidInCents: 0,
    gainCents: 0,
    unpricedAmounts: [{ symbol: 'VWCE.DE', amountCents: 10_000 }],
  });
});

describe('a gap in the series', () => {
  it('interpolates the close of a purchase inside it', () => {
    const { holdings } = valuePlans([gift], { closes: { '2026-03-06': 40, '2026-04-15': 80 } });

    expect(holdings).toMatchObject([{ units: 2, estimatedCents: 10_000 }]);
  });

  it('interpolates the exchange rate of a purchase inside it', () => {
    const rates = { '2026-03-06': 0.5, '2026-04-15': 1.5 };

    const { holdings } = valuePlans([gift], {
      currency: 'USD',
      closes: { '2026-03-16': 50 },
      rates,
    });

    expect(holdings).toMatchObject([{ units: 2.666667, estimatedCents: 10_000 }]);
  });

  it.each([
    ['lasts ten days', { '2026-03-13': 40, '2026-03-23': 80 }],
    ['ends within four days', { '2026-01-02': 40, '2026-03-20': 80 }],
  ])('uses the next close when it %s', (_name, closes) => {
    expect(valuePlans([gift], { closes }).holdings).toMatchObject([
      { units: 1.25, estimatedCents: 0 },
    ]);
  });
});

it.each([
  ['2026-06-02', 10_000],
  ['2026-06-03', 0],
])('reports a pending purchase of %s as %i overdue cents', (startDate, overdueCents) => {
  const { priceAges } = valuePlans([gift, buildOneOffPlan({ startDate })], {
    closes: { '2026-03-16': 50 },
  });

  expect(priceAges).toMatchObject([{ overdueCents }]);
});
