import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { Column } from './flex';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

export type ChoiceListProps<Value> = {
  label: string;
  options: { value: Value; label: string; details?: (string | undefined)[] }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChoiceList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceListProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        const borderColor = isSelected ? colors.accent : colors.outlineVariant;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, { borderColor, backgroundColor: colors.surface }]}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'accent' : 'outline'}
            />
            <Column isFlexible>
              <ListRow title={option.label} details={option.details} />
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 2,
  },
});
