import type { ReactNode } from 'react';

import { DateField } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { SelectField } from '@/components/ui/select-field';
import { getShortSecurityName, listSymbols } from '@/domain/portfolio/portfolio';
import { isFarFromValue } from '@/domain/valuation/position-before';

import type { TransactionProps } from './transaction-form';
import { AmountField } from '../../components/amount-field';
import type { UpdateDraft } from '../../hooks/use-draft';
import type { SaleDraft, SaleReading } from '../sale-draft';

type SaleFieldProps = Pick<TransactionProps, 'context' | 'grandchild'> & {
  label: string;
  draft: SaleDraft;
  reading: SaleReading;
  onChange: UpdateDraft<SaleDraft>;
};

export function SourceFields({
  context,
  grandchild,
  label,
  draft,
  reading,
  onChange,
}: SaleFieldProps): ReactNode {
  const options = listSymbols([grandchild]).map((symbol) => ({
    value: symbol,
    label: getShortSecurityName(context.portfolio, symbol),
    details: [symbol],
  }));
  return (
    <>
      {options.length > 1 && (
        <SelectField
          label={label}
          options={options}
          value={draft.symbol}
          onChange={(symbol) => onChange({ symbol })}
        />
      )}
      <DateField
        label={context.i18n.t('planEditor.date')}
        value={draft.date}
        error={reading.errors.date}
        onChange={(date) => onChange({ date })}
      />
    </>
  );
}

export function SaleAmountField({
  context,
  label,
  draft,
  reading,
  onChange,
}: SaleFieldProps): ReactNode {
  const { t, formatDate, formatMoney } = context.i18n;
  const { valueCents = 0, amountCents } = reading;
  const values = { value: formatMoney(valueCents, context.currency), date: formatDate(draft.date) };
  const isFar =
    draft.closesPosition &&
    valueCents > 0 &&
    amountCents !== undefined &&
    isFarFromValue(amountCents, valueCents);
  return (
    <>
      <AmountField
        label={label}
        hint={
          valueCents > 0
            ? t(
                draft.closesPosition ? 'transactionEditor.presetHint' : 'transactionEditor.worth',
                values,
              )
            : undefined
        }
        currency={context.currency}
        value={reading.amountText}
        error={reading.errors.amount}
        onChangeText={(amountText) => onChange({ amountText })}
      />
      {isFar && <Notice tone="warning" message={t('transactionEditor.farFromValue', values)} />}
    </>
  );
}
