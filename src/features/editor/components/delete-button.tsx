import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { useI18n } from '@/lib/i18n/i18n-context';

export type DeleteButtonProps = {
  label: string;
  title: string;
  message: string;
  /** Shown after a failure. It defaults to that of a failed write. */
  errorMessage?: string;
  /** Resolves to false when the deletion could not be stored. */
  onDelete: () => Promise<boolean>;
  /** The confirmation shows them below `message`. */
  children?: ReactNode;
};

export function DeleteButton({
  label,
  title,
  message,
  errorMessage,
  onDelete,
  children,
}: DeleteButtonProps): ReactNode {
  const { t } = useI18n();
  const [step, setStep] = useState<'closed' | 'confirming' | 'failed'>('closed');

  async function confirmDeletion(): Promise<void> {
    setStep((await onDelete()) ? 'closed' : 'failed');
  }

  return (
    <>
      <Button
        label={label}
        icon="trash-can-outline"
        variant="danger"
        onPress={() => setStep('confirming')}
      />
      {step !== 'closed' && (
        <ConfirmationSheet
          title={title}
          message={message}
          confirmLabel={t('common.delete')}
          isDestructive
          errorMessage={
            step === 'failed' ? (errorMessage ?? t('saveError.write_failed')) : undefined
          }
          onConfirm={confirmDeletion}
          onClose={() => setStep('closed')}
        >
          {children}
        </ConfirmationSheet>
      )}
    </>
  );
}
