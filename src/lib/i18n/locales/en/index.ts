import { commonTexts } from './common';
import { editorTexts } from './editor';
import { fundSearchTexts } from './fund-search';
import { printTexts } from './print';
import { settingsTexts } from './settings';
import { sharingTexts } from './sharing';
import { transactionTexts } from './transactions';
import { viewerTexts } from './viewer';

export const en = {
  ...commonTexts,
  ...editorTexts,
  ...fundSearchTexts,
  ...printTexts,
  ...settingsTexts,
  ...sharingTexts,
  ...transactionTexts,
  ...viewerTexts,
};
