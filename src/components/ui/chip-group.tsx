import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { WrappingRow } from './flex';
import { Icon, type IconName } from './icon';
import { ThemedText } from './themed-text';
import { Touchable } from './touchable';

type ChipGroupProps<Value> = {
  label: string;
  /** `icon` shows while the chip is off. */
  options: { value: Value; label: string; icon?: IconName }[];
  values: (Value | null)[];
  onToggle: (value: Value) => void;
};

/** Options that can each be turned on and off. */
export function ChipGroup<Value extends string>({
  label,
  options,
  values,
  onToggle,
}: ChipGroupProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <WrappingRow role="group" aria-label={label} gap="sm" style={styles.group}>
      {options.map(({ value, label: optionLabel, icon = 'plus' }) => {
        const isOn = values.includes(value);
        const color = isOn ? 'accent' : 'onSurface';
        const fill = {
          backgroundColor: isOn ? colors.accentContainer : colors.surface,
          borderColor: isOn ? colors.accent : colors.outline,
        };
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-checked={isOn}
            aria-label={optionLabel}
            onPress={() => onToggle(value)}
            style={[styles.chip, fill]}
          >
            <Icon name={isOn ? 'check' : icon} color={color} size={22} />
            <ThemedText variant="labelStrong" color={color}>
              {optionLabel}
            </ThemedText>
          </Touchable>
        );
      })}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
});
