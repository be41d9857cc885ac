import type { ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Page } from '@/components/ui/page';
import { ThemedText } from '@/components/ui/themed-text';
import { useI18n } from '@/lib/i18n/i18n-context';
import { routes } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

import { CameraSection } from './components/camera-section';
import { ChooseImageButton } from './components/choose-image-button';
import { PasteLinkField } from './components/paste-link-field';
import { useCameraStatus } from './hooks/use-camera-status';

export function ScanScreen(): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const camera = useCameraStatus();
  // The check takes a few milliseconds. Showing the rest before it would make the layout jump.
  if (camera.status === 'checking') return <Page header={<BackButton />}>{null}</Page>;
  return (
    <Page header={<BackButton />}>
      <CameraSection camera={camera} />
      <Row gap="md">
        <Column isFlexible>
          <Divider />
        </Column>
        <ThemedText variant="label" color="onSurfaceVariant">
          {t('scan.or')}
        </ThemedText>
        <Column isFlexible>
          <Divider />
        </Column>
      </Row>
      <PasteLinkField />
      <ChooseImageButton />
      <Button
        label={t('backup.restore')}
        icon="backup-restore"
        variant="plain"
        onPress={() => openRoute(routes.restore)}
      />
    </Page>
  );
}
