import { printAsync, printToFileAsync } from 'expo-print';

import { deviceShareSheet } from '@/services/device/files';
import { devicePrinter } from '@/services/device/printer';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/page.pdf' })),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ bytes: async () => Uint8Array.of(1, 2), delete: jest.fn() })),
}));
jest.mock('@/services/device/files', () => ({ deviceShareSheet: { shareFile: jest.fn() } }));

const document = { html: '<p>Emma</p>', paperSize: { width: 595, height: 842 } };

function rejectPrinting(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

it('renders at the paper size, independent of the system font scale', async () => {
  await devicePrinter.printDocument(document);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Emma</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it('resolves when the iOS print dialog is cancelled', async () => {
  rejectPrinting('ERR_PRINT_INCOMPLETE');

  await expect(devicePrinter.printDocument(document)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  rejectPrinting('ERR_PRINTING_JOB_FAILED');

  await expect(devicePrinter.printDocument(document)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

it('shares the PDF under the given name', async () => {
  await devicePrinter.sharePdf(document, 'For-Emma');

  expect(deviceShareSheet.shareFile).toHaveBeenCalledWith({
    fileName: 'For-Emma.pdf',
    mimeType: 'application/pdf',
    bytes: Uint8Array.of(1, 2),
  });
});
