import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { SideBySide } from '@/components/ui/side-by-side';
import type { PressHandler } from '@/components/ui/touchable';
import { useI18n } from '@/lib/i18n/i18n-context';

import { MethodCard } from './method-card';

type SendCardProps = {
  onSendFile: PressHandler;
  onSendLink: PressHandler;
  /** Undefined when the link does not fit in a QR code. */
  onSendImage: PressHandler | undefined;
};

export function SendCard({ onSendFile, onSendLink, onSendImage }: SendCardProps): ReactNode {
  const { t } = useI18n();
  return (
    <MethodCard
      icon="send-outline"
      title={t('share.remoteTitle')}
      instructions={t('share.remoteInstructions')}
    >
      <Button
        label={t('share.file')}
        icon="file-send-outline"
        variant="primary"
        onPress={onSendFile}
      />
      <SideBySide>
        {onSendImage && (
          <Button label={t('share.image')} variant="quiet" isCompact onPress={onSendImage} />
        )}
        <Button label={t('share.link')} variant="quiet" isCompact onPress={onSendLink} />
      </SideBySide>
    </MethodCard>
  );
}
