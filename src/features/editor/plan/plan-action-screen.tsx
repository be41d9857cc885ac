import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { findPlan, type Portfolio } from '@/domain/portfolio/portfolio';
import type { PlanActionParams } from '@/lib/routes';

import { ChangeForm } from './components/change-form';
import { EndForm } from './components/end-form';
import { PauseForm } from './components/pause-form';
import { PlanForm } from './components/plan-form';
import { ResumeForm } from './components/resume-form';
import { createDraftFromPlan } from './plan-draft';
import { useEditorContext } from '../hooks/use-editor-context';

type PlanActionScreenProps = { portfolio: Portfolio; params: PlanActionParams };

/** The form that adds or corrects one line of a plan's history. */
export function PlanActionScreen({ portfolio, params }: PlanActionScreenProps): ReactNode {
  const context = useEditorContext(portfolio);
  // Resolved once, so that saving does not change the form while it closes.
  const [location] = useState(() => findPlan(portfolio, params.planId));
  if (!location || portfolio.grandchildren.length === 0) return <NotFoundScreen />;
  const { plan, grandchild } = location;
  const { action, month } = params;

  if (action === 'start' || plan.kind === 'oneoff')
    return (
      <PlanForm
        portfolio={portfolio}
        storedPlan={plan}
        initialDraft={createDraftFromPlan(plan, grandchild.id, context)}
      />
    );
  const formProps = { context, plan, grandchild };
  switch (action) {
    case 'change':
      return (
        <ChangeForm
          {...formProps}
          storedChange={plan.changes.find(({ effectiveMonth }) => effectiveMonth === month)}
        />
      );
    case 'pause':
      return (
        <PauseForm
          {...formProps}
          storedPause={plan.pauses.find(({ firstMonth }) => firstMonth === month)}
        />
      );
    case 'resume':
      return <ResumeForm {...formProps} />;
    case 'end':
      return <EndForm {...formProps} />;
    default:
      return <NotFoundScreen />;
  }
}
