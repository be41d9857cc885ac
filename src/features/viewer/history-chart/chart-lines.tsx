import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

import type { HistoryPoint } from '@/domain/valuation/value-history';
import { useTheme } from '@/theme/theme-context';

import { getDrawnPaidInCents, MARKER_RADIUS, type ChartGeometry } from './chart-geometry';

export const PAID_IN_DASH_PATTERN = [6, 5];

/** gifted-charts draws its highest value this far below the top of its own view. */
const LIBRARY_TOP_PADDING = 10;

function ChartLinesView({ geometry }: { geometry: ChartGeometry }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { drawnPoints, axis, plot, getX } = geometry;

  // The points are unevenly spaced in time, so each carries the distance to its successor.
  function buildLineData(getCents: (point: HistoryPoint) => number): lineDataItem[] {
    return drawnPoints.map((point, index) => ({
      // Without this the library mounts an empty Text for every point.
      labelComponent: () => null,
      value: getCents(point) - axis.minCents,
      spacing: getX((drawnPoints[index + 1] ?? point).date) - getX(point.date),
    }));
  }

  return (
    <View style={[styles.lines, { left: plot.left, top: plot.top - LIBRARY_TOP_PADDING }]}>
      <LineChart
        // The library keeps the path of a line whose data is removed.
        key={String(geometry.showsPaidIn)}
        data={buildLineData((point) => point.valueCents)}
        data2={geometry.showsPaidIn ? buildLineData(getDrawnPaidInCents) : undefined}
        width={plot.width}
        height={plot.height}
        maxValue={axis.maxCents - axis.minCents}
        initialSpacing={0}
        endSpacing={MARKER_RADIUS}
        // The library closes the filled area at spacing × (pointCount − 1).
        spacing={plot.width / (drawnPoints.length - 1)}
        zIndex1={1}
        areaChart1
        areaGradientId={gradientId}
        areaGradientComponent={() => (
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.24} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
          </LinearGradient>
        )}
        color1={colors.accent}
        thickness1={3}
        color2={colors.onSurfaceVariant}
        thickness2={2}
        strokeDashArray2={PAID_IN_DASH_PATTERN}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={LIBRARY_TOP_PADDING}
        hideAxesAndRules
        hideDataPoints
        disableScroll
      />
    </View>
  );
}

/** Memoized, so that moving a finger over the chart does not redraw the lines. */
export const ChartLines = memo(ChartLinesView);

const styles = StyleSheet.create({
  lines: { position: 'absolute', right: 0, bottom: 0, overflow: 'hidden' },
});
