import { listDifferences, type Difference } from './differences';
import { findGrandchildByName, hasSameEntries, type Portfolio } from './portfolio';

type ImportAction = 'import' | 'up_to_date' | 'replace_own' | 'update' | 'replace_newer';

/** What importing one portfolio from a share link or a backup would do. */
export type ImportPreview = {
  action: ImportAction;
  incoming: Portfolio;
  stored: Portfolio | undefined;
  differences: Difference[];
};

function chooseAction(incoming: Portfolio, stored: Portfolio): ImportAction {
  // A backup turns a received copy back into the parent's own portfolio, even with equal content.
  const restoresOwnership = incoming.origin === 'own' && stored.origin !== 'own';
  if (hasSameEntries(stored, incoming) && !restoresOwnership) return 'up_to_date';
  if (stored.origin === 'own') return 'replace_own';
  return incoming.revision >= stored.revision ? 'update' : 'replace_newer';
}

export function previewImport(incoming: Portfolio, storedPortfolios: Portfolio[]): ImportPreview {
  const stored = storedPortfolios.find(({ shareId }) => shareId === incoming.shareId);
  if (!stored) return { action: 'import', incoming, stored, differences: [] };
  const differences = listDifferences(stored, incoming);
  return { action: chooseAction(incoming, stored), incoming, stored, differences };
}

/** Returns the record to store. Incoming ids are never used, so no other record can be overwritten. */
export function buildImportedPortfolio(
  { action, incoming, stored }: ImportPreview,
  createId: () => string,
): Portfolio {
  if (stored && action === 'up_to_date') {
    // Without the higher revision, a link that is older than this one would pass as an update.
    const { revision, lastShare } = incoming;
    return revision > stored.revision ? { ...stored, revision, lastShare } : stored;
  }
  const imported: Portfolio = {
    ...incoming,
    id: stored?.id ?? createId(),
    grandchildren: incoming.grandchildren.map((grandchild) => ({
      ...grandchild,
      id: findGrandchildByName(stored?.grandchildren ?? [], grandchild.name)?.id ?? createId(),
      transactions: grandchild.transactions.map((transaction) => ({
        ...transaction,
        id: createId(),
      })),
      plans: grandchild.plans.map((plan) => ({ ...plan, id: createId() })),
    })),
  };
  if (stored?.origin !== 'own') return imported;
  // An own portfolio's revision never decreases, or other devices would see its next share as older.
  const revision = Math.max(incoming.revision, stored.revision + 1);
  return {
    ...imported,
    origin: 'own',
    revision,
    lastShare: incoming.lastShare ?? stored.lastShare,
  };
}
