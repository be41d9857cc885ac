import { useMemo, useState, type ReactNode } from 'react';

import { CancelButton } from '@/components/navigation/header-buttons';
import { describeSaveError } from '@/components/portfolio/save-error-text';
import { Button } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { Spacer } from '@/components/ui/flex';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import { canCombine, discardsEdits, isPinProtected } from '@/domain/portfolio/import-rules';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useStores } from '@/store/hooks/store-hooks';

import { FamilyCard } from './family-card';
import { CombineScreen } from '../../combine/combine-screen';
import { DifferenceList } from '../../review/difference-list';
import { RelationNotice } from '../../review/relation-notice';
import { useConfirmedSave } from '../../review/use-confirmed-save';
import { useImportPreviews } from '../../review/use-import-previews';
import { useOpenSaved } from '../../review/use-open-saved';

/** Shows what a link would change, and stores nothing until the user confirms. */
export function LinkReview({ incoming }: { incoming: Portfolio }): ReactNode {
  const i18n = useI18n();
  const { t, formatNames } = i18n;
  const { portfolioStore } = useStores();
  const { pinPrompt, error, isSaving, confirmSave } = useConfirmedSave();
  const preview = useImportPreviews(
    useMemo(() => [incoming], [incoming]),
    isSaving,
  )[0]!;
  const { relation, stored } = preview;
  const openSaved = useOpenSaved();
  const [isCombining, setIsCombining] = useState(false);
  const names = incoming.grandchildren.map(({ name }) => name);

  function runImport(): Promise<void> {
    return confirmSave(
      async () => openSaved(await portfolioStore.getState().importPortfolio(preview)),
      isPinProtected(preview),
    );
  }

  const keepButton = stored && (
    <Button
      label={t('importAction.keep')}
      icon="check"
      variant={canCombine(preview) ? 'outlined' : 'primary'}
      onPress={() => void openSaved({ ok: true, value: stored })}
    />
  );

  /** The action that loses nothing stays in view. Replace stands below the list of what it loses. */
  function renderMainButton(): ReactNode {
    if (relation !== 'older' && relation !== 'conflict')
      return (
        <Button
          label={t(`importAction.${relation}`)}
          icon="check"
          variant="primary"
          onPress={runImport}
        />
      );
    if (!canCombine(preview)) return keepButton;
    return (
      <Button
        label={t('importAction.combine')}
        icon="call-merge"
        variant="primary"
        onPress={() => setIsCombining(true)}
      />
    );
  }

  if (pinPrompt) return pinPrompt;
  if (isCombining && preview.stored)
    return (
      <CombineScreen
        comparison={preview}
        onSaved={openSaved}
        onCancel={() => setIsCombining(false)}
      />
    );

  const footer = (
    <>
      <ErrorMessage message={error && describeSaveError(error, i18n)} />
      {renderMainButton()}
    </>
  );
  return (
    <Page header={<CancelButton />} footer={footer}>
      <FamilyCard
        portfolio={incoming}
        showsTrees={relation === 'unknown' || relation === 'newer'}
      />
      {relation === 'unknown' && names.length > 0 && (
        <Paragraph isCentered>{t('import.greeting', { names: formatNames(names) })}</Paragraph>
      )}
      <RelationNotice preview={preview} />
      <DifferenceList preview={preview} />
      {discardsEdits(preview) && (
        <>
          <Spacer />
          {canCombine(preview) && keepButton}
          <Button
            label={t('importAction.replace')}
            icon="swap-horizontal"
            variant="danger"
            onPress={runImport}
          />
          <Paragraph variant="label" isCentered>
            {t('import.undoHint')}
          </Paragraph>
        </>
      )}
    </Page>
  );
}
