import * as z from 'zod';

import { PORTFOLIO_CURRENCIES } from './currency';
import { planSchema, type Plan } from '../plan/plan';
import { SYMBOL_PATTERN } from '../security/identifiers';
import { listUnique, sumBy } from '../util/collections';
import { isoDateSchema } from '../util/iso-date';
import {
  MAX_AMOUNT_CHANGE_COUNT,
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
  plans: z.array(planSchema),
});

export type Grandchild = z.infer<typeof grandchildSchema>;

export type PortfolioLimit =
  'grandchild_limit' | 'plan_limit' | 'security_limit' | 'amount_change_limit';

export function listPlans(grandchildren: readonly Grandchild[]): Plan[] {
  return grandchildren.flatMap((grandchild) => grandchild.plans);
}

export function listSymbols(plans: readonly Plan[]): string[] {
  return listUnique(plans.map((plan) => plan.symbol));
}

export function findExceededLimit(grandchildren: readonly Grandchild[]): PortfolioLimit | null {
  const plans = listPlans(grandchildren);
  const amountChangeCount = sumBy(plans, (plan) => plan.amountChanges.length);
  if (grandchildren.length > MAX_GRANDCHILD_COUNT) return 'grandchild_limit';
  if (plans.length > MAX_PLAN_COUNT) return 'plan_limit';
  if (listSymbols(plans).length > MAX_SECURITY_COUNT) return 'security_limit';
  if (amountChangeCount > MAX_AMOUNT_CHANGE_COUNT) return 'amount_change_limit';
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

/** The one schema for the editors, storage, share links and backups. */
export const portfolioSchema = z
  .object({
    id: z.string().min(1),
    /** Identifies the portfolio across devices. */
    shareId: z.guid(),
    name: createTextSchema(MAX_PORTFOLIO_NAME_LENGTH),
    currency: z.enum(PORTFOLIO_CURRENCIES),
    origin: z.enum(['own', 'imported']),
    revision: z.int().min(1),
    updatedAt: z.iso.datetime({ offset: true }),
    /** The latest version that this device sent or received. */
    lastShare: z.object({ date: isoDateSchema, revision: z.int().min(1) }).nullable(),
    /** By symbol. Stored with the portfolio, so that names show before any price has loaded. */
    securityNames: z.record(
      z.string().regex(SYMBOL_PATTERN),
      createTextSchema(MAX_SECURITY_NAME_LENGTH),
    ),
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
      listPlans(grandchildren).every((plan) => plan.symbol in securityNames),
    'securityNames must have an entry for every plan symbol',
  );

/** The schema rejects the origin 'demo', so the demo can be neither stored nor imported. */
export type Portfolio = Omit<z.infer<typeof portfolioSchema>, 'origin'> & {
  origin: 'own' | 'imported' | 'demo';
};

type SecurityNames = Pick<Portfolio, 'securityNames'>;

export function getSecurityName({ securityNames }: SecurityNames, symbol: string): string {
  return securityNames[symbol] ?? symbol;
}

/** Drops the legal form and the share class: "… UCITS ETF USD (Acc)" becomes "… ETF". */
export function getShortSecurityName(names: SecurityNames, symbol: string): string {
  return getSecurityName(names, symbol).replace(/ UCITS ETF\b.*/, ' ETF');
}

export type PlanLocation = { plan: Plan; grandchild: Grandchild; grandchildIndex: number };

export function findPlan(portfolio: Portfolio, planId: string): PlanLocation | undefined {
  for (const [grandchildIndex, grandchild] of portfolio.grandchildren.entries()) {
    const plan = grandchild.plans.find(({ id }) => id === planId);
    if (plan) return { plan, grandchild, grandchildIndex };
  }
  return undefined;
}

export function hasUnsharedChanges({ origin, revision, lastShare }: Portfolio): boolean {
  return origin === 'own' && lastShare !== null && revision > lastShare.revision;
}
