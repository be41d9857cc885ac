import type { ReactNode } from 'react';

import { hasUnsharedChanges, type Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getShareRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

export function UnsharedChangesNotice({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  if (!hasUnsharedChanges(portfolio)) return null;
  return (
    <Notice title={t('share.unsharedTitle')} message={t('share.unsharedMessage')}>
      <Button
        label={t('share.again')}
        icon="qrcode"
        variant="quiet"
        isCompact
        onPress={() => openRoute(getShareRoute(portfolio.id))}
      />
    </Notice>
  );
}
