import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton, SettingsButton } from '@/components/navigation/header-buttons';
import { PortfolioRoute } from '@/components/navigation/portfolio-route';
import { PinPrompt } from '@/components/pin/pin-prompt';
import { HiddenScreenContext } from '@/components/ui/hidden-screen-context';
import { StatusPage } from '@/components/ui/status-page';
import { getEditAccess } from '@/domain/lock/edit-access';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useLockState, useStores } from '@/store/hooks/store-hooks';

import { OwnershipPrompt } from './components/ownership-prompt';

/**
 * Mounts `children` only once editing is allowed. When edit mode then times out, they are hidden
 * instead of unmounted, so that unsaved input is still there after the PIN.
 */
export function EditGuard({
  origin,
  children,
}: {
  origin: Portfolio['origin'];
  children: ReactNode;
}): ReactNode {
  const { t } = useI18n();
  const { sessionStore } = useStores();
  const access = getEditAccess(origin, useLockState());
  const isGranted = access === 'granted';
  const [wasGranted, setWasGranted] = useState(isGranted);
  if (isGranted && !wasGranted) setWasGranted(true);

  return (
    <>
      {wasGranted && (
        <View style={isGranted ? styles.visible : styles.hidden}>
          <HiddenScreenContext value={!isGranted}>{children}</HiddenScreenContext>
        </View>
      )}
      {access === 'needs_pin' && (
        <PinPrompt onVerified={() => sessionStore.getState().startEditMode()} />
      )}
      {access === 'read_only' && (
        <StatusPage
          header={
            <>
              <BackButton />
              <SettingsButton />
            </>
          }
          icon="eye-outline"
          title={t('lock.readOnlyTitle')}
          message={t('lock.readOnlyMessage')}
        />
      )}
    </>
  );
}

type EditRouteProps = {
  /** For a screen that changes nothing. Any other first asks to make a received portfolio one's own. */
  acceptsReceived?: boolean;
  children: (portfolio: Portfolio) => ReactNode;
};

/** A PortfolioRoute behind the EditGuard. */
export function EditRoute({ acceptsReceived, children }: EditRouteProps): ReactNode {
  return (
    <PortfolioRoute>
      {(portfolio) => (
        <EditGuard key={portfolio.id} origin={portfolio.origin}>
          {portfolio.origin === 'own' || acceptsReceived ? (
            children(portfolio)
          ) : (
            <OwnershipPrompt portfolio={portfolio} />
          )}
        </EditGuard>
      )}
    </PortfolioRoute>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
