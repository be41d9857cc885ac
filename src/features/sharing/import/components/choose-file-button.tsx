import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getImportRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useServices } from '@/services/services-context';

import { UnreadableNotice } from './unreadable-notice';
import { readShareFile, type FileError } from '../read-share-file';

export function ChooseFileButton(): ReactNode {
  const { t } = useI18n();
  const { pickFile } = useServices();
  const { openRoute } = useNavigator();
  const [error, setError] = useState<FileError>();

  async function chooseFile(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      const result = await readShareFile(file);
      setError(result.ok ? undefined : result.error);
      if (result.ok) openRoute(getImportRoute(result.value));
    } catch {
      setError('read_failed');
    }
  }

  return (
    <>
      {error && (
        <UnreadableNotice title={t(`fileErrorTitle.${error}`)} message={t(`fileError.${error}`)} />
      )}
      <Button label={t('scan.chooseFile')} icon="file-outline" onPress={chooseFile} />
    </>
  );
}
