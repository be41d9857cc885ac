import type { PortfolioCurrency } from './currency';
import { findGrandchildByName, type Grandchild, type Portfolio } from './portfolio';
import { hasSameTerms, type Plan } from '../plan/plan';

export type PortfolioChange =
  | { type: 'portfolio_renamed'; previousName: string; name: string }
  | { type: 'currency_changed'; previousCurrency: PortfolioCurrency; currency: PortfolioCurrency }
  | { type: 'grandchild_added'; name: string }
  | { type: 'grandchild_renamed'; previousName: string; name: string }
  | { type: 'grandchild_removed'; name: string; planCount: number }
  | { type: 'plan_added'; grandchildName: string; plan: Plan }
  | { type: 'plan_changed'; grandchildName: string; previousPlan: Plan; plan: Plan }
  | { type: 'plan_removed'; grandchildName: string; plan: Plan };

function hasSameIdentity(left: Plan, right: Plan): boolean {
  return (
    left.symbol === right.symbol && left.kind === right.kind && left.startDate === right.startDate
  );
}

/** Removes the first matching plan from `plans` and returns it. */
function extractPlan(plans: Plan[], isMatch: (plan: Plan) => boolean): Plan | undefined {
  const index = plans.findIndex(isMatch);
  return index === -1 ? undefined : plans.splice(index, 1)[0];
}

function listPlanChanges(previousPlans: Plan[], grandchild: Grandchild): PortfolioChange[] {
  const grandchildName = grandchild.name;
  const unmatchedPlans = [...previousPlans];
  // Unchanged plans are paired first, because two plans can share symbol, kind and start date.
  const differingPlans = grandchild.plans.filter(
    (plan) =>
      !extractPlan(
        unmatchedPlans,
        (candidate) => hasSameIdentity(candidate, plan) && hasSameTerms(candidate, plan),
      ),
  );
  const changes: PortfolioChange[] = [];
  for (const plan of differingPlans) {
    const previousPlan = extractPlan(unmatchedPlans, (candidate) =>
      hasSameIdentity(candidate, plan),
    );
    changes.push(
      previousPlan
        ? { type: 'plan_changed', grandchildName, previousPlan, plan }
        : { type: 'plan_added', grandchildName, plan },
    );
  }
  for (const plan of unmatchedPlans) changes.push({ type: 'plan_removed', grandchildName, plan });
  return changes;
}

/** Compares content only. Grandchildren match by name; plans by symbol, kind and start date. */
export function listPortfolioChanges(previous: Portfolio, next: Portfolio): PortfolioChange[] {
  const changes: PortfolioChange[] = [];
  if (previous.name !== next.name) {
    changes.push({ type: 'portfolio_renamed', previousName: previous.name, name: next.name });
  }
  if (previous.currency !== next.currency) {
    changes.push({
      type: 'currency_changed',
      previousCurrency: previous.currency,
      currency: next.currency,
    });
  }
  for (const grandchild of next.grandchildren) {
    const { name } = grandchild;
    const previousGrandchild = findGrandchildByName(previous.grandchildren, name);
    if (!previousGrandchild) {
      changes.push({ type: 'grandchild_added', name });
    } else if (previousGrandchild.name !== name) {
      changes.push({ type: 'grandchild_renamed', previousName: previousGrandchild.name, name });
    }
    changes.push(...listPlanChanges(previousGrandchild?.plans ?? [], grandchild));
  }
  for (const { name, plans } of previous.grandchildren) {
    if (!findGrandchildByName(next.grandchildren, name)) {
      changes.push({ type: 'grandchild_removed', name, planCount: plans.length });
    }
  }
  return changes;
}
