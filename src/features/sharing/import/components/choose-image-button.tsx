import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';

import { UnreadableNotice } from './unreadable-notice';
import { useLinkOpener } from '../hooks/use-link-opener';

export function ChooseImageButton(): ReactNode {
  const { t } = useI18n();
  const { scanner } = useServices();
  const { openLink, errorMessage } = useLinkOpener('image');
  const [isUnsupported, setIsUnsupported] = useState(false);

  async function chooseImage(): Promise<void> {
    // An image that cannot be decoded needs the same next step as one without a code.
    const result = await scanner.scanImage().catch(() => []);
    if (!result) return;
    setIsUnsupported(result === 'unsupported');
    if (result !== 'unsupported') openLink(result.join('\n'));
  }

  return (
    <>
      {isUnsupported ? (
        <UnreadableNotice
          title={t('scan.noPlayStoreTitle')}
          message={t('scan.noPlayStoreMessage')}
        />
      ) : (
        <UnreadableNotice message={errorMessage} />
      )}
      <Button label={t('scan.chooseImage')} icon="image-outline" onPress={chooseImage} />
    </>
  );
}
