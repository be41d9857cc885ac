import type { PortfolioCurrency } from './currency';
import { pairGrandchildren, STRICT_CRITERIA, type MatchCriteria } from './matching';
import { listDifferingParts } from './plan-parts';
import type { Grandchild, Portfolio } from './portfolio';
import type { Transaction } from './transaction';
import type { Plan } from '../plan/plan';
import { hasSameContent } from '../util/content';
import { listDifferingPairs, type Pair } from '../util/pairing';

/** `storedGrandchildId` is undefined for a new grandchild. */
type Owner = { grandchildName: string; storedGrandchildId: string | undefined };

/** Without `previous` the subject was added, and without `next` it was removed. */
export type Difference =
  | { subject: 'name'; previous: string; next: string }
  | { subject: 'currency'; previous: PortfolioCurrency; next: PortfolioCurrency }
  | ({ subject: 'grandchild' } & Pair<Grandchild>)
  | ({ subject: 'plan' } & Owner & Pair<Plan>)
  | ({ subject: 'transaction' } & Owner & Pair<Transaction>);

function getOwnFields({ plans, transactions, colorIndex, ...ownFields }: Grandchild): unknown {
  return ownFields;
}

function listGrandchildDifferences(
  { previous, next }: Pair<Grandchild>,
  criteria: MatchCriteria,
): Difference[] {
  const ownDifference: Difference = { subject: 'grandchild', previous, next };
  if (!next) return [ownDifference];
  const isUnchanged = previous && hasSameContent(getOwnFields(previous), getOwnFields(next));
  const planPairs = listDifferingPairs(previous?.plans ?? [], next.plans, criteria.plans);
  const transactionPairs = listDifferingPairs(
    previous?.transactions ?? [],
    next.transactions,
    criteria.transactions,
  );
  const owner = { grandchildName: next.name, storedGrandchildId: previous?.id };
  return [
    ...(isUnchanged ? [] : [ownDifference]),
    ...planPairs.map((pair): Difference => ({ subject: 'plan', ...owner, ...pair })),
    ...transactionPairs.map((pair): Difference => ({ subject: 'transaction', ...owner, ...pair })),
  ];
}

/** Compares content only, because ids differ between devices. */
export function listDifferences(
  previous: Portfolio,
  next: Portfolio,
  criteria: MatchCriteria = STRICT_CRITERIA,
): Difference[] {
  const differences: Difference[] = [];
  if (previous.name !== next.name)
    differences.push({ subject: 'name', previous: previous.name, next: next.name });
  if (previous.currency !== next.currency)
    differences.push({ subject: 'currency', previous: previous.currency, next: next.currency });
  const grandchildPairs = pairGrandchildren(previous.grandchildren, next.grandchildren);
  return [
    ...differences,
    ...grandchildPairs.flatMap((pair) => listGrandchildDifferences(pair, criteria)),
  ];
}

/** Splits a changed plan or grandchild into the parts that differ. */
function listParts(difference: Difference): Pair<unknown>[] {
  if (!difference.previous || !difference.next) return [difference];
  if (difference.subject === 'plan')
    return listDifferingParts(difference.previous, difference.next);
  if (difference.subject === 'grandchild' && difference.previous.name === difference.next.name)
    return [{ previous: difference.previous.birthDate, next: difference.next.birthDate }];
  return [difference];
}

/** True when the next version lacks an entry, a birth date or a line of a plan's history. */
export function isRemoval(difference: Difference): boolean {
  return listParts(difference).some(({ next }) => !next);
}

/** True when the next version removes or replaces something, instead of only adding to it. */
export function isOverwrite(difference: Difference): boolean {
  return listParts(difference).some(({ previous }) => Boolean(previous));
}
