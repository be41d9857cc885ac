import type { PrinterService } from '@/services/app-services';

import { downloadBlob } from './browser-files';

export const browserPrinter: PrinterService = {
  async printDocument({ html }) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },

  // A browser has no API that renders a PDF, so this downloads the HTML.
  sharePdf: ({ html }, baseName) =>
    downloadBlob(new Blob([html], { type: 'text/html' }), `${baseName}.html`),
};
