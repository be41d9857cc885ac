import { hasUnsharedChanges, isOnlyCopy } from '@/domain/portfolio/share-status';

import { buildPortfolio } from '../../support/builders';

const lastShare = { date: '2026-01-09', revision: 1 };

it.each([
  ['was edited after its last share', { lastShare, revision: 2 }, true],
  ['is unchanged since its last share', { lastShare }, false],
  ['was never shared', {}, false],
  ['was received', { lastShare, revision: 2, origin: 'imported' }, false],
])('decides whether a portfolio that %s has unshared changes', (_name, fields, expected) => {
  expect(hasUnsharedChanges(buildPortfolio(fields))).toBe(expected);
});

it.each([
  ['never left the device', {}, true],
  ['was shared', { lastShare }, false],
  ['was backed up', { isBackedUp: true }, false],
  ['has no entries', { plans: [] }, false],
])('decides whether a portfolio that %s is the only copy', (_name, fields, expected) => {
  expect(isOnlyCopy(buildPortfolio({ isBackedUp: false, ...fields }))).toBe(expected);
});
