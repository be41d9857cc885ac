import { commonTexts } from './common';
import { editorTexts } from './editor';
import { printTexts } from './print';
import { securitySearchTexts } from './security-search';
import { sendingTexts } from './sending';
import { settingsTexts } from './settings';
import { sharingTexts } from './sharing';
import { transactionTexts } from './transactions';
import { viewerTexts } from './viewer';

export const en = {
  ...commonTexts,
  ...editorTexts,
  ...securitySearchTexts,
  ...printTexts,
  ...sendingTexts,
  ...settingsTexts,
  ...sharingTexts,
  ...transactionTexts,
  ...viewerTexts,
};
