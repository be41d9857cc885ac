import * as z from 'zod';

import { PORTFOLIO_CURRENCIES } from './currency';
import { listTransactionSymbols, transactionSchema } from './transaction';
import { DEFAULT_EDITOR_ID, editorIdSchema, versionVectorSchema } from './version-vector';
import { listPlanSymbols, planSchema, type Plan } from '../plan/plan';
import { getDistributionPolicy } from '../security/distribution-policy';
import { symbolSchema } from '../security/identifiers';
import { shortenSecurityName } from '../security/security-name';
import { listUnique, sumBy } from '../util/collections';
import { hasSameContent } from '../util/content';
import { isoDateSchema } from '../util/iso-date';
import {
  MAX_PAUSE_COUNT,
  MAX_PLAN_CHANGE_COUNT,
  MAX_TRANSACTION_COUNT,
  MAX_GRANDCHILD_COUNT,
  MAX_GRANDCHILD_NAME_LENGTH,
  MAX_PLAN_COUNT,
  MAX_PORTFOLIO_NAME_LENGTH,
  MAX_SECURITY_COUNT,
  MAX_SECURITY_NAME_LENGTH,
} from '../util/limits';
import { createTextSchema, isSameName } from '../util/text';

const grandchildSchema = z.object({
  id: z.string().min(1),
  name: createTextSchema(MAX_GRANDCHILD_NAME_LENGTH),
  birthDate: isoDateSchema.nullable(),
  /** Defaults to the grandchild's index in the portfolio. */
  colorIndex: z.int().min(0).max(MAX_GRANDCHILD_COUNT).optional(),
  plans: z.array(planSchema),
  transactions: z.array(transactionSchema),
});

export type Grandchild = z.infer<typeof grandchildSchema>;

export type PortfolioLimit =
  | 'grandchild_limit'
  | 'plan_limit'
  | 'security_limit'
  | 'plan_change_limit'
  | 'pause_limit'
  | 'transaction_limit';

export function listPlans(grandchildren: readonly Grandchild[]): Plan[] {
  return grandchildren.flatMap((grandchild) => grandchild.plans);
}

/** Lists every security that a plan, a change or a transaction names. */
export function listSymbols(grandchildren: readonly Grandchild[]): string[] {
  return listUnique(
    grandchildren.flatMap(({ plans, transactions }) => [
      ...plans.flatMap(listPlanSymbols),
      ...transactions.flatMap(listTransactionSymbols),
    ]),
  );
}

export function findExceededLimit(grandchildren: readonly Grandchild[]): PortfolioLimit | null {
  const plans = listPlans(grandchildren);
  const recurringPlans = plans.filter((plan) => plan.kind === 'monthly');
  const changeCount = sumBy(recurringPlans, (plan) => plan.changes.length);
  const pauseCount = sumBy(recurringPlans, (plan) => plan.pauses.length);
  const transactionCount = sumBy(grandchildren, (grandchild) => grandchild.transactions.length);
  if (grandchildren.length > MAX_GRANDCHILD_COUNT) return 'grandchild_limit';
  if (plans.length > MAX_PLAN_COUNT) return 'plan_limit';
  if (changeCount > MAX_PLAN_CHANGE_COUNT) return 'plan_change_limit';
  if (pauseCount > MAX_PAUSE_COUNT) return 'pause_limit';
  if (transactionCount > MAX_TRANSACTION_COUNT) return 'transaction_limit';
  if (listSymbols(grandchildren).length > MAX_SECURITY_COUNT) return 'security_limit';
  return null;
}

export function findGrandchildByName(
  grandchildren: readonly Grandchild[],
  name: string,
): Grandchild | undefined {
  return grandchildren.find((grandchild) => isSameName(grandchild.name, name));
}

function hasUniqueNames(grandchildren: Grandchild[]): boolean {
  return grandchildren.every(
    (grandchild) => findGrandchildByName(grandchildren, grandchild.name) === grandchild,
  );
}

