import { Camera, CameraView, scanFromURLAsync, type PermissionResponse } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPermission, ScannerService, ViewfinderProps } from '../app-services';

/** iOS reports this through onMountError although expo-camera restarts the session. */
const SESSION_RESET_MESSAGE = 'Camera session was reset';
/** The error's code is derived from a class name, which minification can change. */
const ML_KIT_UNAVAILABLE_MESSAGE = 'MLKit is not available';

function Viewfinder({ onScan, onUnavailable }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={({ message }) => {
        if (message !== SESSION_RESET_MESSAGE) onUnavailable();
      }}
    />
  );
}

/** Android reports an expired "Only this time" as denied, although it would ask again. */
function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const deviceScanner: ScannerService = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toCameraPermission),
  requestPermission: () =>
    Camera.requestCameraPermissionsAsync().then(({ granted }) => (granted ? 'granted' : 'denied')),
  openSystemSettings: openSettings,

  async scanImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const uri = assets?.[0]?.uri;
    if (!uri) return null;
    try {
      const codes = await scanFromURLAsync(uri, ['qr']);
      return codes.map((code) => code.data);
    } catch (error) {
      if (String(error).includes(ML_KIT_UNAVAILABLE_MESSAGE)) return 'unsupported';
      throw error;
    }
  },

  Viewfinder,
};
