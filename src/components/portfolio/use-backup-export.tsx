import { useState, type ReactNode } from 'react';

import { serializeBackup } from '@/domain/formats/backup';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';
import { usePortfolios, useStores, useToday } from '@/store/hooks/store-hooks';

import { ErrorMessage } from '../ui/error-message';

type BackupExport = {
  canExport: boolean;
  exportBackup: () => Promise<void>;
  /** The error message, if there is one. */
  feedback: ReactNode;
};

export function useBackupExport(): BackupExport {
  const { t } = useI18n();
  const { shareSheet } = useServices();
  const { portfolioStore } = useStores();
  const canExport = usePortfolios().length > 0;
  const today = useToday();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function exportBackup(): Promise<void> {
    await portfolioStore.getState().retryFailedReads();
    const { portfolios, unreadableRecords, recordBackup } = portfolioStore.getState();
    const backup = serializeBackup({ createdOn: today, portfolios });
    if (!backup.ok) return setErrorMessage(t('backup.notCreated'));
    setErrorMessage(unreadableRecords.length > 0 ? t('backup.incomplete') : undefined);
    await shareSheet
      .shareFile({
        fileName: `lindling-backup-${today}.json`,
        mimeType: 'application/json',
        bytes: backup.value,
      })
      .then(
        () => recordBackup(portfolios),
        () => setErrorMessage(t('share.failed')),
      );
  }

  return { canExport, exportBackup, feedback: <ErrorMessage message={errorMessage} /> };
}
