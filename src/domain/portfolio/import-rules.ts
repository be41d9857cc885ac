import { isOverwrite, listDifferences, type Difference } from './differences';
import { pairGrandchildren } from './matching';
import { hasSameEntries, type Portfolio } from './portfolio';
import { isCurrentVersionShared } from './share-status';
import { DEFAULT_EDITOR_ID, getRevision, isNewerVersion, mergeVectors } from './version-vector';
import { hasSameContent } from '../util/content';
import { compareDates } from '../util/iso-date';

/** What importing one portfolio from a share link or a backup would do. */
export type ImportPreview = { incoming: Portfolio; differences: Difference[] } & (
  | { relation: 'unknown'; stored: undefined }
  | { relation: 'same' | 'newer' | 'older' | 'conflict'; stored: Portfolio }
);

export type Comparison = ImportPreview & { stored: Portfolio };

/** Version 1 counted all editors together, so its higher count need not include an owner's edits. */
function hasUnseenVersion1Edits(
  incoming: Portfolio,
  { origin, versionVector }: Portfolio,
): boolean {
  return (
    origin === 'own' &&
    (incoming.versionVector[DEFAULT_EDITOR_ID] ?? 0) > (versionVector[DEFAULT_EDITOR_ID] ?? 0)
  );
}

export function comparePortfolios(incoming: Portfolio, stored: Portfolio): Comparison {
  const comparison = { incoming, stored, differences: listDifferences(stored, incoming) };
  if (hasSameEntries(stored, incoming)) return { ...comparison, relation: 'same' };
  const isUncertain =
    hasUnseenVersion1Edits(incoming, stored) && comparison.differences.some(isOverwrite);
  if (isNewerVersion(incoming.versionVector, stored.versionVector) && !isUncertain)
    return { ...comparison, relation: 'newer' };
  // The same entries in another order are no conflict.
  if (comparison.differences.length === 0) return { ...comparison, relation: 'same' };
  const isOlder = isNewerVersion(stored.versionVector, incoming.versionVector);
  return { ...comparison, relation: isOlder ? 'older' : 'conflict' };
}

export function previewImport(incoming: Portfolio, storedPortfolios: Portfolio[]): ImportPreview {
  const stored = storedPortfolios.find(({ shareId }) => shareId === incoming.shareId);
  return stored
    ? comparePortfolios(incoming, stored)
    : { relation: 'unknown', incoming, stored, differences: [] };
}

/** True when the import discards edits that the incoming version does not know. */
export function discardsEdits({ relation }: ImportPreview): boolean {
  return relation === 'older' || relation === 'conflict';
}

export function canCombine(preview: ImportPreview): boolean {
  return discardsEdits(preview) && preview.stored?.origin === 'own';
}

/** Only a backup carries the origin 'own'. */
export function grantsOwnership({ incoming, stored }: ImportPreview): boolean {
  return incoming.origin === 'own' && stored?.origin === 'imported';
}

/** Applies to a link. A restore from a backup always needs the PIN. */
export function isPinProtected(preview: ImportPreview): boolean {
  return (
    discardsEdits(preview) || (preview.relation === 'newer' && preview.stored.origin === 'own')
  );
}

/** Incoming ids are never used, so no other record can be overwritten. */
export function assignLocalIds(
  incoming: Portfolio,
  createId: () => string,
  stored?: Portfolio,
): Portfolio {
  const grandchildren = pairGrandchildren(
    stored?.grandchildren ?? [],
    incoming.grandchildren,
  ).flatMap(({ previous, next }) => {
    if (!next) return [];
    if (previous && hasSameContent(previous, next)) return previous;
    return {
      ...next,
      id: previous?.id ?? createId(),
      plans: next.plans.map((plan) => ({ ...plan, id: createId() })),
      transactions: next.transactions.map((transaction) => ({ ...transaction, id: createId() })),
    };
  });
  return { ...incoming, id: stored?.id ?? createId(), grandchildren };
}

function mergeEqualVersions({ incoming, stored }: Comparison): Portfolio {
  const versionVector = mergeVectors(stored.versionVector, incoming.versionVector);
  const date = [stored, incoming]
    .filter(isCurrentVersionShared)
    .map(({ lastShare }) => lastShare!.date)
    .sort(compareDates)
    .at(-1);
  const lastShare = date ? { date, revision: getRevision({ versionVector }) } : stored.lastShare;
  return { ...stored, versionVector, lastShare };
}

/** An id whose count the import changes is retired, so that no count ever stands for two versions. */
function findReusableEditorId(
  { editorId, versionVector }: Portfolio,
  imported: Portfolio,
): string | null {
  return editorId && versionVector[editorId] === imported.versionVector[editorId] ? editorId : null;
}

/** Returns the record that Import, Open, Update and Replace store. */
export function buildImportedPortfolio(preview: ImportPreview, createId: () => string): Portfolio {
  const { incoming, stored } = preview;
  const imported =
    preview.relation === 'same'
      ? mergeEqualVersions(preview)
      : assignLocalIds(incoming, createId, stored);
  return {
    ...imported,
    origin: stored?.origin === 'own' ? 'own' : incoming.origin,
    editorId: stored ? findReusableEditorId(stored, imported) : null,
  };
}
