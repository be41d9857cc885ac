import type { ReactNode } from 'react';

import type { Portfolio } from '@/domain/portfolio/portfolio';
import { hasUnsharedChanges, isOnlyCopy } from '@/domain/portfolio/share-status';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getShareRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

import { useBackupExport } from './use-backup-export';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/** Tells the owner about changes that the family lacks, or that the portfolio exists only once. */
export function SharingReminder({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const { exportBackup, feedback } = useBackupExport();
  if (isOnlyCopy(portfolio))
    return (
      <Notice
        icon="cellphone-information"
        title={t('backup.onlyCopyTitle')}
        message={t('backup.onlyCopyMessage')}
      >
        <Button
          label={t('backup.save')}
          icon="tray-arrow-up"
          variant="quiet"
          isCompact
          onPress={exportBackup}
        />
        {feedback}
      </Notice>
    );
  if (!hasUnsharedChanges(portfolio)) return null;
  return (
    <Notice title={t('share.unsharedTitle')} message={t('share.unsharedMessage')}>
      <Button
        label={t('share.again')}
        icon="qrcode"
        variant="quiet"
        isCompact
        onPress={() => openRoute(getShareRoute(portfolio.id))}
      />
    </Notice>
  );
}
