import { listSymbols, type Portfolio } from './portfolio';
import { getRevision } from './version-vector';
import { toIsoDate, type IsoDate } from '../util/iso-date';

export function isCurrentVersionShared(portfolio: Portfolio): boolean {
  return portfolio.lastShare !== null && portfolio.lastShare.revision >= getRevision(portfolio);
}

export function hasUnsharedChanges(portfolio: Portfolio): boolean {
  return (
    portfolio.origin === 'own' && portfolio.lastShare !== null && !isCurrentVersionShared(portfolio)
  );
}

/** True when `portfolio` has entries, and has been neither sent, received nor backed up. */
export function isOnlyCopy({ origin, lastShare, isBackedUp, grandchildren }: Portfolio): boolean {
  return origin === 'own' && !lastShare && !isBackedUp && listSymbols(grandchildren).length > 0;
}

/** The date on which this version was shared or, until then, edited. */
export function getVersionDate(portfolio: Portfolio): IsoDate {
  return isCurrentVersionShared(portfolio)
    ? portfolio.lastShare!.date
    : toIsoDate(new Date(portfolio.updatedAt));
}
