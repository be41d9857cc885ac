import type { Grandchild } from './portfolio';
import { isClosingTransaction, isOpeningBalance, type Transaction } from './transaction';
import { listPlanSymbols, type Plan } from '../plan/plan';
import { hasSameContent } from '../util/content';
import { isWithinDays } from '../util/iso-date';
import { pairItems, type IsMatch, type Pair } from '../util/pairing';
import { isSameName } from '../util/text';

/** A gift's date is corrected by days. A larger distance means another gift. */
const MAX_GIFT_CORRECTION_DAYS = 14;
const USUAL_CORRECTION_DAYS = 7;
/** Two parents can date one sale or statement this far apart. */
const MAX_TRANSACTION_DISTANCE_DAYS = 31;

function isSamePlan(left: Plan, right: Plan): boolean {
  return (
    left.symbol === right.symbol && left.kind === right.kind && left.startDate === right.startDate
  );
}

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
    isWithinDays(left.startDate, right.startDate, MAX_GIFT_CORRECTION_DAYS)
  );
}

/** True when only the date differs. A statement's close follows its date. */
function isCorrectedTransaction(left: Transaction, right: Transaction): boolean {
  const dateFields = { date: null, close: null };
  return hasSameContent({ ...left, ...dateFields }, { ...right, ...dateFields });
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

function isSimilarPlan(left: Plan, right: Plan): boolean {
  if (left.kind !== right.kind) return false;
  if (left.kind === 'oneoff')
    return isWithinDays(left.startDate, right.startDate, MAX_GIFT_CORRECTION_DAYS);
  return (
    left.startDate === right.startDate ||
    left.amountCents === right.amountCents ||
    listPlanSymbols(left).some((symbol) => listPlanSymbols(right).includes(symbol))
  );
}

function isSimilarTransaction(left: Transaction, right: Transaction): boolean {
  if (left.symbol !== right.symbol) return false;
  if (isClosingTransaction(left) && isClosingTransaction(right)) return true;
  if (isOpeningBalance(left) && isOpeningBalance(right)) return true;
  return (
    left.kind === right.kind && isWithinDays(left.date, right.date, MAX_TRANSACTION_DISTANCE_DAYS)
  );
}

export type MatchCriteria = { plans: IsMatch<Plan>[]; transactions: IsMatch<Transaction>[] };

/** For a preview, which must not call a new entry a correction. */
export const STRICT_CRITERIA: MatchCriteria = {
  plans: [isSamePlan, isCorrectedPlan],
  transactions: [
    isSameTransaction,
    // Of two equal transactions, the nearer one is the corrected one.
    (left, right) =>
      isCorrectedTransaction(left, right) &&
      isWithinDays(left.date, right.date, USUAL_CORRECTION_DAYS),
    isCorrectedTransaction,
  ],
};

/** For Combine, which asks about each pair, and must not count one entry twice unasked. */
export const LOOSE_CRITERIA: MatchCriteria = {
  plans: [...STRICT_CRITERIA.plans, isSimilarPlan],
  transactions: [...STRICT_CRITERIA.transactions, isSimilarTransaction],
};
