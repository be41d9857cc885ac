import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

/** For a pressable card. A static one is a Card. */
export function useCardStyle(): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useCardStyle(), style]} />;
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />;
}

/** A card with a divider between its children. */
export function GroupedList({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

/** The buttons at the end of a GroupedList. */
export function ListActions({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xl,
  },
  list: { paddingHorizontal: spacing.lg, paddingVertical: 0 },
  actions: { gap: spacing.md, paddingVertical: spacing.lg },
  divider: { height: 1 },
});
