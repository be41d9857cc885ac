import type { ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

import { Button, type ButtonProps } from '../ui/button';

/** With larger text, two buttons would take two pinned rows on a small phone. */
const MAX_HEADER_SCALE = 1.25;

export function HeaderButton(props: ButtonProps): ReactNode {
  return <Button variant="quiet" isCompact maxScale={MAX_HEADER_SCALE} {...props} />;
}

export function BackButton(): ReactNode {
  const { t } = useI18n();
  return (
    <HeaderButton label={t('common.back')} icon="arrow-left" onPress={useNavigator().goBack} />
  );
}

export function CancelButton({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useI18n();
  const { goBack } = useNavigator();
  return <HeaderButton label={t('common.cancel')} icon="close" onPress={onPress ?? goBack} />;
}

export function SettingsButton(): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  return (
    <HeaderButton
      label={t('settings.title')}
      icon="cog-outline"
      onPress={() => openRoute(routes.settings)}
    />
  );
}
