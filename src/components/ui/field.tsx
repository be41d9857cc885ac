import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { ErrorMessage } from './error-message';
import { Column } from './flex';
import { ThemedText } from './themed-text';

export type FieldProps = { label: string; error?: string };

export function Field({ label, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <ThemedText variant="labelStrong">{label}</ThemedText>
      {children}
      <ErrorMessage message={error} />
    </Column>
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
