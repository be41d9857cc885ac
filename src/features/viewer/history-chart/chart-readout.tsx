import type { ReactNode } from 'react';
import { Line, Svg, type LineProps } from 'react-native-svg';

import { Column, Row } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import type { HistoryPoint } from '@/domain/valuation/value-history';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { estimateTextWidth } from '@/theme/typography';

import { getNetPaidInCents } from './chart-geometry';
import { PAID_IN_DASH_PATTERN } from './chart-lines';

const SAMPLE_WIDTH = 18;
/** The longest date stays on one line of a small phone, so that a drag moves nothing. */
const MAX_DATE_SCALE = 1.35;
const MAX_FIGURE_SCALE = 1.8;

function ReadoutLine({ text, ...lineProps }: LineProps & { text: string }): ReactNode {
  return (
    <Row gap="sm">
      <Svg aria-hidden width={SAMPLE_WIDTH} height={4}>
        <Line x2={SAMPLE_WIDTH} y1={2} y2={2} {...lineProps} />
      </Svg>
      <ThemedText variant="label" color="onSurfaceVariant" maxScale={MAX_FIGURE_SCALE}>
        {text}
      </ThemedText>
    </Row>
  );
}

type ChartReadoutProps = {
  point: HistoryPoint;
  lastPoint: HistoryPoint;
  currency: string;
  hasPaidInLine: boolean;
};

/** The legend, with the figures of `point`. `lastPoint` sets the layout, so that a drag moves nothing. */
export function ChartReadout({
  point,
  lastPoint,
  currency,
  hasPaidInLine,
}: ChartReadoutProps): ReactNode {
  const { t, formatDate, formatMoney } = useI18n();
  const { colors, fontScale } = useTheme();
  const paidInLabel = t(lastPoint.withdrawnCents > 0 ? 'chart.netPaidIn' : 'summary.paidIn');
  const maxLineWidth = useLayout().cardContentWidth - SAMPLE_WIDTH - spacing.sm;
  const netPaidInCents = getNetPaidInCents(point);

  function formatLine(label: string, cents: number): string {
    const longestAmount = formatMoney(
      Math.max(lastPoint.paidInCents, lastPoint.valueCents),
      currency,
    );
    const width =
      estimateTextWidth(`${label} ${longestAmount}`, 'label') *
      Math.min(fontScale, MAX_FIGURE_SCALE);
    return label + (width <= maxLineWidth ? ' ' : '\n') + formatMoney(cents, currency);
  }

  return (
    <Column>
      <ThemedText variant="bodyStrong" maxScale={MAX_DATE_SCALE}>
        {formatDate(point.date)}
      </ThemedText>
      <ReadoutLine
        text={formatLine(t('chart.value'), point.valueCents)}
        stroke={colors.accent}
        strokeWidth={4}
      />
      <ReadoutLine
        text={formatLine(
          netPaidInCents < 0 ? t('chart.netWithdrawn') : paidInLabel,
          Math.abs(netPaidInCents),
        )}
        stroke={hasPaidInLine ? colors.onSurfaceVariant : colors.transparent}
        strokeWidth={2}
        strokeDasharray={PAID_IN_DASH_PATTERN}
      />
    </Column>
  );
}
