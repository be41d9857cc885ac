import { clearInitialURL, getLinkingURL } from 'expo-linking';

import { getReceivedFilePath, isFileUri } from '@/features/sharing/import/received-file-path';

/** expo-router calls this with each URL that the system passes to the app. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  // On Android, expo-router substitutes the root URL when the launch URL takes over 150 ms.
  const url = initial ? (getLinkingURL() ?? path) : path;
  // expo-linking keeps the last URL until the process ends, so a new activity would open it again.
  clearInitialURL();
  return isFileUri(url) ? getReceivedFilePath(url) : url;
}
