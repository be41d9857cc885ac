import { useState, type ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { StatusPage } from '@/components/ui/status-page';
import { parseBackup, type Backup, type BackupError } from '@/domain/formats/backup';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '@/domain/util/limits';
import type { Result } from '@/domain/util/result';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';

import { BackupReview } from './components/backup-review';

export function RestoreScreen(): ReactNode {
  const { t } = useI18n();
  const { pickFile } = useServices();
  const [result, setResult] = useState<Result<Backup, BackupError | 'read_failed'>>();

  async function chooseBackup(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      // Checked before reading, so that a video picked by mistake is never loaded into memory.
      if (file.byteCount > MAX_BACKUP_BYTES) setResult({ ok: false, error: 'backup_too_large' });
      else setResult(parseBackup(await file.readBytes()));
    } catch {
      setResult({ ok: false, error: 'read_failed' });
    }
  }

  if (result?.ok) return <BackupReview backup={result.value} />;
  return (
    <StatusPage
      header={<BackButton />}
      icon="backup-restore"
      title={t('backup.restore')}
      message={t('backup.chooseMessage')}
    >
      {result && (
        <ErrorMessage
          message={t(`backupError.${result.error}`, {
            limit: MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE,
          })}
        />
      )}
      <Button
        label={t('backup.choose')}
        icon="folder-open-outline"
        variant="primary"
        onPress={chooseBackup}
      />
    </StatusPage>
  );
}
