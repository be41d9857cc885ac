import type { ReactNode } from 'react';

import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { TextField } from '@/components/ui/text-field';
import { INTERVALS_IN_MONTHS, MAX_DAY_OF_MONTH } from '@/domain/plan/plan';
import { useI18n } from '@/lib/i18n/i18n-context';

import { AmountField } from '../../components/amount-field';
import type { UpdateDraft } from '../../hooks/use-draft';
import type { TermsDraft, TermsErrors } from '../terms-draft';

const DAY_OPTIONS = Array.from({ length: MAX_DAY_OF_MONTH }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}`,
}));

type TermsFieldProps = {
  draft: TermsDraft;
  errors: TermsErrors;
  currency: string;
  onChange: UpdateDraft<TermsDraft>;
};

export function AmountAndDayFields({
  draft,
  errors,
  currency,
  onChange,
  hasDay,
}: TermsFieldProps & { hasDay: boolean }): ReactNode {
  const { t } = useI18n();
  return (
    <SideBySide>
      <AmountField
        label={t('planEditor.amount')}
        currency={currency}
        value={draft.amountText}
        error={errors.amount}
        onChangeText={(amountText) => onChange({ amountText })}
      />
      {hasDay && (
        <SelectField
          label={t('planEditor.dayOfMonth')}
          hint={t('planEditor.endOfMonthHint')}
          options={DAY_OPTIONS}
          columnCount={4}
          value={draft.dayOfMonth}
          onChange={(dayOfMonth) => onChange({ dayOfMonth })}
        />
      )}
    </SideBySide>
  );
}

export function IntervalField({ draft, onChange }: TermsFieldProps): ReactNode {
  const { t } = useI18n();
  return (
    <SelectField
      label={t('planEditor.interval')}
      options={INTERVALS_IN_MONTHS.map((value) => ({ value, label: t(`interval.${value}`) }))}
      value={draft.intervalMonths}
      onChange={(intervalMonths) => onChange({ intervalMonths })}
    />
  );
}

export function FeeFields({
  draft: { fee },
  errors,
  currency,
  onChange,
}: TermsFieldProps): ReactNode {
  const { t, getCurrencySymbol } = useI18n();
  const signs = { flat: getCurrencySymbol(currency), percentage: '%' };
  return (
    <Field label={t('planEditor.fee')} hint={t('planEditor.feeHint')}>
      <SideBySide>
        <TextField
          label={t('planEditor.fee')}
          isLabelHidden
          prefix={signs[fee.kind]}
          value={fee.text}
          error={errors.fee}
          onChangeText={(text) =>
            onChange({ fee: { text, kind: text.includes('%') ? 'percentage' : fee.kind } })
          }
          inputMode="decimal"
        />
        <SegmentedControl
          label={t('planEditor.feeKind')}
          options={(['flat', 'percentage'] as const).map((value) => ({
            value,
            label: signs[value],
            spokenLabel: t(`feeKind.${value}`),
          }))}
          value={fee.kind}
          onChange={(kind) => onChange({ fee: { ...fee, kind } })}
        />
      </SideBySide>
    </Field>
  );
}
