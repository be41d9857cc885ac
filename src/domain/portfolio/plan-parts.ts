import type { Pause, Plan, PlanChange, RecurringPlan } from '../plan/plan';
import { addChange, addPause, arePausesOverlapping } from '../plan/plan-edits';
import { groupItems } from '../util/collections';
import { hasSameContent } from '../util/content';
import { toMonthIndex } from '../util/iso-month';
import { listDifferingPairs, type Pair } from '../util/pairing';

const MAX_REDATING_MONTHS = 3;

/** A part in which two versions of a plan differ. `apply` gives a plan the next version's part. */
export type PlanPart = Pair<unknown> & { isFirstTerms: boolean; apply: (plan: Plan) => Plan };

function getHistory(plan: Plan): Partial<Pick<RecurringPlan, 'changes' | 'pauses' | 'endDate'>> {
  if (plan.kind === 'oneoff') return {};
  const { changes, pauses, endDate } = plan;
  return { changes, pauses, endDate };
}

function createHistoryPart(
  pair: Pair<unknown>,
  apply: (plan: RecurringPlan) => RecurringPlan,
): PlanPart {
  return {
    ...pair,
    isFirstTerms: false,
    apply: (plan) => (plan.kind === 'monthly' ? apply(plan) : plan),
  };
}

/** The symbol and the ISIN are one term. */
function getTermName([field]: [string, unknown]): string {
  return field === 'isin' ? 'symbol' : field;
}

/** Returns one change for each term. */
function splitChange({ effectiveMonth, ...terms }: PlanChange): PlanChange[] {
  return [...groupItems(Object.entries(terms), getTermName).values()].map((fields) => ({
    effectiveMonth,
    ...Object.fromEntries(fields),
  }));
}

function setsSameTerm(left: PlanChange, right: PlanChange): boolean {
  const termNames = Object.entries(right).map(getTermName);
  return (
    left.effectiveMonth === right.effectiveMonth &&
    Object.entries(left).every((field) => termNames.includes(getTermName(field)))
  );
}

/** Two parents can date one raise or one change of security a few months apart. */
function isRedatedChange(left: PlanChange, right: PlanChange): boolean {
  const distance = Math.abs(toMonthIndex(left.effectiveMonth) - toMonthIndex(right.effectiveMonth));
  const ignoredFields = { effectiveMonth: null, isin: null };
  return (
    distance <= MAX_REDATING_MONTHS &&
    hasSameContent({ ...left, ...ignoredFields }, { ...right, ...ignoredFields })
  );
}

function replaceChange(plan: RecurringPlan, { previous, next }: Pair<PlanChange>): RecurringPlan {
  const keptChanges = plan.changes
    .flatMap(splitChange)
    .filter((change) => !previous || !setsSameTerm(change, previous));
  return [...keptChanges, ...(next ? [next] : [])].reduce(addChange, { ...plan, changes: [] });
}

function createPausePart(previousPauses: Pause[], nextPauses: Pause[]): PlanPart {
  return createHistoryPart({ previous: previousPauses[0], next: nextPauses[0] }, (plan) =>
    nextPauses.reduce(addPause, {
      ...plan,
      pauses: plan.pauses.filter((pause) => !previousPauses.includes(pause)),
    }),
  );
}

function classifyPauses(
  pauses: Pause[],
  otherPauses: Pause[],
): { separate: Pause[]; overlapping: Pause[] } {
  const differingPauses = pauses.filter(
    (pause) => !otherPauses.some((other) => hasSameContent(pause, other)),
  );
  const groups = groupItems(differingPauses, (pause) =>
    otherPauses.some((other) => arePausesOverlapping(pause, other)),
  );
  return { separate: groups.get(false) ?? [], overlapping: groups.get(true) ?? [] };
}

/** All pauses that overlap one of the other version are one part, so that no choice leaves an overlap. */
function listPauseParts(previousPauses: Pause[], nextPauses: Pause[]): PlanPart[] {
  const previous = classifyPauses(previousPauses, nextPauses);
  const next = classifyPauses(nextPauses, previousPauses);
  return [
    ...previous.separate.map((pause) => createPausePart([pause], [])),
    ...next.separate.map((pause) => createPausePart([], [pause])),
    ...(next.overlapping.length > 0
      ? [createPausePart(previous.overlapping, next.overlapping)]
      : []),
  ];
}

function listHistoryParts(previous: RecurringPlan, next: RecurringPlan): PlanPart[] {
  const changeParts = listDifferingPairs(
    previous.changes.flatMap(splitChange),
    next.changes.flatMap(splitChange),
    [setsSameTerm, isRedatedChange],
  ).map((pair) => createHistoryPart(pair, (plan) => replaceChange(plan, pair)));
  // Both versions have this part: a plan without an end date may have been resumed.
  const endPart = createHistoryPart({ previous, next }, (plan) => ({
    ...plan,
    endDate: next.endDate,
  }));
  return [
    ...changeParts,
    ...listPauseParts(previous.pauses, next.pauses),
    ...(previous.endDate === next.endDate ? [] : [endPart]),
  ];
}

/** The parts are the first terms, each changed term, each pause and the end date. */
export function listDifferingParts(previous: Plan, next: Plan): PlanPart[] {
  const applyFirstTerms = (plan: Plan): Plan => ({ ...next, ...getHistory(plan), id: plan.id });
  const firstTermsPart = { previous, next, isFirstTerms: true, apply: applyFirstTerms };
  return [
    ...(hasSameContent(previous, applyFirstTerms(previous)) ? [] : [firstTermsPart]),
    ...(previous.kind === 'monthly' && next.kind === 'monthly'
      ? listHistoryParts(previous, next)
      : []),
  ];
}
