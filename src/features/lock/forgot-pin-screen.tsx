import type { ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { useBackupExport } from '@/components/portfolio/use-backup-export';
import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/card';
import { PageTitle } from '@/components/ui/heading';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import { useI18n } from '@/lib/i18n/i18n-context';

const STEP_NUMBERS = [1, 2, 3] as const;

export function ForgotPinScreen(): ReactNode {
  const { t } = useI18n();
  const { canExport, exportBackup, feedback } = useBackupExport();
  return (
    <Page header={<BackButton />}>
      <PageTitle>{t('pin.forgot')}</PageTitle>
      <Paragraph>{t('forgotPin.intro')}</Paragraph>
      <GroupedList>
        {STEP_NUMBERS.map((stepNumber) => (
          <ListRow
            key={stepNumber}
            leading={<IconTile icon={`numeric-${stepNumber}-circle`} />}
            title={t(`forgotPin.step${stepNumber}`)}
            details={[t(`forgotPin.step${stepNumber}Detail`)]}
          />
        ))}
      </GroupedList>
      {feedback}
      {canExport && (
        <Button
          label={t('backup.save')}
          icon="tray-arrow-up"
          variant="primary"
          onPress={exportBackup}
        />
      )}
    </Page>
  );
}
