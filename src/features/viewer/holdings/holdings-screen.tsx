import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/navigation/header-buttons';
import { PageTitle, SectionHeading } from '@/components/ui/heading';
import { PageFrame, useColumnPadding } from '@/components/ui/page';
import { ThemedText } from '@/components/ui/themed-text';
import { listPlans, type Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useItemsAfterPaint } from '@/lib/use-has-painted';
import { usePriceStatus } from '@/store/hooks/use-price-status';
import { useValuation } from '@/store/hooks/valuation-hooks';
import { spacing } from '@/theme/metrics';

import { PriceFooter } from '../labels/price-footer';
import { NoPurchasesCard } from '../savings-figures/no-purchases-card';
import { GroupSegment } from './components/group-segment';
import { PurchaseRow } from './components/purchase-row';
import { ClosedRow, HoldingRow, UnpricedRow } from './components/security-rows';
import { listHoldingsItems, type HoldingsItem } from './holdings-items';

export function HoldingsScreen({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t, formatMonth } = useI18n();
  const valuation = useValuation(portfolio);
  const priceStatus = usePriceStatus([portfolio]);
  const allItems = useMemo(() => listHoldingsItems(valuation), [valuation]);
  const items = useItemsAfterPaint(allItems, 4);
  const padding = useColumnPadding();

  function renderItem({ item }: { item: HoldingsItem }): ReactElement {
    if (item.type === 'purchasesHeading') {
      return (
        <View style={styles.heading}>
          <SectionHeading>{t('holdings.recentPurchases')}</SectionHeading>
        </View>
      );
    }
    if (item.type === 'monthHeading') {
      return (
        <ThemedText
          role="heading"
          aria-level={3}
          variant="labelStrong"
          color="onSurfaceVariant"
          style={styles.month}
        >
          {formatMonth(item.month)}
        </ThemedText>
      );
    }
    return (
      <GroupSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'holding' && (
          <HoldingRow
            portfolio={portfolio}
            holding={item.holding}
            totalValueCents={valuation.valueCents}
          />
        )}
        {item.type === 'unpriced' && (
          <UnpricedRow
            portfolio={portfolio}
            unpricedAmount={item.unpricedAmount}
            isLoading={priceStatus.isRefreshing}
          />
        )}
        {item.type === 'closed' && (
          <ClosedRow gainCents={item.gainCents} currency={portfolio.currency} />
        )}
        {item.type === 'purchase' && <PurchaseRow portfolio={portfolio} purchase={item.purchase} />}
      </GroupSegment>
    );
  }

  return (
    <PageFrame header={<BackButton />}>
      <FlashList
        data={items}
        renderItem={renderItem}
        // The list has no control, so a hardware keyboard needs the list itself to take the focus.
        tabIndex={0}
        getItemType={(item) => item.type}
        contentContainerStyle={padding}
        ListHeaderComponent={<PageTitle>{t('holdings.title')}</PageTitle>}
        ListHeaderComponentStyle={styles.title}
        ListEmptyComponent={
          <NoPurchasesCard
            portfolio={portfolio}
            plans={listPlans(portfolio.grandchildren)}
            pendingCount={valuation.pendingCount}
          />
        }
        ListFooterComponent={
          <PriceFooter
            grandchildren={portfolio.grandchildren}
            valuation={valuation}
            priceStatus={priceStatus}
          />
        }
        ListFooterComponentStyle={styles.footer}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.lg },
  month: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.xxl },
});
