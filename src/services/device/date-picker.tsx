import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { toIsoDate, toLocalDate } from '@/domain/util/iso-date';
import { MAX_DATE, MIN_DATE } from '@/domain/util/limits';
import { useTheme } from '@/theme/theme-context';

import type { DatePickerProps, DatePickerService } from '../app-services';

const DATE_BOUNDS = { minimumDate: toLocalDate(MIN_DATE), maximumDate: toLocalDate(MAX_DATE) };

function AndroidDateDialog({ value, onChange, onClose, onError }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...DATE_BOUNDS,
      mode: 'date',
      value: toLocalDate(value),
      onValueChange: (_event, date) => {
        onChange(toIsoDate(date));
        onClose();
      },
      onDismiss: onClose,
      onError,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

/** Wheels reach a date years ago faster than the calendar does. */
function IosDateWheels({ label, value, onChange }: DatePickerProps): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <DateTimePicker
      {...DATE_BOUNDS}
      accessibilityLabel={label}
      mode="date"
      display="spinner"
      style={{ alignSelf: 'center', maxWidth: '100%' }}
      themeVariant={colorScheme}
      value={toLocalDate(value)}
      onValueChange={(_event, date) => onChange(toIsoDate(date))}
    />
  );
}

export const deviceDatePicker: DatePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidDateDialog }
    : { presentation: 'inline', Picker: IosDateWheels };
