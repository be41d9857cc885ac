import type { PortfolioCurrency } from './currency';
import { listDifferingParts } from './plan-parts';
import type { Grandchild, Portfolio } from './portfolio';
import type { Transaction } from './transaction';
import type { Plan } from '../plan/plan';
import { hasSameContent } from '../util/content';
import { countDaysBetween } from '../util/iso-date';
import { listDifferingPairs, pairItems, type Pair } from '../util/pairing';
import { isSameName } from '../util/text';

/** `storedGrandchildId` is undefined for a new grandchild. */
type Owner = { grandchildName: string; storedGrandchildId: string | undefined };

/** Without `previous` the subject was added, and without `next` it was removed. */
export type Difference =
  | { subject: 'name'; previous: string; next: string }
  | { subject: 'currency'; previous: PortfolioCurrency; next: PortfolioCurrency }
  | ({ subject: 'grandchild' } & Pair<Grandchild>)
  | ({ subject: 'plan' } & Owner & Pair<Plan>)
  | ({ subject: 'transaction' } & Owner & Pair<Transaction>);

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

function hasSameBirthDate(left: Grandchild, right: Grandchild): boolean {
  return left.birthDate !== null && left.birthDate === right.birthDate;
}

/** Siblings often have equal plans, so two different birth dates outweigh them. */
function hasCommonPlan(left: Grandchild, right: Grandchild): boolean {
  if (left.birthDate && right.birthDate && left.birthDate !== right.birthDate) return false;
  return left.plans.some((plan) => right.plans.some((other) => isSamePlan(plan, other)));
}

/** Pairs by name. What is left over counts as renamed when its plans or its birth date match. */
export function pairGrandchildren(previous: Grandchild[], next: Grandchild[]): Pair<Grandchild>[] {
  return pairItems(previous, next, [
    (left, right) => isSameName(left.name, right.name),
    (left, right) =>
      left.plans.length + left.transactions.length > 0 &&
      hasSameContent({ ...left, name: right.name }, right),
    hasSameBirthDate,
    hasCommonPlan,
  ]);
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
  const owner = { grandchildName: next.name, storedGrandchildId: previous?.id };
  return [
    ...(isUnchanged ? [] : [ownDifference]),
    ...planPairs.map((pair): Difference => ({ subject: 'plan', ...owner, ...pair })),
    ...transactionPairs.map((pair): Difference => ({ subject: 'transaction', ...owner, ...pair })),
  ];
}

/** Compares content only, because ids differ between devices. */
export function listDifferences(previous: Portfolio, next: Portfolio): Difference[] {
  const differences: Difference[] = [];
  if (previous.name !== next.name)
    differences.push({ subject: 'name', previous: previous.name, next: next.name });
  if (previous.currency !== next.currency)
    differences.push({ subject: 'currency', previous: previous.currency, next: next.currency });
  const grandchildPairs = pairGrandchildren(previous.grandchildren, next.grandchildren);
  return [...differences, ...grandchildPairs.flatMap(listGrandchildDifferences)];
}

/** True when the next version lacks an entry, a birth date or a line of a plan's history. */
export function isRemoval(difference: Difference): boolean {
  if (!difference.previous || !difference.next) return !difference.next;
  if (difference.subject === 'grandchild')
    return difference.previous.birthDate !== null && difference.next.birthDate === null;
  return (
    difference.subject === 'plan' &&
    listDifferingParts(difference.previous, difference.next).some((part) => !part.next)
  );
}
