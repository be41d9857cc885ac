import { use, useRef, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type GestureResponderEvent,
  type TextInputProps,
} from 'react-native';

import { useLayout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { scaleTypography } from '@/theme/typography';

import { Button, type ButtonProps } from './button';
import { Field, useInputBoxStyle, type FieldProps } from './field';
import { FormContext } from './form-context';
import { ThemedText } from './themed-text';
import { useStrayTapCheck } from './use-stray-tap-check';

const MIN_MULTILINE_LINE_COUNT = 3;

type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    prefix?: string;
    /** Shown inside the field, or below it when the layout stacks. */
    action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
    onBlur?: () => void;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  prefix,
  action,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme, fontScale } = useTheme();
  const { isStacked } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const isFocusStray = useRef(false);
  const isStrayTap = useStrayTapCheck();
  const form = use(FormContext);
  const isUnfinished = isFocused || inputProps.value === '';
  const shownError = form && !form.hasFailedSubmission && isUnfinished ? undefined : error;
  const boxStyle = useInputBoxStyle(shownError, isFocused);
  const { fontFamily, fontSize, lineHeight } = scaleTypography('body', fontScale);
  const hasInlineAction = action && !isStacked;

  // The platform focuses an input by itself, so a stray tap can only be undone.
  function recordTouchStart(event: GestureResponderEvent): boolean {
    isFocusStray.current = !isFocused && isStrayTap(event);
    return false;
  }

  function handleFocus(): void {
    if (isFocusStray.current) inputRef.current?.blur();
    else setIsFocused(true);
    isFocusStray.current = false;
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={shownError}>
      <View style={[boxStyle, hasInlineAction && styles.boxWithAction]}>
        {prefix !== undefined && <ThemedText color="onSurfaceVariant">{prefix}</ThemedText>}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.onSurfaceVariant}
          returnKeyType="done"
          {...inputProps}
          ref={inputRef}
          onStartShouldSetResponderCapture={recordTouchStart}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            { color: colors.onSurface, fontFamily, fontSize },
            inputProps.multiline && {
              minHeight: MIN_MULTILINE_LINE_COUNT * lineHeight + spacing.sm,
              textAlignVertical: 'top',
            },
          ]}
        />
        {hasInlineAction && <Button {...action} variant="plain" isCompact />}
      </View>
      {action && isStacked && <Button {...action} variant="tonal" />}
    </Field>
  );
}

const styles = StyleSheet.create({
  boxWithAction: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
