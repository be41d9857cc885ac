import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { Column, WrappingRow } from './flex';

/** The padding that centres the column and keeps its end clear of the home bar. */
export function useColumnPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const { paneWidth, contentWidth } = useLayout();
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: (paneWidth - contentWidth) / 2,
    paddingBottom: insets.bottom + spacing.lg,
  };
}

type PageFrameProps = {
  /** Buttons that stay in view at the top. */
  header?: ReactNode;
  children: ReactNode;
};

/** Safe areas, keyboard and header, for a screen that brings its own scrolling list. */
export function PageFrame({ header, children }: PageFrameProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useColumnPadding();
  const frameStyle: ViewStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, frameStyle]}
    >
      <WrappingRow justify="space-between" style={[styles.header, { paddingHorizontal }]}>
        {header}
      </WrappingRow>
      {children}
    </KeyboardAvoidingView>
  );
}

type PageProps = PageFrameProps & {
  /** Stays in view at the foot, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
};

export function Page({ header, footer, scrollRef, children }: PageProps): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const padding = useColumnPadding();
  return (
    <PageFrame header={header}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
        {isShort && footer}
      </ScrollView>
      {footer && !isShort ? (
        <Column gap="md" style={[styles.footer, padding, { borderColor: colors.outlineVariant }]}>
          {footer}
        </Column>
      ) : null}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { paddingVertical: spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm },
  footer: { paddingTop: spacing.md, borderTopWidth: 1 },
});
