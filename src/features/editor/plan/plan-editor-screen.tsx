import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { copyPlan } from '@/domain/plan/plan-edits';
import { findPlan, type Portfolio } from '@/domain/portfolio/portfolio';
import type { IsoDate } from '@/domain/util/iso-date';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { PlanEditorParams } from '@/lib/routes';
import { useToday } from '@/store/hooks/store-hooks';

import { PlanEditorForm, type PlanEditorFormProps } from './components/plan-editor-form';
import { createDraftFromPlan, createEmptyDraft } from './plan-draft';

function resolveParams(
  portfolio: Portfolio,
  params: PlanEditorParams,
  today: IsoDate,
  decimalSeparator: string,
): Omit<PlanEditorFormProps, 'portfolio'> | null {
  const stored = findPlan(portfolio, params.planId ?? '');
  const grandchild =
    stored?.grandchild ?? portfolio.grandchildren.find(({ id }) => id === params.grandchildId);
  if (!grandchild) return null;

  const context = { portfolio, grandchildId: grandchild.id, today, decimalSeparator };
  if (stored)
    return { storedPlan: stored.plan, initialDraft: createDraftFromPlan(stored.plan, context) };
  const original = findPlan(portfolio, params.copyOfPlanId ?? '');
  return {
    initialDraft: original
      ? createDraftFromPlan(copyPlan(original.plan, today), context)
      : createEmptyDraft(grandchild.id, today),
  };
}

export function PlanEditorScreen({
  portfolio,
  params,
}: {
  portfolio: Portfolio;
  params: PlanEditorParams;
}): ReactNode {
  const { decimalSeparator } = useI18n();
  const today = useToday();
  // Resolved once, so that saving or deleting the plan does not change the form while it closes.
  const [formProps] = useState(() => resolveParams(portfolio, params, today, decimalSeparator));
  return formProps ? <PlanEditorForm portfolio={portfolio} {...formProps} /> : <NotFoundScreen />;
}
