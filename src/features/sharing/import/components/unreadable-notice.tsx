import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useI18n } from '@/lib/i18n/i18n-context';

/** Renders nothing without a message. */
export function UnreadableNotice({ message }: { message: string | undefined }): ReactNode {
  const { t } = useI18n();
  useAnnouncement(message);
  return message ? (
    <Notice tone="warning" title={t('import.unreadableTitle')} message={message} />
  ) : null;
}
