import { createYahooPriceSource } from '@/market-data/yahoo/yahoo-price-source';

import {
  buildChartResponse,
  buildJsonResponse,
  buildRateLimitResponse,
  buildSearchResponse,
  createYahooFetch,
} from '../../support/yahoo-responses';

const ISIN = 'IE00BK5BQT80';

function buildCharts(...symbols: string[]) {
  return Object.fromEntries(symbols.map((symbol) => [symbol, buildChartResponse()]));
}

async function lookupSymbols(query: string, fetchUrl: typeof fetch) {
  const matches = await createYahooPriceSource(fetchUrl).lookupSecurities(query);
  return matches.map(({ security }) => security.symbol);
}

beforeEach(() =>
  jest.useFakeTimers({ now: new Date(2026, 5, 10), doNotFake: ['nextTick', 'queueMicrotask'] }),
);
afterEach(() => jest.useRealTimers());

it('searches for the normalized query', async () => {
  const fetchUrl = createYahooFetch({ search: buildSearchResponse() });

  await lookupSymbols(' ie00 bk5b qt80 ', fetchUrl);

  expect(fetchUrl.mock.calls.map(([url]) => url)).toEqual([
    'https://query1.finance.yahoo.com/v1/finance/search?q=IE00BK5BQT80&quotesCount=10&newsCount=0',
  ]);
});

it('searches for a name with its spaces', async () => {
  const fetchUrl = createYahooFetch({ search: buildSearchResponse() });

  await lookupSymbols(' Vanguard  S&P 500 ', fetchUrl);

  expect(fetchUrl.mock.calls.map(([url]) => url)).toEqual([
    'https://query1.finance.yahoo.com/v1/finance/search?q=Vanguard%20S%26P%20500&quotesCount=10&newsCount=0',
  ]);
});

it.each([
  ['an empty query', ' '],
  ['a query of more than 120 characters', 'Happy birthday, Mia! '.repeat(6)],
])('sends no request for %s', async (_, query) => {
  const fetchUrl = createYahooFetch({});

  expect(await lookupSymbols(query, fetchUrl)).toEqual([]);
  expect(fetchUrl).not.toHaveBeenCalled();
});

it('returns no match for an unknown ticker', async () => {
  expect(await lookupSymbols('NONE', createYahooFetch({ search: buildSearchResponse() }))).toEqual(
    [],
  );
});

it('keeps only funds and shares that have a symbol', async () => {
  const search = buildSearchResponse(
    { quoteType: 'ETF' },
    { symbol: 'A', quoteType: 'OPTION' },
    { symbol: 'B', quoteType: 'MUTUALFUND' },
    { symbol: 'C', quoteType: 'EQUITY' },
  );
  const fetchUrl = createYahooFetch({ search, ...buildCharts('A', 'B', 'C') });

  expect(await lookupSymbols('A', fetchUrl)).toEqual(['B', 'C']);
});

it('keeps only listings with history', async () => {
  const fetchUrl = createYahooFetch({
    search: buildSearchResponse('IE00BK5BQT80.SG', 'VWRA.L'),
    'IE00BK5BQT80.SG': buildChartResponse({ closes: {} }),
    'VWRA.L': buildChartResponse(),
  });

  expect(await lookupSymbols(ISIN, fetchUrl)).toEqual(['VWRA.L']);
});

it.each([
  ['takes the first five results', ISIN, ['A', 'B', 'C', 'D', 'E']],
  ['puts an exact symbol first although it is the sixth result', 'F', ['F', 'A', 'B', 'C', 'D']],
  ['finds an exact symbol that the search omits', 'G', ['G', 'A', 'B', 'C', 'D']],
])('%s', async (_, query, expectedSymbols) => {
  const fetchUrl = createYahooFetch({
    search: buildSearchResponse('A', 'B', 'C', 'D', 'E', 'F'),
    ...buildCharts('A', 'B', 'C', 'D', 'E', 'F', 'G'),
  });

  expect(await lookupSymbols(query, fetchUrl)).toEqual(expectedSymbols);
});

describe.each([
  ['a network failure', 'offline', new TypeError('Network request failed')],
  ['a rate limit', 'http_error', buildRateLimitResponse()],
  ['a consent page', 'invalid_response', new Response('<html></html>')],
])('with %s', (_, code, failure) => {
  it('rejects when the search fails', async () => {
    await expect(lookupSymbols(ISIN, createYahooFetch({ search: failure }))).rejects.toMatchObject({
      code,
    });
  });

  it('rejects when no other candidate matches', async () => {
    const fetchUrl = createYahooFetch({ search: buildSearchResponse('A', 'B'), B: failure });

    await expect(lookupSymbols(ISIN, fetchUrl)).rejects.toMatchObject({ code });
  });

  it('rejects when the exact symbol fails', async () => {
    const search = buildSearchResponse('QQQ', 'TQQQ');
    const fetchUrl = createYahooFetch({ search, QQQ: failure, ...buildCharts('TQQQ') });

    await expect(lookupSymbols('QQQ', fetchUrl)).rejects.toMatchObject({ code });
  });

  it('returns the remaining match when another candidate fails', async () => {
    const search = buildSearchResponse('QQQ', 'TQQQ');
    const fetchUrl = createYahooFetch({ search, TQQQ: failure, ...buildCharts('QQQ') });

    expect(await lookupSymbols('QQQ', fetchUrl)).toEqual(['QQQ']);
  });
});

it('reports a JSON 404 of the search route as http_error', async () => {
  const fetchUrl = createYahooFetch({ search: buildJsonResponse({ finance: null }, 404) });

  await expect(lookupSymbols(ISIN, fetchUrl)).rejects.toMatchObject({ code: 'http_error' });
});
