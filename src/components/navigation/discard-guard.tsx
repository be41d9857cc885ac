import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { use, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useI18n } from '@/lib/i18n/i18n-context';

import { ConfirmationSheet } from '../ui/confirmation-sheet';
import { HiddenScreenContext } from '../ui/hidden-screen-context';

type DiscardGuardProps = {
  hasUnsavedInput: boolean;
  /** The section of the texts that words the question. */
  textSection?: 'editor' | 'print';
};

/** Requires a confirmation for any navigation that removes the screen: a button, the back gesture or Android's back button. */
export function DiscardGuard({
  hasUnsavedInput,
  textSection = 'editor',
}: DiscardGuardProps): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const router = useRouter();
  const isScreenHidden = use(HiddenScreenContext);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput && !isScreenHidden, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
    // An import that a deep link opened on top is clearing the history: show the sheet instead.
    if (!navigation.isFocused()) router.back();
  });

  if (!blockedAction) return null;

  function discardInput(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <ConfirmationSheet
      title={t(`${textSection}.discardTitle`)}
      message={t(`${textSection}.discardMessage`)}
      confirmLabel={t(`${textSection}.discard`)}
      closeLabel={t(`${textSection}.keepEditing`)}
      isDestructive
      onConfirm={() => discardInput(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
