import { decodeBase64 } from '@/domain/formats/base64';
import type { PickedFile, SharedFile, ShareResult } from '@/services/app-services';

export function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function downloadBlob(blob: Blob, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
  return Promise.resolve();
}

export async function downloadFile({
  bytes,
  mimeType,
  fileName,
}: SharedFile): Promise<ShareResult> {
  await downloadBlob(new Blob([bytes], { type: mimeType }), fileName);
  return 'unknown';
}

export async function downloadText(text: string): Promise<ShareResult> {
  await downloadBlob(new Blob([text], { type: 'text/plain' }), 'lindling-message.txt');
  return 'unknown';
}

/** No app can pass a file to a browser tab, so a base64 `data:` URI stands in for one. */
export function openDataUri(uri: string): PickedFile {
  if (!uri.startsWith('data:')) throw new TypeError(`uri must be a data: URI, received ${uri}`);
  const bytes = decodeBase64(uri.slice(uri.indexOf(',') + 1));
  return { byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) };
}
