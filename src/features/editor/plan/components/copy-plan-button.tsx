import { useState, type ReactNode } from 'react';

import { TreeTile } from '@/components/portfolio/grandchild-tree';
import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Paragraph } from '@/components/ui/paragraph';
import { Sheet } from '@/components/ui/sheet';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getNewPlanRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

type CopyPlanButtonProps = { portfolio: Portfolio; planId: string; ownerId: string };

export function CopyPlanButton({ portfolio, planId, ownerId }: CopyPlanButtonProps): ReactNode {
  const { t } = useI18n();
  const { replaceRoute } = useNavigator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (portfolio.grandchildren.length < 2) return null;

  function openCopy(grandchildId: string): void {
    setIsSheetOpen(false);
    replaceRoute(getNewPlanRoute(portfolio.id, { grandchildId, copyOfPlanId: planId }));
  }

  return (
    <>
      <Button
        label={t('planEditor.copy')}
        icon="content-copy"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('planEditor.copy')} onClose={() => setIsSheetOpen(false)}>
          <Paragraph>{t('planEditor.copyMessage')}</Paragraph>
          <GroupedList>
            {portfolio.grandchildren.map(
              (grandchild) =>
                grandchild.id !== ownerId && (
                  <ListRow
                    key={grandchild.id}
                    leading={<TreeTile portfolio={portfolio} grandchild={grandchild} />}
                    title={grandchild.name}
                    onPress={() => openCopy(grandchild.id)}
                  />
                ),
            )}
          </GroupedList>
        </Sheet>
      )}
    </>
  );
}
