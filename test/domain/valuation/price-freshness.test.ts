import { findValueDate, getPriceAge, getPricesAsOf } from '@/domain/valuation/price-freshness';
import { selectQuotes } from '@/domain/valuation/quotes';

import { buildMarketData } from '../../support/builders';

const TODAY = '2026-06-10';

function buildAge(priceDate, isStale = false) {
  return { priceDate, isStale };
}

it.each([
  ['the oldest latest close', [buildAge('2026-06-09'), buildAge('2026-04-01')], '2026-04-01'],
  [
    'no stale security beside a current one',
    [buildAge('2026-06-09'), buildAge('2026-04-01', true)],
    '2026-06-09',
  ],
  ['a stale security when all are stale', [buildAge('2026-04-01', true)], '2026-04-01'],
])('dates the prices by %s', (_name, ages, expectedDate) => {
  expect(getPricesAsOf(ages)).toBe(expectedDate);
});

it.each([
  ['2026-06-03', undefined],
  ['2026-06-02', '2026-06-02'],
])('labels a value from %s with the date %s', (priceDate, expectedDate) => {
  expect(findValueDate([buildAge(priceDate)], TODAY)).toBe(expectedDate);
});

it.each([
  ['2026-06-08', '2026-06-09'],
  ['2026-04-01', '2026-04-01'],
])('dates a close of 9 June with a rate of %s as %s', (rateDate, expectedDate) => {
  const marketData = buildMarketData({
    currency: 'USD',
    closes: { '2026-06-09': 50 },
    rates: { [rateDate]: 0.9 },
  });

  expect(getPriceAge(selectQuotes(marketData, 'VWCE.DE', 'EUR', TODAY), TODAY)).toEqual(
    buildAge(expectedDate),
  );
});
