import type { Pause, Plan, RecurringPlan } from '../plan/plan';
import { addChange, addPause, arePausesOverlapping, removeChange } from '../plan/plan-edits';
import { hasSameContent } from '../util/content';
import { listDifferingPairs, type Pair } from '../util/pairing';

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

/** The next pause replaces every pause that it overlaps. */
function replacePause(plan: RecurringPlan, { previous, next }: Pair<Pause>): RecurringPlan {
  const pauses = plan.pauses.filter(
    (pause) => pause !== previous && !(next && arePausesOverlapping(pause, next)),
  );
  return next ? addPause({ ...plan, pauses }, next) : { ...plan, pauses };
}

function listHistoryParts(previous: RecurringPlan, next: RecurringPlan): PlanPart[] {
  const changeParts = listDifferingPairs(previous.changes, next.changes, [
    (left, right) => left.effectiveMonth === right.effectiveMonth,
  ]).map((pair) =>
    createHistoryPart(pair, (plan) => {
      const remainder = pair.previous ? removeChange(plan, pair.previous.effectiveMonth) : plan;
      return pair.next ? addChange(remainder, pair.next) : remainder;
    }),
  );
  const pauseParts = listDifferingPairs(previous.pauses, next.pauses, [arePausesOverlapping]).map(
    (pair) => createHistoryPart(pair, (plan) => replacePause(plan, pair)),
  );
  const endPart = createHistoryPart(
    { previous: previous.endDate ?? undefined, next: next.endDate ?? undefined },
    (plan) => ({ ...plan, endDate: next.endDate }),
  );
  return [...changeParts, ...pauseParts, ...(previous.endDate === next.endDate ? [] : [endPart])];
}

/** The parts are the first terms, each change, each pause and the end date. */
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
