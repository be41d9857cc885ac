import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { ThemedText } from '@/components/ui/themed-text';
import { findPointOnOrBefore } from '@/domain/util/dated-points';
import type { IsoDate } from '@/domain/util/iso-date';
import { getGainDirection } from '@/domain/valuation/gain';
import {
  HISTORY_RANGES,
  summarizeRange,
  type HistoryRange,
  type RangeSummary,
} from '@/domain/valuation/history-range';
import { isOutdated } from '@/domain/valuation/price-freshness';
import type { HistoryPoint } from '@/domain/valuation/value-history';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { Localization } from '@/lib/i18n/localization';
import { useToday } from '@/store/hooks/store-hooks';
import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { ChartLegend } from './chart-legend';
import { ChartPlot } from './chart-plot';
import { ChartTooltip } from './chart-tooltip';

const MIN_RANGE_ROW_WIDTH = 210;

function describePeriod(
  { points, isSinceStart }: RangeSummary,
  range: HistoryRange,
  today: IsoDate,
  { t, formatDate }: Localization,
): string {
  const firstDate = points[0]!.date;
  const lastDate = points.at(-1)!.date;
  if (isOutdated(lastDate, today))
    return t('chart.between', { from: formatDate(firstDate), to: formatDate(lastDate) });
  return range === 'All' || isSinceStart
    ? t('chart.since', { month: formatDate(firstDate, 'monthYear') })
    : t(`rangePeriod.${range}`);
}

function describeRange(
  summary: RangeSummary,
  period: string,
  currency: string,
  { t, formatShortMoney }: Localization,
): string {
  const paidInSentence = t(summary.paidInCents > 0 ? 'chart.paidIn' : 'chart.nothingPaidIn', {
    period,
    amount: formatShortMoney(summary.paidInCents, currency),
  });
  const gainSentence = t(`rangeGain.${getGainDirection(summary.gainCents)}`, {
    amount: formatShortMoney(Math.abs(summary.gainCents), currency),
  });
  return `${paidInSentence} ${gainSentence}`;
}

/** `history` must not be empty. */
export function HistoryChart({
  history,
  currency,
}: {
  history: HistoryPoint[];
  currency: string;
}): ReactNode {
  const i18n = useI18n();
  const today = useToday();
  const fitsInOneRow = useLayout().cardContentWidth / useTheme().fontScale >= MIN_RANGE_ROW_WIDTH;
  const [range, setRange] = useState<HistoryRange>('All');
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const summary = useMemo(() => summarizeRange(history, range), [history, range]);
  const selectedPoint =
    selectedDate === null ? undefined : findPointOnOrBefore(summary.points, selectedDate);
  const sentence = describeRange(
    summary,
    describePeriod(summary, range, today, i18n),
    currency,
    i18n,
  );

  function selectRange(newRange: HistoryRange): void {
    setRange(newRange);
    setSelectedDate(null);
  }

  return (
    <Card style={styles.card}>
      <ChartLegend />
      <View>
        <ChartPlot
          points={summary.points}
          currency={currency}
          spokenLabel={sentence}
          selectedPoint={selectedPoint}
          onSelectDate={setSelectedDate}
        />
        {selectedPoint && (
          <ChartTooltip
            point={selectedPoint}
            currency={currency}
            onClose={() => setSelectedDate(null)}
          />
        )}
      </View>
      <SegmentedControl
        label={i18n.t('chart.range')}
        options={HISTORY_RANGES.map((value) => ({
          value,
          label: i18n.t(`rangeLabel.${value}`),
          spokenLabel: i18n.t(`rangeName.${value}`),
        }))}
        columnCount={fitsInOneRow ? undefined : 2}
        value={range}
        onChange={selectRange}
      />
      <ThemedText variant="label" color="onSurfaceVariant">
        {sentence}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
