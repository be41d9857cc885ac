import * as z from 'zod';

import { addCalendarDays, type IsoDate } from '@/domain/util/iso-date';

import { isKnownQuoteUnit } from './quote-units';
import type { YahooRequest } from './request';

const optionalNumberSchema = z.number().optional().catch(undefined);
const optionalTextSchema = z.string().optional().catch(undefined);

/** The elements are checked where they are read: zod is too slow for 2,500 of them without a JIT. */
const columnSchema = z.custom<unknown[]>(Array.isArray).nullish();

const metaSchema = z.object({
  currency: z.string().refine(isKnownQuoteUnit).nullish(),
  dataGranularity: z.literal('1d'),
  gmtoffset: z.number(),
  instrumentType: optionalTextSchema,
  regularMarketPrice: optionalNumberSchema,
  regularMarketTime: optionalNumberSchema,
  currentTradingPeriod: z
    .object({ regular: z.object({ start: z.number(), end: z.number() }) })
    .optional()
    .catch(undefined),
  longName: optionalTextSchema,
  shortName: optionalTextSchema,
  fullExchangeName: optionalTextSchema,
  exchangeName: optionalTextSchema,
});

const dividendSchema = z.object({
  date: z.number(),
  amount: z.number().positive(),
  currency: optionalTextSchema,
});

const splitSchema = z.object({
  date: z.number(),
  numerator: z.number().positive(),
  denominator: z.number().positive(),
});

/** Events are keyed by timestamp. A malformed one is skipped. */
function createEventListSchema<Event>(
  eventSchema: z.ZodType<Event>,
): z.ZodType<Event[] | undefined> {
  return z
    .record(z.string(), eventSchema.nullable().catch(null))
    .transform((events) => Object.values(events).filter((event) => event !== null))
    .optional()
    .catch(undefined);
}

const chartSchema = z.object({
  meta: metaSchema,
  timestamp: columnSchema,
  indicators: z.object({ quote: z.array(z.object({ close: columnSchema })) }).optional(),
  events: z
    .object({
      dividends: createEventListSchema(dividendSchema),
      splits: createEventListSchema(splitSchema),
    })
    .optional()
    .catch(undefined),
});

const chartResponseSchema = z
  .object({ chart: z.object({ result: z.tuple([chartSchema]) }) })
  .transform((body) => body.chart.result[0]);

export type YahooChart = z.infer<typeof chartSchema>;
export type YahooChartMeta = YahooChart['meta'];

export function buildChartRequest(
  symbol: string,
  from: IsoDate,
  to: IsoDate,
): YahooRequest<YahooChart> {
  // `from` can derive from a plan's start date, so only its year leaves the device.
  const period1 = toUnixSeconds(`${from.slice(0, 4)}-01-01`);
  const period2 = toUnixSeconds(addCalendarDays(to, 1));
  // `range=10y` is a moving window, and `range=max` returns monthly bars.
  const query = `interval=1d&period1=${period1}&period2=${period2}&events=div,splits`;
  return {
    path: `/v8/finance/chart/${encodeURIComponent(symbol)}?${query}`,
    bodySchema: chartResponseSchema,
    errorCodesByStatus: { 400: 'no_history', 404: 'not_found' },
  };
}

function toUnixSeconds(date: IsoDate): number {
  return Date.parse(date) / 1000;
}
