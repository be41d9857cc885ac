import type { ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { ConflictNotice } from '@/components/portfolio/transaction-conflict';
import { GroupedList } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { PageTitle, SectionHeading } from '@/components/ui/heading';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import type { Plan } from '@/domain/plan/plan';
import { findPlan, type Grandchild, type Portfolio } from '@/domain/portfolio/portfolio';
import { removePlan } from '@/domain/portfolio/portfolio-edits';
import { findOpeningBalance } from '@/domain/portfolio/transaction';
import type { Localization } from '@/lib/i18n/localization';
import { describeAmount, describeOutlook } from '@/lib/plan-text';
import { getPlanActionRoute, type PlanActionParams } from '@/lib/routes';
import { useLastDefined } from '@/lib/use-last-defined';
import { useNavigator } from '@/lib/use-navigator';
import type { PortfolioEdit } from '@/store/portfolio-store';

import { CopyPlanButton } from './components/copy-plan-button';
import { PlanActions } from './components/plan-actions';
import { PlanPreview } from './components/plan-preview';
import { listHistoryLines } from './history-lines';
import { DeleteButton } from '../components/delete-button';
import { useEditorContext } from '../hooks/use-editor-context';
import { usePortfolioEdit } from '../hooks/use-portfolio-edit';

function describeDeletion(
  plan: Plan,
  { transactions }: Grandchild,
  { t, formatDate }: Localization,
): string {
  const openingBalance = findOpeningBalance(transactions, plan.symbol, plan.startDate);
  if (openingBalance)
    return t('planEditor.deleteInOpeningBalance', { date: formatDate(openingBalance.date) });
  return t(
    plan.kind === 'monthly' ? 'planEditor.deleteRecurringMessage' : 'planEditor.deleteMessage',
  );
}

type PlanHistoryScreenProps = { portfolio: Portfolio; planId: string };

export function PlanHistoryScreen({ portfolio, planId }: PlanHistoryScreenProps): ReactNode {
  const context = useEditorContext(portfolio);
  const { t } = context.i18n;
  const { goBack, openRoute } = useNavigator();
  const { saveEdit } = usePortfolioEdit(portfolio);
  const location = findPlan(portfolio, planId);
  const plan = useLastDefined(location?.plan);
  const grandchild = useLastDefined(location?.grandchild);
  if (!plan || !grandchild) return <NotFoundScreen />;

  const removal: PortfolioEdit = (current) => removePlan(current, planId);

  function openAction(action: PlanActionParams['action'], month?: string): void {
    openRoute(getPlanActionRoute(portfolio.id, { planId, action, month }));
  }

  async function deletePlan(): Promise<boolean> {
    const isDeleted = await saveEdit(removal);
    if (isDeleted) goBack();
    return isDeleted;
  }

  return (
    <Page header={<BackButton />}>
      <Column gap="xs">
        <PageTitle>{describeAmount(plan, context)}</PageTitle>
        <Paragraph variant="label">
          {t('planHistory.subtitle', {
            name: grandchild.name,
            outlook: describeOutlook(plan, context),
          })}
        </Paragraph>
      </Column>
      <PlanPreview
        plans={[plan]}
        grandchild={grandchild}
        currency={portfolio.currency}
        showsNextPurchase={false}
      />
      {plan.kind === 'monthly' && <PlanActions plan={plan} onOpen={openAction} />}
      <Column gap="sm">
        <SectionHeading>{t('planHistory.title')}</SectionHeading>
        <Paragraph variant="label">{t('planHistory.hint')}</Paragraph>
      </Column>
      <GroupedList>
        {listHistoryLines(plan, context).map(({ action, month, icon, title, details }) => (
          <ListRow
            key={`${action}-${month}`}
            leading={<IconTile icon={icon} />}
            title={title}
            details={details}
            onPress={() => openAction(action, month)}
          />
        ))}
      </GroupedList>
      <CopyPlanButton portfolio={portfolio} planId={planId} ownerId={grandchild.id} />
      <DeleteButton
        label={t('planEditor.delete')}
        title={t('planEditor.deleteTitle')}
        message={describeDeletion(plan, grandchild, context.i18n)}
        onDelete={deletePlan}
      >
        <ConflictNotice portfolio={portfolio} edit={removal} />
      </DeleteButton>
    </Page>
  );
}
