import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SettingsButton } from '@/components/navigation/header-buttons';
import { LimitedAddButton } from '@/components/portfolio/limited-add-button';
import { StorageNotices } from '@/components/portfolio/storage-notices';
import { Brand } from '@/components/ui/brand';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { PageTitle } from '@/components/ui/heading';
import { PageFrame, useColumnPadding } from '@/components/ui/page';
import { isLocked } from '@/domain/lock/edit-access';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getOverviewRoute, routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useLockState, usePortfolios } from '@/store/hooks/store-hooks';
import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

import { PortfolioCard } from './portfolio-card';
import { useScrollToSelection } from '../hooks/use-scroll-to-selection';

/** A screen on a phone, and the left column on a tablet. */
export function PortfolioList({ selectedId }: { selectedId?: string }): ReactNode {
  const { t } = useI18n();
  const { openRoute, returnToRoute } = useNavigator();
  const { isInSplitView } = useLayout();
  const padding = useColumnPadding();
  const portfolios = usePortfolios();
  const canCreate = !isLocked(useLockState());
  const showRoute = isInSplitView ? returnToRoute : openRoute;
  const scrollProps = useScrollToSelection<Portfolio>(
    portfolios.findIndex(({ id }) => id === selectedId),
  );

  const title = !isInSplitView && (
    <Column gap="lg" style={styles.item}>
      <PageTitle>{t('list.title')}</PageTitle>
      <StorageNotices />
    </Column>
  );
  const actions = (
    <Column gap="md" style={styles.actions}>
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
  );
  return (
    <PageFrame
      header={
        <>
          <Brand />
          <SettingsButton />
        </>
      }
    >
      {/* A card values its portfolio, so only the visible ones are rendered. */}
      <FlashList
        {...scrollProps}
        data={portfolios}
        extraData={selectedId}
        keyExtractor={({ id }) => id}
        drawDistance={0}
        renderItem={({ item: portfolio }) => (
          <Column style={styles.item}>
            <PortfolioCard
              portfolio={portfolio}
              isSelected={portfolio.id === selectedId}
              onPress={() => showRoute(getOverviewRoute(portfolio.id))}
            />
          </Column>
        )}
        contentContainerStyle={padding}
        ListHeaderComponent={title || undefined}
        ListFooterComponent={actions}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.sm },
  actions: { paddingTop: spacing.lg },
});
