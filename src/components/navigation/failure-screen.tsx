import type { ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';

import { Button } from '../ui/button';
import { StatusPage } from '../ui/status-page';

type FailureScreenProps = { failedOperation: 'load' | 'render'; onRetry: () => Promise<void> };

export function FailureScreen({ failedOperation, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useI18n();
  return (
    <StatusPage
      icon="alert-outline"
      tone="warning"
      title={t(`errors.${failedOperation}Title`)}
      message={t(`errors.${failedOperation}Message`)}
    >
      <Button label={t('common.tryAgain')} icon="refresh" variant="primary" onPress={onRetry} />
    </StatusPage>
  );
}
