import type { Difference } from './differences';
import { STRICT_CRITERIA } from './matching';
import { findPlan, type Portfolio } from './portfolio';
import { removePlan, upsertPlan } from './portfolio-edits';
import { hasSameContent } from '../util/content';
import { pairItems } from '../util/pairing';

type EntryDifference = Extract<Difference, { subject: 'plan' | 'transaction' }>;

/** An entry that one grandchild lost, and a matching one that another grandchild gained. */
export type Move = { removal: EntryDifference; addition: EntryDifference };

/** A removed grandchild is one difference, so their entries are listed here. */
function listEntryDifferences(difference: Difference): EntryDifference[] {
  if (difference.subject === 'plan' || difference.subject === 'transaction') return [difference];
  if (difference.subject !== 'grandchild' || difference.next) return [];
  const { id, name, plans, transactions } = difference.previous!;
  const owner = { grandchildName: name, storedGrandchildId: id };
  return [
    ...plans.map((previous) => ({ subject: 'plan' as const, ...owner, previous })),
    ...transactions.map((previous) => ({ subject: 'transaction' as const, ...owner, previous })),
  ];
}

function isMatchingEntry(removal: EntryDifference, addition: EntryDifference): boolean {
  if (removal.subject === 'plan' && addition.subject === 'plan')
    return STRICT_CRITERIA.plans.some((isMatch) => isMatch(removal.previous!, addition.next!));
  if (removal.subject === 'transaction' && addition.subject === 'transaction')
    return STRICT_CRITERIA.transactions.some((isMatch) =>
      isMatch(removal.previous!, addition.next!),
    );
  return false;
}

export function listMoves(differences: Difference[]): Move[] {
  const entryDifferences = differences.flatMap(listEntryDifferences);
  return pairItems(
    entryDifferences.filter(({ next }) => !next),
    entryDifferences.filter(({ previous }) => !previous),
    [(removal, addition) => hasSameContent(removal.previous, addition.next), isMatchingEntry],
  ).flatMap(({ previous, next }) =>
    previous && next ? { removal: previous, addition: next } : [],
  );
}

/** `entryId` is the id of a plan or a transaction. */
function removeEntry(portfolio: Portfolio, entryId: string): Portfolio {
  const grandchildren = portfolio.grandchildren.map((grandchild) => ({
    ...grandchild,
    transactions: grandchild.transactions.filter(({ id }) => id !== entryId),
  }));
  return removePlan({ ...portfolio, grandchildren }, entryId);
}

/** In `portfolio` the stored entry has the chosen parts, and the incoming entry may be there too. */
export function resolveMove(
  portfolio: Portfolio,
  { removal, addition }: Move,
  owner: 'stored' | 'incoming' | 'both' = 'stored',
): Portfolio {
  const storedId = removal.previous!.id;
  const incomingId = addition.next!.id;
  if (owner === 'stored') return removeEntry(portfolio, incomingId);
  // Two separate plans share no parts.
  if (owner === 'both')
    return removal.subject === 'plan'
      ? upsertPlan(portfolio, removal.storedGrandchildId!, removal.previous!)
      : portfolio;
  const plan = findPlan(portfolio, storedId)?.plan;
  const targetId = findPlan(portfolio, incomingId)?.grandchild.id;
  return plan && targetId
    ? upsertPlan(removePlan(portfolio, incomingId), targetId, plan)
    : removeEntry(portfolio, storedId);
}
