import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AvatarRow } from '@/components/portfolio/avatar';
import { Badge } from '@/components/ui/badge';
import { useCardStyle } from '@/components/ui/card';
import { Row, WrappingRow } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { ThemedText } from '@/components/ui/themed-text';
import { Touchable } from '@/components/ui/touchable';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useValuation } from '@/store/hooks/valuation-hooks';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { ValueWithGain } from '../../labels/value-with-gain';

type PortfolioCardProps = { portfolio: Portfolio; isSelected: boolean; onPress: () => void };

export function PortfolioCard({ portfolio, isSelected, onPress }: PortfolioCardProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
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
        <ThemedText variant="heading">{name}</ThemedText>
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </Row>
      <ValueWithGain valuation={valuation} currency={currency} variant="hero" figure="both" />
      <WrappingRow gap="sm" justify="space-between" style={styles.footer}>
        <AvatarRow grandchildren={grandchildren} size={40} />
        <Badge label={origin === 'imported' ? t('list.received', { currency }) : currency} />
      </WrappingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  footer: { marginTop: spacing.sm },
});
