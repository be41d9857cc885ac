import { PriceSourceError } from '@/market-data/price-source';

import { buildMarketData } from './builders';

/** On 10 June 2026, buildPlan() has bought 2 + 1.25 + 1 units, worth €510. */
function buildTestMarket() {
  return buildMarketData(
    {
      symbol: 'VWCE.DE',
      closes: {
        '2019-07-25': 30,
        '2026-03-13': 40,
        '2026-03-16': 50,
        '2026-04-15': 80,
        '2026-05-15': 100,
        '2026-06-09': 120,
      },
    },
    { symbol: 'IQQH.DE', closes: { '2026-03-16': 10, '2026-06-09': 8 } },
    {
      symbol: 'SPY',
      currency: 'USD',
      closes: { '2026-03-16': 250, '2026-04-15': 200, '2026-05-15': 300, '2026-06-09': 300 },
      distributions: { '2026-04-15': 10 },
      rates: { '2026-03-16': 0.8, '2026-04-15': 0.8, '2026-05-15': 0.9, '2026-06-09': 0.9 },
    },
  );
}

/** Tests may change `market` and `symbolsByQuery`, and set `beforeResponse` to delay or reject every request. */
export function createTestPriceSource() {
  async function handleRequest(request, getResponse) {
    priceSource.requests.push(request);
    await priceSource.beforeResponse();
    const response = getResponse(priceSource.market);
    if (!response) throw new PriceSourceError('not_found', `no series for ${request}`);
    return JSON.parse(JSON.stringify(response));
  }

  const priceSource = {
    market: buildTestMarket(),
    symbolsByQuery: {},
    requests: [],
    beforeResponse: async () => {},
    lookupSecurities: (query) =>
      handleRequest(`lookup ${query}`, ({ priceHistories }) =>
        (priceSource.symbolsByQuery[query] ?? [query]).flatMap(
          (symbol) => priceHistories[symbol] ?? [],
        ),
      ),
    fetchPriceHistory: jest.fn((symbol) =>
      handleRequest(symbol, ({ priceHistories }) => priceHistories[symbol]),
    ),
    fetchFxHistory: (pair) => handleRequest(pair, ({ fxHistories }) => fxHistories[pair]?.points),
  };
  return priceSource;
}

export async function resolveRequest() {}

export async function rejectWithRateLimit() {
  throw new PriceSourceError('http_error', 'status=429', 429);
}

export async function rejectAsOffline() {
  throw new PriceSourceError('offline', 'Network request failed');
}

export function stallRequest() {
  return new Promise(() => {});
}
