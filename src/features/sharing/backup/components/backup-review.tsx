import { useState, type ReactNode } from 'react';

import { CancelButton } from '@/components/navigation/header-buttons';
import { describeSaveError } from '@/components/portfolio/save-error-text';
import { Button } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { PageTitle } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import type { Backup } from '@/domain/formats/backup';
import { discardsEdits, type ImportPreview } from '@/domain/portfolio/import-rules';
import { MAX_PORTFOLIO_COUNT } from '@/domain/util/limits';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useNavigator } from '@/lib/use-navigator';
import { usePortfolios, useStores } from '@/store/hooks/store-hooks';
import type { SaveError } from '@/store/portfolio-store';

import { BackupPortfolio } from './backup-portfolio';
import { CombineScreen } from '../../combine/combine-screen';
import { useConfirmedSave } from '../../review/use-confirmed-save';
import { useImportPreviews } from '../../review/use-import-previews';

/** Offers a choice for each portfolio. By default, none replaces edits that the backup lacks. */
export function BackupReview({ backup }: { backup: Backup }): ReactNode {
  const i18n = useI18n();
  const { t, formatDate } = i18n;
  const { resetToStart } = useNavigator();
  const { portfolioStore } = useStores();
  const storedCount = usePortfolios().length;
  const { pinPrompt, error, isSaving, confirmSave } = useConfirmedSave();
  const previews = useImportPreviews(backup.portfolios, isSaving);
  const [choicesByShareId, setChoicesByShareId] = useState<Record<string, boolean>>({});
  const [combinedPreview, setCombinedPreview] = useState<ImportPreview>();

  function isChosen(preview: ImportPreview): boolean {
    return choicesByShareId[preview.incoming.shareId] ?? !discardsEdits(preview);
  }

  function setChoice({ incoming }: ImportPreview, choice: boolean): void {
    setChoicesByShareId({ ...choicesByShareId, [incoming.shareId]: choice });
  }

  function startCombining(preview: ImportPreview): void {
    setChoice(preview, false);
    setCombinedPreview(preview);
  }

  const chosenPreviews = previews.filter(isChosen);
  const addedCount = chosenPreviews.filter(({ stored }) => !stored).length;
  const isOverLimit = storedCount + addedCount > MAX_PORTFOLIO_COUNT;
  const shownError = isOverLimit ? 'portfolio_limit' : error;

  async function restorePortfolios(): Promise<SaveError | undefined> {
    for (const preview of chosenPreviews) {
      const result = await portfolioStore.getState().importPortfolio(preview);
      if (!result.ok) return result.error;
    }
    resetToStart();
    return undefined;
  }

  if (pinPrompt) return pinPrompt;
  if (combinedPreview?.stored) {
    const stopCombining = (): void => setCombinedPreview(undefined);
    return (
      <CombineScreen
        comparison={combinedPreview}
        onSaved={stopCombining}
        onCancel={stopCombining}
      />
    );
  }

  const hasChoice = chosenPreviews.length > 0;
  const footer = (
    <>
      <ErrorMessage message={shownError && describeSaveError(shownError, i18n)} />
      {!isOverLimit && (
        <Button
          label={t(hasChoice ? 'backup.confirm' : 'common.done')}
          icon="check"
          variant="primary"
          isBusy={isSaving}
          onPress={() => confirmSave(restorePortfolios, hasChoice)}
        />
      )}
    </>
  );
  return (
    <Page header={<CancelButton />} footer={footer}>
      <PageTitle>{t('backup.createdOn', { date: formatDate(backup.createdOn) })}</PageTitle>
      {previews.map((preview) => (
        <BackupPortfolio
          key={preview.incoming.shareId}
          preview={preview}
          isChosen={isChosen(preview)}
          onToggle={() => setChoice(preview, !isChosen(preview))}
          onCombine={() => startCombining(preview)}
        />
      ))}
    </Page>
  );
}
