import * as z from 'zod';

import { MAX_EDIT_COUNT } from '../util/limits';

const PLAN_COLUMNS = [
  'symbol',
  'isin',
  'kind',
  'amountCents',
  'dayOfMonth',
  'startDate',
  'endDate',
  'intervalMonths',
  'amountChanges',
  'note',
  'reinvestsDistributions',
];

function createRowSchema(columns: string[]): z.ZodType<Record<string, unknown>> {
  return z
    .array(z.unknown())
    .length(columns.length)
    .transform((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
}

const planRowSchema = createRowSchema(PLAN_COLUMNS).pipe(
  z.looseObject({ amountChanges: z.array(createRowSchema(['effectiveDate', 'amountCents'])) }),
);

const payloadSchema = z.looseObject({
  r: z.int().max(MAX_EDIT_COUNT),
  g: z.array(z.tuple([z.unknown(), z.array(planRowSchema)])),
});

/** Names the fields of a version 1 share payload. Returns undefined if `json` is none. */
export function readVersion1Payload(json: unknown): Record<string, unknown> | undefined {
  const payload = payloadSchema.safeParse(json).data;
  if (!payload) return undefined;
  return {
    shareId: payload.i,
    revision: payload.r,
    sharedAt: payload.d,
    name: payload.n,
    currency: payload.c,
    securityNames: payload.s,
    grandchildren: payload.g.map(([name, plans], grandchildIndex) => ({
      id: `${grandchildIndex}`,
      name,
      plans: plans.map((plan, planIndex) => ({ ...plan, id: `${grandchildIndex}.${planIndex}` })),
    })),
  };
}
