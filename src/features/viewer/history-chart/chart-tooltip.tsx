import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { ThemedText } from '@/components/ui/themed-text';
import { Touchable } from '@/components/ui/touchable';
import type { HistoryPoint } from '@/domain/valuation/value-history';
import { useI18n } from '@/lib/i18n/i18n-context';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { MAX_AXIS_FONT_SCALE } from './chart-geometry';

type ChartTooltipProps = { point: HistoryPoint; currency: string; onClose: () => void };

/** Floats above the plot, clear of both the finger and the lines. */
export function ChartTooltip({ point, currency, onClose }: ChartTooltipProps): ReactNode {
  const { t, formatDate, formatMoney } = useI18n();
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onClose}
      style={[
        styles.tooltip,
        { backgroundColor: colors.accentContainer, borderColor: colors.accent },
      ]}
    >
      <Column isFlexible>
        <ThemedText variant="label" maxScale={MAX_AXIS_FONT_SCALE}>
          {formatDate(point.date)}
        </ThemedText>
        <ThemedText
          variant="bodyStrong"
          color="accent"
          maxScale={MAX_AXIS_FONT_SCALE}
        >{`${t('chart.value')}: ${formatMoney(point.valueCents, currency)}`}</ThemedText>
        <ThemedText
          variant="label"
          maxScale={MAX_AXIS_FONT_SCALE}
        >{`${t('summary.paidIn')}: ${formatMoney(point.paidInCents, currency)}`}</ThemedText>
      </Column>
      <Icon name="close" color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    bottom: '100%',
    left: -spacing.sm,
    right: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
  },
});
