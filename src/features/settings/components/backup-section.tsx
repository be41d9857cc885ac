import type { ReactNode } from 'react';

import { useBackupExport } from '@/components/portfolio/use-backup-export';
import { GroupedList } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/heading';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

export function BackupSection(): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const { canExport, exportBackup, feedback } = useBackupExport();
  return (
    <>
      <SectionHeading>{t('backup.title')}</SectionHeading>
      {canExport && (
        <GroupedList>
          <ListRow
            leading={<IconTile icon="tray-arrow-up" />}
            title={t('backup.save')}
            details={[t('backup.saveDetail')]}
            onPress={exportBackup}
          />
        </GroupedList>
      )}
      {feedback}
      <GroupedList>
        <ListRow
          leading={<IconTile icon="backup-restore" tone="warning" />}
          title={t('backup.restore')}
          details={[t('backup.restoreDetail')]}
          onPress={() => openRoute(routes.restore)}
        />
      </GroupedList>
    </>
  );
}
