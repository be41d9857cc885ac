import type { ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { Divider } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Page } from '@/components/ui/page';
import { ThemedText } from '@/components/ui/themed-text';
import { useI18n } from '@/lib/i18n/i18n-context';

import { CameraSection } from './components/camera-section';
import { ChooseFileButton } from './components/choose-file-button';
import { ChooseImageButton } from './components/choose-image-button';
import { PasteLinkField } from './components/paste-link-field';
import { RestoreButton } from './components/restore-button';
import { useCameraStatus } from './hooks/use-camera-status';

export function ScanScreen(): ReactNode {
  const { t } = useI18n();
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
      <ChooseFileButton />
      <RestoreButton variant="plain" />
    </Page>
  );
}
