import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/lib/i18n/i18n-context';
import { useLayout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { Button } from './button';
import { Column } from './flex';
import { PageTitle } from './heading';
import { SheetModal } from './sheet-modal';
import { useStrayTapCheck } from './use-stray-tap-check';

type SheetProps = {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  closeLabel?: string;
  /** Stays in view above the close button while `children` scroll. */
  actions?: ReactNode;
  children?: ReactNode;
};

/** A bottom sheet on a phone and a centred dialog on a tablet. It is open while it is mounted. */
export function Sheet({ title, onClose, closeLabel, actions, children }: SheetProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isDialog = useWindowDimensions().width > sizes.maxSheetWidth;
  const { isShort } = useLayout();
  const isStrayTap = useStrayTapCheck();
  const buttons = (
    <Column gap="sm">
      {actions}
      <Button label={closeLabel ?? t('common.cancel')} variant="quiet" onPress={onClose} />
    </Column>
  );

  return (
    <SheetModal label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          isDialog && styles.centered,
          { paddingTop: insets.top + spacing.lg, backgroundColor: colors.scrim },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={(event) => {
            if (!isStrayTap(event)) onClose();
          }}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isDialog ? styles.dialog : { paddingBottom: insets.bottom },
            { backgroundColor: colors.surface },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <PageTitle>{title}</PageTitle>
            {children}
            {isShort && buttons}
          </ScrollView>
          {!isShort && <View style={styles.actions}>{buttons}</View>}
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialog: { borderRadius: radii.sheet, marginBottom: spacing.xxl },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xxl },
  actions: { padding: spacing.lg, paddingTop: spacing.sm },
});
