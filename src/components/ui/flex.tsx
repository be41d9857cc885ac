import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

type FlexProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

export function Column({ gap, align, justify, isFlexible, style, ...props }: FlexProps): ReactNode {
  const gapSize = gap && spacing[gap];
  const layout = {
    rowGap: gapSize,
    columnGap: gapSize,
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({ align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column {...props} align={align} style={[styles.row, style]} />;
}

/** A row whose children move to the next line when they no longer fit. */
export function WrappingRow({ style, ...props }: FlexProps): ReactNode {
  return <Row {...props} style={[styles.wrapping, style]} />;
}

/** Pushes what follows to the foot of the page. */
export function Spacer(): ReactNode {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
  // Cancels the page's gap, so that a spacer without room to grow takes no space.
  spacer: { flexGrow: 1, marginTop: -spacing.lg },
});
