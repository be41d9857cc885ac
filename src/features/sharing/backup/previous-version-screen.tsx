import { useEffect, useState, type ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { describeSaveError } from '@/components/portfolio/save-error-text';
import { Button } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { PageTitle } from '@/components/ui/heading';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { StatusPage } from '@/components/ui/status-page';
import { comparePortfolios } from '@/domain/portfolio/import-rules';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { getVersionDate } from '@/domain/portfolio/share-status';
import type { Result } from '@/domain/util/result';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useStores } from '@/store/hooks/store-hooks';
import type { RecordError } from '@/store/records';

import { DifferenceList } from '../review/difference-list';
import { useConfirmedSave } from '../review/use-confirmed-save';
import { useOpenSaved } from '../review/use-open-saved';

export function PreviousVersionScreen({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const i18n = useI18n();
  const { t, formatDate } = i18n;
  const { loadPreviousVersion, restorePreviousVersion } = useStores().portfolioStore.getState();
  const { pinPrompt, error, isSaving, confirmSave } = useConfirmedSave();
  const openSaved = useOpenSaved();
  const [loadResult, setLoadResult] = useState<Result<Portfolio, RecordError>>();

  useEffect(() => {
    void loadPreviousVersion(portfolio.id).then(setLoadResult);
  }, [loadPreviousVersion, portfolio.id]);

  if (pinPrompt) return pinPrompt;
  if (!loadResult) return <Page header={<BackButton />}>{null}</Page>;
  if (!loadResult.ok)
    return (
      <StatusPage
        header={<BackButton />}
        icon="history"
        title={t('previous.title')}
        message={t('previous.missing')}
      />
    );

  const previous = loadResult.value;
  const comparison = comparePortfolios(previous, portfolio);
  const footer = (
    <>
      <ErrorMessage message={error && describeSaveError(error, i18n)} />
      <Button
        label={t('previous.confirm')}
        icon="history"
        variant="primary"
        isBusy={isSaving}
        onPress={() =>
          confirmSave(async () => openSaved(await restorePreviousVersion(portfolio, previous)))
        }
      />
    </>
  );
  return (
    <Page header={<BackButton />} footer={footer}>
      <PageTitle>{portfolio.name}</PageTitle>
      <Notice
        icon="history"
        title={t('previous.title')}
        message={t('previous.message', { date: formatDate(getVersionDate(previous)) })}
        details={[comparison.relation === 'same' && t('previous.same')]}
      />
      <DifferenceList preview={comparison} />
    </Page>
  );
}
