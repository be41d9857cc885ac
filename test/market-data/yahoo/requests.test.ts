import { createYahooPriceSource } from '@/market-data/yahoo/yahoo-price-source';

import {
  buildChartErrorResponse,
  buildChartResponse,
  buildJsonResponse,
  buildRateLimitResponse,
  createYahooFetch,
  fetchHistoryFromResponse,
} from '../../support/yahoo-responses';

function requestHistory(fetchUrl: typeof fetch, symbol = 'VTI') {
  return createYahooPriceSource(fetchUrl).fetchPriceHistory(symbol, '2016-05-17', '2026-03-31');
}

describe('chart request', () => {
  it('asks for daily bars and dividends from 1 January, with the symbol encoded', async () => {
    const fetchUrl = createYahooFetch({ 'M&M.NS': buildChartResponse() });

    await requestHistory(fetchUrl, 'M&M.NS');

    expect(fetchUrl.mock.calls[0]?.[0]).toBe(
      'https://query1.finance.yahoo.com/v8/finance/chart/M%26M.NS?interval=1d&period1=1451606400&period2=1775001600&events=div,splits',
    );
  });

  it('sends the User-Agent of the app and no cookies', async () => {
    const fetchUrl = createYahooFetch({ VTI: buildChartResponse() });

    await requestHistory(fetchUrl);

    expect(fetchUrl.mock.calls[0]?.[1]).toMatchObject({
      credentials: 'omit',
      headers: { 'User-Agent': 'Mozilla/5.0 (compatible; Lindling/1.0)' },
    });
  });

  it('is not sent for a malformed symbol', async () => {
    const fetchUrl = createYahooFetch({});

    await expect(requestHistory(fetchUrl, '..')).rejects.toMatchObject({ code: 'not_found' });
    expect(fetchUrl).not.toHaveBeenCalled();
  });
});

describe('error codes', () => {
  it.each([
    ['a JSON 404', 'not_found', buildChartErrorResponse(404)],
    ['a JSON 400', 'no_history', buildChartErrorResponse(400)],
    ['a JSON 500', 'http_error', buildChartErrorResponse(500)],
    ['a plain-text 404', 'http_error', new Response('Not Found', { status: 404 })],
    ['an HTML 429', 'http_error', new Response('<html></html>', { status: 429 })],
    ['an HTML 404', 'invalid_response', new Response('<html></html>', { status: 404 })],
    ['an HTML outage page', 'invalid_response', new Response('<html></html>', { status: 503 })],
    ['an HTML consent page', 'invalid_response', new Response('<html></html>')],
    ['truncated JSON', 'invalid_response', new Response('{"chart":{"result":[')],
    ['an empty result', 'invalid_response', buildJsonResponse({ chart: { result: [] } })],
    ['a network failure', 'offline', new TypeError('Network request failed')],
  ])('maps %s to %s', async (_, code, response) => {
    await expect(fetchHistoryFromResponse(response)).rejects.toMatchObject({ code });
  });

  it('reports the status of a rate limit', async () => {
    const request = fetchHistoryFromResponse(buildRateLimitResponse());

    await expect(request).rejects.toMatchObject({ code: 'http_error', httpStatus: 429 });
  });
});

describe('timeout', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());

  it('aborts a request after ten seconds', async () => {
    const fetchUrl = createYahooFetch({}).mockReturnValue(new Promise(() => {}));
    requestHistory(fetchUrl).catch(() => {});
    const signal = fetchUrl.mock.calls[0]?.[1]?.signal;

    await jest.advanceTimersByTimeAsync(9999);
    expect(signal?.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(signal?.aborted).toBe(true);
  });

  it('rejects with timeout when the body stalls', async () => {
    const error = requestHistory(async () => new Response(new ReadableStream())).catch(
      (reason) => reason,
    );

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await error).toMatchObject({ code: 'timeout' });
  });

  it('leaves no timer after a response', async () => {
    await requestHistory(async () => buildChartResponse());

    expect(jest.getTimerCount()).toBe(0);
  });
});
