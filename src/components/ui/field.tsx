import { use, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { ErrorMessage } from './error-message';
import { FormContext } from './form-context';
import { ThemedText } from './themed-text';

export type FieldProps = {
  label: string;
  /** For an input whose label an enclosing Field shows. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
};

export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const invalidFields = use(FormContext)?.invalidFields;
  const container = useRef<View>(null);

  useLayoutEffect(() => {
    const view = container.current;
    if (!error || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [error, invalidFields]);

  return (
    <View ref={container} collapsable={false} style={styles.field}>
      {!isLabelHidden && <ThemedText variant="labelStrong">{label}</ThemedText>}
      {children}
      <ErrorMessage message={error} />
      {hint !== undefined && (
        <ThemedText variant="caption" color="onSurfaceVariant">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

export function useInputBoxStyle(
  error: string | undefined,
  isActive = false,
): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const validBorderColor = isActive ? colors.accent : colors.outline;
  const borderColor = error ? colors.loss : validBorderColor;
  const emphasis = (isActive || error !== undefined) && { boxShadow: `0 0 0 1px ${borderColor}` };
  return [styles.box, { borderColor, backgroundColor: colors.surface }, emphasis];
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
  },
});
