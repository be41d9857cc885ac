import { createYahooPriceSource } from '@/market-data/yahoo/yahoo-price-source';

type ChartOptions = {
  /** By the bar's UTC instant, such as '2026-03-02T08:00Z'. */
  closes?: Record<string, unknown>;
  /** An amount or { amount, currency }, by the UTC instant of the ex-date's open. */
  dividends?: Record<string, unknown>;
  /** New units per old unit, by the UTC instant of the split. */
  splits?: Record<string, number>;
  meta?: Record<string, unknown>;
  /** Further columns of `indicators.quote`. */
  columns?: Record<string, unknown>;
};

export function toUnixSeconds(instant: string) {
  return Date.parse(instant) / 1000;
}

/** Assigns `closes` to consecutive days from Monday, 2 March 2026. */
export function buildDailyCloses(...closes: unknown[]) {
  return Object.fromEntries(
    closes.map((close, index) => [new Date(Date.UTC(2026, 2, 2 + index, 8)).toISOString(), close]),
  );
}

export function buildJsonResponse(body: unknown, status = 200) {
  return new Response(JSON.stringify(body), { status });
}

export function buildChartResponse({
  closes = buildDailyCloses(100, 101),
  dividends,
  splits,
  meta,
  columns,
}: ChartOptions = {}) {
  const chart = {
    meta: {
      symbol: 'VWCE.DE',
      currency: 'EUR',
      longName: 'Vanguard FTSE All-World UCITS ETF',
      shortName: 'Vanguard FTSE All-World',
      exchangeName: 'GER',
      fullExchangeName: 'XETRA',
      gmtoffset: 3600,
      dataGranularity: '1d',
      ...meta,
    },
    timestamp: Object.keys(closes).length > 0 ? Object.keys(closes).map(toUnixSeconds) : undefined,
    events: (dividends || splits) && {
      dividends: buildEvents(dividends, (amount) => (amount?.currency ? amount : { amount })),
      splits: buildEvents(splits, (numerator) => ({ numerator, denominator: 1 })),
    },
    indicators: { quote: [{ close: Object.values(closes), ...columns }] },
  };
  return buildJsonResponse({ chart: { result: [chart], error: null } });
}

function buildEvents(valuesByInstant = {}, buildFields) {
  return Object.fromEntries(
    Object.entries(valuesByInstant).map(([instant, value]) => {
      const date = toUnixSeconds(instant);
      return [date, { ...buildFields(value), date }];
    }),
  );
}

export function buildChartErrorResponse(status: number) {
  return buildJsonResponse({ chart: { result: null, error: { code: 'Error' } } }, status);
}

export function buildRateLimitResponse() {
  return new Response('Too Many Requests', { status: 429 });
}

/** A string stands for an ETF with that symbol. */
export function buildSearchResponse(...quotes: (string | object)[]) {
  return buildJsonResponse({
    quotes: quotes.map((quote) =>
      typeof quote === 'string' ? { symbol: quote, quoteType: 'ETF' } : quote,
    ),
  });
}

/** `responses` is keyed by 'search' or a symbol. An Error is thrown; other symbols get a 404. */
export function createYahooFetch(responses: Record<string, Response | Error>) {
  return jest.fn(async (...[url]: Parameters<typeof fetch>) => {
    const key = decodeURIComponent(new URL(String(url)).pathname.split('/').at(-1)!);
    const response = responses[key] ?? buildChartErrorResponse(404);
    if (response instanceof Error) throw response;
    return response.clone();
  });
}

/** Requests VWCE.DE for 2026 from an adapter that receives `response`. */
export function fetchHistoryFromResponse(response: Response | Error) {
  const priceSource = createYahooPriceSource(createYahooFetch({ 'VWCE.DE': response }));
  return priceSource.fetchPriceHistory('VWCE.DE', '2026-01-01', '2026-12-31');
}

export function fetchHistoryFromChart(options: ChartOptions) {
  return fetchHistoryFromResponse(buildChartResponse(options));
}

export async function fetchClosesFromChart(options: ChartOptions) {
  const { points } = await fetchHistoryFromChart(options);
  return points.map(({ close }) => close);
}
