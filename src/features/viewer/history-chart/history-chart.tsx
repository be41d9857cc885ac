import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePlanTextContext } from '@/components/portfolio/use-plan-text-context';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { ThemedText } from '@/components/ui/themed-text';
import type { Grandchild, Portfolio } from '@/domain/portfolio/portfolio';
import { sumBy } from '@/domain/util/collections';
import { findPointOnOrBefore } from '@/domain/util/dated-points';
import type { IsoDate } from '@/domain/util/iso-date';
import { getGainDirection } from '@/domain/valuation/gain';
import {
  HISTORY_RANGES,
  summarizeRange,
  type HistoryRange,
} from '@/domain/valuation/history-range';
import { hasFigures } from '@/domain/valuation/valuation';
import { GAIN_ARROWS } from '@/lib/gain-text';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useValuation, useValueHistory } from '@/store/hooks/valuation-hooks';
import { tones } from '@/theme/colors';
import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { estimateTextWidth } from '@/theme/typography';

import { ChartPlot } from './chart-plot';
import { describeRange } from './range-text';

type HistoryChartProps = { portfolio: Portfolio; grandchild?: Grandchild };

function RangeControl({
  value,
  onChange,
}: {
  value: HistoryRange;
  onChange: (range: HistoryRange) => void;
}): ReactNode {
  const { t } = useI18n();
  const { fontScale } = useTheme();
  const options = HISTORY_RANGES.map((range) => ({
    value: range,
    label: t(`rangeLabel.${range}`),
    spokenLabel: t(`rangeName.${range}`),
  }));
  const rowWidth = sumBy(
    options,
    ({ label }) => estimateTextWidth(label, 'labelStrong') * fontScale + spacing.xl,
  );
  const columnCount = rowWidth <= useLayout().cardContentWidth ? undefined : 2;
  return (
    <SegmentedControl
      label={t('chart.range')}
      options={options}
      columnCount={columnCount}
      value={value}
      onChange={onChange}
    />
  );
}

function ChartCard({ portfolio, grandchild }: HistoryChartProps): ReactNode {
  const { currency } = portfolio;
  const { points: history, carryOvers } = useValueHistory(portfolio, grandchild);
  const [range, setRange] = useState<HistoryRange>('All');
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const summary = useMemo(
    () => summarizeRange(history, range, carryOvers),
    [history, range, carryOvers],
  );
  const selectedPoint =
    selectedDate === null ? undefined : findPointOnOrBefore(summary.points, selectedDate);
  const { cashFlow, result } = describeRange(summary, range, usePlanTextContext(currency));
  const sentence = `${cashFlow} ${result}`;
  const direction = getGainDirection(summary.gainCents);

  function selectRange(newRange: HistoryRange): void {
    setRange(newRange);
    setSelectedDate(null);
  }

  return (
    <Card style={styles.card}>
      <ChartPlot
        points={summary.points}
        isSinceStart={summary.isSinceStart}
        currency={currency}
        spokenLabel={sentence}
        selectedPoint={selectedPoint}
        onSelectDate={setSelectedDate}
      />
      <RangeControl value={range} onChange={selectRange} />
      {range !== 'All' && (
        <Column accessible role="group" aria-label={sentence} gap="xs">
          <ThemedText variant="label" color="onSurfaceVariant">
            {cashFlow}
          </ThemedText>
          <ThemedText
            variant="labelStrong"
            color={tones[direction].content}
          >{`${GAIN_ARROWS[direction]} ${result}`}</ThemedText>
        </Column>
      )}
    </Card>
  );
}

/** Renders nothing while there are no figures. */
export function HistoryChart(props: HistoryChartProps): ReactNode {
  return hasFigures(useValuation(props.portfolio, props.grandchild)) && <ChartCard {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
