import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/card';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import type { GroupPosition } from '../holdings-items';

/** One row's slice of a grouped list. A virtualized list cannot wrap its rows in a single card. */
export function GroupSegment({
  isFirst,
  isLast,
  children,
}: GroupPosition & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
