import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { MAX_PIN_ATTEMPTS } from '@/domain/lock/pin-attempts';
import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useSettings, useStores } from '@/store/hooks/store-hooks';

import { PinEntry } from './pin-entry';
import { CancelButton } from '../navigation/header-buttons';
import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { Page } from '../ui/page';
import { ThemedText } from '../ui/themed-text';
import { useAnnouncement } from '../ui/use-announcement';

function LockoutCountdown({ seconds }: { seconds: number }): ReactNode {
  const { t } = useI18n();
  const message = t('pin.lockout', { count: seconds });
  const [firstMessage] = useState(message);
  useAnnouncement(firstMessage);
  return (
    <ThemedText role="timer" variant="labelStrong" color="loss" isCentered>
      {message}
    </ThemedText>
  );
}

type PinPromptProps = {
  onVerified: () => void | Promise<void>;
  /** Defaults to leaving the screen. */
  onCancel?: () => void;
};

/** Rendered instead of whatever the PIN protects, so that no deep link can skip it. */
export function PinPrompt({ onVerified, onCancel }: PinPromptProps): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const { lockStore } = useStores();
  const lockoutSeconds = useStore(lockStore, (state) => state.lockoutSeconds);
  const failedPinCount = useSettings((settings) => settings.failedPinCount);
  const wrongPinMessage =
    failedPinCount > 0 ? t('pin.wrong', { count: MAX_PIN_ATTEMPTS - failedPinCount }) : undefined;

  async function checkPin(pin: string): Promise<void> {
    if (await lockStore.getState().verifyPin(pin)) await onVerified();
  }

  return (
    <Page header={<CancelButton onPress={onCancel} />}>
      <PinEntry
        title={t('pin.enter')}
        feedback={
          lockoutSeconds > 0 ? (
            <LockoutCountdown seconds={lockoutSeconds} />
          ) : (
            <ErrorMessage message={wrongPinMessage} />
          )
        }
        isDisabled={lockoutSeconds > 0}
        onComplete={checkPin}
      />
      <Button label={t('pin.forgot')} variant="plain" onPress={() => openRoute(routes.forgotPin)} />
    </Page>
  );
}
