import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/services/app-services';
import { useServices } from '@/services/services-context';

type CameraStatus = CameraPermission | 'checking' | 'unavailable';

type Camera = {
  status: CameraStatus;
  requestPermission: () => Promise<void>;
  reportUnavailable: () => void;
};

export function useCameraStatus(): Camera {
  const { scanner } = useServices();
  const [permission, setPermission] = useState<CameraPermission | 'checking'>('checking');
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    // Closing Android's permission dialog also makes the app active, which must not hide a refusal.
    const applyPermission = (latest: CameraPermission): void =>
      setPermission((shown) => (shown === 'denied' && latest === 'undetermined' ? shown : latest));
    const readPermission = (): void =>
      void scanner.getPermission().then(applyPermission, () => setIsUnavailable(true));
    readPermission();
    // The user may have granted the permission in the system settings meanwhile.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [scanner]);

  const reportUnavailable = (): void => setIsUnavailable(true);
  return {
    status: isUnavailable ? 'unavailable' : permission,
    requestPermission: () => scanner.requestPermission().then(setPermission, reportUnavailable),
    reportUnavailable,
  };
}
