import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { GroupedList } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/heading';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getPreviousVersionRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { usePortfolios, useStores } from '@/store/hooks/store-hooks';

export function PreviousVersionsSection(): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const ids = useStore(useStores().portfolioStore, (state) => state.idsWithPreviousVersion);
  const portfolios = usePortfolios().filter(({ id }) => ids.includes(id));
  if (portfolios.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('previous.heading')}</SectionHeading>
      <GroupedList>
        {portfolios.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="history" />}
            title={name}
            details={[t('previous.rowDetail')]}
            onPress={() => openRoute(getPreviousVersionRoute(id))}
          />
        ))}
      </GroupedList>
    </>
  );
}
