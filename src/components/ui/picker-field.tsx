import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Field, useInputBoxStyle, type FieldProps } from './field';
import { Column } from './flex';
import { Icon, type IconName } from './icon';
import { ThemedText } from './themed-text';
import { Touchable } from './touchable';

type PickerFieldProps = FieldProps & {
  valueText: string;
  onOpen: () => void;
  icon?: IconName;
  isPlaceholder?: boolean;
  children?: ReactNode;
};

/** A field whose value is chosen in a sheet or a picker. */
export function PickerField({
  label,
  hint,
  error,
  valueText,
  onOpen,
  icon = 'chevron-down',
  isPlaceholder,
  children,
}: PickerFieldProps): ReactNode {
  const boxStyle = useInputBoxStyle(error);

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable aria-label={`${label}: ${valueText}`} onPress={openPicker} style={boxStyle}>
        <Column isFlexible>
          <ThemedText color={isPlaceholder ? 'onSurfaceVariant' : 'onSurface'}>
            {valueText}
          </ThemedText>
        </Column>
        <Icon name={icon} />
      </Touchable>
      {children}
    </Field>
  );
}
