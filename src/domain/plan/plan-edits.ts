import { changeAmount, rebaseLaterChanges } from './amount-changes';
import type { Plan } from './plan';
import { splitPlan, type PlanSplit } from './plan-split';
import {
  findNextPurchase,
  findNextScheduledDate,
  getCurrentAmount,
  listScheduledPurchases,
  setDayOfMonth,
} from './schedule';
import { addCalendarDays, getEarlierDate, getLaterDate, type IsoDate } from '../util/iso-date';

/** An edit of a recurring plan whose effective date is still open. */
export type PlanEdit = PlanSplit & { today: IsoDate };

export function countPastPurchases(plan: Plan, today: IsoDate): number {
  return listScheduledPurchases(plan, addCalendarDays(today, -1)).length;
}

/** True when a later end date would add purchases for the time in which the plan had stopped. */
export function restartsPlan({ storedPlan, editedPlan, today }: PlanEdit): boolean {
  return (
    countPastPurchases({ ...storedPlan, endDate: editedPlan.endDate }, today) >
    countPastPurchases(storedPlan, today)
  );
}

/** True for an edit that one plan cannot record over time. */
export function needsSuccessorPlan(edit: PlanEdit): boolean {
  const { storedPlan, editedPlan } = edit;
  return (
    storedPlan.symbol !== editedPlan.symbol ||
    storedPlan.dayOfMonth !== editedPlan.dayOfMonth ||
    storedPlan.intervalMonths !== editedPlan.intervalMonths ||
    restartsPlan(edit)
  );
}

/** True when applying `edit` from the start would rewrite past purchases. */
export function needsEffectiveDate(edit: PlanEdit): boolean {
  return (
    countPastPurchases(edit.storedPlan, edit.today) > 0 &&
    (edit.newAmountCents !== null || needsSuccessorPlan(edit))
  );
}

/** Returns the date from which `edit` affects the next purchase; undefined for an ended plan. */
export function findNextEffectiveDate(edit: PlanEdit): IsoDate | undefined {
  const { storedPlan, editedPlan, today } = edit;
  const currentPlan = {
    ...editedPlan,
    dayOfMonth: storedPlan.dayOfMonth,
    intervalMonths: storedPlan.intervalMonths,
  };
  const nextDate =
    findNextPurchase(currentPlan, today)?.date ?? findNextScheduledDate(currentPlan, today);
  if (!nextDate) return undefined;
  // A new day that is earlier in the same month applies already, unless it has passed.
  const earliestDate = getEarlierDate(nextDate, setDayOfMonth(nextDate, editedPlan.dayOfMonth!));
  return getLaterDate(earliestDate, addCalendarDays(today, 1));
}

/** An effective date on or before this one corrects the plan from the start. */
export function getCorrectionDate({ storedPlan, editedPlan }: PlanEdit): IsoDate {
  return getEarlierDate(storedPlan.startDate, editedPlan.startDate);
}

/** Applies `edit` from the start. A new amount replaces the first one; later changes stay. */
export function correctPlan({ editedPlan, newAmountCents }: PlanEdit): Plan {
  if (newAmountCents === null) return editedPlan;
  const amountChanges = rebaseLaterChanges(
    editedPlan,
    addCalendarDays(editedPlan.startDate, -1),
    newAmountCents,
  );
  return { ...editedPlan, amountCents: newAmountCents, amountChanges };
}

/** Returns the plans that replace the stored one. Purchases before `effectiveDate` stay as they were. */
export function applyPlanEdit(edit: PlanEdit, effectiveDate: IsoDate, successorId: string): Plan[] {
  const startDate = getCorrectionDate(edit);
  if (effectiveDate <= startDate) return [correctPlan(edit)];

  // Only a correction may move the start later, because that removes purchases.
  const editedPlan = { ...edit.editedPlan, startDate };
  if (needsSuccessorPlan(edit))
    return splitPlan({ ...edit, editedPlan }, effectiveDate, successorId);
  return [
    edit.newAmountCents === null
      ? editedPlan
      : changeAmount(editedPlan, effectiveDate, edit.newAmountCents),
  ];
}

/** Returns the terms of `plan` from today on, at the current amount. The result needs a new id. */
export function copyPlan(plan: Plan, today: IsoDate): Plan {
  return {
    ...plan,
    amountCents: getCurrentAmount(plan, today),
    amountChanges: [],
    startDate: today,
    endDate: plan.endDate !== null && plan.endDate > today ? plan.endDate : null,
  };
}
