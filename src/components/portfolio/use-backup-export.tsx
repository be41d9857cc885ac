import { useState, type ReactNode } from 'react';

import { serializeBackup } from '@/domain/formats/backup';
import { isOnlyCopy } from '@/domain/portfolio/share-status';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';
import { usePortfolios, useStores, useToday } from '@/store/hooks/store-hooks';

import { SendConfirmationSheet, useSendConfirmation } from './send-confirmation';
import { ErrorMessage } from '../ui/error-message';

type BackupExport = {
  canExport: boolean;
  exportBackup: () => Promise<void>;
  /** Any error message, and the question whether the file was saved. */
  feedback: ReactNode;
};

export function useBackupExport(): BackupExport {
  const { t } = useI18n();
  const { shareSheet } = useServices();
  const { portfolioStore } = useStores();
  const canExport = usePortfolios().length > 0;
  const today = useToday();
  const [errorMessage, setErrorMessage] = useState<string>();

  const confirmation = useSendConfirmation(() => void portfolioStore.getState().recordBackup());

  async function exportBackup(): Promise<void> {
    await portfolioStore.getState().retryFailedReads();
    const { portfolios, unreadableRecords } = portfolioStore.getState();
    const backup = serializeBackup({ createdOn: today, portfolios });
    if (!backup.ok) return setErrorMessage(t('backup.notCreated'));
    setErrorMessage(unreadableRecords.length > 0 ? t('backup.incomplete') : undefined);
    try {
      const result = await shareSheet.shareFile({
        fileName: `lindling-backup-${today}.json`,
        mimeType: 'application/json',
        bytes: backup.value,
      });
      if (portfolios.some(isOnlyCopy)) confirmation.handleResult(result);
    } catch {
      setErrorMessage(t('share.failed'));
    }
  }

  const feedback = (
    <>
      <ErrorMessage message={errorMessage} />
      <SendConfirmationSheet title={t('backup.confirmSave')} confirmation={confirmation} />
    </>
  );
  return { canExport, exportBackup, feedback };
}
