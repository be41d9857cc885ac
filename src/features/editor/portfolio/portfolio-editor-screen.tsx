import { useDeferredValue, useState, type ReactNode } from 'react';

import { HeaderButton } from '@/components/navigation/header-buttons';
import { LimitedAddButton } from '@/components/portfolio/limited-add-button';
import { SharingReminder } from '@/components/portfolio/sharing-reminder';
import { Divider } from '@/components/ui/card';
import { Spacer } from '@/components/ui/flex';
import { PageTitle, SectionHeading } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import { listSymbols, type Portfolio } from '@/domain/portfolio/portfolio';
import { isCurrentVersionShared } from '@/domain/portfolio/share-status';
import { getRevision } from '@/domain/portfolio/version-vector';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getShareRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useStores } from '@/store/hooks/store-hooks';

import { KnownGrandchildren } from './components/known-grandchildren';
import { DeleteButton } from '../components/delete-button';
import { CurrencyField } from './components/currency-field';
import { GrandchildCards } from './components/grandchild-cards';
import { PortfolioNameField } from './components/portfolio-name-field';
import { ViewOnlyButton } from './components/view-only-button';
import { GrandchildSheet } from '../grandchild/components/grandchild-sheet';

type PortfolioEditorScreenProps = {
  portfolio: Portfolio;
  /** Defaults to going back. */
  onDone?: () => void;
};

/** Every change is stored at once, so the screen has no save button. */
export function PortfolioEditorScreen({
  portfolio,
  onDone,
}: PortfolioEditorScreenProps): ReactNode {
  const { t } = useI18n();
  const { goBack, openRoute, resetToStart } = useNavigator();
  const { portfolioStore } = useStores();
  const [isAddingGrandchild, setIsAddingGrandchild] = useState(false);
  const { id, name, grandchildren } = portfolio;
  const isStored = getRevision(portfolio) > 0;
  const hasGrandchildren = grandchildren.length > 0;
  // Rendering every card again would delay each save of a large family.
  const deferredPortfolio = useDeferredValue(portfolio);

  async function deletePortfolio(): Promise<boolean> {
    const isDeleted = await portfolioStore.getState().deletePortfolio(id);
    if (isDeleted) resetToStart();
    return isDeleted;
  }

  const header = (
    <>
      <HeaderButton
        label={t(isStored ? 'common.done' : 'common.back')}
        icon={isStored ? 'check' : 'arrow-left'}
        onPress={onDone ?? goBack}
      />
      {hasGrandchildren && (
        <HeaderButton
          label={t('share.title')}
          icon="qrcode"
          variant={listSymbols(grandchildren).length > 0 ? 'primary' : 'quiet'}
          onPress={() => openRoute(getShareRoute(id))}
        />
      )}
    </>
  );

  return (
    <Page header={header}>
      <PageTitle>{t(isStored ? 'editor.editTitle' : 'editor.newTitle')}</PageTitle>
      <PortfolioNameField portfolio={portfolio} />
      <CurrencyField portfolio={portfolio} />
      {portfolio.lastShare && <SharingReminder portfolio={portfolio} />}
      <SectionHeading>{t('overview.grandchildren')}</SectionHeading>
      {!hasGrandchildren && <Paragraph>{t('editor.noGrandchildren')}</Paragraph>}
      <GrandchildCards portfolio={deferredPortfolio} />
      <KnownGrandchildren portfolio={portfolio} />
      <LimitedAddButton
        label={t('editor.addGrandchild')}
        icon="account-plus-outline"
        variant={hasGrandchildren ? 'outlined' : 'primary'}
        limit="grandchild_limit"
        currentCount={grandchildren.length}
        onPress={() => setIsAddingGrandchild(true)}
      />
      {/* During the set-up it stands below the plans, so that a new one is in view. */}
      {!portfolio.lastShare && <SharingReminder portfolio={portfolio} />}
      {isAddingGrandchild && (
        <GrandchildSheet portfolio={portfolio} onClose={() => setIsAddingGrandchild(false)} />
      )}
      {isStored && (
        <>
          <Spacer />
          <Divider />
          {isCurrentVersionShared(portfolio) && <ViewOnlyButton portfolio={portfolio} />}
          <DeleteButton
            label={t('editor.deletePortfolio')}
            title={t('editor.deleteNamed', { name })}
            message={t('editor.deletePortfolioMessage')}
            onDelete={deletePortfolio}
          />
        </>
      )}
    </Page>
  );
}
