import { isoDateSchema } from '@/domain/util/iso-date';
import type { DatePickerProps } from '@/services/app-services';
import { useTheme } from '@/theme/theme-context';
import { fontFamilies } from '@/theme/typography';
import type { ReactNode } from 'react';

export function BrowserDatePicker({ label, value, onChange }: DatePickerProps): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      autoFocus
      onChange={({ target }) => {
        if (isoDateSchema.safeParse(target.value).success) onChange(target.value);
      }}
      style={{
        colorScheme,
        fontFamily: fontFamilies.regular,
        fontSize: 20,
        padding: 16,
        borderRadius: 12,
        borderWidth: 1,
      }}
    />
  );
}
