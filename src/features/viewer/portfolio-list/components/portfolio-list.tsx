import type { ReactNode } from 'react';

import { SettingsButton } from '@/components/navigation/header-buttons';
import { LimitedAddButton } from '@/components/portfolio/limited-add-button';
import { StorageNotices } from '@/components/portfolio/storage-notices';
import { Brand } from '@/components/ui/brand';
import { Button } from '@/components/ui/button';
import { Column, Spacer } from '@/components/ui/flex';
import { PageTitle } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import { isLocked } from '@/domain/lock/edit-access';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getOverviewRoute, routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useLockState, usePortfolios } from '@/store/hooks/store-hooks';
import { useLayout } from '@/theme/layout';

import { PortfolioCard } from './portfolio-card';

/** A screen on a phone, and the left column on a tablet. */
export function PortfolioList({ selectedId }: { selectedId?: string }): ReactNode {
  const { t } = useI18n();
  const { openRoute, returnToRoute } = useNavigator();
  const { isInSplitView } = useLayout();
  const portfolios = usePortfolios();
  const canCreate = !isLocked(useLockState());
  const showRoute = isInSplitView ? returnToRoute : openRoute;

  return (
    <Page
      header={
        <>
          <Brand />
          <SettingsButton />
        </>
      }
    >
      {!isInSplitView && <PageTitle>{t('list.title')}</PageTitle>}
      {!isInSplitView && <StorageNotices />}
      {portfolios.map((portfolio) => (
        <PortfolioCard
          key={portfolio.id}
          portfolio={portfolio}
          isSelected={portfolio.id === selectedId}
          onPress={() => showRoute(getOverviewRoute(portfolio.id))}
        />
      ))}
      <Spacer />
      <Column gap="md">
        <Button label={t('scan.title')} icon="qrcode-scan" onPress={() => openRoute(routes.scan)} />
        {canCreate && (
          <LimitedAddButton
            label={t('editor.newTitle')}
            icon="plus"
            variant="primary"
            limit="portfolio_limit"
            currentCount={portfolios.length}
            onPress={() => openRoute(routes.newPortfolio)}
          />
        )}
      </Column>
    </Page>
  );
}
