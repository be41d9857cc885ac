import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/theme/layout';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { UnbrokenText } from './fitted-text';
import { WrappingRow } from './flex';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  label: string;
  options: { value: Value; label: string; spokenLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Lays the segments out as a grid instead of one row that wraps. */
  columnCount?: number;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const maxLabelWidth = useLayout().cardContentWidth / (columnCount ?? 1) - spacing.lg;
  return (
    <WrappingRow
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.spokenLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              columnCount !== undefined && { minWidth: `${Math.floor(99 / columnCount)}%` },
              isSelected && { backgroundColor: colors.accent },
            ]}
          >
            <UnbrokenText
              maxWidth={maxLabelWidth}
              variant="labelStrong"
              color={isSelected ? 'onAccent' : 'onSurfaceVariant'}
              isCentered
            >
              {option.label}
            </UnbrokenText>
          </Touchable>
        );
      })}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: radii.button },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
});
