import type { ReactNode } from 'react';
import { Line, Svg } from 'react-native-svg';

import { Row, WrappingRow } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useTheme } from '@/theme/theme-context';

import { PAID_IN_DASH_PATTERN } from './chart-lines';

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="sm">
      <Svg width={28} height={4}>
        {children}
      </Svg>
      <ThemedText variant="label" color="onSurfaceVariant">
        {label}
      </ThemedText>
    </Row>
  );
}

export function ChartLegend(): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <WrappingRow aria-hidden gap="xl">
      <LegendEntry label={t('chart.value')}>
        <Line
          x1={2}
          x2={26}
          y1={2}
          y2={2}
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </LegendEntry>
      <LegendEntry label={t('summary.paidIn')}>
        <Line
          x2={28}
          y1={2}
          y2={2}
          stroke={colors.onSurfaceVariant}
          strokeWidth={2}
          strokeDasharray={PAID_IN_DASH_PATTERN}
        />
      </LegendEntry>
    </WrappingRow>
  );
}
