import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TreeTile } from '@/components/portfolio/grandchild-tree';
import { Badge } from '@/components/ui/badge';
import { useCardStyle } from '@/components/ui/card';
import { UnbrokenText } from '@/components/ui/fitted-text';
import { Row, WrappingRow } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useHasPainted } from '@/lib/use-has-painted';
import { useValuation } from '@/store/hooks/valuation-hooks';
import { useLayout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { typography } from '@/theme/typography';

import { ValueWithGain } from '../../labels/value-with-gain';

const MAX_TREE_COUNT = 5;
const FIGURES_HEIGHT = typography.hero.lineHeight + typography.label.lineHeight;

function CardFigures({ portfolio }: { portfolio: Portfolio }): ReactNode {
  return (
    <ValueWithGain
      valuation={useValuation(portfolio)}
      currency={portfolio.currency}
      variant="hero"
      showsPercentage
    />
  );
}

type PortfolioCardProps = { portfolio: Portfolio; isSelected: boolean; onPress: () => void };

export function PortfolioCard({ portfolio, isSelected, onPress }: PortfolioCardProps): ReactNode {
  const { t } = useI18n();
  const { colors, fontScale } = useTheme();
  const { cardContentWidth } = useLayout();
  const cardStyle = useCardStyle();
  // Valuing a large portfolio takes several frames, and the list may be hidden beneath an Overview.
  const hasPainted = useHasPainted();
  const { name, currency, origin, grandchildren } = portfolio;
  const selectedStyle = {
    backgroundColor: colors.accentContainer,
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  };
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[cardStyle, styles.card, isSelected && selectedStyle]}
    >
      <Row gap="sm" justify="space-between">
        <UnbrokenText variant="heading" maxWidth={cardContentWidth - sizes.icon - spacing.sm}>
          {name}
        </UnbrokenText>
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </Row>
      {hasPainted ? (
        <CardFigures portfolio={portfolio} />
      ) : (
        <View style={{ height: FIGURES_HEIGHT * fontScale + spacing.xs }} />
      )}
      <WrappingRow gap="sm" justify="space-between" style={styles.footer}>
        <Row gap="xs">
          {grandchildren.slice(0, MAX_TREE_COUNT).map((grandchild) => (
            <TreeTile key={grandchild.id} portfolio={portfolio} grandchild={grandchild} size={44} />
          ))}
        </Row>
        <Badge label={origin === 'imported' ? t('list.received', { currency }) : currency} />
      </WrappingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  footer: { marginTop: spacing.sm },
});
