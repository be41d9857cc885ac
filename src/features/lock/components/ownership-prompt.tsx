import { useState, type ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { StatusPage } from '@/components/ui/status-page';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getShareRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useStores } from '@/store/hooks/store-hooks';

/** Rendered before the first change to a received portfolio. */
export function OwnershipPrompt({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useI18n();
  const { replaceRoute } = useNavigator();
  const { portfolioStore } = useStores();
  const [hasFailed, setHasFailed] = useState(false);

  async function takeOwnership(): Promise<void> {
    setHasFailed(!(await portfolioStore.getState().setOrigin(portfolio, 'own')).ok);
  }

  return (
    <StatusPage
      header={<BackButton />}
      icon="account-heart-outline"
      title={t('ownership.title')}
      message={t('ownership.message', { name: portfolio.name })}
    >
      {hasFailed && <ErrorMessage message={t('saveError.write_failed')} />}
      <Button
        label={t('ownership.confirm')}
        icon="check"
        variant="primary"
        onPress={takeOwnership}
      />
      <Button
        label={t('ownership.forward')}
        icon="share-variant-outline"
        onPress={() => replaceRoute(getShareRoute(portfolio.id))}
      />
    </StatusPage>
  );
}
