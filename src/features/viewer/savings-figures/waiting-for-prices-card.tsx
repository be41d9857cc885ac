import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StatusPanel } from '@/components/ui/status-panel';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { PriceStatus } from '@/store/hooks/use-price-status';

export function WaitingForPricesCard({ priceStatus }: { priceStatus: PriceStatus }): ReactNode {
  const { t } = useI18n();
  const isOffline = priceStatus.errorCode === 'offline';
  return (
    <Card>
      <StatusPanel
        icon={isOffline ? 'cloud-off-outline' : 'timer-sand'}
        title={t('prices.waitingTitle')}
        message={t(isOffline ? 'prices.waitingOffline' : 'prices.waitingFailed')}
      >
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          variant="primary"
          onPress={priceStatus.retryRefresh}
        />
      </StatusPanel>
    </Card>
  );
}
