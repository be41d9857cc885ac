import { useEffect, useEffectEvent, useState } from 'react';

import type { Plan } from '@/domain/plan/plan';
import { findPlan, type Portfolio } from '@/domain/portfolio/portfolio';
import { removePlan, setSecurityName, upsertPlan } from '@/domain/portfolio/portfolio-edits';
import { useNavigator } from '@/lib/use-navigator';
import type { PortfolioEdit } from '@/store/portfolio-store';

import { usePortfolioEdit } from '../../hooks/use-portfolio-edit';
import type { PlanDraft } from '../plan-draft';

type PlanStorage = {
  savePlans: (plans: Plan[]) => Promise<boolean>;
  deletePlan: (planId: string) => Promise<boolean>;
  /** True from a successful write until the editor has closed. */
  isFinished: boolean;
  errorMessage: string | undefined;
};

export function usePlanStorage(
  portfolio: Portfolio,
  { grandchildId, fund }: PlanDraft,
  storedPlan: Plan | undefined,
): PlanStorage {
  const { saveEdit, errorMessage } = usePortfolioEdit(portfolio);
  const [isFinished, setIsFinished] = useState(false);

  // Closing waits for the render in which the discard guard is off.
  const closeEditor = useEffectEvent(useNavigator().goBack);
  useEffect(() => {
    if (isFinished) closeEditor();
  }, [isFinished]);

  async function saveAndClose(edit: PortfolioEdit): Promise<boolean> {
    const isSaved = await saveEdit(edit);
    setIsFinished(isSaved);
    return isSaved;
  }

  return {
    savePlans: (plans) =>
      saveAndClose((current) => {
        // An import can replace the portfolio while this editor is open beneath it.
        const hasGrandchild = current.grandchildren.some(({ id }) => id === grandchildId);
        if (!hasGrandchild || (storedPlan && !findPlan(current, storedPlan.id))) return null;
        const withPlans = plans.reduce(
          (edited, plan) => upsertPlan(edited, grandchildId, plan),
          current,
        );
        return fund ? setSecurityName(withPlans, fund.symbol, fund.name) : withPlans;
      }),
    deletePlan: (planId) => saveAndClose((current) => removePlan(current, planId)),
    isFinished,
    errorMessage,
  };
}
