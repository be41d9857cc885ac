import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { useI18n } from '@/lib/i18n/i18n-context';

/** Stays active after printing, because a cancelled print job also resolves. */
export function DedicationGuard({ hasDedication }: { hasDedication: boolean }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const router = useRouter();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasDedication, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
    // A screen above this one is clearing the history: close it, so that the sheet is visible.
    if (!navigation.isFocused()) router.back();
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title={t('print.discardTitle')}
      message={t('print.discardMessage')}
      confirmLabel={t('print.discard')}
      closeLabel={t('print.stay')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
