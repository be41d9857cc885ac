import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { ThemedText, type ThemedTextProps } from './themed-text';

/** Explanatory text, indented like the heading above it. */
export function Paragraph(
  props: Pick<ThemedTextProps, 'children' | 'isCentered' | 'variant'>,
): ReactNode {
  return <ThemedText color="onSurfaceVariant" style={styles.paragraph} {...props} />;
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: spacing.xs },
});
