import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import {
  GrandchildTree,
  TreeTile,
  useGrandchildColors,
} from '@/components/portfolio/grandchild-tree';
import { GroupedList, useCardStyle } from '@/components/ui/card';
import { UnbrokenText } from '@/components/ui/fitted-text';
import { Column, Row, WrappingRow } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ThemedText } from '@/components/ui/themed-text';
import { Touchable } from '@/components/ui/touchable';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getGrandchildRoute } from '@/lib/routes';
import { useHasPainted } from '@/lib/use-has-painted';
import { useNavigator } from '@/lib/use-navigator';
import { useValuation } from '@/store/hooks/valuation-hooks';
import { useLayout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { estimateTextWidth } from '@/theme/typography';

import { ValueWithGain } from '../../labels/value-with-gain';

export const MIN_CARD_WIDTH = 160;
const CARD_PADDING = 2 * (spacing.md + 1);
/** Padding, tree and chevron. */
const ROW_FIXED_WIDTH = 148;
/** The later ones start below the first screenful, so a large family does not delay the launch. */
const FIRST_PAINT_COUNT = 6;

function GrandchildRow({ portfolio, grandchild }: GrandchildProps): ReactNode {
  const { openRoute } = useNavigator();
  return (
    <ListRow
      leading={<TreeTile portfolio={portfolio} grandchild={grandchild} size={64} />}
      onPress={() => openRoute(getGrandchildRoute(portfolio.id, grandchild.id))}
    >
      <ValueWithGain
        valuation={useValuation(portfolio, grandchild)}
        currency={portfolio.currency}
        variant="bodyStrong"
        title={<ThemedText variant="bodyStrong">{grandchild.name}</ThemedText>}
      />
    </ListRow>
  );
}

function GrandchildCard({ width, ...props }: GrandchildProps & { width: number }): ReactNode {
  const { portfolio, grandchild } = props;
  const { openRoute } = useNavigator();
  return (
    <Touchable
      onPress={() => openRoute(getGrandchildRoute(portfolio.id, grandchild.id))}
      style={[useCardStyle(), styles.card, { flexBasis: width }]}
    >
      <Column
        align="center"
        style={[styles.ground, { backgroundColor: useGrandchildColors(props).container }]}
      >
        <GrandchildTree {...props} size={130} />
      </Column>
      <Column style={styles.cardText}>
        <Row justify="space-between">
          <UnbrokenText variant="bodyStrong" maxWidth={width - CARD_PADDING - sizes.icon}>
            {grandchild.name}
          </UnbrokenText>
          <Icon name="chevron-right" color="onSurfaceVariant" />
        </Row>
        <ValueWithGain
          valuation={useValuation(portfolio, grandchild)}
          currency={portfolio.currency}
          variant="heading"
        />
      </Column>
    </Touchable>
  );
}

/** Returns undefined for rows. The portfolio's figures bound the width of each grandchild's. */
function useCardWidth(portfolio: Portfolio): number | undefined {
  const { formatMoney } = useI18n();
  const { contentWidth, isStacked, isTablet } = useLayout();
  const { fontScale } = useTheme();
  const { valueCents, withdrawnCents } = useValuation(portfolio);
  const figureWidth =
    estimateTextWidth(formatMoney(valueCents + withdrawnCents, portfolio.currency), 'heading') *
    fontScale;
  if (!isTablet && !isStacked && figureWidth + spacing.xxl <= contentWidth - ROW_FIXED_WIDTH)
    return undefined;

  const minWidth = Math.max(MIN_CARD_WIDTH * fontScale, figureWidth + spacing.sm + CARD_PADDING);
  const columnCount = Math.max(
    Math.floor((contentWidth + spacing.md) / (minWidth + spacing.md)),
    1,
  );
  return Math.floor((contentWidth + spacing.md) / columnCount) - spacing.md;
}

export function GrandchildList({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const cardWidth = useCardWidth(portfolio);
  const grandchildren = portfolio.grandchildren.slice(
    0,
    useHasPainted() ? undefined : FIRST_PAINT_COUNT,
  );
  if (grandchildren.length === 0) return null;
  return cardWidth ? (
    <WrappingRow gap="md" align="stretch" style={styles.cards}>
      {grandchildren.map((grandchild) => (
        <GrandchildCard
          key={grandchild.id}
          portfolio={portfolio}
          grandchild={grandchild}
          width={cardWidth}
        />
      ))}
    </WrappingRow>
  ) : (
    <GroupedList>
      {grandchildren.map((grandchild) => (
        <GrandchildRow key={grandchild.id} portfolio={portfolio} grandchild={grandchild} />
      ))}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  cards: { rowGap: spacing.md },
  card: { flexGrow: 1, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  ground: { paddingTop: spacing.md },
  cardText: { padding: spacing.md },
});
