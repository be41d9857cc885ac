import { memo, type ReactNode } from 'react';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { TreeTile } from '@/components/portfolio/grandchild-tree';
import { ListRow } from '@/components/ui/list-row';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getGrandchildEditorRoute } from '@/lib/routes';
import { useItemsAfterPaint } from '@/lib/use-has-painted';
import { useNavigator } from '@/lib/use-navigator';

import { PlanList } from '../../plan/components/plan-list';

function GrandchildCard({ portfolio, grandchild }: GrandchildProps): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const firstRow = (
    <ListRow
      leading={<TreeTile portfolio={portfolio} grandchild={grandchild} />}
      title={grandchild.name}
      details={[t('grandchildEditor.summary')]}
      onPress={() => openRoute(getGrandchildEditorRoute(portfolio.id, grandchild.id))}
    />
  );
  return (
    <PlanList
      portfolio={portfolio}
      grandchild={grandchild}
      firstRow={firstRow}
      isInitiallyCollapsed
    />
  );
}

export const GrandchildCards = memo(function GrandchildCards({
  portfolio,
}: {
  portfolio: Portfolio;
}): ReactNode {
  // The other cards start below the first screenful, so a large family does not delay the tap.
  return useItemsAfterPaint(portfolio.grandchildren, 2).map((grandchild) => (
    <GrandchildCard key={grandchild.id} portfolio={portfolio} grandchild={grandchild} />
  ));
});
