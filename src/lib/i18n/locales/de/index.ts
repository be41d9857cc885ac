import { commonTexts } from './common';
import { editorTexts } from './editor';
import { fundSearchTexts } from './fund-search';
import { settingsTexts } from './settings';
import { sharingTexts } from './sharing';
import { transactionTexts } from './transactions';
import { viewerTexts } from './viewer';

export const de = {
  ...commonTexts,
  ...editorTexts,
  ...fundSearchTexts,
  ...settingsTexts,
  ...sharingTexts,
  ...transactionTexts,
  ...viewerTexts,
};
