import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { NetworkService } from '../app-services';

/** Right after a loss, Android's query still returns the lost network. */
const RECHECK_DELAY_MS = 2000;

/** Android reports an unknown state as not connected. It counts as online: a request reports its own failure. */
function isOnline({ type }: NetworkState): boolean {
  return type !== NetworkStateType.NONE;
}

function checkIsOnline(): Promise<boolean> {
  return getNetworkStateAsync().then(isOnline, () => true);
}

export const deviceNetwork: NetworkService = {
  checkIsOnline,

  subscribe(listener) {
    let recheckTimer: ReturnType<typeof setTimeout> | undefined;
    const subscription = addNetworkStateListener((state) => {
      clearTimeout(recheckTimer);
      listener(isOnline(state));
      // After a return from the background, Android can deliver a loss that is long over.
      if (!isOnline(state))
        recheckTimer = setTimeout(() => void checkIsOnline().then(listener), RECHECK_DELAY_MS);
    });
    return () => {
      clearTimeout(recheckTimer);
      subscription.remove();
    };
  },
};
