import type { ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';
import type { StorageFault } from '@/store/session-store';
import { useSession, useStores } from '@/store/store-hooks';

import { Button } from './ui/button';
import { Notice } from './ui/notice';

export function StorageNotices(): ReactNode {
  const { t } = useI18n();
  const { sessionStore, settingsStore } = useStores();
  const faults = useSession((session) => session.storageFaults);

  function acknowledgeFault(fault: StorageFault): void {
    sessionStore.getState().dismissFault(fault);
    // Storing the defaults keeps the notice from returning at every launch.
    if (fault === 'settings_unreadable') void settingsStore.getState().updateSettings({});
  }

  return faults.map((fault) => (
    <Notice key={fault} tone="warning" message={t(`storageFault.${fault}`)}>
      <Button
        label={t('common.ok')}
        variant="quiet"
        isCompact
        onPress={() => acknowledgeFault(fault)}
      />
    </Notice>
  ));
}
