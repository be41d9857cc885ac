import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePortfolios, useStores } from '@/store/store-hooks';
import { usePriceStatus } from '@/store/use-price-status';
import { useTheme } from '@/theme/theme-context';

export function RefreshPricesRow(): ReactNode {
  const { t, formatDate } = useI18n();
  const { colors } = useTheme();
  const { problem, pricesAsOf, isRefreshing, retryRefresh } = usePriceStatus(usePortfolios());
  const progress = useStore(useStores().refreshStore, (state) => state.progress);
  const [wasRequested, setWasRequested] = useState(false);

  function describeStatus(): string {
    if (progress)
      return t('settings.refreshProgress', {
        current: progress.completedCount + 1,
        total: progress.totalCount,
      });
    if (isRefreshing) return t('prices.loading');
    if (problem) return t(`priceProblem.${problem}`);
    return pricesAsOf
      ? t('settings.upToDate', { date: formatDate(pricesAsOf) })
      : t('settings.noPricesNeeded');
  }

  async function refreshPrices(): Promise<void> {
    setWasRequested(true);
    await retryRefresh();
  }

  const status = describeStatus();
  const hasResult = wasRequested && !isRefreshing;
  useAnnouncement(hasResult ? status : undefined);

  return (
    <ListRow
      leading={
        <IconTile
          icon={problem ? 'cloud-off-outline' : 'refresh'}
          tone={problem ? 'warning' : 'accent'}
        />
      }
      title={t('settings.refresh')}
      details={[status, hasResult && t(problem ? 'settings.tryLater' : 'settings.oncePerDay')]}
      trailing={isRefreshing ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
      onPress={refreshPrices}
    />
  );
}
