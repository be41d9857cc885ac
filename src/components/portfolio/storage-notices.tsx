import type { ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';
import { useSession, useStores } from '@/store/hooks/store-hooks';
import type { StorageFault } from '@/store/session-store';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

export function StorageNotices(): ReactNode {
  const { t } = useI18n();
  const { portfolioStore, sessionStore, settingsStore } = useStores();
  const faults = useSession((session) => session.storageFaults);

  function acknowledgeFault(fault: StorageFault): void {
    sessionStore.getState().dismissFault(fault);
    if (fault !== 'portfolio_unreadable' && fault !== 'settings_unreadable') return;
    // These two do not resolve by themselves. This write keeps them from returning at every launch.
    const acknowledgedKeys = portfolioStore
      .getState()
      .unreadableRecords.filter(({ error }) => error === 'unreadable')
      .map(({ key }) => key);
    void settingsStore.getState().updateSettings({ acknowledgedKeys });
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
