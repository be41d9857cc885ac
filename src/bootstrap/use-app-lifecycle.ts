import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useStore } from 'zustand';

import { toIsoDate } from '@/domain/util/iso-date';
import { useServices } from '@/services/services-context';
import { useStores } from '@/store/hooks/store-hooks';
import type { SessionStore } from '@/store/session-store';

const EDIT_MODE_TIMEOUT_MS = 5 * 60_000;
const DATE_CHECK_INTERVAL_MS = 60_000;

function recordAppState(sessionStore: SessionStore, appState: AppStateStatus): void {
  const { isInBackground, backgroundedAt, isEditMode } = sessionStore.getState();
  if (appState === 'background' && !isInBackground) {
    sessionStore.setState({ isInBackground: true, backgroundedAt: Date.now() });
  }
  if (appState === 'active' && isInBackground) {
    const hasTimedOut = Math.abs(Date.now() - backgroundedAt) >= EDIT_MODE_TIMEOUT_MS;
    sessionStore.setState({ isInBackground: false, isEditMode: isEditMode && !hasTimedOut });
  }
}

/** Keeps the session current, and refreshes in the foreground, on reconnect and after midnight. */
function useDeviceEvents(): void {
  const { network } = useServices();
  const { sessionStore, refreshStore } = useStores();

  useEffect(() => {
    function refreshSession(isOnline: boolean): void {
      sessionStore.setState({ isOnline, today: toIsoDate(new Date()) });
      void refreshStore.getState().refreshPrices();
    }

    const unsubscribeFromNetwork = network.subscribe(refreshSession);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      recordAppState(sessionStore, appState);
      if (appState === 'active') void network.checkIsOnline().then(refreshSession);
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
  }, [network, sessionStore, refreshStore]);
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
