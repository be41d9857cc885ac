import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { PickedFile, ShareSheetService } from '../app-services';

const IOS_TYPE_IDENTIFIERS = {
  'image/png': 'public.png',
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
};

export const deviceShareSheet: ShareSheetService = {
  // expo-sharing accepts only file URLs, so text goes through React Native's Share.
  async shareText(text) {
    await Share.share({ message: text });
  },

  // The file stays in the cache directory: on Android the receiving app reads it after this resolves.
  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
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
