import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/portfolio/avatar';
import { LimitedAddButton } from '@/components/portfolio/limited-add-button';
import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { listPlans, type Grandchild, type Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getNewPlanRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

import { GrandchildSheet } from './grandchild-sheet';
import { EditorPlanRow } from '../../plan/components/editor-plan-row';

type GrandchildCardProps = { portfolio: Portfolio; grandchild: Grandchild; sortOrder: number };

export function GrandchildCard({
  portfolio,
  grandchild,
  sortOrder,
}: GrandchildCardProps): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const { isStacked } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, name, plans } = grandchild;
  const changeButton = (
    <Button
      label={t('editor.change')}
      spokenLabel={t('editor.changeNamed', { name })}
      variant="quiet"
      isCompact
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      <GroupedList>
        <Column style={isStacked && styles.stackedHeader}>
          <ListRow
            leading={<Avatar name={name} sortOrder={sortOrder} />}
            title={name}
            details={[t('editor.planCount', { count: plans.length })]}
            trailing={!isStacked && changeButton}
          />
          {isStacked && changeButton}
        </Column>
        {plans.map((plan) => (
          <EditorPlanRow key={plan.id} portfolio={portfolio} plan={plan} />
        ))}
        <Column gap="md" style={styles.footer}>
          <LimitedAddButton
            label={t('editor.addPlan')}
            spokenLabel={t('editor.addPlanFor', { name })}
            icon="plus"
            variant="tonal"
            limit="plan_limit"
            currentCount={listPlans(portfolio.grandchildren).length}
            onPress={() => openRoute(getNewPlanRoute(portfolio.id, { grandchildId: id }))}
          />
        </Column>
      </GroupedList>
      {isSheetOpen && (
        <GrandchildSheet
          portfolio={portfolio}
          grandchild={grandchild}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stackedHeader: { paddingBottom: spacing.lg },
  footer: { paddingVertical: spacing.lg },
});
