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
import { useItemsAfterPaint } from '@/lib/use-has-painted';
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

function GrandchildRow({
  portfolio,
  grandchild,
  hasNameLine,
}: GrandchildProps & { hasNameLine: boolean }): ReactNode {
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
        title={
          <ThemedText variant="bodyStrong" style={hasNameLine && styles.nameLine}>
            {grandchild.name}
          </ThemedText>
        }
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

/** `cardWidth` is undefined for rows. The portfolio's figures bound the width of each grandchild's. */
function useListLayout(portfolio: Portfolio): { cardWidth?: number; hasNameLines: boolean } {
  const { formatMoney } = useI18n();
  const { contentWidth, hasRoomForTiles, isTablet } = useLayout();
  const { fontScale } = useTheme();
  const { valueCents, withdrawnCents } = useValuation(portfolio);
  const figureWidth =
    estimateTextWidth(formatMoney(valueCents + withdrawnCents, portfolio.currency), 'heading') *
    fontScale;
  if (!isTablet && hasRoomForTiles && figureWidth + spacing.sm <= contentWidth - ROW_FIXED_WIDTH) {
    const nameWidths = portfolio.grandchildren.map(
      ({ name }) => estimateTextWidth(name, 'label') * fontScale,
    );
    return { hasNameLines: Math.max(...nameWidths) + figureWidth > contentWidth - ROW_FIXED_WIDTH };
  }

  const minWidth = Math.max(MIN_CARD_WIDTH * fontScale, figureWidth + spacing.sm + CARD_PADDING);
  const columnCount = Math.max(
    Math.floor((contentWidth + spacing.md) / (minWidth + spacing.md)),
    1,
  );
  return {
    cardWidth: Math.floor((contentWidth + spacing.md) / columnCount) - spacing.md,
    hasNameLines: true,
  };
}

export function GrandchildList({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { cardWidth, hasNameLines } = useListLayout(portfolio);
  const grandchildren = useItemsAfterPaint(portfolio.grandchildren, FIRST_PAINT_COUNT);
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
        <GrandchildRow
          key={grandchild.id}
          portfolio={portfolio}
          grandchild={grandchild}
          hasNameLine={hasNameLines}
        />
      ))}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  nameLine: { width: '100%' },
  cards: { rowGap: spacing.md },
  card: { flexGrow: 1, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  ground: { paddingTop: spacing.md },
  cardText: { padding: spacing.md },
});
