import { useState, type ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';
import type { ShareResult } from '@/services/app-services';

import { ConfirmationSheet } from '../ui/confirmation-sheet';

export type SendConfirmation = {
  /** True from an 'unknown' result until `confirm` or `dismiss`. */
  isPending: boolean;
  handleResult: (result: ShareResult) => void;
  confirm: () => void;
  dismiss: () => void;
};

/** Calls `onSent` when the share sheet reports a send, or when the user confirms one. */
export function useSendConfirmation(onSent: () => void): SendConfirmation {
  const [isPending, setIsPending] = useState(false);

  function handleResult(result: ShareResult): void {
    setIsPending(result === 'unknown');
    if (result === 'sent') onSent();
  }

  return {
    isPending,
    handleResult,
    confirm: () => handleResult('sent'),
    dismiss: () => handleResult('cancelled'),
  };
}

/** Renders nothing unless `confirmation` is pending. */
export function SendConfirmationSheet({
  title,
  confirmation,
}: {
  title: string;
  confirmation: SendConfirmation;
}): ReactNode {
  const { t } = useI18n();
  if (!confirmation.isPending) return null;
  return (
    <ConfirmationSheet
      title={title}
      message={t('sendConfirmation.message')}
      confirmLabel={t('sendConfirmation.yes')}
      closeLabel={t('sendConfirmation.no')}
      onConfirm={confirmation.confirm}
      onClose={confirmation.dismiss}
    />
  );
}
