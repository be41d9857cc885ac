import type { ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

import { Button } from '../ui/button';
import { StatusPage } from '../ui/status-page';

export function NotFoundScreen(): ReactNode {
  const { t } = useI18n();
  const { returnToRoute } = useNavigator();
  return (
    <StatusPage
      icon="map-marker-question-outline"
      title={t('errors.notFoundTitle')}
      message={t('errors.notFoundMessage')}
    >
      <Button
        label={t('errors.goToStart')}
        icon="home-outline"
        variant="primary"
        onPress={() => returnToRoute(routes.start)}
      />
    </StatusPage>
  );
}
