import { getTicker } from '@/domain/security/identifiers';
import { parseSecurityQuery, type SecurityQuery } from '@/domain/security/security-query';
import { getEarlierDate, toIsoDate, type IsoDate } from '@/domain/util/iso-date';
import {
  getHistoryStartDate,
  type FxPoint,
  type PriceHistory,
} from '@/domain/valuation/market-data';
import {
  HTTP_TOO_MANY_REQUESTS,
  PriceSourceError,
  type PriceSource,
} from '@/market-data/price-source';

import { FAKE_LISTINGS, type FakeListing } from './fake-listings';
import { listDistributions, listFxPoints, listPricePoints, type FakeSymbol } from './fake-series';

export const FAKE_PROVIDER_MODES = ['normal', 'slow', 'offline', 'refusing'] as const;

export type FakeProviderMode = (typeof FAKE_PROVIDER_MODES)[number];

const SLOW_RESPONSE_DELAY_MS = 4000;
const MAX_RESULT_COUNT = 5;

/** Serves made-up prices. `getMode` is called for each request, so the mode can change at run time. */
export function createFakePriceSource(getMode: () => FakeProviderMode): PriceSource {
  return {
    async lookupSecurities(queryText): Promise<PriceHistory[]> {
      await simulateRequest(getMode());
      const query = parseSecurityQuery(queryText);
      const today = toIsoDate(new Date());
      return FAKE_LISTINGS.filter((listing) => matchesQuery(listing, query))
        .slice(0, MAX_RESULT_COUNT)
        .map((listing) => buildPriceHistory(listing, getHistoryStartDate(today), today));
    },

    async fetchPriceHistory(symbol, from, to): Promise<PriceHistory> {
      await simulateRequest(getMode());
      const listing = FAKE_LISTINGS.find((candidate) => candidate.symbol === symbol);
      if (!listing) throw new PriceSourceError('not_found', `Unknown symbol ${symbol}`);
      return buildPriceHistory(listing, from, to);
    },

    async fetchFxHistory(pair, from, to): Promise<FxPoint[]> {
      await simulateRequest(getMode());
      const points = listFxPoints(pair);
      if (points.length === 0) throw new PriceSourceError('not_found', `Unknown pair ${pair}`);
      return selectPastPoints(points, from, to);
    },
  };
}

async function simulateRequest(mode: FakeProviderMode): Promise<void> {
  switch (mode) {
    case 'normal':
      return;
    case 'slow':
      return new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    case 'offline':
      throw new PriceSourceError('offline', 'Simulated network failure');
    case 'refusing':
      throw new PriceSourceError('http_error', 'Simulated rate limit', HTTP_TOO_MANY_REQUESTS);
  }
}

/** Like the real provider, the fake finds no WKN. */
function matchesQuery({ symbol, isin, name }: FakeListing, { text }: SecurityQuery): boolean {
  if ([isin, symbol, getTicker(symbol)].includes(text)) return true;
  const nameWords = name.toUpperCase().split(/[ -]/);
  return text
    .toUpperCase()
    .split(/[ -]/)
    .every((word) => nameWords.includes(word));
}

function buildPriceHistory(listing: FakeListing, from: IsoDate, to: IsoDate): PriceHistory {
  const {
    symbol,
    name,
    currency,
    exchange,
    annualYield,
    seriesSymbol = symbol,
    lastDate = to,
  } = listing;
  const points = selectPastPoints(
    listPricePoints(seriesSymbol as FakeSymbol),
    from,
    getEarlierDate(to, lastDate),
  );
  return {
    security: { symbol, name, currency, exchange, instrument: 'fund' },
    splits: [],
    lastRepairDate: null,
    points,
    distributions: listDistributions(points, annualYield),
  };
}

function selectPastPoints<Point extends { date: IsoDate }>(
  points: Point[],
  from: IsoDate,
  to: IsoDate,
): Point[] {
  const today = toIsoDate(new Date());
  const selectedPoints = points.filter(({ date }) => date >= from && date <= to && date < today);
  if (selectedPoints.length === 0) {
    throw new PriceSourceError('no_history', `No points in ${from}..${to}`);
  }
  return selectedPoints;
}
