import type { Plan } from '@/domain/plan/plan';
import { findPlan, type PlanLocation, type Portfolio } from '@/domain/portfolio/portfolio';
import { setSecurityName, upsertPlan } from '@/domain/portfolio/portfolio-edits';
import type { PortfolioEdit } from '@/store/portfolio-store';

import type { ChosenSecurity } from '../security-search/chosen-security';

/** Stores `newPlan` for the grandchild of `location`, in place of its plan if it has one. */
export function createPlanEdit(
  location: Pick<PlanLocation, 'grandchild'> & Partial<PlanLocation>,
  newPlan: Plan,
  security?: ChosenSecurity | null,
): PortfolioEdit {
  const { grandchild, plan } = location;
  return (portfolio) => {
    // An import can replace the portfolio while a form is open beneath it.
    const hasGrandchild = portfolio.grandchildren.some(({ id }) => id === grandchild.id);
    if (!hasGrandchild || (plan && !findPlan(portfolio, plan.id))) return null;
    const edited = upsertPlan(portfolio, grandchild.id, newPlan);
    return security ? setSecurityName(edited, security.symbol, security.name) : edited;
  };
}

/** Applies all of `edits` in one revision, or none. */
export function combineEdits(edits: PortfolioEdit[]): PortfolioEdit {
  return (portfolio) =>
    edits.reduce<Portfolio | null>((current, edit) => current && edit(current), portfolio);
}
