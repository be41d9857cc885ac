import { serializeBackup } from '@/domain/formats/backup';

import { buildGrandchild, buildImportPath, buildOneOffPlan } from '../../test/support/builders';
import { serializeRecord } from '../../test/support/stored-records';
import { family, nanaRose, receivedFamily, updatedFamily } from '../support/portfolios';

const [emma, noah, lina] = family.grandchildren;
const otherParentsVersion = {
  ...family,
  versionVector: { v1: 7, b7d052: 3 },
  grandchildren: [
    emma,
    noah,
    { ...lina, plans: [{ ...lina.plans[0], amountCents: 4000 }] },
    buildGrandchild('Jonas', [buildOneOffPlan({ startDate: '2026-12-24' })], {
      birthDate: '2026-11-30',
    }),
  ],
};

function openConflict(stored, incoming = otherParentsVersion) {
  return (app) => app.open(buildImportPath(incoming, '2027-01-09'), { portfolios: [stored] });
}

function restoreOver(stored) {
  return async (app) => {
    const { value: bytes } = serializeBackup({
      createdOn: '2027-01-05',
      portfolios: [updatedFamily, nanaRose],
    });
    await app.open('/restore', { portfolios: [stored] });
    await app.chooseFile('backup.choose', {
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(bytes),
    });
  };
}

function openWithPreviousVersion(path) {
  return (app) =>
    app.open(path, {
      portfolios: [updatedFamily],
      entries: { 'previous:family': serializeRecord(family, 2) },
    });
}

export const versionScenes = {
  'import-conflict': openConflict(updatedFamily),
  'import-conflict-received': openConflict({ ...updatedFamily, origin: 'imported' }),
  combine: async (app) => {
    await openConflict(updatedFamily)(app);
    await app.press('importAction.combine');
  },
  'combine-moved-plan': async (app) => {
    const grandchildren = [
      emma,
      { ...noah, plans: [...noah.plans, ...lina.plans] },
      { ...lina, plans: [] },
    ];
    await openConflict(updatedFamily, { ...otherParentsVersion, grandchildren })(app);
    await app.press('importAction.combine');
  },
  'restore-conflict': restoreOver(otherParentsVersion),
  'restore-over-received': restoreOver(receivedFamily),
  'settings-previous-version': openWithPreviousVersion('/settings'),
  'previous-version': openWithPreviousVersion('/previous/family'),
  'ownership-prompt': async (app) => {
    await app.open('/edit/family', { portfolios: [receivedFamily] });
    await app.press('settings.title');
    await app.pressText(app.t('settings.editMode'));
    await app.press('common.back');
  },
  'overview-only-copy': (app) =>
    app.open('/', { portfolios: [{ ...family, lastShare: null, isBackedUp: false }] }),
};
