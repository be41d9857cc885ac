import { normalizeSecurityQuery } from '@/domain/security/identifiers';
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

/** Serves made-up prices. `getMode` is called for each request, so the mode can change at run time. */
export function createFakePriceSource(getMode: () => FakeProviderMode): PriceSource {
  return {
    async lookupSecurities(isinOrTicker): Promise<PriceHistory[]> {
      await simulateRequest(getMode());
      const query = normalizeSecurityQuery(isinOrTicker);
      const today = toIsoDate(new Date());
      return FAKE_LISTINGS.filter((listing) => matchesQuery(listing, query)).map((listing) =>
        buildPriceHistory(listing, getHistoryStartDate(today), today),
      );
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

function matchesQuery({ symbol, isin }: FakeListing, query: string): boolean {
  return isin === query || symbol === query || symbol.startsWith(`${query}.`);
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
