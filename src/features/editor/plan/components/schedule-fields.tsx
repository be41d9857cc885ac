import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Column, Row } from '@/components/ui/flex';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { MAX_DAY_OF_MONTH, PLAN_KINDS } from '@/domain/plan/plan';
import { getLaterDate } from '@/domain/util/iso-date';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useToday } from '@/store/hooks/store-hooks';
import { useLayout } from '@/theme/layout';

import type { PlanForm } from '../hooks/use-plan-form';

const DAY_OPTIONS = Array.from({ length: MAX_DAY_OF_MONTH }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}`,
}));

type ScheduleFieldsProps = {
  form: PlanForm;
  currency: string;
  /** False once a plan has purchases, because another kind would replace all of them. */
  canChangeKind: boolean;
};

export function ScheduleFields({ form, currency, canChangeKind }: ScheduleFieldsProps): ReactNode {
  const { t, getCurrencySymbol } = useI18n();
  const { isStacked } = useLayout();
  const today = useToday();
  const { draft, updateDraft, getErrorMessage } = form;
  const isRecurring = draft.kind === 'monthly';
  const AmountAndDay = isStacked ? Column : Row;

  return (
    <>
      {canChangeKind && (
        <SegmentedControl
          label={t('planEditor.kind')}
          options={PLAN_KINDS.map((value) => ({
            value,
            label: t(value === 'oneoff' ? 'planEditor.oneOff' : `interval.${draft.intervalMonths}`),
          }))}
          value={draft.kind}
          onChange={(kind) => updateDraft({ kind })}
        />
      )}
      <AmountAndDay gap="md" align="stretch">
        <Column isFlexible={!isStacked}>
          <TextField
            label={t('planEditor.amount')}
            prefix={getCurrencySymbol(currency)}
            value={draft.amountText}
            error={getErrorMessage('amount')}
            onChangeText={(amountText) => updateDraft({ amountText })}
            onBlur={() => draft.amountText !== '' && form.revealErrors('amount')}
            inputMode="decimal"
          />
        </Column>
        {isRecurring && (
          <Column isFlexible={!isStacked}>
            <SelectField
              label={t('planEditor.dayOfMonth')}
              options={DAY_OPTIONS}
              columnCount={4}
              value={draft.dayOfMonth}
              onChange={(dayOfMonth) => updateDraft({ dayOfMonth })}
            />
          </Column>
        )}
      </AmountAndDay>
      <DateField
        label={t(isRecurring ? 'planEditor.startDate' : 'planEditor.date')}
        value={draft.startDate}
        error={getErrorMessage('startDate')}
        onChange={(startDate) => updateDraft({ startDate })}
      />
      {isRecurring && (
        <DateField
          label={t('planEditor.endDate')}
          value={draft.endDate ?? getLaterDate(today, draft.startDate)}
          placeholder={draft.endDate === null ? t('planEditor.noEnd') : undefined}
          error={getErrorMessage('endDate')}
          onChange={(endDate) => updateDraft({ endDate })}
        />
      )}
      {isRecurring && draft.endDate !== null && (
        <Button
          label={t('planEditor.removeEndDate')}
          icon="close"
          variant="plain"
          isCompact
          onPress={() => updateDraft({ endDate: null })}
        />
      )}
    </>
  );
}
