import { serializeBackup } from '@/domain/formats/backup';
import { MAX_PASTED_TEXT_LENGTH } from '@/domain/util/limits';
import { getReceivedFilePath } from '@/features/sharing/import/received-file-path';

import { family, longNamesAndLargeAmounts, updatedFamily } from '../support/portfolios';

const backup = serializeBackup({ createdOn: '2027-01-05', portfolios: [family] }).value;

function openShare(portfolio, buttonKey?) {
  return async (app) => {
    await app.open('/edit/family/share', { portfolios: [portfolio] });
    if (buttonKey) await app.press(buttonKey);
  };
}

function receiveFile(content) {
  return (app) =>
    app.open(getReceivedFilePath(`data:;base64,${Buffer.from(content).toString('base64')}`));
}

export const sendingScenes = {
  'share-unshared': openShare(updatedFamily),
  'share-confirmation': openShare(updatedFamily, 'share.file'),
  'share-image': openShare(family, 'share.image'),
  'share-image-long-name': openShare(longNamesAndLargeAmounts, 'share.image'),
  'file-other': receiveFile('%PDF-1.7'),
  'file-backup': receiveFile(backup),
  'file-read-failed': (app) => app.open(getReceivedFilePath('content://messenger/1')),
  'scan-file-too-large': async (app) => {
    await app.open('/scan');
    await app.chooseFile('scan.chooseFile', {
      name: 'video.mp4',
      mimeType: 'video/mp4',
      buffer: Buffer.alloc(MAX_PASTED_TEXT_LENGTH + 1),
    });
  },
  'scan-unreadable-code': async (app) => {
    await app.open('/scan');
    await app.press('scan.turnOnCamera');
    await app.scanCode('WIFI:S:Home;;');
  },
};
