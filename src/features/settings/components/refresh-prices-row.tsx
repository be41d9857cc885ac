import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { getPricesAsOf, isOutdated } from '@/domain/valuation/price-freshness';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePortfolios, useStores, useToday } from '@/store/hooks/store-hooks';
import { usePriceAges, usePriceStatus } from '@/store/hooks/use-price-status';
import { useTheme } from '@/theme/theme-context';

export function RefreshPricesRow(): ReactNode {
  const { t, formatDate } = useI18n();
  const { colors } = useTheme();
  const portfolios = usePortfolios();
  const { errorCode, isRefreshing, retryRefresh } = usePriceStatus(portfolios);
  const priceAges = usePriceAges(portfolios);
  const today = useToday();
  const progress = useStore(useStores().refreshStore, (state) => state.progress);
  const [wasRequested, setWasRequested] = useState(false);

  function describeStatus(): string {
    if (progress)
      return t('settings.refreshProgress', {
        current: progress.completedCount + 1,
        total: progress.totalCount,
      });
    if (isRefreshing) return t('prices.loading');
    if (errorCode) return t(`priceError.${errorCode}`);
    const pricesAsOf = getPricesAsOf(priceAges);
    if (!pricesAsOf) return t('settings.noPricesNeeded');
    const hasStopped = priceAges.every((age) => age.isStale) || isOutdated(pricesAsOf, today);
    return t(hasStopped ? 'prices.noneSince' : 'settings.upToDate', {
      date: formatDate(pricesAsOf),
    });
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
          icon={errorCode ? 'cloud-off-outline' : 'refresh'}
          tone={errorCode ? 'warning' : 'accent'}
        />
      }
      title={t('settings.refresh')}
      details={[status, hasResult && t(errorCode ? 'settings.tryLater' : 'settings.oncePerDay')]}
      trailing={isRefreshing ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
      onPress={refreshPrices}
    />
  );
}
