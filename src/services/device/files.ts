import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { SHARE_FILE_MIME_TYPE } from '@/domain/formats/share-file';

import type { PickedFile, ShareSheetService } from '../app-services';

const IOS_TYPE_IDENTIFIERS = {
  'image/png': 'public.png',
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
  [SHARE_FILE_MIME_TYPE]: 'app.lindling.share',
};

export const deviceShareSheet: ShareSheetService = {
  // expo-sharing accepts only file URLs, so text goes through React Native's Share.
  async shareText(text) {
    const { action } = await Share.share({ message: text });
    // Android resolves with sharedAction as soon as the chooser opens.
    if (Platform.OS === 'android') return 'unknown';
    return action === Share.sharedAction ? 'sent' : 'cancelled';
  },

  // The file stays in the cache directory: on Android the receiving app reads it after this resolves.
  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
    // On both platforms, shareAsync resolves without a value after a send and after a cancel.
    return 'unknown';
  },
};

export async function pickDeviceFile(): Promise<PickedFile | null> {
  // No type filter: messengers often store a JSON attachment as application/octet-stream.
  const { assets } = await getDocumentAsync();
  const uri = assets?.[0]?.uri;
  if (!uri) return null;
  const file = new File(uri);
  return { byteCount: file.size, readBytes: () => file.bytes() };
}

/** iOS copies each received file into Documents/Inbox, which an iCloud backup would include. */
function clearInbox(): void {
  try {
    const inbox = new Directory(Paths.document, 'Inbox');
    if (inbox.exists) inbox.list().forEach((entry) => entry.delete());
  } catch {
    // A failed deletion must not block the import. The next received file retries it.
  }
}

export function openReceivedDeviceFile(uri: string): PickedFile {
  const file = new File(uri);
  return { byteCount: file.size, readBytes: () => file.bytes().finally(clearInbox) };
}
