import type { CameraPermission, ScannerService, ViewfinderProps } from '@/services/app-services';
import jsQR from 'jsqr';
import { useEffect, type ReactNode } from 'react';

import { readCameraMode } from '../dev-options';
import { chooseFile } from './browser-files';

/** Shows no picture. `dispatchEvent(new CustomEvent('scan', { detail: text }))` simulates a code. */
function Viewfinder({ onScan, onUnavailable }: ViewfinderProps): ReactNode {
  useEffect(() => {
    if (readCameraMode() === 'missing') onUnavailable();
  }, [onUnavailable]);
  useEffect(() => {
    const handleScan = (event: Event): void => onScan((event as CustomEvent<string>).detail);
    window.addEventListener('scan', handleScan);
    return () => window.removeEventListener('scan', handleScan);
  }, [onScan]);
  return null;
}

async function scanImage(): Promise<string[] | null> {
  const file = await chooseFile('image/*');
  if (!file) return null;
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(bitmap, 0, 0);
  const code = jsQR(context.getImageData(0, 0, width, height).data, width, height);
  return code ? [code.data] : [];
}

export function createBrowserScanner(): ScannerService {
  let permission: CameraPermission = readCameraMode() === 'denied' ? 'denied' : 'undetermined';
  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => {
      permission = 'granted';
      return Promise.resolve(permission);
    },
    openSystemSettings: () =>
      Promise.resolve(window.alert('A phone opens its system settings here.')),
    scanImage,
    Viewfinder,
  };
}
