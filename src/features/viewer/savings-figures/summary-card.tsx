import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { FittedText } from '@/components/ui/fitted-text';
import { Column, Row } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import type { Valuation } from '@/domain/valuation/valuation';
import { describeGain } from '@/lib/gain-text';
import { useI18n } from '@/lib/i18n/i18n-context';
import { tones, type ColorName } from '@/theme/colors';
import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { estimateTextWidth, type TextVariant } from '@/theme/typography';

import { useDatedValueLabel } from '../labels/use-dated-value-label';

type MetricProps = {
  label: string;
  figure: string;
  variant?: TextVariant;
  color?: ColorName;
  spokenLabel?: string;
};

function Metric({
  label,
  figure,
  variant = 'heading',
  color,
  spokenLabel,
}: MetricProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={spokenLabel ?? `${label}: ${figure}`}
      style={styles.metric}
    >
      <ThemedText variant="label" color="onSurfaceVariant">
        {label}
      </ThemedText>
      <FittedText variant={variant} color={color}>
        {figure}
      </FittedText>
    </View>
  );
}

type SummaryCardProps = { valuation: Valuation; currency: string; isRefreshing: boolean };

export function SummaryCard({ valuation, currency, isRefreshing }: SummaryCardProps): ReactNode {
  const i18n = useI18n();
  const { t, formatMoney } = i18n;
  const { colors, fontScale } = useTheme();
  const { cardContentWidth, isNarrow } = useLayout();
  const valueLabel = useDatedValueLabel(valuation) ?? t('summary.currentValue');
  const gain = describeGain(valuation, currency, i18n);
  const paidInFigure = formatMoney(valuation.paidInCents, currency);
  const gainFigure = `${gain.arrow} ${gain.amount}`;

  const paidInWidth = Math.max(
    estimateTextWidth(paidInFigure, 'heading'),
    estimateTextWidth(t('summary.paidIn'), 'label'),
  );
  const metricsWidth = (paidInWidth + estimateTextWidth(gainFigure, 'heading')) * fontScale;
  const isSideBySide = metricsWidth + spacing.md <= cardContentWidth;
  const Metrics = isSideBySide ? Row : Column;

  return (
    <Card style={styles.card}>
      <Column gap="sm">
        <Metric
          label={valueLabel}
          figure={formatMoney(valuation.valueCents, currency)}
          variant="display"
        />
        <View aria-hidden>
          <Badge
            label={`${gain.arrow} ${t('summary.sinceStart', { percentage: gain.percentage })}`}
            tone={gain.direction}
            variant={isNarrow ? 'labelStrong' : 'bodyStrong'}
          />
        </View>
      </Column>
      <Divider />
      <Metrics gap="md" align="stretch">
        <Metric label={t('summary.paidIn')} figure={paidInFigure} />
        {isSideBySide && (
          <View style={[styles.separator, { backgroundColor: colors.outlineVariant }]} />
        )}
        <Metric
          label={t(gain.direction === 'loss' ? 'summary.loss' : 'summary.gain')}
          figure={gainFigure}
          color={tones[gain.direction].content}
          spokenLabel={gain.sentence}
        />
      </Metrics>
      {isRefreshing && (
        <ActivityIndicator
          accessible
          aria-label={t('prices.loading')}
          color={colors.accent}
          style={styles.spinner}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  metric: { flexGrow: 1 },
  spinner: { position: 'absolute', top: spacing.md, right: spacing.md },
  separator: { width: 1 },
});
