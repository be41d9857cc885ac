import type { ReactNode } from 'react';

import type { FieldProps } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { useI18n } from '@/lib/i18n/i18n-context';

type AmountFieldProps = FieldProps & {
  currency: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function AmountField({ currency, ...fieldProps }: AmountFieldProps): ReactNode {
  return (
    <TextField {...fieldProps} prefix={useI18n().getCurrencySymbol(currency)} inputMode="decimal" />
  );
}
