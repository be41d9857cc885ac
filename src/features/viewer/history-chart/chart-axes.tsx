import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import { addCalendarDays } from '@/domain/util/iso-date';
import type { DateStyle } from '@/lib/formatters';
import { useI18n } from '@/lib/i18n/i18n-context';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { estimateTextWidth } from '@/theme/typography';

import { MAX_AXIS_FONT_SCALE, type ChartGeometry } from './chart-geometry';

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <ThemedText variant="caption" color="onSurfaceVariant" maxScale={MAX_AXIS_FONT_SCALE}>
      {children}
    </ThemedText>
  );
}

export function GridLines({
  geometry,
  currency,
}: {
  geometry: ChartGeometry;
  currency: string;
}): ReactNode {
  const { formatShortMoney } = useI18n();
  const { colors } = useTheme();
  return geometry.axis.ticks.map((cents) => (
    <View
      key={cents}
      style={[
        styles.gridLine,
        { height: geometry.getY(cents) + 1, borderColor: colors.outlineVariant },
      ]}
    >
      {cents > 0 && <AxisLabel>{formatShortMoney(cents, currency)}</AxisLabel>}
    </View>
  ));
}

function chooseDateStyle(dayCount: number): DateStyle {
  if (dayCount <= 200) return 'shortDayMonth';
  return dayCount <= 4 * 365 ? 'shortMonthYear' : 'year';
}

export function DateAxis({ geometry }: { geometry: ChartGeometry }): ReactNode {
  const { formatDate } = useI18n();
  const { fontScale } = useTheme();
  const { firstDate, dayCount, plot } = geometry;
  const dateStyle = chooseDateStyle(dayCount);
  const firstLabel = dayCount === 0 ? '' : formatDate(firstDate, dateStyle);
  const middleLabel = formatDate(addCalendarDays(firstDate, Math.round(dayCount / 2)), dateStyle);

  const leftHalfWidth =
    estimateTextWidth(firstLabel, 'caption') + estimateTextWidth(middleLabel, 'caption') / 2;
  const hasMiddleLabel =
    dayCount >= 10 &&
    leftHalfWidth * Math.min(fontScale, MAX_AXIS_FONT_SCALE) + spacing.md < plot.width / 2;

  return (
    <Row justify="space-between" style={{ marginLeft: plot.left }}>
      <AxisLabel>{firstLabel}</AxisLabel>
      {hasMiddleLabel && (
        <Row justify="center" style={StyleSheet.absoluteFill}>
          <AxisLabel>{middleLabel}</AxisLabel>
        </Row>
      )}
      <AxisLabel>{formatDate(addCalendarDays(firstDate, dayCount), dateStyle)}</AxisLabel>
    </Row>
  );
}

const styles = StyleSheet.create({
  gridLine: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
  },
});
