import type { SharedFile } from '@/services/app-services';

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

export function downloadFile({ bytes, mimeType, fileName }: SharedFile): Promise<void> {
  return downloadBlob(new Blob([bytes], { type: mimeType }), fileName);
}

export function downloadText(text: string): Promise<void> {
  return downloadBlob(new Blob([text], { type: 'text/plain' }), 'lindling-message.txt');
}
