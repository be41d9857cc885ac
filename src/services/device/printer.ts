import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { PrintDocument, PrinterService } from '../app-services';
import { deviceShareSheet } from './files';

/** iOS rejects with this code when its print dialog is dismissed. */
const CANCEL_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** Returns the URI of a new file in the cache directory. */
async function renderPdf({ html, paperSize }: PrintDocument): Promise<string> {
  // Without textZoom, Android's WebView applies the system font scale and the text overflows.
  const { uri } = await printToFileAsync({ html, ...paperSize, textZoom: 100 });
  return uri;
}

function isCancelError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCEL_ERROR_CODE;
}

export const devicePrinter: PrinterService = {
  // Prints a PDF, because Android would paginate HTML again for the printer's paper size.
  // The file is not deleted: Android reads it after printAsync resolves.
  async printDocument(document) {
    const uri = await renderPdf(document);
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isCancelError(error)) throw error;
    }
  },

  async sharePdf(document, baseName) {
    const file = new File(await renderPdf(document));
    const bytes = await file.bytes();
    file.delete();
    await deviceShareSheet.shareFile({
      fileName: `${baseName}.pdf`,
      mimeType: 'application/pdf',
      bytes,
    });
  },
};
