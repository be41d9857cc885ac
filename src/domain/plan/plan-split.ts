import { changeAmount, rebaseLaterChanges } from './amount-changes';
import type { Plan } from './plan';
import { findNextScheduledDate, getAmountOn, getUnpausedAmountOn, setDayOfMonth } from './schedule';
import {
  addCalendarDays,
  addCalendarMonths,
  getEarlierDate,
  getLaterDate,
  type IsoDate,
} from '../util/iso-date';

export type PlanSplit = {
  storedPlan: Plan;
  /** Has every edited field except the new amount. */
  editedPlan: Plan;
  /** Null when the amount is unchanged. */
  newAmountCents: number | null;
};

type SplitDates = {
  /** Of the stored plan. */
  endDate: IsoDate;
  /** Of the successor. */
  startDate: IsoDate;
  /** The successor begins with the amount, or the pause, that the stored plan has on this date. */
  amountDate: IsoDate;
};

/** At an unchanged interval the successor keeps the months, so none is paid twice or skipped. */
function findSplitDates({ storedPlan, editedPlan }: PlanSplit, effectiveDate: IsoDate): SplitDates {
  const endDate = addCalendarDays(effectiveDate, -1);
  if (storedPlan.intervalMonths !== editedPlan.intervalMonths) {
    return { endDate, startDate: effectiveDate, amountDate: effectiveDate };
  }

  const dueDate = findNextScheduledDate(
    { ...storedPlan, startDate: editedPlan.startDate, endDate: null },
    endDate,
  )!;
  const movedDate = setDayOfMonth(dueDate, editedPlan.dayOfMonth!);
  if (movedDate >= effectiveDate)
    return { endDate, startDate: movedDate, amountDate: getLaterDate(dueDate, movedDate) };

  // The new day has passed in that month, so the stored plan makes one more purchase.
  const startDate = addCalendarMonths(movedDate, editedPlan.intervalMonths);
  return { endDate: dueDate, startDate, amountDate: startDate };
}

function buildEndedPlan(
  { storedPlan, editedPlan, newAmountCents }: PlanSplit,
  effectiveDate: IsoDate,
  endDate: IsoDate,
): Plan {
  const { startDate, amountChanges } =
    newAmountCents === null ? editedPlan : changeAmount(editedPlan, effectiveDate, newAmountCents);
  return {
    ...storedPlan,
    startDate,
    endDate: getEarlierDate(storedPlan.endDate ?? endDate, endDate),
    amountChanges: amountChanges.filter((change) => change.effectiveDate <= endDate),
  };
}

function buildSuccessorPlan(
  { editedPlan, newAmountCents }: PlanSplit,
  { startDate, amountDate }: SplitDates,
  id: string,
): Plan {
  const isPaused = newAmountCents === null && getAmountOn(editedPlan, amountDate) === 0;
  const laterChanges = rebaseLaterChanges(editedPlan, amountDate, newAmountCents);
  return {
    ...editedPlan,
    id,
    startDate,
    amountCents: newAmountCents ?? getUnpausedAmountOn(editedPlan, amountDate),
    amountChanges: isPaused
      ? [{ effectiveDate: startDate, amountCents: 0 }, ...laterChanges]
      : laterChanges,
  };
}

/** Ends a recurring plan at `effectiveDate`, and continues it with the edited terms unless it is over. */
export function splitPlan(split: PlanSplit, effectiveDate: IsoDate, successorId: string): Plan[] {
  const dates = findSplitDates(split, effectiveDate);
  const editedEndDate = split.editedPlan.endDate;
  if (editedEndDate !== null && editedEndDate < dates.startDate) {
    return [buildEndedPlan(split, effectiveDate, getEarlierDate(dates.endDate, editedEndDate))];
  }
  return [
    buildEndedPlan(split, effectiveDate, dates.endDate),
    buildSuccessorPlan(split, dates, successorId),
  ];
}
