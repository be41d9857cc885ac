import * as z from 'zod';

import {
  INSTRUMENTS,
  type CachedPriceHistory,
  type FxPoint,
  type MarketData,
} from '@/domain/valuation/market-data';
import { PRICE_SOURCE_ERROR_CODES } from '@/market-data/price-source';

import type { RecordFormat } from '../records';

/** Checks the first and last entry only: zod over every point takes 20 ms a series without a JIT. */
function createPointsSchema<Point>(pointSchema: z.ZodType<Point>): z.ZodType<Point[]> {
  return z.custom<Point[]>(
    (points) =>
      Array.isArray(points) &&
      [points[0], points.at(-1)].every((point) => pointSchema.safeParse(point).success),
  );
}

const date = z.iso.date();
const optionalDate = date.nullable().default(null);

const priceHistorySchema: z.ZodType<CachedPriceHistory> = z.object({
  security: z.object({
    symbol: z.string(),
    name: z.string(),
    currency: z.string().length(3),
    exchange: z.string(),
    instrument: z.enum(INSTRUMENTS).default('fund'),
  }),
  points: createPointsSchema(z.object({ date, close: z.number().positive() })),
  distributions: z.union([
    z.tuple([]),
    createPointsSchema(z.object({ date, amountPerUnit: z.number() })),
  ]),
  splits: z.array(z.object({ date, ratio: z.number().positive() })).default([]),
  lastRepairDate: optionalDate,
  staleSince: optionalDate,
});

const fxPointsSchema: z.ZodType<FxPoint[]> = createPointsSchema(
  z.object({ date, rate: z.number().positive() }),
);

const requestFields = {
  /** The symbol or the currency pair. */
  name: z.string(),
  /** The last request that was sent, whether or not it succeeded. */
  lastRequest: z.object({ sentOn: date, from: date }).nullable(),
  errorCode: z.enum(PRICE_SOURCE_ERROR_CODES).nullable(),
};

const seriesSchema = z.discriminatedUnion('kind', [
  z.object({ ...requestFields, kind: z.literal('price'), data: priceHistorySchema.nullable() }),
  z.object({
    ...requestFields,
    kind: z.literal('fx'),
    data: z.object({ points: fxPointsSchema, staleSince: optionalDate }).nullable(),
  }),
]);

/** One cached price or exchange rate history. `data` is null until a request has succeeded. */
export type Series = z.infer<typeof seriesSchema>;

export const SERIES_FORMAT: RecordFormat<Series> = {
  version: 1,
  parseData: (data) => seriesSchema.safeParse(data).data,
};

export type SeriesId = Pick<Series, 'kind' | 'name'>;

/** By getSeriesKey. */
export type SeriesCache = Record<string, Series>;

export const SERIES_KEY_PREFIX = 'series:';

export function getSeriesKey({ kind, name }: SeriesId): string {
  return `${SERIES_KEY_PREFIX}${kind}:${name}`;
}

export function buildMarketData(cache: SeriesCache): MarketData {
  const marketData: MarketData = { priceHistories: {}, fxHistories: {} };
  for (const series of Object.values(cache)) {
    if (series.kind === 'price' && series.data)
      marketData.priceHistories[series.name] = series.data;
    if (series.kind === 'fx' && series.data) marketData.fxHistories[series.name] = series.data;
  }
  return marketData;
}
