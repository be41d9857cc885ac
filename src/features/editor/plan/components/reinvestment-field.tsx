import { use, type ReactNode } from 'react';

import { ChoiceList } from '@/components/ui/choice-list';
import { Field } from '@/components/ui/field';
import { FormContext } from '@/components/ui/form-context';
import { useI18n } from '@/lib/i18n/i18n-context';

const OPTIONS = ['reinvested', 'paidOut'] as const;

type ReinvestmentFieldProps = {
  value: boolean | null;
  onChange: (reinvestsDistributions: boolean) => void;
};

/** Has no default, because either option can be far off after eighteen years. */
export function ReinvestmentField({ value, onChange }: ReinvestmentFieldProps): ReactNode {
  const { t } = useI18n();
  const isMissing = use(FormContext)?.hasFailedSubmission && value === null;
  return (
    <Field
      label={t('reinvestment.label')}
      error={isMissing ? t('reinvestment.missing') : undefined}
    >
      <ChoiceList
        label={t('reinvestment.label')}
        options={OPTIONS.map((option) => ({ value: option, label: t(`reinvestment.${option}`) }))}
        value={value === null ? undefined : OPTIONS[value ? 0 : 1]}
        onChange={(option) => onChange(option === 'reinvested')}
      />
    </Field>
  );
}
