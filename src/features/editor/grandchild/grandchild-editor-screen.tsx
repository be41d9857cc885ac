import { useState, type ReactNode } from 'react';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { BackButton, HeaderButton } from '@/components/navigation/header-buttons';
import { TreeTile } from '@/components/portfolio/grandchild-tree';
import { Column, Row } from '@/components/ui/flex';
import { PageTitle, SectionHeading } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useHasPainted } from '@/lib/use-has-painted';
import { useNavigator } from '@/lib/use-navigator';

import { GrandchildSheet } from './components/grandchild-sheet';
import { PositionList } from './components/position-list';
import { TransactionList } from './components/transaction-list';
import { PlanList } from '../plan/components/plan-list';

export function GrandchildEditorScreen(props: GrandchildProps): ReactNode {
  const { t, formatDate } = useI18n();
  const { goBack } = useNavigator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPainted = useHasPainted();
  const { name, birthDate } = props.grandchild;
  const header = (
    <>
      <BackButton />
      <HeaderButton
        label={t('editor.change')}
        spokenLabel={t('editor.changeNamed', { name })}
        icon="pencil-outline"
        onPress={() => setIsSheetOpen(true)}
      />
    </>
  );
  return (
    <Page header={header}>
      <Row gap="sm">
        <TreeTile {...props} size={64} />
        <Column isFlexible>
          <PageTitle>{name}</PageTitle>
          <Paragraph variant="label">
            {birthDate
              ? t('editor.born', { date: formatDate(birthDate) })
              : t('editor.noBirthDate')}
          </Paragraph>
        </Column>
      </Row>
      <PositionList {...props} />
      {hasPainted && (
        <>
          <SectionHeading>{t('grandchildEditor.plans')}</SectionHeading>
          <PlanList {...props} />
          <SectionHeading>{t('grandchildEditor.otherEntries')}</SectionHeading>
          <TransactionList {...props} />
        </>
      )}
      {isSheetOpen && (
        <GrandchildSheet {...props} onClose={() => setIsSheetOpen(false)} onDeleted={goBack} />
      )}
    </Page>
  );
}
