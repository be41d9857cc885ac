import type { ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { StatusPage } from '@/components/ui/status-page';
import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

export function UnreadableCodeScreen(): ReactNode {
  const { t } = useI18n();
  const { returnToRoute } = useNavigator();
  return (
    <StatusPage
      header={<BackButton />}
      icon="qrcode-remove"
      tone="warning"
      title={t('import.unreadableTitle')}
      message={t('import.unreadableMessage')}
    >
      <Button
        label={t('common.tryAgain')}
        icon="qrcode-scan"
        variant="primary"
        onPress={() => returnToRoute(routes.scan)}
      />
    </StatusPage>
  );
}
