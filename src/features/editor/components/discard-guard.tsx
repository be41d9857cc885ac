import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { use, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { HiddenScreenContext } from '@/components/ui/hidden-screen-context';
import { Paragraph } from '@/components/ui/paragraph';
import { Sheet } from '@/components/ui/sheet';
import { useI18n } from '@/lib/i18n/i18n-context';

/** Asks before any way of leaving the screen: a button, the back gesture or Android's back button. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const router = useRouter();
  const isScreenHidden = use(HiddenScreenContext);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput && !isScreenHidden, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
    // An import that a deep link opened on top is clearing the history: show the question instead.
    if (!navigation.isFocused()) router.back();
  });

  if (!blockedAction) return null;

  function discardInput(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <Sheet
      title={t('editor.discardTitle')}
      closeLabel={t('editor.keepEditing')}
      onClose={() => setBlockedAction(null)}
      actions={
        <Button
          label={t('editor.discard')}
          icon="trash-can-outline"
          variant="danger"
          onPress={() => discardInput(blockedAction)}
        />
      }
    >
      <Paragraph>{t('editor.discardMessage')}</Paragraph>
    </Sheet>
  );
}
