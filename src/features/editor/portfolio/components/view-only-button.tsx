import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useNavigator } from '@/lib/use-navigator';
import { useStores } from '@/store/hooks/store-hooks';

/** Turns an own portfolio into a received one, for a device on which a parent only helped out. */
export function ViewOnlyButton({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useI18n();
  const { resetToStart } = useNavigator();
  const { portfolioStore, sessionStore } = useStores();
  const [step, setStep] = useState<'closed' | 'confirming' | 'failed'>('closed');

  async function releaseOwnership(): Promise<void> {
    const { ok } = await portfolioStore.getState().setOrigin(portfolio, 'imported');
    setStep(ok ? 'closed' : 'failed');
    if (!ok) return;
    sessionStore.getState().endEditMode();
    resetToStart();
  }

  return (
    <>
      <Button
        label={t('ownership.release')}
        icon="eye-outline"
        variant="plain"
        onPress={() => setStep('confirming')}
      />
      {step !== 'closed' && (
        <ConfirmationSheet
          title={t('ownership.release')}
          message={t('ownership.releaseMessage')}
          confirmLabel={t('ownership.releaseConfirm')}
          errorMessage={step === 'failed' ? t('saveError.write_failed') : undefined}
          onConfirm={releaseOwnership}
          onClose={() => setStep('closed')}
        />
      )}
    </>
  );
}
