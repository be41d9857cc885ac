import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { Paragraph } from '@/components/ui/paragraph';
import { Sheet } from '@/components/ui/sheet';
import { useI18n } from '@/lib/i18n/i18n-context';

type DeleteButtonProps = {
  label: string;
  question: string;
  consequence: string;
  /** Resolves to false when the deletion could not be stored. */
  onDelete: () => Promise<boolean>;
};

export function DeleteButton({
  label,
  question,
  consequence,
  onDelete,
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
        <Sheet
          title={question}
          onClose={() => setStep('closed')}
          actions={
            <Button
              label={t('common.delete')}
              icon="trash-can-outline"
              variant="danger"
              onPress={confirmDeletion}
            />
          }
        >
          <Paragraph>{consequence}</Paragraph>
          {step === 'failed' && <ErrorMessage message={t('saveError.write_failed')} />}
        </Sheet>
      )}
    </>
  );
}
