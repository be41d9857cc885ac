import type { AmountChange, Plan } from './plan';
import { getCurrentAmountDate, getUnpausedAmountOn } from './schedule';
import type { IsoDate } from '../util/iso-date';

/**
 * Returns the changes after `date` as they must be once `newAmountCents` applies on `date`:
 * a pause that resumed at the replaced amount now resumes at the new one.
 */
export function rebaseLaterChanges(
  plan: Plan,
  date: IsoDate,
  newAmountCents: number | null,
): AmountChange[] {
  const laterChanges = plan.amountChanges.filter((change) => change.effectiveDate > date);
  if (!newAmountCents) return laterChanges;
  const replacedAmountCents = getUnpausedAmountOn(plan, date);
  const nextAmountDate = laterChanges.find(
    ({ amountCents }) => amountCents > 0 && amountCents !== replacedAmountCents,
  )?.effectiveDate;
  return laterChanges.map((change) => {
    const isResumption =
      change.amountCents > 0 && (!nextAmountDate || change.effectiveDate < nextAmountDate);
    return isResumption ? { ...change, amountCents: newAmountCents } : change;
  });
}

/** Sets the amount from `effectiveDate` on; zero pauses. Later changes stay in force. */
export function changeAmount(plan: Plan, effectiveDate: IsoDate, amountCents: number): Plan {
  const earlierChanges = plan.amountChanges.filter(
    (change) => change.effectiveDate < effectiveDate,
  );
  const previousAmountCents = earlierChanges.at(-1)?.amountCents ?? plan.amountCents;
  const amountChanges = [
    ...earlierChanges,
    ...(amountCents === previousAmountCents ? [] : [{ effectiveDate, amountCents }]),
    ...rebaseLaterChanges(plan, effectiveDate, amountCents),
  ];
  return { ...plan, amountChanges };
}

/** Returns the pause that is in force on `date`. */
export function findPauseOn(plan: Plan, date: IsoDate): AmountChange | undefined {
  const change = plan.amountChanges.filter(({ effectiveDate }) => effectiveDate <= date).at(-1);
  return change?.amountCents === 0 ? change : undefined;
}

type AmountStep = { effectiveDate: IsoDate; previousAmountCents: number };

/** Returns when the current amount replaced another one. A pause does not count as a change. */
export function findCurrentAmountStep(plan: Plan, today: IsoDate): AmountStep | undefined {
  const currentAmountDate = getCurrentAmountDate(plan, today);
  let step: AmountStep | undefined;
  let previousAmountCents = plan.amountCents;
  for (const { effectiveDate, amountCents } of plan.amountChanges) {
    if (effectiveDate > currentAmountDate) break;
    if (amountCents === 0 || amountCents === previousAmountCents) continue;
    step = { effectiveDate, previousAmountCents };
    previousAmountCents = amountCents;
  }
  return step;
}
