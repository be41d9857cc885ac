import { deflateSync } from 'node:zlib';

import { serializeBackup } from '@/domain/formats/backup';

import { buildImportPath, buildOversizedPortfolio } from '../../test/support/builders';
import { family, nanaRose, receivedFamily, updatedFamily } from '../support/portfolios';

function openImport(incoming, portfolios, sharedAt = '2027-01-09') {
  return (app) => app.open(buildImportPath(incoming, sharedAt), { portfolios });
}

function turnOnCamera(camera) {
  return async (app) => {
    await app.open('/scan', { query: { camera } });
    await app.press('scan.turnOnCamera');
  };
}

function restoreFile(bytes) {
  return async (app) => {
    await app.open('/restore');
    await app.chooseFile('backup.choose', {
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(bytes),
    });
  };
}

export const sharingScenes = {
  share: (app) => app.open('/edit/family/share', { portfolios: [family] }),
  'share-link-only': (app) =>
    app.open('/edit/family/share', { portfolios: [buildOversizedPortfolio()] }),
  'scan-explanation': (app) => app.open('/scan'),
  'scan-viewfinder': turnOnCamera('working'),
  'scan-denied': (app) => app.open('/scan', { query: { camera: 'denied' } }),
  'scan-no-camera-no-link': async (app) => {
    await turnOnCamera('missing')(app);
    await app.fill('scan.pasteLink', 'See you on Sunday for lunch!');
  },
  'import-new': openImport(family, []),
  'import-update': openImport(updatedFamily, [receivedFamily]),
  'import-update-removal': openImport(
    { ...updatedFamily, grandchildren: updatedFamily.grandchildren.slice(0, 2) },
    [receivedFamily],
  ),
  'import-up-to-date': openImport(family, [receivedFamily]),
  'import-older': openImport(family, [{ ...updatedFamily, origin: 'imported' }], '2026-11-20'),
  'import-unreadable': (app) => app.open('/import/abc'),
  'import-newer-version': (app) =>
    app.open(`/import/${deflateSync('{"v":3}').toString('base64url')}`),
  'restore-wrong-file': restoreFile('{}'),
  'restore-preview': restoreFile(
    serializeBackup({ createdOn: '2027-01-05', portfolios: [family, nanaRose] }).value,
  ),
};
