import type { ReactNode } from 'react';

import { hasExcessiveFee, type RecurringPlan } from '@/domain/plan/plan';
import type { Grandchild } from '@/domain/portfolio/portfolio';
import { describeAmount } from '@/lib/plan-text';

import { PlanPreview } from './plan-preview';
import { EditorForm } from '../../components/editor-form';
import type { EditorContext } from '../../hooks/use-editor-context';
import type { ChosenSecurity } from '../../security-search/chosen-security';
import { createPlanEdit } from '../plan-storage';

export type StoredPlanProps = {
  context: EditorContext;
  plan: RecurringPlan;
  grandchild: Grandchild;
};

type HistoryFormProps = StoredPlanProps & {
  action: 'change' | 'pause' | 'resume' | 'end';
  draft: unknown;
  /** The plan that the preview shows and the button stores; undefined while a field is invalid. */
  editedPlan: RecurringPlan | undefined;
  /** Set when the form corrects a stored line, which can then be removed too. */
  planWithoutLine?: RecurringPlan;
  formError?: string;
  security?: ChosenSecurity | null;
  children: ReactNode;
};

export function HistoryForm(props: HistoryFormProps): ReactNode {
  const { context, plan, grandchild, action, editedPlan, planWithoutLine } = props;
  const { t } = context.i18n;
  const removal = planWithoutLine && {
    label: t('planHistory.remove'),
    title: t('planHistory.removeTitle'),
    message: t('planHistory.removeMessage'),
    errorMessage: hasExcessiveFee(planWithoutLine) ? t('planError.fee_too_high') : undefined,
    edit: createPlanEdit({ plan, grandchild }, planWithoutLine),
  };
  return (
    <EditorForm
      portfolio={context.portfolio}
      title={t(`planActionTitle.${action}`)}
      subtitle={`${grandchild.name} · ${describeAmount(plan, context)}`}
      saveLabel={t(removal ? 'planHistory.saveCorrection' : `planActionSave.${action}`)}
      draft={props.draft}
      edit={editedPlan && createPlanEdit({ plan, grandchild }, editedPlan, props.security)}
      removal={removal}
      formError={props.formError}
    >
      {props.children}
      {editedPlan && (
        <PlanPreview plans={[editedPlan]} grandchild={grandchild} currency={context.currency} />
      )}
    </EditorForm>
  );
}
