import { memo, useDeferredValue, type ReactNode } from 'react';

import { SharingReminder } from '@/components/portfolio/sharing-reminder';
import { StorageNotices } from '@/components/portfolio/storage-notices';
import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/card';
import { Spacer } from '@/components/ui/flex';
import { PageTitle } from '@/components/ui/heading';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { WideLayout } from '@/components/ui/two-columns';
import { getEditAccess } from '@/domain/lock/edit-access';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getHoldingsRoute, getPortfolioEditorRoute } from '@/lib/routes';
import { useHasPainted } from '@/lib/use-has-painted';
import { useNavigator } from '@/lib/use-navigator';
import { useLockState } from '@/store/hooks/store-hooks';
import { usePriceStatus } from '@/store/hooks/use-price-status';
import { useValuation } from '@/store/hooks/valuation-hooks';
import { useLayout } from '@/theme/layout';

import { OverviewLayout } from './components/overview-layout';
import { HistoryChart } from '../history-chart/history-chart';
import { UpcomingList } from './components/upcoming-list';
import { PriceFooter } from '../labels/price-footer';
import { SavingsFigures } from '../savings-figures/savings-figures';
import { GrandchildList } from './components/grandchild-list';
import { OverviewHeader } from './components/overview-header';

const Overview = memo(function Overview({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t, formatDate } = useI18n();
  const { openRoute } = useNavigator();
  const { isTablet } = useLayout();
  const priceStatus = usePriceStatus([portfolio]);
  const valuation = useValuation(portfolio);
  const { id, origin, lastShare } = portfolio;
  const access = getEditAccess(origin, useLockState());
  const openEditor = (): void => openRoute(getPortfolioEditorRoute(id));
  const sentNote =
    origin === 'imported' && lastShare
      ? t('overview.sentOn', { date: formatDate(lastShare.date) })
      : undefined;

  const summary = (
    <>
      <SavingsFigures portfolio={portfolio} priceStatus={priceStatus} />
      {access === 'granted' && <SharingReminder portfolio={portfolio} />}
    </>
  );
  const chart = useHasPainted() && <HistoryChart portfolio={portfolio} />;
  const holdingsLink = valuation.positions.length > 0 && (
    <GroupedList>
      <ListRow
        leading={<IconTile icon="chart-donut" />}
        title={t('holdings.title')}
        details={[t('overview.holdingsDetail')]}
        onPress={() => openRoute(getHoldingsRoute(id))}
      />
    </GroupedList>
  );

  return (
    <WideLayout>
      <Page
        header={
          <OverviewHeader
            portfolio={portfolio}
            canEdit={access === 'granted'}
            onEdit={openEditor}
          />
        }
      >
        {!isTablet && <PageTitle>{portfolio.name}</PageTitle>}
        <StorageNotices />
        <OverviewLayout
          grandchildCount={portfolio.grandchildren.length}
          summary={summary}
          grandchildren={<GrandchildList portfolio={portfolio} />}
          upcoming={<UpcomingList portfolio={portfolio} />}
          chart={chart}
          holdingsLink={holdingsLink}
        />
        <Spacer />
        <PriceFooter
          grandchildren={portfolio.grandchildren}
          valuation={valuation}
          priceStatus={priceStatus}
          note={sentNote}
        />
        {access === 'needs_pin' && (
          <Button
            label={t('common.edit')}
            icon="lock-outline"
            variant="plain"
            isCompact
            onPress={openEditor}
          />
        )}
      </Page>
    </WideLayout>
  );
});

/** It stays mounted beneath the editor, so it follows an edit in a deferred render that delays no save. */
export function OverviewScreen({ portfolio }: { portfolio: Portfolio }): ReactNode {
  return <Overview portfolio={useDeferredValue(portfolio)} />;
}
