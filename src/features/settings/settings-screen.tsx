import type { ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { StorageNotices } from '@/components/portfolio/storage-notices';
import { GroupedList } from '@/components/ui/card';
import { PageTitle, SectionHeading } from '@/components/ui/heading';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useSettings, useStores } from '@/store/hooks/store-hooks';
import { THEME_PREFERENCES } from '@/store/settings-store';

import { APP_VERSION } from './app-version';
import { BackupSection } from './components/backup-section';
import { FamilySection } from './components/family-section';
import { PreviousVersionsSection } from './components/previous-versions-section';
import { RefreshPricesRow } from './components/refresh-prices-row';

export function SettingsScreen(): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const { settingsStore } = useStores();
  const themePreference = useSettings((settings) => settings.theme);
  return (
    <Page header={<BackButton />}>
      <PageTitle>{t('settings.title')}</PageTitle>
      <StorageNotices />
      <SectionHeading>{t('settings.appearance')}</SectionHeading>
      <SegmentedControl
        label={t('settings.appearance')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={themePreference}
        onChange={(theme) => void settingsStore.getState().updateSettings({ theme })}
      />
      <SectionHeading>{t('settings.prices')}</SectionHeading>
      <GroupedList>
        <RefreshPricesRow />
      </GroupedList>
      <FamilySection />
      <BackupSection />
      <PreviousVersionsSection />
      <SectionHeading>{t('settings.about')}</SectionHeading>
      <GroupedList>
        <ListRow
          leading={<IconTile icon="information-outline" />}
          title={t('about.title')}
          details={[t('about.version', { version: APP_VERSION })]}
          onPress={() => openRoute(routes.about)}
        />
      </GroupedList>
    </Page>
  );
}
