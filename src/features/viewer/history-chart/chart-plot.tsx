import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addCalendarDays, type IsoDate } from '@/domain/util/iso-date';
import type { HistoryPoint } from '@/domain/valuation/value-history';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useLayout } from '@/theme/layout';
import { useTheme } from '@/theme/theme-context';

import { DateAxis, GridLines } from './chart-axes';
import { computeChartGeometry, MARKER_RADIUS } from './chart-geometry';
import { ChartLines } from './chart-lines';
import { ChartReadout } from './chart-readout';
import { ChartTouchArea } from './chart-touch-area';

type ChartPlotProps = {
  /** At least one. */
  points: HistoryPoint[];
  isSinceStart: boolean;
  currency: string;
  spokenLabel: string;
  selectedPoint: HistoryPoint | undefined;
  onSelectDate: (date: IsoDate | null) => void;
};

export function ChartPlot({
  points,
  isSinceStart,
  currency,
  spokenLabel,
  selectedPoint,
  onSelectDate,
}: ChartPlotProps): ReactNode {
  const { formatShortMoney } = useI18n();
  const { colors, fontScale } = useTheme();
  const width = useLayout().cardContentWidth;
  const geometry = useMemo(
    () =>
      computeChartGeometry(points, {
        isSinceStart,
        width,
        fontScale,
        formatTick: (cents) => formatShortMoney(cents, currency),
      }),
    [points, isSinceStart, width, fontScale, formatShortMoney, currency],
  );
  const { plot, getX, getY } = geometry;
  const markedPoint = selectedPoint ?? points.at(-1)!;
  const markerPosition = { left: getX(markedPoint.date), top: getY(markedPoint.valueCents) };

  function selectDateAt(x: number | null): void {
    if (x === null) return onSelectDate(null);
    const fraction = Math.max(0, (x - plot.left) / plot.width);
    onSelectDate(addCalendarDays(geometry.firstDate, Math.round(fraction * geometry.dayCount)));
  }

  return (
    <>
      <ChartReadout
        point={markedPoint}
        lastPoint={points.at(-1)!}
        currency={currency}
        hasPaidInLine={geometry.showsPaidIn}
      />
      <ChartTouchArea spokenLabel={spokenLabel} onTouch={selectDateAt}>
        <View style={{ height: plot.top + plot.height + MARKER_RADIUS }}>
          <GridLines geometry={geometry} currency={currency} />
          {points.length > 1 && <ChartLines geometry={geometry} />}
          {selectedPoint && (
            <View
              style={[
                styles.cursor,
                { left: markerPosition.left, backgroundColor: colors.outline },
              ]}
            />
          )}
          <View
            style={[
              styles.marker,
              markerPosition,
              { backgroundColor: colors.accent, borderColor: colors.surface },
            ]}
          />
        </View>
        <DateAxis geometry={geometry} />
      </ChartTouchArea>
    </>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 0, bottom: MARKER_RADIUS, width: 2, marginLeft: -1 },
  marker: {
    position: 'absolute',
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    margin: -MARKER_RADIUS,
    borderRadius: MARKER_RADIUS,
    borderWidth: 2,
  },
});
