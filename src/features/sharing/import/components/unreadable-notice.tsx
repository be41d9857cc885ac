import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useI18n } from '@/lib/i18n/i18n-context';

type UnreadableNoticeProps = { title?: string; message: string | undefined };

/** Renders nothing without a message. It belongs above its control: below, it can be off screen. */
export function UnreadableNotice({ title, message }: UnreadableNoticeProps): ReactNode {
  const { t } = useI18n();
  const noticeTitle = title ?? t('import.unreadableTitle');
  useAnnouncement(message && `${noticeTitle}. ${message}`);
  return message ? <Notice tone="warning" title={noticeTitle} message={message} /> : null;
}
