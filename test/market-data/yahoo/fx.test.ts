import { createYahooPriceSource } from '@/market-data/yahoo/yahoo-price-source';

import {
  buildChartResponse,
  buildDailyCloses,
  createYahooFetch,
} from '../../support/yahoo-responses';

function fetchDollarRates(...rates: number[]) {
  const response = buildChartResponse({
    closes: buildDailyCloses(...rates),
    meta: { symbol: 'EUR=X' },
  });
  const priceSource = createYahooPriceSource(createYahooFetch({ 'USDEUR=X': response }));
  return priceSource.fetchFxHistory('USDEUR', '2026-01-01', '2026-12-31');
}

it('reads USDEUR from USDEUR=X although the response names EUR=X', async () => {
  expect(await fetchDollarRates(0.91, 0.92)).toEqual([
    { date: '2026-03-02', rate: 0.91 },
    { date: '2026-03-03', rate: 0.92 },
  ]);
});

it.each([
  ['drops a one-day move above the factor 1.08', [0.877, 0.979, 0.877], [0.877, 0.877]],
  ['keeps a one-day move below the factor 1.08', [0.877, 0.94, 0.877], [0.877, 0.94, 0.877]],
])('%s', async (_, rates, expectedRates) => {
  const points = await fetchDollarRates(...rates);

  expect(points.map(({ rate }) => rate)).toEqual(expectedRates);
});
