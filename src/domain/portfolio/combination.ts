import { listDifferences, type Difference } from './differences';
import { assignLocalIds, type Comparison } from './import-rules';
import { LOOSE_CRITERIA } from './matching';
import { listMoves, resolveMove, type Move } from './moved-entries';
import { listDifferingParts } from './plan-parts';
import type { Grandchild, Portfolio } from './portfolio';
import {
  removeGrandchild,
  removePlan,
  updateGrandchild,
  upsertGrandchild,
  upsertPlan,
} from './portfolio-edits';
import { mergeVectors } from './version-vector';
import type { Pair } from '../util/pairing';
import { isSameName } from '../util/text';

type Edit = (portfolio: Portfolio) => Portfolio;
type DifferenceOf<Subject> = Extract<Difference, { subject: Subject }>;

export type CombineChoice = 'stored' | 'incoming' | 'both';

/** One decision of a combination. */
export type CombineItem = {
  difference: Difference;
  /** Which versions have the entry. */
  presence: 'stored' | 'incoming' | 'both';
  takeIncoming: Edit;
  /** Set where the two versions may be separate entries that only look alike. */
  keepBoth?: Edit;
  /** Set where the versions have the entry under different grandchildren. */
  move?: Move;
};

type Choices = Map<CombineItem, CombineChoice | undefined>;
type Combination = { stored: Portfolio; incoming: Portfolio; items: CombineItem[] };

function getPresence({ previous, next }: Pair<unknown>): CombineItem['presence'] {
  if (!previous) return 'incoming';
  return next ? 'both' : 'stored';
}

/** No default drops anything, so an entry with two versions has none. */
export function getDefaultChoice({ presence }: CombineItem): CombineChoice | undefined {
  return presence === 'both' ? undefined : presence;
}

function getStoredPlanId({ difference }: CombineItem): string | undefined {
  return difference.subject === 'plan' ? difference.previous?.id : undefined;
}

/** Leaves out the other parts of a plan that is kept in both versions. */
export function listRelevantItems(items: CombineItem[], choices: Choices): CombineItem[] {
  const isKeptTwice = (item: CombineItem): boolean => choices.get(item) === 'both';
  const planIds = items.filter(isKeptTwice).flatMap((item) => getStoredPlanId(item) ?? []);
  return items.filter(
    (item) => isKeptTwice(item) || !planIds.includes(getStoredPlanId(item) ?? ''),
  );
}

function createGrandchildEdit(
  id: string,
  getFields: (grandchild: Grandchild) => Partial<Grandchild>,
): Edit {
  return (portfolio) =>
    updateGrandchild(portfolio, id, (grandchild) => ({ ...grandchild, ...getFields(grandchild) }));
}

function listGrandchildItems(difference: DifferenceOf<'grandchild'>): CombineItem[] {
  const { previous, next } = difference;
  if (!previous || !next) {
    const takeIncoming: Edit = (portfolio) =>
      next ? upsertGrandchild(portfolio, next) : removeGrandchild(portfolio, previous!.id);
    return [{ difference, presence: getPresence(difference), takeIncoming }];
  }
  const keepBoth: Edit = (portfolio) =>
    upsertGrandchild(upsertGrandchild(portfolio, previous), next);
  return (['name', 'birthDate'] as const)
    .filter((field) => previous[field] !== next[field])
    .map((field) => ({
      difference: { ...difference, next: { ...previous, [field]: next[field] } },
      presence: getPresence({ previous: previous[field], next: next[field] }),
      takeIncoming: createGrandchildEdit(previous.id, () => ({ [field]: next[field] })),
      keepBoth: field === 'name' && !isSameName(previous.name, next.name) ? keepBoth : undefined,
    }));
}

function listPlanItems(difference: DifferenceOf<'plan'>, grandchildId: string): CombineItem[] {
  const { previous, next } = difference;
  if (!previous || !next) {
    const takeIncoming: Edit = (portfolio) =>
      next ? upsertPlan(portfolio, grandchildId, next) : removePlan(portfolio, previous!.id);
    return [{ difference, presence: getPresence(difference), takeIncoming }];
  }
  const keepBoth: Edit = (portfolio) =>
    upsertPlan(upsertPlan(portfolio, grandchildId, previous), grandchildId, next);
  return listDifferingParts(previous, next).map((part) => ({
    difference: { ...difference, next: part.apply(previous) },
    presence: getPresence(part),
    takeIncoming: createGrandchildEdit(grandchildId, ({ plans }) => ({
      plans: plans.map((plan) => (plan.id === previous.id ? part.apply(plan) : plan)),
    })),
    keepBoth: part.isFirstTerms ? keepBoth : undefined,
  }));
}

