import type { ReactNode } from 'react';

import { useStores } from '@/store/hooks/store-hooks';

import { PinProtectedAction } from './components/pin-protected-action';

export function TurnOffLockScreen(): ReactNode {
  const { lockStore } = useStores();
  return <PinProtectedAction action={() => lockStore.getState().removePin()} />;
}
