import { useMemo, useState, type ReactNode } from 'react';

import { CancelButton } from '@/components/navigation/header-buttons';
import { describeSaveError } from '@/components/portfolio/save-error-text';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { Spacer } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import { isRemoval } from '@/domain/portfolio/differences';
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

type LinkReviewProps = { incoming: Portfolio; hasTruncatedLink?: boolean };

/** Shows what a link would change, and stores nothing until the user confirms. */
export function LinkReview({ incoming, hasTruncatedLink }: LinkReviewProps): ReactNode {
  const i18n = useI18n();
  const { t, formatNames } = i18n;
  const { portfolioStore } = useStores();
  const { pinPrompt, error, isSaving, confirmSave } = useConfirmedSave();
  const preview = useImportPreviews(
    useMemo(() => [incoming], [incoming]),
    isSaving,
  )[0]!;
  const { relation } = preview;
  const openSaved = useOpenSaved();
  const [isCombining, setIsCombining] = useState(false);
  const hasRemoval = useMemo(() => preview.differences.some(isRemoval), [preview]);
  const names = incoming.grandchildren.map(({ name }) => name);

  function runImport(): Promise<void> {
    return confirmSave(
      async () => openSaved(await portfolioStore.getState().importPortfolio(preview)),
      isPinProtected(preview),
    );
  }

  // The first of these is the main action. Replace stands below the list of what it loses.
  function listActions(): ButtonProps[] {
    if (preview.relation !== 'older' && preview.relation !== 'conflict')
      return [{ label: t(`importAction.${preview.relation}`), icon: 'check', onPress: runImport }];
    const keep: ButtonProps = {
      label: t('importAction.keep'),
      icon: 'check',
      onPress: () => void openSaved({ ok: true, value: preview.stored }),
    };
    const combine: ButtonProps = {
      label: t('importAction.combine'),
      icon: 'call-merge',
      onPress: () => setIsCombining(true),
    };
    const replace: ButtonProps = {
      label: t('importAction.replace'),
      icon: 'swap-horizontal',
      variant: 'danger',
      onPress: runImport,
    };
    if (!canCombine(preview)) return [keep, replace];
    return relation === 'conflict' ? [combine, keep, replace] : [keep, combine, replace];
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

  const [mainAction, ...otherActions] = listActions();
  const footer = (
    <>
      <ErrorMessage message={error && describeSaveError(error, i18n)} />
      <Button {...mainAction!} variant="primary" isBusy={isSaving} />
    </>
  );
  return (
    <Page header={<CancelButton />} footer={footer}>
      {hasTruncatedLink && (relation === 'same' || relation === 'older') && (
        <Notice tone="warning" message={t('import.truncatedLink')} />
      )}
      <RelationNotice preview={preview} />
      <FamilyCard
        portfolio={incoming}
        showsTrees={relation === 'unknown' || (relation === 'newer' && !hasRemoval)}
      />
      {relation === 'unknown' && names.length > 0 && (
        <Paragraph isCentered>{t('import.greeting', { names: formatNames(names) })}</Paragraph>
      )}
      <DifferenceList preview={preview} />
      <Spacer />
      {otherActions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
      {discardsEdits(preview) && (
        <Paragraph variant="label" isCentered>
          {t('import.undoHint')}
        </Paragraph>
      )}
    </Page>
  );
}
