import { useState, type ReactNode } from 'react';

import { CancelButton } from '@/components/navigation/header-buttons';
import { PinEntry } from '@/components/pin/pin-entry';
import { PinPrompt } from '@/components/pin/pin-prompt';
import { ErrorMessage } from '@/components/ui/error-message';
import { Page } from '@/components/ui/page';
import { ThemedText } from '@/components/ui/themed-text';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useNavigator } from '@/lib/use-navigator';
import { useLockState, useSession, useStores } from '@/store/hooks/store-hooks';

/** Turns the lock on, or changes the PIN after asking for the current one. */
export function SetPinScreen(): ReactNode {
  // Leaving the app restarts the steps, so that an entered current PIN does not stay valid.
  return <SetPinSteps key={useSession((session) => session.backgroundedAt)} />;
}

function SetPinSteps(): ReactNode {
  const { t } = useI18n();
  const { goBack } = useNavigator();
  const { lockStore } = useStores();
  const [needsCurrentPin, setNeedsCurrentPin] = useState(useLockState().isLockOn);
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  function restartWithError(message: string): void {
    setFirstEntry(null);
    setErrorMessage(message);
  }

  async function submitPin(pin: string): Promise<void> {
    setErrorMessage(undefined);
    if (firstEntry === null) return setFirstEntry(pin);
    if (pin !== firstEntry) return restartWithError(t('pin.mismatch'));
    if (await lockStore.getState().setPin(pin)) goBack();
    else restartWithError(t('saveError.write_failed'));
  }

  if (needsCurrentPin) return <PinPrompt onVerified={() => setNeedsCurrentPin(false)} />;

  const hint = (
    <ThemedText variant="label" color="onSurfaceVariant" isCentered>
      {t('pin.purpose')}
    </ThemedText>
  );
  return (
    <Page header={<CancelButton />}>
      <PinEntry
        title={t(firstEntry === null ? 'pin.choose' : 'pin.repeat')}
        feedback={errorMessage ? <ErrorMessage message={errorMessage} /> : hint}
        onComplete={submitPin}
      />
    </Page>
  );
}
