import { createYahooPriceSource } from '@/market-data/yahoo/yahoo-price-source';

import { runLiveChecks } from '../../dev/live-check/live-checks';
import { setToday } from '../support/test-device';
import {
  buildChartResponse,
  buildDailyCloses,
  buildRateLimitResponse,
  buildSearchResponse,
  createYahooFetch,
} from '../support/yahoo-responses';

async function listLines(responses = {}, today = '2026-03-04') {
  setToday(today);
  const fetchUrl = createYahooFetch({
    search: buildSearchResponse('VWCE.DE'),
    'VWCE.DE': buildChartResponse(),
    'ISF.L': buildChartResponse({ closes: buildDailyCloses(950, 960), meta: { currency: 'GBp' } }),
    VTI: buildChartResponse({ meta: { currency: 'USD' } }),
    'USDEUR=X': buildChartResponse({ closes: buildDailyCloses(0.9, 0.91) }),
    ...responses,
  });
  const results = await runLiveChecks(createYahooPriceSource(fetchUrl), today);
  return results.map(({ line }) => line);
}

it('prints one line for each check', async () => {
  expect(await listLines()).toEqual([
    'ok   ISIN IE00BK5BQT80: VWCE.DE',
    'ok   ticker VWCE: VWCE.DE',
    'ok   EUR listing VWCE.DE: 2 closes, EUR 101 on 2026-03-03',
    'ok   pence listing ISF.L: 2 closes, GBP 9.6 on 2026-03-03',
    'ok   USD listing VTI: 2 closes, USD 101 on 2026-03-03',
    'ok   exchange rate USDEUR: 2 rates, 0.91 on 2026-03-03',
  ]);
});

it('names the status of a refused request', async () => {
  const lines = await listLines({ VTI: buildRateLimitResponse() });

  expect(lines[4]).toMatch(/^FAIL USD listing VTI: http_error: GET .* returned status 429$/);
});

it('fails a listing whose pence are labelled as pounds', async () => {
  const response = buildChartResponse({
    closes: buildDailyCloses(950, 960),
    meta: { currency: 'GBP' },
  });

  expect(await listLines({ 'ISF.L': response })).toContain(
    'FAIL pence listing ISF.L: Error: value=960, expected 1..100',
  );
});

it('fails a listing whose latest close is outdated', async () => {
  expect(await listLines({}, '2026-04-01')).toContain(
    'FAIL EUR listing VWCE.DE: Error: latest date=2026-03-03 is outdated on 2026-04-01',
  );
});
