import type { Pause, Plan, RecurringPlan } from '@/domain/plan/plan';
import { getShortSecurityName, type SecurityNames } from '@/domain/portfolio/portfolio';
import { hasSameContent } from '@/domain/util/content';
import { addMonths } from '@/domain/util/iso-month';
import { describeFee, describePausePeriod, describePlanChange } from '@/lib/plan-history-text';
import { describeEnd, type PlanTextContext } from '@/lib/plan-text';

export type Line = string | null | undefined | false;

/** Describes the entries that are new or changed, and those whose month has no entry any more. */
function listEntryLines<Entry>(
  [previous, next]: [RecurringPlan, RecurringPlan],
  listEntries: (plan: RecurringPlan) => Entry[],
  getMonth: (entry: Entry) => string,
  describeEntry: (plan: RecurringPlan, entry: Entry) => string,
  { i18n }: PlanTextContext,
): string[] {
  const newEntries = listEntries(next).filter(
    (entry) => !listEntries(previous).some((other) => hasSameContent(entry, other)),
  );
  const months = listEntries(next).map(getMonth);
  const removedEntries = listEntries(previous).filter((entry) => !months.includes(getMonth(entry)));
  return [
    ...removedEntries.map((entry) =>
      i18n.t('change.removedLine', { line: describeEntry(previous, entry) }),
    ),
    ...newEntries.map((entry) => describeEntry(next, entry)),
  ];
}

export function describePause(pause: Pause, context: PlanTextContext): string {
  const { t, formatMonth } = context.i18n;
  const sentence = t('change.pause', { period: describePausePeriod(pause, context) });
  if (pause.lastMonth === null) return sentence;
  return `${sentence} ${t('change.resumes', { month: formatMonth(addMonths(pause.lastMonth, 1)) })}`;
}

function listScheduleLines(
  previous: RecurringPlan,
  next: RecurringPlan,
  names: SecurityNames,
  context: PlanTextContext,
): Line[] {
  const { t } = context.i18n;
  return [
    ...listEntryLines(
      [previous, next],
      (plan) => plan.changes,
      (change) => change.effectiveMonth,
      (plan, change) => describePlanChange(plan, change, names, context),
      context,
    ),
    ...listEntryLines(
      [previous, next],
      (plan) => plan.pauses,
      (pause) => pause.firstMonth,
      (_plan, pause) => describePause(pause, context),
      context,
    ),
    previous.intervalMonths !== next.intervalMonths && t(`newInterval.${next.intervalMonths}`),
    previous.dayOfMonth !== next.dayOfMonth && t('change.day', { day: next.dayOfMonth }),
    previous.endDate !== next.endDate && (describeEnd(next, context) ?? t('change.noEnd')),
  ];
}

export function listPlanDifferences(
  previous: Plan,
  next: Plan,
  names: SecurityNames,
  context: PlanTextContext,
): Line[] {
  const { t, formatDate, formatShortMoney } = context.i18n;
  const hasChanged = (field: keyof Plan): boolean => !hasSameContent(previous[field], next[field]);
  return [
    hasChanged('amountCents') &&
      t('change.amount', {
        amount: formatShortMoney(next.amountCents, context.currency),
        previous: formatShortMoney(previous.amountCents, context.currency),
      }),
    hasChanged('startDate') &&
      t('change.date', {
        date: formatDate(next.startDate),
        previous: formatDate(previous.startDate),
      }),
    hasChanged('symbol')
      ? t('planTerm.fund', { name: getShortSecurityName(names, next.symbol) })
      : hasChanged('isin') && t('change.isin'),
    hasChanged('symbol') &&
      t('change.before', { previous: getShortSecurityName(names, previous.symbol) }),
    ...(previous.kind === 'monthly' && next.kind === 'monthly'
      ? listScheduleLines(previous, next, names, context)
      : []),
    hasChanged('fee') && describeFee(next.fee, context),
    hasChanged('note') &&
      (next.note === null ? t('change.noNote') : t('change.note', { note: next.note })),
    hasChanged('reinvestsDistributions') &&
      t(next.reinvestsDistributions ? 'change.reinvests' : 'change.paysOut'),
  ];
}
