import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import { useI18n } from '@/lib/i18n/i18n-context';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

function Placeholder({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radii.input, backgroundColor: colors.surfaceVariant }}
    />
  );
}

export function FiguresSkeleton(): ReactNode {
  const { t } = useI18n();
  return (
    <Column accessible role="progressbar" aria-label={t('prices.loading')} gap="lg">
      <Card>
        <Column gap="md">
          <ThemedText variant="label" color="onSurfaceVariant">
            {t('prices.loading')}
          </ThemedText>
          <Placeholder width="75%" height={48} />

          <Divider />
          <Row justify="space-between">
            <Placeholder width="45%" height={52} />
            <Placeholder width="45%" height={52} />
          </Row>
        </Column>
      </Card>
    </Column>
  );
}
