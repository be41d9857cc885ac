import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useI18n } from '@/lib/i18n/i18n-context';
import { useSession, useSettings, useStores } from '@/store/hooks/store-hooks';
import type { RecordError } from '@/store/records';
import type { StorageFault } from '@/store/session-store';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import type { PressHandler } from '../ui/touchable';

type FaultNoticeProps = { fault: StorageFault | `portfolio_${RecordError}`; onPress: PressHandler };

function FaultNotice({ fault, onPress }: FaultNoticeProps): ReactNode {
  const { t } = useI18n();
  const label = t(fault === 'portfolio_read_failed' ? 'common.tryAgain' : 'common.ok');
  return (
    <Notice tone="warning" message={t(`storageFault.${fault}`)}>
      <Button label={label} variant="quiet" isCompact onPress={onPress} />
    </Notice>
  );
}

/** Only a corrupt row can be acknowledged permanently: the others may read again. */
function PortfolioNotices(): ReactNode {
  const { portfolioStore, settingsStore } = useStores();
  const records = useStore(portfolioStore, (state) => state.unreadableRecords);
  const acknowledgedKeys = useSettings((settings) => settings.acknowledgedKeys);
  const [isUpdateNoticeDismissed, setIsUpdateNoticeDismissed] = useState(false);
  const listKeys = (expectedError: RecordError): string[] =>
    records.filter(({ error }) => error === expectedError).map(({ key }) => key);
  const corruptKeys = listKeys('unreadable');
  return (
    <>
      {listKeys('read_failed').length > 0 && (
        <FaultNotice
          fault="portfolio_read_failed"
          onPress={portfolioStore.getState().retryFailedReads}
        />
      )}
      {listKeys('newer_version').length > 0 && !isUpdateNoticeDismissed && (
        <FaultNotice
          fault="portfolio_newer_version"
          onPress={() => setIsUpdateNoticeDismissed(true)}
        />
      )}
      {corruptKeys.some((key) => !acknowledgedKeys.includes(key)) && (
        <FaultNotice
          fault="portfolio_unreadable"
          onPress={() => settingsStore.getState().updateSettings({ acknowledgedKeys: corruptKeys })}
        />
      )}
    </>
  );
}

export function StorageNotices(): ReactNode {
  const { sessionStore, settingsStore } = useStores();
  const faults = useSession((session) => session.storageFaults);

  function dismissFault(fault: StorageFault): void {
    sessionStore.getState().dismissFault(fault);
    // Writing the defaults keeps the notice from returning at every launch.
    if (fault === 'settings_unreadable') void settingsStore.getState().updateSettings({});
  }

  return (
    <>
      <PortfolioNotices />
      {faults.map((fault) => (
        <FaultNotice key={fault} fault={fault} onPress={() => dismissFault(fault)} />
      ))}
    </>
  );
}
