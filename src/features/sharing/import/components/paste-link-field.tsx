import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/ui/text-field';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';

import { UnreadableNotice } from './unreadable-notice';
import { useLinkOpener } from '../hooks/use-link-opener';

/** A change that adds this many characters at once is a paste, not typing. */
const MIN_PASTE_LENGTH = 20;

export function PasteLinkField(): ReactNode {
  const { t } = useI18n();
  const { readClipboard } = useServices();
  const { openLink, errorMessage } = useLinkOpener('text');
  const [text, setText] = useState('');

  // The field is emptied either way, so that the next paste does not follow a broken link.
  function submitText(submittedText: string): void {
    setText('');
    openLink(submittedText);
  }

  function changeText(newText: string): void {
    if (newText.length - text.length >= MIN_PASTE_LENGTH) submitText(newText);
    else setText(newText);
  }

  async function pasteClipboard(): Promise<void> {
    submitText(await readClipboard().catch(() => ''));
  }

  return (
    <>
      <UnreadableNotice message={errorMessage} />
      <TextField
        label={t('scan.pasteLink')}
        placeholder={t('scan.pastePlaceholder')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => openLink(text)}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        action={{ label: t('scan.paste'), icon: 'content-paste', onPress: pasteClipboard }}
      />
    </>
  );
}
