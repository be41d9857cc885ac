import { commonTexts } from './common';
import { editorTexts } from './editor';
import { fundSearchTexts } from './fund-search';
import { printTexts } from './print';
import { sendingTexts } from './sending';
import { settingsTexts } from './settings';
import { sharingTexts } from './sharing';
import { transactionTexts } from './transactions';
import { viewerTexts } from './viewer';

export const de = {
  ...commonTexts,
  ...editorTexts,
  ...fundSearchTexts,
  ...printTexts,
  ...sendingTexts,
  ...settingsTexts,
  ...sharingTexts,
  ...transactionTexts,
  ...viewerTexts,
};
