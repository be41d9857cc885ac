import {
  findPauseInMonth,
  type Pause,
  type Plan,
  type PlanChange,
  type RecurringPlan,
} from './plan';
import { findNextPurchase, getCurrentTerms, getFirstOpenMonth, hasEnded } from './schedule';
import { addCalendarDays, compareDates, type IsoDate } from '../util/iso-date';
import { addMonths, type IsoMonth } from '../util/iso-month';

export function removeChange(plan: RecurringPlan, effectiveMonth: IsoMonth): RecurringPlan {
  return {
    ...plan,
    changes: plan.changes.filter((change) => change.effectiveMonth !== effectiveMonth),
  };
}

/** Adds the terms of `change` to any change of the same month. */
export function addChange(plan: RecurringPlan, change: PlanChange): RecurringPlan {
  const { effectiveMonth } = change;
  const existingChange = plan.changes.find((entry) => entry.effectiveMonth === effectiveMonth);
  const changes = [...removeChange(plan, effectiveMonth).changes, { ...existingChange, ...change }];
  changes.sort((left, right) => compareDates(left.effectiveMonth, right.effectiveMonth));
  return { ...plan, changes };
}

export function arePausesOverlapping(left: Pause, right: Pause): boolean {
  return (
    (right.lastMonth === null || left.firstMonth <= right.lastMonth) &&
    (left.lastMonth === null || right.firstMonth <= left.lastMonth)
  );
}

export function findOverlappingPause(plan: RecurringPlan, pause: Pause): Pause | undefined {
  return plan.pauses.find((other) => arePausesOverlapping(other, pause));
}

export function removePause(plan: RecurringPlan, firstMonth: IsoMonth): RecurringPlan {
  return { ...plan, pauses: plan.pauses.filter((pause) => pause.firstMonth !== firstMonth) };
}

/** `pause` must not overlap another one. */
export function addPause(plan: RecurringPlan, pause: Pause): RecurringPlan {
  const pauses = [...plan.pauses, pause];
  pauses.sort((left, right) => compareDates(left.firstMonth, right.firstMonth));
  return { ...plan, pauses };
}

/** Returns the month since which `plan` has not bought, because of its end or its last pause. */
export function getFirstIdleMonth(plan: RecurringPlan, today: IsoDate): IsoMonth {
  if (!plan.endDate || !hasEnded(plan, today))
    return (
      plan.pauses.find(({ lastMonth }) => lastMonth === null)?.firstMonth ??
      getFirstOpenMonth(plan, today)
    );
  const month = getFirstOpenMonth(plan, plan.endDate);
  return findPauseInMonth(plan, month)?.firstMonth ?? month;
}

/** Continues a plan that has ended or has an open pause. Its idle months become one closed pause. */
export function resumePlan(
  plan: RecurringPlan,
  resumeMonth: IsoMonth,
  today: IsoDate,
): RecurringPlan {
  const firstMonth = getFirstIdleMonth(plan, today);
  const pauses = plan.pauses.filter((pause) => pause.firstMonth < firstMonth);
  if (resumeMonth > firstMonth) pauses.push({ firstMonth, lastMonth: addMonths(resumeMonth, -1) });
  pauses.push(...plan.pauses.filter((pause) => pause.firstMonth > resumeMonth));
  return { ...plan, pauses, endDate: hasEnded(plan, today) ? null : plan.endDate };
}

/** Returns the current terms of `plan`, from its next regular date on. The result needs a new id. */
export function copyPlan(plan: Plan, today: IsoDate): Plan {
  if (plan.kind === 'oneoff') return plan;
  const runningPlan = { ...plan, endDate: null, pauses: [] };
  const yesterday = addCalendarDays(today, -1);
  const { symbol, isin, amountCents, fee, dayOfMonth, intervalMonths } = getCurrentTerms(
    runningPlan,
    yesterday,
  );
  const startDate = findNextPurchase(runningPlan, yesterday)!.date;
  return {
    ...runningPlan,
    symbol,
    isin,
    amountCents,
    fee,
    dayOfMonth,
    intervalMonths,
    startDate,
    changes: [],
  };
}
