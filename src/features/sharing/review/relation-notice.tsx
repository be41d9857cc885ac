import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { canCombine, type ImportPreview } from '@/domain/portfolio/import-rules';
import {} from '@/domain/portfolio/portfolio';
import { getVersionDate } from '@/domain/portfolio/share-status';
import { useI18n } from '@/lib/i18n/i18n-context';

/** Says how the incoming version relates to the stored one, unless it is simply new or newer. */
export function RelationNotice({ preview }: { preview: ImportPreview }): ReactNode {
  const { t, formatDate } = useI18n();
  const { relation, incoming, stored } = preview;
  if (relation === 'same')
    return (
      <Notice
        tone="gain"
        icon="check-circle-outline"
        title={t('import.upToDateTitle')}
        message={t('import.upToDateMessage')}
      />
    );
  if (relation === 'conflict')
    return (
      <Notice
        tone="warning"
        icon="call-split"
        title={t('import.conflictTitle')}
        message={t(canCombine(preview) ? 'import.conflictOwn' : 'import.conflictReceived')}
        details={[t('import.storedDate', { date: formatDate(getVersionDate(stored)) })]}
      />
    );
  if (relation !== 'older') return null;
  // An old version can be sent again at any time, and its later date would contradict the title.
  const storedDate = getVersionDate(stored);
  return (
    <Notice
      tone="warning"
      icon="history"
      title={t('import.olderTitle')}
      message={t('import.olderMessage')}
      details={[
        storedDate > getVersionDate(incoming) &&
          t('import.storedDate', { date: formatDate(storedDate) }),
      ]}
    />
  );
}
