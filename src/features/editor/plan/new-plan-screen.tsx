import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { copyPlan } from '@/domain/plan/plan-edits';
import { findPlan, type Portfolio } from '@/domain/portfolio/portfolio';
import type { NewPlanParams } from '@/lib/routes';

import { PlanForm } from './components/plan-form';
import { createDraftFromPlan, createEmptyDraft } from './plan-draft';
import { useEditorContext } from '../hooks/use-editor-context';

type NewPlanScreenProps = { portfolio: Portfolio; params: NewPlanParams };

export function NewPlanScreen({ portfolio, params }: NewPlanScreenProps): ReactNode {
  const context = useEditorContext(portfolio);
  const { grandchildId, copyOfPlanId = '' } = params;
  const grandchild = portfolio.grandchildren.find(({ id }) => id === grandchildId);
  if (!grandchild) return <NotFoundScreen />;
  const original = findPlan(portfolio, copyOfPlanId);
  const initialDraft = original
    ? createDraftFromPlan(copyPlan(original.plan, context.today), grandchildId, context)
    : createEmptyDraft(grandchild, context);
  return <PlanForm portfolio={portfolio} initialDraft={initialDraft} />;
}
