import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { CancelButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { Field } from '@/components/ui/field';
import { Column } from '@/components/ui/flex';
import { PageTitle } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Plan } from '@/domain/plan/plan';
import { applyPlanEdit, countPastPurchases, findNextEffectiveDate } from '@/domain/plan/plan-edits';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useToday } from '@/store/hooks/store-hooks';

import { DiscardGuard } from '../../components/discard-guard';
import { useFundLookup } from '../../fund-search/use-fund-lookup';
import { usePlanForm } from '../hooks/use-plan-form';
import { usePlanStorage } from '../hooks/use-plan-storage';
import type { PlanDraft } from '../plan-draft';
import type { ValidatedDraft } from '../plan-validation';
import { EditTimingSheet } from './edit-timing-sheet';
import { MoreOptions } from './more-options';
import { PlanPreview } from './plan-preview';
import { ScheduleFields } from './schedule-fields';
import { StoredPlanActions } from './stored-plan-actions';
import { FundField } from '../../fund-search/fund-field';

/** The preview assumes the default answer to "From when?". */
function listPreviewPlans({ plan, undatedEdit }: ValidatedDraft, successorId: string): Plan[] {
  const nextDate = undatedEdit && findNextEffectiveDate(undatedEdit);
  return nextDate ? applyPlanEdit(undatedEdit, nextDate, successorId) : [plan];
}

export type PlanEditorFormProps = {
  portfolio: Portfolio;
  initialDraft: PlanDraft;
  storedPlan?: Plan;
};

export function PlanEditorForm({
  portfolio,
  initialDraft,
  storedPlan,
}: PlanEditorFormProps): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const { currency, grandchildren } = portfolio;
  const form = usePlanForm(portfolio, initialDraft, storedPlan);
  const { draft, validated, updateDraft } = form;
  const lookup = useFundLookup(initialDraft.fund, currency, (fund) => updateDraft({ fund }));
  const { savePlans, deletePlan, isFinished, errorMessage } = usePlanStorage(
    portfolio,
    draft,
    storedPlan,
  );
  const [isAskingForDate, setIsAskingForDate] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const scheduleOffset = useRef(0);
  const hasTypedQuery = draft.fund === null && lookup.text !== '';

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    if (!validated) {
      lookup.searchFund();
      form.revealErrors('fund', 'amount');
      scrollView.current?.scrollTo({
        y: form.errors.fund ? 0 : scheduleOffset.current,
        animated: false,
      });
    } else if (validated.undatedEdit) {
      setIsAskingForDate(true);
    } else {
      await savePlans([validated.plan]);
    }
  }

  async function saveDatedEdit(plans: Plan[]): Promise<void> {
    setIsAskingForDate(false);
    await savePlans(plans);
  }

  const footer = (
    <>
      <ErrorMessage message={errorMessage} />
      <Button label={t('planEditor.save')} icon="check" variant="primary" onPress={submitForm} />
    </>
  );
  return (
    <Page header={<CancelButton />} footer={footer} scrollRef={scrollView}>
      <PageTitle>{t(storedPlan ? 'planEditor.editTitle' : 'planEditor.newTitle')}</PageTitle>
      <Field label={t('planEditor.grandchild')}>
        <SegmentedControl
          label={t('planEditor.grandchild')}
          options={grandchildren.map(({ id, name }) => ({ value: id, label: name }))}
          value={draft.grandchildId}
          onChange={(grandchildId) => updateDraft({ grandchildId })}
        />
      </Field>
      <FundField portfolio={portfolio} form={form} lookup={lookup} />
      <Column
        gap="lg"
        onLayout={({ nativeEvent }) => {
          scheduleOffset.current = nativeEvent.layout.y;
        }}
      >
        <ScheduleFields
          form={form}
          canChangeKind={!storedPlan || countPastPurchases(storedPlan, today) === 0}
          currency={currency}
        />
        <MoreOptions form={form} />
      </Column>
      {validated && (
        <PlanPreview plans={listPreviewPlans(validated, form.newPlanId)} currency={currency} />
      )}
      {storedPlan && (
        <StoredPlanActions
          portfolio={portfolio}
          storedPlan={storedPlan}
          form={form}
          onDelete={() => deletePlan(storedPlan.id)}
        />
      )}
      {isAskingForDate && validated?.undatedEdit && (
        <EditTimingSheet
          edit={validated.undatedEdit}
          form={form}
          currency={currency}
          onConfirm={saveDatedEdit}
          onClose={() => setIsAskingForDate(false)}
        />
      )}
      <DiscardGuard hasUnsavedInput={(form.isDirty || hasTypedQuery) && !isFinished} />
    </Page>
  );
}
