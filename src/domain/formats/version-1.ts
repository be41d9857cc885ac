import * as z from 'zod';

import type { Pause, PlanChange } from '../plan/plan';
import { DEFAULT_EDITOR_ID, toEditorId, type VersionVector } from '../portfolio/version-vector';
import { isoDateSchema } from '../util/iso-date';
import { addMonths, getDateInMonth, getMonth, type IsoMonth } from '../util/iso-month';
import { MAX_DATE, MAX_EDIT_COUNT } from '../util/limits';

// These schemas check only what the migration reads. portfolioSchema checks its result.

/** An amount of zero is a pause. */
const amountChangeSchema = z.object({ effectiveDate: isoDateSchema, amountCents: z.int() });

const planSchema = z.looseObject({
  amountCents: z.int(),
  dayOfMonth: z.int().nullable(),
  amountChanges: z.array(amountChangeSchema),
});

const revisionSchema = z
  .int()
  .min(1)
  .transform((revision) => Math.min(revision, MAX_EDIT_COUNT));

const portfolioSchema = z.looseObject({
  id: z.string(),
  revision: revisionSchema,
  lastShare: z.looseObject({ revision: revisionSchema }).nullable(),
  grandchildren: z.array(z.looseObject({ plans: z.array(planSchema) })),
});

/** Returns the month of the first purchase day on or after `effectiveDate`. */
function getEffectiveMonth(effectiveDate: string, dayOfMonth: number): IsoMonth {
  const month = getMonth(effectiveDate);
  return getDateInMonth(month, dayOfMonth) < effectiveDate ? addMonths(month, 1) : month;
}

function migratePlan({ amountChanges, ...plan }: z.infer<typeof planSchema>): unknown {
  const changes: PlanChange[] = [];
  const pauses: Pause[] = [];
  let pausedSince: IsoMonth | null = null;

  for (const { effectiveDate, amountCents } of amountChanges) {
    const effectiveMonth = getEffectiveMonth(effectiveDate, plan.dayOfMonth ?? 1);
    if (effectiveMonth > getMonth(MAX_DATE)) break;
    if (amountCents === 0) {
      pausedSince ??= effectiveMonth;
      continue;
    }
    if (pausedSince && pausedSince < effectiveMonth)
      pauses.push({ firstMonth: pausedSince, lastMonth: addMonths(effectiveMonth, -1) });
    pausedSince = null;
    if (changes.at(-1)?.effectiveMonth === effectiveMonth) changes.pop();
    if (amountCents !== (changes.at(-1) ?? plan).amountCents)
      changes.push({ effectiveMonth, amountCents });
  }
  if (pausedSince) pauses.push({ firstMonth: pausedSince, lastMonth: null });
  return { ...plan, fee: null, changes, pauses };
}

/** The edits that a device made to a received copy are its own, so that no update overwrites them. */
function buildVersionVector({
  id,
  origin,
  revision,
  lastShare,
}: z.infer<typeof portfolioSchema>): VersionVector {
  if (origin === 'own' || !lastShare || lastShare.revision >= revision)
    return { [DEFAULT_EDITOR_ID]: revision };
  return {
    [DEFAULT_EDITOR_ID]: lastShare.revision,
    [toEditorId(id)]: revision - lastShare.revision,
  };
}

/** Returns the version 2 form of a version 1 portfolio, or undefined if `data` is none. */
export function migrateVersion1(data: unknown): unknown {
  const portfolio = portfolioSchema.safeParse(data).data;
  if (!portfolio) return undefined;
  const grandchildren = portfolio.grandchildren.map((grandchild) => ({
    ...grandchild,
    birthDate: null,
    plans: grandchild.plans.map(migratePlan),
    transactions: [],
  }));
  return { ...portfolio, versionVector: buildVersionVector(portfolio), grandchildren };
}
