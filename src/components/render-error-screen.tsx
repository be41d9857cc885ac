import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';

import { StatusPage } from './status-page';
import { Button } from './ui/button';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useI18n();
  return (
    <StatusPage
      icon="alert-outline"
      tone="warning"
      title={t('errors.renderTitle')}
      message={t('errors.renderMessage')}
    >
      <Button label={t('common.tryAgain')} icon="refresh" variant="primary" onPress={retry} />
    </StatusPage>
  );
}
