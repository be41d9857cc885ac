import { useState } from 'react';

import { serializeBackup } from '@/domain/formats/backup';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';
import { usePortfolios, useToday } from '@/store/hooks/store-hooks';

type BackupExport = {
  canExport: boolean;
  exportBackup: () => Promise<void>;
  errorMessage: string | undefined;
};

export function useBackupExport(): BackupExport {
  const { t } = useI18n();
  const { shareSheet } = useServices();
  const portfolios = usePortfolios();
  const today = useToday();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function exportBackup(): Promise<void> {
    const backup = serializeBackup({ createdOn: today, portfolios });
    setErrorMessage(backup.ok ? undefined : t(`backupError.${backup.error}`));
    if (!backup.ok) return;
    await shareSheet
      .shareFile({
        fileName: `lindling-backup-${today}.json`,
        mimeType: 'application/json',
        bytes: backup.value,
      })
      .catch(() => setErrorMessage(t('share.failed')));
  }

  return { canExport: portfolios.length > 0, exportBackup, errorMessage };
}
