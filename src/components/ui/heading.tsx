import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

import { UnbrokenText } from './fitted-text';
import { ThemedText } from './themed-text';

/** Titles start large, so they grow less than body text, as the platforms' own titles do. */
const MAX_TITLE_SCALE = 1.5;
const MAX_SECTION_SCALE = 1.8;

type HeadingProps = { children: string; isCentered?: boolean };

export function PageTitle(props: HeadingProps): ReactNode {
  return (
    <UnbrokenText
      maxWidth={useLayout().cardContentWidth}
      role="heading"
      variant="title"
      maxScale={MAX_TITLE_SCALE}
      style={styles.title}
      {...props}
    />
  );
}

export function SectionHeading(props: HeadingProps): ReactNode {
  return (
    <ThemedText
      role="heading"
      aria-level={2}
      variant="heading"
      maxScale={MAX_SECTION_SCALE}
      style={styles.section}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs },
  section: { paddingHorizontal: spacing.xs, marginTop: spacing.sm, marginBottom: -spacing.xs },
});
