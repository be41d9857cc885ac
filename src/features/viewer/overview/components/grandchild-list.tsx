import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/portfolio/avatar';
import { GroupedList, useCardStyle } from '@/components/ui/card';
import { Column, Row, WrappingRow } from '@/components/ui/flex';
import { SectionHeading } from '@/components/ui/heading';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ThemedText } from '@/components/ui/themed-text';
import { Touchable } from '@/components/ui/touchable';
import type { Grandchild, Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getGrandchildRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useValuation } from '@/store/hooks/valuation-hooks';
import { spacing } from '@/theme/metrics';

import { ValueWithGain } from '../../labels/value-with-gain';
import { useEntryLayout, type EntryLayout } from '../hooks/use-entry-layout';

type GrandchildEntryProps = {
  portfolio: Portfolio;
  grandchild: Grandchild;
  sortOrder: number;
  layout: EntryLayout;
};

function GrandchildEntry({
  portfolio,
  grandchild,
  sortOrder,
  layout,
}: GrandchildEntryProps): ReactNode {
  const { openRoute } = useNavigator();
  const cardStyle = useCardStyle();
  const valuation = useValuation(portfolio, grandchild);
  const openDetail = (): void => openRoute(getGrandchildRoute(portfolio.id, grandchild.id));
  const avatar = <Avatar name={grandchild.name} sortOrder={sortOrder} />;
  const name = (
    <ThemedText variant="bodyStrong" style={styles.name}>
      {grandchild.name}
    </ThemedText>
  );
  const figures = (
    <ValueWithGain
      valuation={valuation}
      currency={portfolio.currency}
      variant="heading"
      figure="percentage"
    />
  );

  if (layout.type === 'card') {
    return (
      <Touchable
        onPress={openDetail}
        style={[cardStyle, styles.card, { flexBasis: layout.cardWidth }]}
      >
        <Row gap="sm">
          {avatar}
          {name}
          <Icon name="chevron-right" color="onSurfaceVariant" />
        </Row>
        <Column>{figures}</Column>
      </Touchable>
    );
  }
  return (
    <ListRow leading={avatar} onPress={openDetail}>
      {layout.type === 'row' ? (
        <Row>
          {name}
          <Column align="flex-end">{figures}</Column>
        </Row>
      ) : (
        <>
          {name}
          {figures}
        </>
      )}
    </ListRow>
  );
}

export function GrandchildList({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useI18n();
  const layout = useEntryLayout(portfolio);
  if (portfolio.grandchildren.length === 0) return null;
  const entries = portfolio.grandchildren.map((grandchild, index) => (
    <GrandchildEntry
      key={grandchild.id}
      portfolio={portfolio}
      grandchild={grandchild}
      sortOrder={index}
      layout={layout}
    />
  ));
  return (
    <>
      <SectionHeading>{t('overview.grandchildren')}</SectionHeading>
      {layout.type === 'card' ? (
        <WrappingRow gap="md" align="stretch" style={styles.cards}>
          {entries}
        </WrappingRow>
      ) : (
        <GroupedList>{entries}</GroupedList>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { rowGap: spacing.md },
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
  name: { flexGrow: 1 },
});
