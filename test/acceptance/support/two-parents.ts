import { blurField, launchApp, typeText } from '../../support/app-driver';
import {
  buildGrandchild,
  buildImportPath,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
} from '../../support/builders';
import { createDevice } from '../../support/test-device';

// `withGift` and `withNoah` are two parents' concurrent edits of `shared`.
export const shared = buildPortfolio({
  versionVector: { aaaaaa: 1 },
  lastShare: { date: '2026-01-09', revision: 1 },
});
export const received = { ...shared, origin: 'imported' };
export const withGift = buildPortfolio({
  versionVector: { aaaaaa: 2 },
  lastShare: { date: '2026-03-15', revision: 2 },
  plans: [buildPlan(), buildOneOffPlan()],
});
export const withNoah = buildPortfolio({
  versionVector: { aaaaaa: 1, bbbbbb: 1 },
  lastShare: shared.lastShare,
  grandchildren: [...shared.grandchildren, buildGrandchild('Noah')],
});

export function openLink(incoming, stored, deviceOptions) {
  return launchApp(createDevice({ portfolios: [stored], ...deviceOptions }), {
    url: buildImportPath(incoming),
  });
}

export async function renamePortfolio(name) {
  await typeText('Name', name);
  await blurField('Name');
}