const uncompiledPortfolioSchema = z
  .object({
    id: z.string().min(1),
    /** Identifies the portfolio across devices. */
    shareId: z.guid(),
    name: createTextSchema(MAX_PORTFOLIO_NAME_LENGTH),
    currency: z.enum(PORTFOLIO_CURRENCIES),
    origin: z.enum(['own', 'imported']),
    versionVector: versionVectorSchema.default({ [DEFAULT_EDITOR_ID]: 1 }),
    /** The id under which this device counts its edits. The next edit draws one if there is none. */
    editorId: editorIdSchema.nullable().default(null),
    updatedAt: z.iso.datetime({ offset: true }),
    /** The latest version that this device sent or received. */
    lastShare: z.object({ date: isoDateSchema, revision: z.int().min(1) }).nullable(),
    isBackedUp: z.boolean().default(false),
    /** By symbol. Stored with the portfolio, so that names show before any price has loaded. */
    securityNames: z.record(symbolSchema, createTextSchema(MAX_SECURITY_NAME_LENGTH)),
    /** The array order is the sort order. */
    grandchildren: z
      .array(grandchildSchema)
      .refine((grandchildren) => findExceededLimit(grandchildren) === null, {
        error: 'grandchildren exceeds a portfolio limit',
        abort: true,
      })
      .refine(hasUniqueNames, 'grandchild names must be unique'),
  })
  .refine(
    ({ grandchildren, securityNames }) =>
      listSymbols(grandchildren).every((symbol) => symbol in securityNames),
    'securityNames must have an entry for every symbol',
  );

/** The one schema for the editors, storage, share links and backups. Compiled, it is four times as fast. */
export const portfolioSchema = z.compile(uncompiledPortfolioSchema);

/** The schema rejects the origin 'demo', so the demo can be neither stored nor imported. */
export type Portfolio = Omit<z.infer<typeof portfolioSchema>, 'origin'> & {
  origin: 'own' | 'imported' | 'demo';
};

export type SecurityNames = Pick<Portfolio, 'securityNames'>;

export function getSecurityName({ securityNames }: SecurityNames, symbol: string): string {
  return securityNames[symbol] ?? symbol;
}

const POLICY_SUFFIXES = { accumulating: 'Acc', distributing: 'Dist' };

/** Securities in `names` that share a short name get a suffix: their policy if it differs, else their symbol. */
export function getShortSecurityName(names: SecurityNames, symbol: string): string {
  const name = getSecurityName(names, symbol);
  const shortName = shortenSecurityName(name);
  const conflictingSecurities = Object.entries(names.securityNames)
    .map(([otherSymbol, otherName]) => ({ symbol: otherSymbol, name: otherName }))
    .filter((other) => other.symbol !== symbol && shortenSecurityName(other.name) === shortName);
  if (conflictingSecurities.length === 0) return shortName;

  const policy = getDistributionPolicy({ symbol, name });
  const isPolicyUnique = conflictingSecurities.every(
    (other) => getDistributionPolicy(other) !== policy,
  );
  return `${shortName} (${policy && isPolicyUnique ? POLICY_SUFFIXES[policy] : symbol})`;
}

export type PlanLocation = { plan: Plan; grandchild: Grandchild; grandchildIndex: number };

export function findPlan(portfolio: Portfolio, planId: string): PlanLocation | undefined {
  for (const [grandchildIndex, grandchild] of portfolio.grandchildren.entries()) {
    const plan = grandchild.plans.find(({ id }) => id === planId);
    if (plan) return { plan, grandchild, grandchildIndex };
  }
  return undefined;
}

/** Leaves out the fields that describe this device. A new field is shared by default. */
export function getSharedFields(portfolio: Portfolio): Partial<Portfolio> {
  const { origin, editorId, updatedAt, lastShare, isBackedUp, ...sharedFields } = portfolio;
  return sharedFields;
}

function getEntries(portfolio: Portfolio): unknown {
  const { versionVector, securityNames, ...entries } = getSharedFields(portfolio);
  return entries;
}

export function hasSameEntries(left: Portfolio, right: Portfolio): boolean {
  return hasSameContent(getEntries(left), getEntries(right));
}
