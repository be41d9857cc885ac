import { useState, type ReactNode } from 'react';

import type { IsoDate } from '@/domain/util/iso-date';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';

import { Button } from './button';
import { ErrorMessage } from './error-message';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';

type DateFieldProps = FieldProps & {
  /** With a placeholder, this is only the date at which the picker opens. */
  value: IsoDate;
  /** Shown instead of `value` while no date is chosen. */
  placeholder?: string;
  onChange: (date: IsoDate) => void;
};

export function DateField({
  label,
  hint,
  error,
  value,
  placeholder,
  onChange,
}: DateFieldProps): ReactNode {
  const { t, formatDate } = useI18n();
  const { Picker, presentation } = useServices().datePicker;
  const [status, setStatus] = useState<'closed' | 'open' | 'failed'>('closed');
  const isOpen = status === 'open';

  // An inline picker reports changes only, so the date that it opened at is confirmed here.
  function confirmDate(): void {
    onChange(value);
    setStatus('closed');
  }

  return (
    <PickerField
      label={label}
      hint={hint}
      error={error}
      icon="calendar"
      valueText={placeholder ?? formatDate(value)}
      isPlaceholder={placeholder !== undefined}
      onOpen={() => setStatus('open')}
    >
      {isOpen && (
        <Picker
          label={label}
          value={value}
          onChange={onChange}
          onClose={() => setStatus('closed')}
          onError={() => setStatus('failed')}
        />
      )}
      {status === 'failed' && <ErrorMessage message={t('common.calendarFailed')} />}
      {isOpen && presentation === 'inline' && (
        <Button label={t('common.ok')} icon="check" variant="tonal" onPress={confirmDate} />
      )}
    </PickerField>
  );
}

type OptionalDateFieldProps = FieldProps & {
  value: IsoDate | null;
  /** The date at which the picker opens while `value` is null. */
  initialDate: IsoDate;
  placeholder: string;
  clearLabel: string;
  onChange: (date: IsoDate | null) => void;
};

export function OptionalDateField({
  value,
  initialDate,
  placeholder,
  clearLabel,
  ...fieldProps
}: OptionalDateFieldProps): ReactNode {
  return (
    <>
      <DateField
        {...fieldProps}
        value={value ?? initialDate}
        placeholder={value === null ? placeholder : undefined}
      />
      {value !== null && (
        <Button
          label={clearLabel}
          icon="close"
          variant="plain"
          isCompact
          onPress={() => fieldProps.onChange(null)}
        />
      )}
    </>
  );
}
