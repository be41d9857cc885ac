import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

export function RestoreButton(props: Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  return (
    <Button
      {...props}
      label={t('backup.restore')}
      icon="backup-restore"
      onPress={() => openRoute(routes.restore)}
    />
  );
}