function createTransactionItem(
  difference: DifferenceOf<'transaction'>,
  grandchildId: string,
): CombineItem {
  const { previous, next } = difference;
  return {
    difference,
    presence: getPresence(difference),
    takeIncoming: createGrandchildEdit(grandchildId, ({ transactions }) => ({
      transactions: previous
        ? transactions.flatMap((transaction) =>
            transaction === previous ? (next ?? []) : transaction,
          )
        : [...transactions, next!],
    })),
    keepBoth:
      previous &&
      next &&
      createGrandchildEdit(grandchildId, ({ transactions }) => ({
        transactions: [...transactions, next],
      })),
  };
}

function listItems(difference: Difference): CombineItem[] {
  if (difference.subject === 'name' || difference.subject === 'currency') {
    const takeIncoming: Edit = (portfolio) => ({
      ...portfolio,
      [difference.subject]: difference.next,
    });
    return [{ difference, presence: 'both', takeIncoming }];
  }
  if (difference.subject === 'grandchild') return listGrandchildItems(difference);
  const { storedGrandchildId } = difference;
  // The entries of a new grandchild come with that grandchild's item.
  if (storedGrandchildId === undefined) return [];
  return difference.subject === 'plan'
    ? listPlanItems(difference, storedGrandchildId)
    : [createTransactionItem(difference, storedGrandchildId)];
}

/** The first item only adds the incoming entry; resolveMove completes it. The others are a plan's parts. */
function listMoveItems(move: Move): CombineItem[] {
  const { removal, addition } = move;
  const addIncoming: Edit = listItems(addition)[0]?.takeIncoming ?? ((portfolio) => portfolio);
  const difference = { ...removal, next: addition.next } as Difference;
  const partItems = difference.subject === 'plan' ? listItems(difference) : [];
  return [
    { difference, presence: 'both', takeIncoming: addIncoming, keepBoth: addIncoming, move },
    ...partItems.map((item) => ({ ...item, keepBoth: undefined })),
  ];
}

export function prepareCombination(comparison: Comparison, createId: () => string): Combination {
  const { stored } = comparison;
  // No incoming id equals a stored one, so an entry can be kept in both versions.
  const incoming = assignLocalIds(comparison.incoming, createId);
  const differences = listDifferences(stored, incoming, LOOSE_CRITERIA);
  const moves = listMoves(differences);
  const movedDifferences = new Set<Difference>(moves.flatMap((move) => Object.values(move)));
  const items = differences
    .filter((difference) => !movedDifferences.has(difference))
    .flatMap(listItems);
  return { stored, incoming, items: [...items, ...moves.flatMap(listMoveItems)] };
}

/** The result needs a revision of its own before it is stored. */
export function combinePortfolios(
  { stored, incoming, items }: Combination,
  choices: Choices,
): Portfolio {
  const listChosenItems = (choice: CombineChoice): CombineItem[] =>
    items.filter((item) => choices.get(item) === choice);
  // keepBoth restores the stored entry as a whole, so it runs last, and a grandchild's after a plan's.
  const edits = [
    ...listChosenItems('incoming').map(({ takeIncoming }) => takeIncoming),
    ...listChosenItems('both')
      .reverse()
      .flatMap(({ keepBoth }) => keepBoth ?? []),
  ];
  // A moved entry can come or go with its grandchild's item, so it is resolved after all edits.
  const moveEdits = items.flatMap((item): Edit[] => {
    const { move } = item;
    return move ? [(portfolio) => resolveMove(portfolio, move, choices.get(item))] : [];
  });
  return {
    ...[...edits, ...moveEdits].reduce((portfolio, edit) => edit(portfolio), stored),
    securityNames: { ...incoming.securityNames, ...stored.securityNames },
    versionVector: mergeVectors(stored.versionVector, incoming.versionVector),
    lastShare: stored.lastShare ?? incoming.lastShare,
  };
}
