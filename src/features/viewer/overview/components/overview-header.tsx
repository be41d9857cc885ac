import type { ReactNode } from 'react';

import { HeaderButton, SettingsButton } from '@/components/navigation/header-buttons';
import { Brand, Logo } from '@/components/ui/brand';
import { Row } from '@/components/ui/flex';
import { PageTitle } from '@/components/ui/heading';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { usePortfolios } from '@/store/hooks/store-hooks';
import { useLayout } from '@/theme/layout';
import { sizes } from '@/theme/metrics';

type OverviewHeaderProps = { portfolio: Portfolio; canEdit: boolean; onEdit: () => void };

/** On a tablet it holds the title too. */
export function OverviewHeader({ portfolio, canEdit, onEdit }: OverviewHeaderProps): ReactNode {
  const { t } = useI18n();
  const { returnToRoute } = useNavigator();
  const { isTablet, isInSplitView } = useLayout();
  const needsList = usePortfolios().length > 1 || portfolio.origin === 'own' || canEdit;
  const isDemo = portfolio.origin === 'demo';
  const editButton = (
    <HeaderButton label={t('common.edit')} icon="pencil-outline" onPress={onEdit} />
  );

  if (isTablet) {
    return (
      <Row isFlexible gap="sm" style={{ minHeight: sizes.minTouchTarget }}>
        {!isInSplitView && <Logo />}
        <Row isFlexible>
          <PageTitle>{portfolio.name}</PageTitle>
        </Row>
        {canEdit && editButton}
        {!isInSplitView && !isDemo && <SettingsButton />}
      </Row>
    );
  }
  if (isDemo) return null;
  return (
    <>
      {needsList ? (
        <HeaderButton
          label={t('list.title')}
          icon="arrow-left"
          onPress={() => returnToRoute(routes.portfolioList)}
        />
      ) : (
        <Brand />
      )}
      {canEdit ? editButton : <SettingsButton />}
    </>
  );
}
