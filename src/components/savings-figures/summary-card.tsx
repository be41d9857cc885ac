import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Totals } from '@/domain/valuation';
import { describeGain } from '@/lib/gain-text';
import { useI18n } from '@/lib/i18n/i18n-context';
import { tones, type ColorName } from '@/theme/colors';
import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { estimateTextWidth, type TextVariant } from '@/theme/typography';

import { Badge } from '../ui/badge';
import { Card, Divider } from '../ui/card';
import { FittedText } from '../ui/fitted-text';
import { Column, Row } from '../ui/flex';
import { ThemedText } from '../ui/themed-text';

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

export function SummaryCard({ totals, currency }: { totals: Totals; currency: string }): ReactNode {
  const i18n = useI18n();
  const { t, formatMoney } = i18n;
  const { colors, fontScale } = useTheme();
  const { cardContentWidth, isNarrow } = useLayout();
  const gain = describeGain(totals, currency, i18n);
  const paidInFigure = formatMoney(totals.paidInCents, currency);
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
          label={t('summary.currentValue')}
          figure={formatMoney(totals.valueCents, currency)}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  metric: { flexGrow: 1 },
  separator: { width: 1 },
});
