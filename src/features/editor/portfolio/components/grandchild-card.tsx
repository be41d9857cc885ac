import type { ReactNode } from 'react';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { TreeTile } from '@/components/portfolio/grandchild-tree';
import { ListRow } from '@/components/ui/list-row';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getGrandchildEditorRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

import { PlanList } from '../../plan/components/plan-list';

export function GrandchildCard({ portfolio, grandchild }: GrandchildProps): ReactNode {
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
  return <PlanList portfolio={portfolio} grandchild={grandchild} firstRow={firstRow} />;
}
