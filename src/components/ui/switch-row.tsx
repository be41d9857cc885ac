import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/theme/layout';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { ListRow } from './list-row';
import { Touchable, type PressHandler } from './touchable';

type SwitchRowProps = {
  title: string;
  detail: string;
  isOn: boolean;
  onToggle: PressHandler;
  leading?: ReactNode;
};

/** The whole row is the switch: the system control alone is too small a target for an unsteady hand. */
export function SwitchRow({ title, detail, isOn, onToggle, leading }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const { isStacked } = useLayout();
  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.accent : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={title}
      accessibilityHint={detail}
      onPress={onToggle}
    >
      <ListRow
        title={title}
        details={[detail]}
        leading={!isStacked && leading}
        trailing={indicator}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 60, padding: spacing.xs, borderRadius: radii.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 28, height: 28, borderRadius: radii.round },
});
