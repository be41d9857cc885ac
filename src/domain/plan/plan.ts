import * as z from 'zod';

import { ISIN_PATTERN, symbolSchema } from '../security/identifiers';
import { listUnique } from '../util/collections';
import { isoDateSchema } from '../util/iso-date';
import { isoMonthSchema, type IsoMonth } from '../util/iso-month';
import { MAX_AMOUNT_CENTS, MAX_NOTE_LENGTH, MIN_AMOUNT_CENTS } from '../util/limits';
import { createTextSchema } from '../util/text';

export const INTERVALS_IN_MONTHS = [1, 2, 3, 6, 12] as const;
export const MAX_DAY_OF_MONTH = 28;
export const BASIS_POINTS_PER_UNIT = 10_000;

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

const feeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('percentage'),
    basisPoints: z.int().min(1).lt(BASIS_POINTS_PER_UNIT),
  }),
  z.object({ kind: z.literal('flat'), amountCents: z.int().min(1).lt(MAX_AMOUNT_CENTS) }),
]);

const purchaseTermsSchema = z.object({
  symbol: symbolSchema,
  isin: z.string().regex(ISIN_PATTERN).nullable(),
  /** What leaves the account, including the fee. */
  amountCents: z.int().min(MIN_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS),
  fee: feeSchema.nullable(),
});

const recurringTermsSchema = purchaseTermsSchema.extend({
  dayOfMonth: z.int().min(1).max(MAX_DAY_OF_MONTH),
  intervalMonths: z.literal(INTERVALS_IN_MONTHS),
});

/** Holds only the terms that it sets. */
const planChangeSchema = recurringTermsSchema.partial().extend({ effectiveMonth: isoMonthSchema });

/** Both months are included. A pause without `lastMonth` is open. */
const pauseSchema = z.object({ firstMonth: isoMonthSchema, lastMonth: isoMonthSchema.nullable() });

export type Fee = z.infer<typeof feeSchema>;
export type PurchaseTerms = z.infer<typeof purchaseTermsSchema>;
export type RecurringTerms = z.infer<typeof recurringTermsSchema>;
export type PlanChange = z.infer<typeof planChangeSchema>;
export type Pause = z.infer<typeof pauseSchema>;

function areChangesInOrder(changes: PlanChange[]): boolean {
  return changes.every(
    (change, index) => change.effectiveMonth > (changes[index - 1]?.effectiveMonth ?? ''),
  );
}

function arePausesInOrder(pauses: Pause[]): boolean {
  return pauses.every(({ firstMonth, lastMonth }, index) => {
    const nextPause = pauses[index + 1];
    if (lastMonth === null) return !nextPause;
    return lastMonth >= firstMonth && (!nextPause || nextPause.firstMonth > lastMonth);
  });
}

const commonFields = {
  id: z.string().min(1),
  startDate: isoDateSchema,
  note: noteSchema.nullable(),
  reinvestsDistributions: z.boolean(),
};

const oneOffPlanSchema = purchaseTermsSchema.extend({ ...commonFields, kind: z.literal('oneoff') });

/** Its own terms are the first ones. 'monthly' is every recurring plan, whatever its interval. */
const recurringPlanSchema = recurringTermsSchema
  .extend({
    ...commonFields,
    kind: z.literal('monthly'),
    endDate: isoDateSchema.nullable(),
    changes: z
      .array(planChangeSchema)
      .refine(areChangesInOrder, 'changes must ascend by effectiveMonth'),
    pauses: z.array(pauseSchema).refine(arePausesInOrder, 'pauses must ascend without overlap'),
  })
  .refine(
    (plan) => plan.endDate === null || plan.endDate >= plan.startDate,
    'endDate must not be before startDate',
  );

export type RecurringPlan = z.infer<typeof recurringPlanSchema>;
export type Plan = z.infer<typeof oneOffPlanSchema> | RecurringPlan;

export const planSchema = z
  .discriminatedUnion('kind', [oneOffPlanSchema, recurringPlanSchema])
  .refine((plan) => !hasExcessiveFee(plan), 'fee must be less than amountCents in every month');

export function getFeeCents({ amountCents, fee }: PurchaseTerms): number {
  if (fee === null) return 0;
  if (fee.kind === 'flat') return fee.amountCents;
  return Math.round((amountCents * fee.basisPoints) / BASIS_POINTS_PER_UNIT);
}

/** Returns the first terms, followed by the terms after each change. */
function listTerms(plan: Plan): PurchaseTerms[] {
  const termsList: PurchaseTerms[] = [plan];
  for (const change of plan.kind === 'monthly' ? plan.changes : [])
    termsList.push({ ...termsList.at(-1)!, ...change });
  return termsList;
}

export function hasExcessiveFee(plan: Plan): boolean {
  return listTerms(plan).some((terms) => getFeeCents(terms) >= terms.amountCents);
}

export function getTermsInMonth(plan: RecurringPlan, month: IsoMonth): RecurringTerms {
  const changes = plan.changes.filter((change) => change.effectiveMonth <= month);
  return Object.assign({}, plan, ...changes);
}

export function findPauseInMonth(plan: RecurringPlan, month: IsoMonth): Pause | undefined {
  return plan.pauses.find(
    ({ firstMonth, lastMonth }) =>
      firstMonth <= month && (lastMonth === null || month <= lastMonth),
  );
}

/** Lists the security of the first terms and of each change that sets one. */
export function listPlanSecurities(plan: Plan): Pick<PurchaseTerms, 'symbol' | 'isin'>[] {
  const changes = plan.kind === 'monthly' ? plan.changes : [];
  return [plan, ...changes].flatMap(({ symbol, isin = null }) => (symbol ? { symbol, isin } : []));
}

export function listPlanSymbols(plan: Plan): string[] {
  return listUnique(listPlanSecurities(plan).map(({ symbol }) => symbol));
}
