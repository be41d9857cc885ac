import * as z from 'zod';

import { listPlanTerms, type Plan } from '../plan/plan';
import { portfolioSchema, type Portfolio } from '../portfolio/portfolio';
import type { IsoDate } from '../util/iso-date';
import type { Result } from '../util/result';

const PAYLOAD_VERSION = 1;

export type PayloadError = 'unreadable' | 'newer_version';

const versionSchema = z.object({ v: z.int() });

// These schemas check only the nesting. portfolioSchema checks every value.
const field = z.unknown();
const planRowSchema = z.tuple([
  field,
  field,
  field,
  field,
  field,
  field,
  field,
  field,
  z.array(z.tuple([field, field])),
  field,
  field,
]);
const payloadSchema = z.object({
  v: z.literal(PAYLOAD_VERSION),
  i: field,
  r: field,
  d: z.string(),
  n: field,
  c: field,
  s: field,
  g: z.array(z.tuple([field, z.array(planRowSchema)])),
});

type PlanRow = z.infer<typeof planRowSchema>;
type SharePayload = Record<keyof z.infer<typeof payloadSchema>, unknown>;

/** The inverse of listPlanTerms. */
function readPlanRow(row: PlanRow, id: string): Record<keyof Plan, unknown> {
  const [symbol, isin, kind, amountCents, dayOfMonth, startDate, endDate, ...options] = row;
  const [intervalMonths, changeRows, note, reinvestsDistributions] = options;
  return {
    id,
    symbol,
    isin,
    kind,
    amountCents,
    dayOfMonth,
    startDate,
    endDate,
    intervalMonths,
    amountChanges: changeRows.map(([date, cents]) => ({ effectiveDate: date, amountCents: cents })),
    note,
    reinvestsDistributions,
  };
}

/** Leaves out every id but shareId: random ids do not compress and would triple the size. */
export function buildSharePayload(portfolio: Portfolio, sharedAt: IsoDate): SharePayload {
  return {
    v: PAYLOAD_VERSION,
    i: portfolio.shareId,
    r: portfolio.revision,
    d: sharedAt,
    n: portfolio.name,
    c: portfolio.currency,
    s: portfolio.securityNames,
    g: portfolio.grandchildren.map(({ name, plans }) => [name, plans.map(listPlanTerms)]),
  };
}

/** The ids of the result are positional. Importing it assigns the ids of the receiving device. */
export function parseSharePayload(json: unknown): Result<Portfolio, PayloadError> {
  const version = versionSchema.safeParse(json).data?.v ?? 0;
  if (version > PAYLOAD_VERSION) return { ok: false, error: 'newer_version' };
  const payload = payloadSchema.safeParse(json).data;
  if (!payload) return { ok: false, error: 'unreadable' };

  const portfolio = portfolioSchema.safeParse({
    id: payload.i,
    shareId: payload.i,
    name: payload.n,
    currency: payload.c,
    origin: 'imported',
    revision: payload.r,
    updatedAt: `${payload.d}T00:00:00.000Z`,
    lastShare: { date: payload.d, revision: payload.r },
    securityNames: payload.s,
    grandchildren: payload.g.map(([name, rows], grandchildIndex) => ({
      id: `${grandchildIndex}`,
      name,
      plans: rows.map((row, planIndex) => readPlanRow(row, `${grandchildIndex}-${planIndex}`)),
    })),
  }).data;
  return portfolio ? { ok: true, value: portfolio } : { ok: false, error: 'unreadable' };
}
