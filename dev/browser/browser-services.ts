import type { AppServices } from '@/services/app-services';

import { readFontScale } from '../dev-options';
import { BrowserDatePicker } from './browser-date-picker';
import { chooseFile, downloadFile, downloadText, openDataUri } from './browser-files';
import { browserPrinter } from './browser-printer';
import { createBrowserScanner } from './browser-scanner';

/** Stand-ins for what only a phone has. */
export function createBrowserServices(): Partial<AppServices> {
  return {
    printer: browserPrinter,
    scanner: createBrowserScanner(),
    datePicker: { presentation: 'inline', Picker: BrowserDatePicker },
    shareSheet: { shareText: downloadText, shareFile: downloadFile },
    pickFile: async () => {
      const file = await chooseFile('');
      return (
        file && {
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        }
      );
    },
    openReceivedFile: openDataUri,
    getFontScale: readFontScale,
    setDialogTheme: (theme) => {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  };
}
