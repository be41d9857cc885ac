import type { ReactNode } from 'react';

import { StatusPage } from '@/components/status-page';
import { Button } from '@/components/ui/button';
import { useI18n } from '@/lib/i18n/i18n-context';

export function LoadFailureScreen({ onRetry }: { onRetry: () => Promise<void> }): ReactNode {
  const { t } = useI18n();
  return (
    <StatusPage
      icon="database-alert-outline"
      tone="warning"
      title={t('errors.loadTitle')}
      message={t('errors.loadMessage')}
    >
      <Button label={t('common.tryAgain')} icon="refresh" variant="primary" onPress={onRetry} />
    </StatusPage>
  );
}
