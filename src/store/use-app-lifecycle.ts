import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { toIsoDate } from '@/domain/iso-date';
import { useServices } from '@/services/services-context';

import { useStores } from './store-hooks';

const EDIT_MODE_TIMEOUT_MS = 5 * 60_000;
const DATE_CHECK_INTERVAL_MS = 60_000;

/** Refreshes on return to the foreground, on reconnect and after midnight. */
function useDailyRefresh(): void {
  const { network } = useServices();
  const { sessionStore, refreshStore } = useStores();

  useEffect(() => {
    function refreshFor(isOnline: boolean): void {
      sessionStore.setState({ isOnline, today: toIsoDate(new Date()) });
      // The system suspends requests in the background, and a failed one would count for the day.
      if (AppState.currentState !== 'background') void refreshStore.getState().refreshPrices();
    }

    const unsubscribeFromNetwork = network.subscribe(refreshFor);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void network.checkIsOnline().then(refreshFor);
    });
    const dateCheck = setInterval(() => {
      const { today, isOnline } = sessionStore.getState();
      if (today !== toIsoDate(new Date())) refreshFor(isOnline);
    }, DATE_CHECK_INTERVAL_MS);

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      clearInterval(dateCheck);
    };
  }, [network, sessionStore, refreshStore]);
}

function useEditModeTimeout(): void {
  const { sessionStore } = useStores();

  useEffect(() => {
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundedAt ??= Date.now();
      if (appState !== 'active' || backgroundedAt === null) return;
      if (Math.abs(Date.now() - backgroundedAt) >= EDIT_MODE_TIMEOUT_MS) {
        sessionStore.setState({ isEditMode: false });
      }
      backgroundedAt = null;
    });
    return () => subscription.remove();
  }, [sessionStore]);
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
  useDailyRefresh();
  useEditModeTimeout();
  useLockoutCountdown();
}
