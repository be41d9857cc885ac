import { useEffect, useState, type ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { StatusPage } from '@/components/ui/status-page';
import type { Result } from '@/domain/util/result';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useNavigator } from '@/lib/use-navigator';
import { useServices } from '@/services/services-context';

import { RestoreButton } from './components/restore-button';
import { ImportScreen } from './import-screen';
import { readShareFile, type FileError } from './read-share-file';
import { decodeFileUri } from './received-file-path';

export function ReceivedFileScreen({ encodedUri }: { encodedUri: string }): ReactNode {
  const { t } = useI18n();
  const { goBack } = useNavigator();
  const { openReceivedFile } = useServices();
  const [result, setResult] = useState<Result<string, FileError>>();

  useEffect(() => {
    // The async wrapper turns the exception for a malformed URI into a rejection.
    const readFile = async (): Promise<Result<string, FileError>> =>
      readShareFile(openReceivedFile(decodeFileUri(encodedUri)));
    readFile().then(setResult, () => setResult({ ok: false, error: 'read_failed' }));
  }, [encodedUri, openReceivedFile]);

  if (!result) return <Page header={<BackButton />}>{null}</Page>;
  if (result.ok) return <ImportScreen encodedPayload={result.value} />;
  const isBackup = result.error === 'backup';
  // An oversized file is not read, so a large backup cannot be identified.
  const mayBeBackup = isBackup || result.error === 'too_large';
  return (
    <StatusPage
      header={<BackButton />}
      icon={isBackup ? 'backup-restore' : 'file-question-outline'}
      title={t(`fileErrorTitle.${result.error}`)}
      message={t(`fileError.${result.error}`)}
    >
      {!isBackup && <Button label={t('common.ok')} variant="primary" onPress={goBack} />}
      {mayBeBackup && <RestoreButton variant={isBackup ? 'primary' : 'plain'} />}
    </StatusPage>
  );
}
