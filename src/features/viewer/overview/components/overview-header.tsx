import type { ReactNode } from 'react';

import { HeaderButton, SettingsButton } from '@/components/navigation/header-buttons';
import { Row } from '@/components/ui/flex';
import { PageTitle } from '@/components/ui/heading';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useLayout } from '@/theme/layout';
import { sizes } from '@/theme/metrics';

type OverviewHeaderProps = { portfolio: Portfolio; canEdit: boolean; onEdit: () => void };

export function OverviewHeader({ portfolio, canEdit, onEdit }: OverviewHeaderProps): ReactNode {
  const { t } = useI18n();
  const { returnToRoute } = useNavigator();
  const { isInSplitView } = useLayout();
  const editButton = (
    <HeaderButton label={t('common.edit')} icon="pencil-outline" onPress={onEdit} />
  );

  if (portfolio.origin === 'demo') return null;
  if (isInSplitView) {
    return (
      <>
        <Row isFlexible style={{ minHeight: sizes.minTouchTarget }}>
          <PageTitle>{portfolio.name}</PageTitle>
        </Row>
        {canEdit && editButton}
      </>
    );
  }
  return (
    <>
      <HeaderButton
        label={t('list.title')}
        icon="arrow-left"
        onPress={() => returnToRoute(routes.portfolioList)}
      />
      {canEdit ? editButton : <SettingsButton />}
    </>
  );
}
