import * as z from 'zod';

import { ISIN_PATTERN, SYMBOL_PATTERN } from '../security/identifiers';
import { isoDateSchema } from '../util/iso-date';
import { MAX_AMOUNT_CENTS, MAX_NOTE_LENGTH, MIN_AMOUNT_CENTS } from '../util/limits';
import { createTextSchema } from '../util/text';

export const PLAN_KINDS = ['monthly', 'oneoff'] as const;
export const INTERVALS_IN_MONTHS = [1, 2, 3, 6, 12] as const;
export const MAX_DAY_OF_MONTH = 28;

export const amountCentsSchema = z.int().min(MIN_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

const amountChangeSchema = z.object({
  effectiveDate: isoDateSchema,
  /** Zero pauses the plan. */
  amountCents: z.union([amountCentsSchema, z.literal(0)]),
});

export type AmountChange = z.infer<typeof amountChangeSchema>;

function isStrictlyAscending(changes: AmountChange[]): boolean {
  return changes.every(
    (change, index) => change.effectiveDate > (changes[index - 1]?.effectiveDate ?? ''),
  );
}

export const planSchema = z
  .object({
    id: z.string().min(1),
    symbol: z.string().regex(SYMBOL_PATTERN),
    isin: z.string().regex(ISIN_PATTERN).nullable(),
    /** 'monthly' is every recurring plan, whatever its interval. */
    kind: z.enum(PLAN_KINDS),
    /** The amount before the first entry of amountChanges. */
    amountCents: amountCentsSchema,
    dayOfMonth: z.int().min(1).max(MAX_DAY_OF_MONTH).nullable(),
    startDate: isoDateSchema,
    endDate: isoDateSchema.nullable(),
    intervalMonths: z.literal(INTERVALS_IN_MONTHS),
    amountChanges: z
      .array(amountChangeSchema)
      .refine(isStrictlyAscending, 'amountChanges must ascend by effectiveDate'),
    note: noteSchema.nullable(),
    reinvestsDistributions: z.boolean(),
  })
  .refine(
    (plan) => plan.endDate === null || plan.endDate >= plan.startDate,
    'endDate must not be before startDate',
  )
  .refine(
    (plan) => (plan.kind === 'oneoff') === (plan.dayOfMonth === null),
    'dayOfMonth must be null exactly when kind is oneoff',
  )
  .refine(
    (plan) =>
      plan.kind === 'monthly' ||
      (plan.endDate === null && plan.intervalMonths === 1 && plan.amountChanges.length === 0),
    'kind oneoff must have no endDate, intervalMonths or amountChanges',
  );

export type Plan = z.infer<typeof planSchema>;

/** Lists every field except the id. The order is part of the share format and must not change. */
export function listPlanTerms(plan: Plan): unknown[] {
  return [
    plan.symbol,
    plan.isin,
    plan.kind,
    plan.amountCents,
    plan.dayOfMonth,
    plan.startDate,
    plan.endDate,
    plan.intervalMonths,
    plan.amountChanges.map((change) => [change.effectiveDate, change.amountCents]),
    plan.note,
    plan.reinvestsDistributions,
  ];
}

export function hasSameTerms(left: Plan, right: Plan): boolean {
  return JSON.stringify(listPlanTerms(left)) === JSON.stringify(listPlanTerms(right));
}
