import { listPlanSecurities, type Plan } from '@/domain/plan/plan';
import { isDistributing } from '@/domain/security/distribution-policy';

import type { EditorContext } from '../hooks/use-editor-context';
import { getChosenSecurity, type ChosenSecurity } from '../security-search/chosen-security';

function hasDistributions(
  securities: (ChosenSecurity | null)[],
  { marketData }: EditorContext,
): boolean {
  return securities.some(
    (security) => security && isDistributing(security, marketData.priceHistories[security.symbol]),
  );
}

function listChosenSecurities(plan: Plan, { portfolio }: EditorContext): ChosenSecurity[] {
  return listPlanSecurities(plan).map((id) => getChosenSecurity(portfolio, id));
}

export function hasDistributingSecurity(plan: Plan, context: EditorContext): boolean {
  return hasDistributions(listChosenSecurities(plan, context), context);
}

/** True when the first security or a later one of `storedPlan` distributes. */
export function needsReinvestmentChoice(
  security: ChosenSecurity | null,
  storedPlan: Plan | undefined,
  context: EditorContext,
): boolean {
  const laterSecurities = storedPlan ? listChosenSecurities(storedPlan, context).slice(1) : [];
  return hasDistributions([security, ...laterSecurities], context);
}

/** True when `security` distributes and no security of `plan` has done so. */
export function addsDistributions(
  plan: Plan,
  security: ChosenSecurity | null,
  context: EditorContext,
): boolean {
  return hasDistributions([security], context) && !hasDistributingSecurity(plan, context);
}
