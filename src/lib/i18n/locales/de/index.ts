import { commonTexts } from './common';
import { editorTexts } from './editor';
import { fundSearchTexts } from './fund-search';
import { sendingTexts } from './sending';
import { settingsTexts } from './settings';
import { sharingTexts } from './sharing';
import { transactionTexts } from './transactions';
import { viewerTexts } from './viewer';

export const de = {
  ...commonTexts,
  ...editorTexts,
  ...fundSearchTexts,
  ...sendingTexts,
  ...settingsTexts,
  ...sharingTexts,
  ...transactionTexts,
  ...viewerTexts,
};
