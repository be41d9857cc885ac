import type { PortfolioCurrency } from './currency';
import type { Grandchild, Portfolio } from './portfolio';
import type { Transaction } from './transaction';
import type { Plan } from '../plan/plan';
import { hasSameContent } from '../util/content';
import { countDaysBetween } from '../util/iso-date';
import { pairItems, type Pair } from '../util/pairing';
import { isSameName } from '../util/text';

/** Without `previous` the subject was added, and without `next` it was removed. */
export type Difference =
  | { subject: 'name'; previous: string; next: string }
  | { subject: 'currency'; previous: PortfolioCurrency; next: PortfolioCurrency }
  | ({ subject: 'grandchild' } & Pair<Grandchild>)
  | ({ subject: 'plan'; grandchild: Grandchild } & Pair<Plan>)
  | ({ subject: 'transaction'; grandchild: Grandchild } & Pair<Transaction>);

function isSamePlan(left: Plan, right: Plan): boolean {
  return (
    left.symbol === right.symbol && left.kind === right.kind && left.startDate === right.startDate
  );
}

/** A gift's date is corrected by days. A larger distance means another gift. */
const MAX_GIFT_CORRECTION_DAYS = 14;

/** True when only the security or only the start date tells the two plans apart. */
function isCorrectedPlan(left: Plan, right: Plan): boolean {
  if (
    left.kind !== right.kind ||
    left.amountCents !== right.amountCents ||
    left.note !== right.note
  )
    return false;
  if (left.symbol !== right.symbol) return left.startDate === right.startDate;
  return (
    left.kind === 'monthly' ||
    Math.abs(countDaysBetween(left.startDate, right.startDate)) <= MAX_GIFT_CORRECTION_DAYS
  );
}

function isCorrectedTransaction(left: Transaction, right: Transaction): boolean {
  return hasSameContent({ ...left, date: right.date }, right);
}

function isSameTransaction(left: Transaction, right: Transaction): boolean {
  return left.symbol === right.symbol && left.kind === right.kind && left.date === right.date;
}

/** Unchanged entries are paired first, because two entries can have the same identity. */
function listDifferingPairs<Entry>(
  previousEntries: Entry[],
  nextEntries: Entry[],
  criteria: ((left: Entry, right: Entry) => boolean)[],
): Pair<Entry>[] {
  return pairItems(previousEntries, nextEntries, [hasSameContent, ...criteria]).filter(
    ({ previous, next }) => !hasSameContent(previous, next),
  );
}

function getOwnFields({ plans, transactions, ...ownFields }: Grandchild): unknown {
  return ownFields;
}

function listGrandchildDifferences({ previous, next }: Pair<Grandchild>): Difference[] {
  const ownDifference: Difference = { subject: 'grandchild', previous, next };
  if (!next) return [ownDifference];
  const isUnchanged = previous && hasSameContent(getOwnFields(previous), getOwnFields(next));
  const planPairs = listDifferingPairs(previous?.plans ?? [], next.plans, [
    isSamePlan,
    isCorrectedPlan,
  ]);
  const transactionPairs = listDifferingPairs(previous?.transactions ?? [], next.transactions, [
    isSameTransaction,
    isCorrectedTransaction,
  ]);
  return [
    ...(isUnchanged ? [] : [ownDifference]),
    ...planPairs.map((pair): Difference => ({ subject: 'plan', grandchild: next, ...pair })),
    ...transactionPairs.map((pair): Difference => ({
      subject: 'transaction',
      grandchild: next,
      ...pair,
    })),
  ];
}

/** Compares content only, because ids differ between devices. */
export function listDifferences(previous: Portfolio, next: Portfolio): Difference[] {
  const differences: Difference[] = [];
  if (previous.name !== next.name)
    differences.push({ subject: 'name', previous: previous.name, next: next.name });
  if (previous.currency !== next.currency)
    differences.push({ subject: 'currency', previous: previous.currency, next: next.currency });
  const grandchildPairs = pairItems(previous.grandchildren, next.grandchildren, [
    (left, right) => isSameName(left.name, right.name),
  ]);
  return [...differences, ...grandchildPairs.flatMap(listGrandchildDifferences)];
}
