import type { ReactNode } from 'react';

import { useStores } from '@/store/hooks/store-hooks';

import { PinProtectedAction } from './components/pin-protected-action';

export function StartEditModeScreen(): ReactNode {
  const { sessionStore } = useStores();
  return <PinProtectedAction action={() => sessionStore.getState().startEditMode()} />;
}
