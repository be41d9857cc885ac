import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { StatusPanel } from '@/components/ui/status-panel';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';

import { CodeViewfinder } from './code-viewfinder';
import type { useCameraStatus } from '../hooks/use-camera-status';

type CameraSectionProps = {
  camera: ReturnType<typeof useCameraStatus>;
  onUnreadableCode: () => void;
};

export function CameraSection({ camera, onUnreadableCode }: CameraSectionProps): ReactNode {
  const { t } = useI18n();
  const { scanner } = useServices();
  switch (camera.status) {
    case 'checking':
      return null;
    case 'granted':
      return (
        <CodeViewfinder
          onUnreadableCode={onUnreadableCode}
          onUnavailable={camera.reportUnavailable}
        />
      );
    case 'undetermined':
      return (
        <StatusPanel icon="qrcode-scan" title={t('scan.title')} message={t('scan.whyCamera')}>
          <Button
            label={t('scan.turnOnCamera')}
            icon="camera-outline"
            variant="primary"
            onPress={camera.requestPermission}
          />
        </StatusPanel>
      );
    case 'denied':
      return (
        <StatusPanel
          icon="camera-off-outline"
          title={t('scan.deniedTitle')}
          message={t('scan.whyCamera')}
        >
          <Button
            label={t('scan.openSettings')}
            icon="cog-outline"
            variant="primary"
            onPress={() => scanner.openSystemSettings()}
          />
        </StatusPanel>
      );
    case 'unavailable':
      return (
        <StatusPanel
          icon="camera-off-outline"
          title={t('scan.noCameraTitle')}
          message={t('scan.noCameraMessage')}
        />
      );
  }
}
