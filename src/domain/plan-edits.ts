import { addCalendarDays, getEarlierDate, getLaterDate, type IsoDate } from './iso-date';
import type { AmountChange, Plan } from './plan';
import {
  findNextPurchase,
  findNextScheduledDate,
  getAmountOn,
  getCurrentAmount,
  getUnpausedAmountOn,
  listScheduledPurchases,
} from './schedule';

/** An edit of a recurring plan whose effective date is still open. */
export type PlanEdit = {
  storedPlan: Plan;
  /** Has every edited field except the new amount. */
  editedPlan: Plan;
  /** Null when the amount is unchanged. */
  newAmountCents: number | null;
};

/** Lists the changes after `date`. A resumption at the replaced amount takes `newAmountCents`. */
function listLaterChanges(
  plan: Plan,
  date: IsoDate,
  newAmountCents: number | null,
): AmountChange[] {
  const laterChanges = plan.amountChanges.filter((change) => change.effectiveDate > date);
  if (!newAmountCents) return laterChanges;
  const replacedAmountCents = getUnpausedAmountOn(plan, date);
  const nextRaise = laterChanges.find(
    ({ amountCents }) => amountCents > 0 && amountCents !== replacedAmountCents,
  );
  return laterChanges.map((change) => {
    const isResumption =
      change.amountCents > 0 && (!nextRaise || change.effectiveDate < nextRaise.effectiveDate);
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
    ...listLaterChanges(plan, effectiveDate, amountCents),
  ];
  return { ...plan, amountChanges };
}

/** True when the fund, the day or the interval differs, which one plan cannot record over time. */
export function needsSuccessorPlan({ storedPlan, editedPlan }: PlanEdit): boolean {
  return (
    storedPlan.symbol !== editedPlan.symbol ||
    storedPlan.dayOfMonth !== editedPlan.dayOfMonth ||
    storedPlan.intervalMonths !== editedPlan.intervalMonths
  );
}

/** True when applying `edit` from the start would rewrite past purchases. */
export function needsEffectiveDate(edit: PlanEdit, today: IsoDate): boolean {
  const pastPurchases = listScheduledPurchases(edit.storedPlan, addCalendarDays(today, -1));
  return pastPurchases.length > 0 && (edit.newAmountCents !== null || needsSuccessorPlan(edit));
}

/** Returns the date from which `edit` affects the next purchase; undefined for an ended plan. */
export function findNextEffectiveDate(edit: PlanEdit, today: IsoDate): IsoDate | undefined {
  const { dayOfMonth, intervalMonths } = edit.storedPlan;
  const currentPlan = { ...edit.editedPlan, dayOfMonth, intervalMonths };
  const nextDate =
    findNextPurchase(currentPlan, today)?.date ?? findNextScheduledDate(currentPlan, today);
  if (!nextDate || !needsSuccessorPlan(edit)) return nextDate;
  // The new day applies from the month of the next purchase, so no month is paid twice.
  return getLaterDate(`${nextDate.slice(0, 7)}-01`, addCalendarDays(today, 1));
}

/** Applies `edit` from the start. A new amount replaces the first one; later changes stay. */
export function correctPlan({ editedPlan, newAmountCents }: PlanEdit): Plan {
  if (newAmountCents === null) return editedPlan;
  const dayBeforeStart = addCalendarDays(editedPlan.startDate, -1);
  const amountChanges = listLaterChanges(editedPlan, dayBeforeStart, newAmountCents);
  return { ...editedPlan, amountCents: newAmountCents, amountChanges };
}

function buildEndedPlan({ storedPlan, editedPlan }: PlanEdit, endDate: IsoDate): Plan {
  return {
    ...storedPlan,
    startDate: editedPlan.startDate,
    endDate: getLaterDate(
      editedPlan.startDate,
      getEarlierDate(storedPlan.endDate ?? endDate, endDate),
    ),
    amountChanges: editedPlan.amountChanges.filter((change) => change.effectiveDate <= endDate),
  };
}

function buildSuccessorPlan(
  { editedPlan, newAmountCents }: PlanEdit,
  startDate: IsoDate,
  id: string,
): Plan {
  const isPaused = newAmountCents === null && getAmountOn(editedPlan, startDate) === 0;
  const laterChanges = listLaterChanges(editedPlan, startDate, newAmountCents);
  return {
    ...editedPlan,
    id,
    startDate,
    amountCents: newAmountCents ?? getUnpausedAmountOn(editedPlan, startDate),
    amountChanges: isPaused
      ? [{ effectiveDate: startDate, amountCents: 0 }, ...laterChanges]
      : laterChanges,
  };
}

/** Returns the plans that replace the stored one. Purchases before the edit stay as they were. */
export function applyPlanEdit(edit: PlanEdit, effectiveDate: IsoDate, successorId: string): Plan[] {
  const { editedPlan, newAmountCents } = edit;
  if (effectiveDate <= editedPlan.startDate) return [correctPlan(edit)];
  if (needsSuccessorPlan(edit)) {
    return [
      buildEndedPlan(edit, addCalendarDays(effectiveDate, -1)),
      buildSuccessorPlan(edit, effectiveDate, successorId),
    ];
  }
  return [
    newAmountCents === null ? editedPlan : changeAmount(editedPlan, effectiveDate, newAmountCents),
  ];
}

/** Returns a plan with the terms of `plan` that starts today, at the current amount. It needs a new id. */
export function copyPlan(plan: Plan, today: IsoDate): Plan {
  return {
    ...plan,
    amountCents: getCurrentAmount(plan, today),
    amountChanges: [],
    startDate: today,
    endDate: plan.endDate !== null && plan.endDate > today ? plan.endDate : null,
  };
}
