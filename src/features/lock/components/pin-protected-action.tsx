import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PinPrompt } from '@/components/pin/pin-prompt';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useLockState } from '@/store/hooks/store-hooks';

/** Asks for the PIN, runs `action` and goes back. */
export function PinProtectedAction({ action }: { action: () => unknown }): ReactNode {
  const { goBack } = useNavigator();
  const [wasLockOn] = useState(useLockState().isLockOn);

  async function runAction(): Promise<void> {
    await action();
    goBack();
  }

  return wasLockOn ? <PinPrompt onVerified={runAction} /> : <Redirect href={routes.settings} />;
}
