import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerService, ViewfinderProps } from '../app-services';

function Viewfinder({ onScan, onUnavailable }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onUnavailable}
    />
  );
}

export const deviceScanner: ScannerService = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  openSystemSettings: openSettings,

  async scanPicture() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const uri = assets?.[0]?.uri;
    if (!uri) return null;
    const codes = await scanFromURLAsync(uri, ['qr']);
    return codes.map((code) => code.data);
  },

  Viewfinder,
};
