import { useState, type ReactNode } from 'react';

import { CancelButton } from '@/components/navigation/header-buttons';
import { PinPrompt } from '@/components/pin/pin-prompt';
import { describeSaveError } from '@/components/portfolio/save-error-text';
import { Button } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { Page } from '@/components/ui/page';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useLockState } from '@/store/hooks/store-hooks';

import { PortfolioPreview } from './portfolio-preview';
import { useImport } from '../hooks/use-import';

type ImportReviewProps = {
  source: 'link' | 'backup';
  /** At least one. */
  portfolios: Portfolio[];
  heading?: ReactNode;
};

/** Shows what a link or a backup would change, and stores nothing until the user confirms. */
export function ImportReview({ source, portfolios, heading }: ImportReviewProps): ReactNode {
  const i18n = useI18n();
  const { isLockOn } = useLockState();
  const { previews, isOverLimit, error, runImport } = useImport(portfolios);
  const [isPinPromptVisible, setIsPinPromptVisible] = useState(false);
  const actions = previews.map((preview) => preview.action);
  const needsPin = isLockOn && (source === 'backup' || actions.includes('replace_own'));
  const isDestructive = actions.includes('replace_own') || actions.includes('replace_newer');

  async function importAfterPin(): Promise<void> {
    await runImport();
    setIsPinPromptVisible(false);
  }

  if (isPinPromptVisible) return <PinPrompt onVerified={importAfterPin} />;

  const footer = (
    <>
      {error && <ErrorMessage message={describeSaveError(error, i18n)} />}
      {!isOverLimit && (
        <Button
          label={i18n.t(source === 'backup' ? 'backup.confirm' : `importAction.${actions[0]!}`)}
          icon={isDestructive ? 'swap-horizontal' : 'check'}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={needsPin ? () => setIsPinPromptVisible(true) : runImport}
        />
      )}
    </>
  );
  return (
    <Page header={<CancelButton />} footer={footer}>
      {heading}
      {previews.map((preview) => (
        <PortfolioPreview key={preview.incoming.shareId} preview={preview} />
      ))}
    </Page>
  );
}
