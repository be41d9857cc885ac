import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GroupedList } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { SectionHeading } from '@/components/ui/heading';
import { ListRow } from '@/components/ui/list-row';
import { useI18n } from '@/lib/i18n/i18n-context';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

function SkeletonRow(): ReactNode {
  const { colors } = useTheme();
  const fill = { borderRadius: radii.input, backgroundColor: colors.surfaceVariant };
  return (
    <ListRow>
      <Column gap="sm">
        <View style={[fill, { width: '85%', height: 24 }]} />
        <View style={[fill, { width: '65%', height: 18 }]} />
        <View style={[fill, { width: '50%', height: 18 }]} />
      </Column>
    </ListRow>
  );
}

export function ResultsSkeleton(): ReactNode {
  const { t } = useI18n();
  return (
    <Column accessible role="progressbar" aria-label={t('lookup.searching')} gap="lg">
      <SectionHeading>{t('lookup.searching')}</SectionHeading>
      <GroupedList>
        <SkeletonRow />
        <SkeletonRow />
      </GroupedList>
    </Column>
  );
}
