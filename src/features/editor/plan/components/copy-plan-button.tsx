import { useState, type ReactNode } from 'react';

import { Avatar } from '@/components/portfolio/avatar';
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
              ({ id, name }, index) =>
                id !== ownerId && (
                  <ListRow
                    key={id}
                    leading={<Avatar name={name} sortOrder={index} />}
                    title={name}
                    onPress={() => openCopy(id)}
                  />
                ),
            )}
          </GroupedList>
        </Sheet>
      )}
    </>
  );
}
