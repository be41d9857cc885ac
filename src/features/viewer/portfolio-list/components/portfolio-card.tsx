import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TreeTile } from '@/components/portfolio/grandchild-tree';
import { Badge } from '@/components/ui/badge';
import { useCardStyle } from '@/components/ui/card';
import { UnbrokenText } from '@/components/ui/fitted-text';
import { Row, WrappingRow } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useValuation } from '@/store/hooks/valuation-hooks';
import { useLayout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { ValueWithGain } from '../../labels/value-with-gain';

const MAX_TREE_COUNT = 5;

type PortfolioCardProps = { portfolio: Portfolio; isSelected: boolean; onPress: () => void };

export function PortfolioCard({ portfolio, isSelected, onPress }: PortfolioCardProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { cardContentWidth } = useLayout();
  const cardStyle = useCardStyle();
  const valuation = useValuation(portfolio);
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
      <ValueWithGain valuation={valuation} currency={currency} variant="hero" showsPercentage />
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
