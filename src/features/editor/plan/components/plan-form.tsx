import { useState, type ReactNode } from 'react';

import { GroupedList } from '@/components/ui/card';
import { DateField, OptionalDateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import type { Plan } from '@/domain/plan/plan';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { getLaterDate } from '@/domain/util/iso-date';
import { useServices } from '@/services/services-context';

import { MoreOptions } from './more-options';
import { PlanPreview } from './plan-preview';
import { StartDateRemedy } from './start-date-remedy';
import { AmountAndDayFields, FeeFields, IntervalField } from './terms-fields';
import { EditorForm } from '../../components/editor-form';
import { FundField } from '../../fund-search/fund-field';
import { useDraft } from '../../hooks/use-draft';
import { useEditorContext } from '../../hooks/use-editor-context';
import type { PlanDraft } from '../plan-draft';
import { createPlanEdit } from '../plan-storage';
import { validatePlanDraft } from '../plan-validation';

type PlanFormProps = { portfolio: Portfolio; initialDraft: PlanDraft; storedPlan?: Plan };

export function PlanForm({ portfolio, initialDraft, storedPlan }: PlanFormProps): ReactNode {
  const context = useEditorContext(portfolio);
  const { currency, today, marketData } = context;
  const { t } = context.i18n;
  const [newPlanId] = useState(useServices().crypto.createUuid);
  const [draft, updateDraft] = useDraft(() => initialDraft);
  const { grandchildren } = portfolio;
  const grandchild = grandchildren.find(({ id }) => id === draft.grandchildId) ?? grandchildren[0]!;
  const { plan, errors } = validatePlanDraft(
    draft,
    { planId: storedPlan?.id ?? newPlanId, grandchild, storedPlan },
    context,
  );
  const isRecurring = draft.kind === 'monthly';
  const hasHistory =
    storedPlan?.kind === 'monthly' && storedPlan.changes.length + storedPlan.pauses.length > 0;
  const hasDistributions = Boolean(
    draft.security && marketData.priceHistories[draft.security.symbol]?.distributions.length,
  );
  const termsProps = { draft, errors, currency, onChange: updateDraft };

  return (
    <EditorForm
      portfolio={portfolio}
      title={t(storedPlan ? 'planEditor.editTitle' : 'planEditor.newTitle')}
      subtitle={storedPlan?.kind === 'monthly' ? t('planEditor.editSubtitle') : undefined}
      saveLabel={t('planEditor.save')}
      draft={draft}
      edit={plan && createPlanEdit({ grandchild, plan: storedPlan }, plan, draft.security)}
    >
      <Field label={t('planEditor.grandchild')}>
        <SegmentedControl
          label={t('planEditor.grandchild')}
          options={grandchildren.map(({ id, name }) => ({ value: id, label: name }))}
          value={grandchild.id}
          onChange={(grandchildId) => updateDraft({ grandchildId })}
        />
      </Field>
      <FundField
        portfolio={portfolio}
        value={draft.security}
        error={errors.security}
        onChange={(security) => updateDraft({ security })}
      />
      {!hasHistory && (
        <SegmentedControl
          label={t('planEditor.kind')}
          options={[
            { value: 'monthly', label: t(`interval.${draft.intervalMonths}`) },
            { value: 'oneoff', label: t('planEditor.oneOff') },
          ]}
          value={draft.kind}
          onChange={(kind) => updateDraft({ kind })}
        />
      )}
      <AmountAndDayFields {...termsProps} hasDay={isRecurring} />
      <DateField
        label={t(isRecurring ? 'planEditor.startDate' : 'planEditor.date')}
        value={draft.startDate}
        error={errors.startDate?.message}
        onChange={(startDate) => updateDraft({ startDate })}
      />
      <StartDateRemedy
        portfolio={portfolio}
        grandchild={grandchild}
        remedy={errors.startDate?.remedy}
      />
      {isRecurring && (
        <OptionalDateField
          label={t('planEditor.endDate')}
          placeholder={t('planEditor.noEnd')}
          clearLabel={t('planEditor.removeEndDate')}
          value={draft.endDate}
          initialDate={getLaterDate(today, draft.startDate)}
          error={errors.endDate}
          onChange={(endDate) => updateDraft({ endDate })}
        />
      )}
      <MoreOptions
        isInUse={draft.noteText !== '' || draft.fee.text !== '' || draft.reinvestsDistributions}
      >
        {isRecurring && <IntervalField {...termsProps} />}
        <TextField
          label={t('planEditor.note')}
          placeholder={t('planEditor.notePlaceholder')}
          value={draft.noteText}
          error={errors.note}
          onChangeText={(noteText) => updateDraft({ noteText })}
        />
        <FeeFields {...termsProps} />
        {hasDistributions && (
          <GroupedList>
            <SwitchRow
              title={t('planEditor.reinvest')}
              detail={t(
                draft.reinvestsDistributions ? 'planEditor.reinvestOn' : 'planEditor.reinvestOff',
              )}
              isOn={draft.reinvestsDistributions}
              onToggle={() =>
                updateDraft({ reinvestsDistributions: !draft.reinvestsDistributions })
              }
            />
          </GroupedList>
        )}
      </MoreOptions>
      {plan && <PlanPreview plans={[plan]} grandchild={grandchild} currency={currency} />}
    </EditorForm>
  );
}
