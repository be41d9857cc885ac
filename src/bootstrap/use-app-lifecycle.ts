import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { toIsoDate } from '@/domain/util/iso-date';
import { useServices } from '@/services/services-context';
import { useStores } from '@/store/hooks/store-hooks';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Keeps the session current, and refreshes in the foreground, on reconnect and after midnight. */
function useDeviceEvents(): void {
  const { network } = useServices();
  const { sessionStore, portfolioStore, refreshStore } = useStores();

  useEffect(() => {
    const { enterBackground, enterForeground, setIsOnline, updateToday } = sessionStore.getState();

    function refreshSession(isOnline: boolean): void {
      setIsOnline(isOnline);
      updateToday();
      void refreshStore.getState().refreshPrices();
    }

    const unsubscribeFromNetwork = network.subscribe(refreshSession);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') enterBackground();
      if (appState !== 'active') return;
      enterForeground();
      void portfolioStore.getState().retryFailedReads();
      void network.checkIsOnline().then(refreshSession);
    });
    const dateCheck = setInterval(() => {
      const { today, isOnline } = sessionStore.getState();
      if (today !== toIsoDate(new Date())) refreshSession(isOnline);
    }, DATE_CHECK_INTERVAL_MS);

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      clearInterval(dateCheck);
    };
  }, [network, sessionStore, portfolioStore, refreshStore]);
}

function useLockoutCountdown(): void {
  const { lockStore } = useStores();
  const isLockedOut = useStore(lockStore, (state) => state.lockoutSeconds > 0);

  useEffect(() => {
    if (!isLockedOut) return;
    const countdown = setInterval(lockStore.getState().advanceLockout, 1000);
    return () => clearInterval(countdown);
  }, [isLockedOut, lockStore]);
}

/** Connects the stores to the clock, the network and the app state. Mount it once. */
export function useAppLifecycle(): void {
  useDeviceEvents();
  useLockoutCountdown();
}
