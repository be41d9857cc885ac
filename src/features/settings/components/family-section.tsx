import type { ReactNode } from 'react';

import { GroupedList } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/heading';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { isLocked } from '@/domain/lock/edit-access';
import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useLockState, usePortfolios, useStores } from '@/store/hooks/store-hooks';

export function FamilySection(): ReactNode {
  const { t } = useI18n();
  const { openRoute, resetToPortfolioList } = useNavigator();
  const { sessionStore } = useStores();
  const hasPortfolios = usePortfolios().length > 0;
  const lockState = useLockState();
  const { isLockOn, isEditMode } = lockState;
  const editModeOffDetail = t(isLockOn ? 'settings.needsPin' : 'settings.editModeOffDetail');

  function toggleEditMode(): void {
    if (isLocked(lockState)) openRoute(routes.startEditMode);
    else if (isEditMode) sessionStore.getState().endEditMode();
    else sessionStore.getState().startEditMode();
  }

  return (
    <>
      <SectionHeading>{t('settings.family')}</SectionHeading>
      <GroupedList>
        <SwitchRow
          leading={<IconTile icon="pencil-outline" />}
          title={t('settings.editMode')}
          detail={isEditMode ? t('settings.editModeOnDetail') : editModeOffDetail}
          isOn={isEditMode}
          onToggle={toggleEditMode}
        />
        <SwitchRow
          leading={<IconTile icon="lock-outline" />}
          title={t('settings.editLock')}
          detail={t(isLockOn ? 'settings.lockOn' : 'settings.lockOff')}
          isOn={isLockOn}
          onToggle={() => openRoute(isLockOn ? routes.turnOffLock : routes.setPin)}
        />
        {isLockOn && (
          <ListRow
            leading={<IconTile icon="dialpad" />}
            title={t('settings.changePin')}
            onPress={() => openRoute(routes.setPin)}
          />
        )}
        <ListRow
          leading={<IconTile icon="qrcode-scan" />}
          title={t('scan.title')}
          onPress={() => openRoute(routes.scan)}
        />
        {hasPortfolios && (
          <ListRow
            leading={<IconTile icon="folder-multiple-outline" />}
            title={t('settings.portfolios')}
            onPress={resetToPortfolioList}
          />
        )}
      </GroupedList>
    </>
  );
}
