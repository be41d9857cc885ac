import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { TextField } from '@/components/ui/text-field';
import type { Plan } from '@/domain/plan/plan';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { memoize } from '@/domain/util/memoize';
import { useServices } from '@/services/services-context';

import { GrandchildField } from './grandchild-field';
import { MoreOptions } from './more-options';
import { PlanPreview } from './plan-preview';
import { ReinvestmentField } from './reinvestment-field';
import { DateFields, OccasionField, FrequencyField } from './schedule-fields';
import { AmountAndDayFields, FeeFields, IntervalField } from './terms-fields';
import { EditorForm } from '../../components/editor-form';
import { useDraft } from '../../hooks/use-draft';
import { useEditorContext } from '../../hooks/use-editor-context';
import { SecurityField } from '../../security-search/security-field';
import { getDayOfMonth, getFrequency, type PlanDraft } from '../plan-draft';
import { combineEdits, createPlanEdit } from '../plan-storage';
import { validatePlanDraft } from '../plan-validation';
import { needsReinvestmentChoice } from '../reinvestment-choice';

type PlanFormProps = { portfolio: Portfolio; initialDraft: PlanDraft; storedPlan?: Plan };

export function PlanForm({ portfolio, initialDraft, storedPlan }: PlanFormProps): ReactNode {
  const context = useEditorContext(portfolio);
  const { currency } = context;
  const { t } = context.i18n;
  const { crypto } = useServices();
  // One id for each grandchild's new plan, so that saving twice stores it once.
  const [getNewPlanId] = useState(() => memoize<string, string>(() => crypto.createUuid()));
  const [draft, updateDraft] = useDraft(() => initialDraft);

  const results = portfolio.grandchildren
    .filter(({ id }) => draft.grandchildIds.includes(id))
    .map((grandchild) =>
      validatePlanDraft(
        draft,
        { planId: storedPlan?.id ?? getNewPlanId(grandchild.id), grandchild, storedPlan },
        context,
      ),
    );
  if (!results[0]) return <NotFoundScreen />;
  const { errors, grandchild } = results[0];
  const plans = results.flatMap(({ plan }) => plan ?? []);
  const isValid = plans.length === results.length;
  const edits = results.flatMap((result) =>
    result.plan
      ? createPlanEdit(
          { grandchild: result.grandchild, plan: storedPlan },
          result.plan,
          draft.security,
        )
      : [],
  );

  const isMonthly = getFrequency(draft) === 'monthly';
  const hasHistory =
    storedPlan?.kind === 'monthly' && storedPlan.changes.length + storedPlan.pauses.length > 0;
  const scheduleProps = { context, draft, onChange: updateDraft };
  const termsProps = {
    draft: { ...draft, dayOfMonth: getDayOfMonth(draft) },
    errors,
    currency,
    onChange: updateDraft,
  };

  return (
    <EditorForm
      portfolio={portfolio}
      title={t(storedPlan ? 'planEditor.editTitle' : 'planEditor.newTitle')}
      subtitle={storedPlan?.kind === 'monthly' ? t('planEditor.editSubtitle') : undefined}
      saveLabel={t('planEditor.save')}
      draft={draft}
      edit={isValid ? combineEdits(edits) : undefined}
    >
      <GrandchildField
        grandchildren={portfolio.grandchildren}
        selectedIds={draft.grandchildIds}
        allowsSeveral={!storedPlan}
        onChange={(grandchildIds) => updateDraft({ grandchildIds })}
      />
      {!hasHistory && <FrequencyField {...scheduleProps} />}
      {!storedPlan && <OccasionField {...scheduleProps} />}
      <AmountAndDayFields {...termsProps} hasDay={isMonthly} />
      <SecurityField
        startDate={draft.startDate}
        portfolio={portfolio}
        value={draft.security}
        error={errors.security}
        onChange={(security) => updateDraft({ security })}
      />
      {needsReinvestmentChoice(draft.security, storedPlan, context) && (
        <ReinvestmentField
          value={draft.reinvestsDistributions}
          onChange={(reinvestsDistributions) => updateDraft({ reinvestsDistributions })}
        />
      )}
      <DateFields {...scheduleProps} results={results} />
      <MoreOptions
        isInUse={
          (draft.noteText !== '' && !draft.occasion) ||
          draft.fee.text !== '' ||
          errors.fee !== undefined
        }
      >
        {isMonthly && <IntervalField {...termsProps} />}
        <TextField
          label={t('planEditor.note')}
          placeholder={t('planEditor.notePlaceholder')}
          value={draft.noteText}
          error={errors.note}
          onChangeText={(noteText) => updateDraft({ noteText })}
        />
        <FeeFields {...termsProps} />
      </MoreOptions>
      {isValid && <PlanPreview plans={plans} grandchild={grandchild} currency={currency} />}
    </EditorForm>
  );
}
