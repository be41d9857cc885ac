import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { FittedText } from '@/components/ui/fitted-text';
import { Row, WrappingRow } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import { isPaidOut } from '@/domain/valuation/gain';
import type { Valuation } from '@/domain/valuation/valuation';
import { describeGain } from '@/lib/gain-text';
import { useI18n } from '@/lib/i18n/i18n-context';
import { tones, type ColorName } from '@/theme/colors';
import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { typography } from '@/theme/typography';

import { getFittingScale, MainFigure } from './main-figure';
import { useDatedValueLabel } from '../labels/use-dated-value-label';

/** With these limits, all three figures fit on a small phone at 200% font size. */
const MAX_LABEL_SCALE = 1.5;
const MAX_METRIC_SCALE = 1.7;
/** The main figure stays this much larger than the others, however far it has to shrink. */
const MIN_MAIN_FIGURE_LEAD = 1.2;

type Figure = { label: string; amount: string; color?: ColorName; spokenLabel?: string };

function Label({ children }: { children: string }): ReactNode {
  return (
    <ThemedText variant="label" color="onSurfaceVariant" maxScale={MAX_LABEL_SCALE}>
      {children}
    </ThemedText>
  );
}

function FigureGroup({ figure, children }: { figure: Figure; children: ReactNode }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={figure.spokenLabel ?? `${figure.label}: ${figure.amount}`}
      style={styles.figure}
    >
      {children}
    </View>
  );
}

function Metrics({ figures, maxScale }: { figures: Figure[]; maxScale: number }): ReactNode {
  return (
    <WrappingRow gap="lg" align="flex-start" style={styles.metrics}>
      {figures.map((figure) => (
        <FigureGroup key={figure.label} figure={figure}>
          <Label>{figure.label}</Label>
          <FittedText variant="heading" color={figure.color} maxScale={maxScale}>
            {figure.amount}
          </FittedText>
        </FigureGroup>
      ))}
    </WrappingRow>
  );
}

type SummaryCardProps = { valuation: Valuation; currency: string; isRefreshing: boolean };

export function SummaryCard({ valuation, currency, isRefreshing }: SummaryCardProps): ReactNode {
  const i18n = useI18n();
  const { t, formatMoney } = i18n;
  const { colors } = useTheme();
  const gain = describeGain(valuation, currency, i18n);
  const isLoss = gain.direction === 'loss';

  const value = {
    label: useDatedValueLabel(valuation) ?? t('summary.currentValue'),
    amount: formatMoney(valuation.valueCents, currency),
  };
  const withdrawn = {
    label: t('summary.withdrawn'),
    amount: formatMoney(valuation.withdrawnCents, currency),
  };
  const [mainFigure, lastFigure] = isPaidOut(valuation)
    ? [{ ...withdrawn, label: t('summary.paidOut') }, value]
    : [value, withdrawn];
  const metrics = [
    { label: t('summary.paidIn'), amount: formatMoney(valuation.paidInCents, currency) },
    {
      label: `${t(isLoss ? 'summary.loss' : 'summary.gain')} ${gain.percentage}`,
      amount: `${gain.arrow} ${gain.amount}`,
      color: tones[gain.direction].content,
      spokenLabel: gain.sentence,
    },
  ];
  const maxMainSize =
    typography.display.fontSize * getFittingScale(mainFigure.amount, useLayout().cardContentWidth);
  const maxScale = Math.min(
    MAX_METRIC_SCALE,
    maxMainSize / MIN_MAIN_FIGURE_LEAD / typography.heading.fontSize,
  );

  function getSentence(): string | undefined {
    if (isPaidOut(valuation)) return t('summary.paidOutSentence');
    if (!isLoss) return undefined;
    return t(
      valuation.withdrawnCents > 0 ? 'summary.lossAfterWithdrawalSentence' : 'summary.lossSentence',
    );
  }

  const sentence = getSentence();
  return (
    <Card style={styles.card}>
      <FigureGroup figure={mainFigure}>
        <Row style={isRefreshing && styles.besideSpinner}>
          <Label>{mainFigure.label}</Label>
        </Row>
        <MainFigure amount={mainFigure.amount} />
      </FigureGroup>
      <Divider />
      <Metrics figures={metrics} maxScale={maxScale} />
      {valuation.withdrawnCents > 0 && (
        <FigureGroup figure={lastFigure}>
          <WrappingRow gap="md" justify="space-between">
            <Label>{lastFigure.label}</Label>
            <FittedText variant="labelStrong" maxScale={maxScale}>
              {lastFigure.amount}
            </FittedText>
          </WrappingRow>
        </FigureGroup>
      )}
      {sentence !== undefined && <Label>{sentence}</Label>}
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
  card: { gap: spacing.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
  metrics: { rowGap: spacing.sm },
  besideSpinner: { paddingRight: spacing.xxl },
  spinner: { position: 'absolute', top: spacing.xl, right: spacing.xl },
});
