import type { IconName } from '@/components/ui/icon';
import type { Plan, PlanChange, RecurringPlan } from '@/domain/plan/plan';
import { hasEnded } from '@/domain/plan/schedule';
import { getShortSecurityName } from '@/domain/portfolio/portfolio';
import { sortByDate } from '@/domain/util/dated-points';
import {
  describeFee,
  describePausePeriod,
  getAmountStep,
  listChangedTerms,
} from '@/lib/plan-history-text';
import type { PlanActionParams } from '@/lib/routes';

import type { EditorContext } from '../hooks/use-editor-context';

type HistoryLine = Pick<PlanActionParams, 'action' | 'month'> & {
  /** A date or a month. */
  date: string;
  icon: IconName;
  title: string;
  details: (string | null | false)[];
};

function buildStartLine(plan: Plan, context: EditorContext): HistoryLine {
  const { t, formatDate, formatShortMoney } = context.i18n;
  const amount = formatShortMoney(plan.amountCents, context.currency);
  const date = formatDate(plan.startDate);
  const isRecurring = plan.kind === 'monthly';
  const startTitle = t(
    plan.startDate > context.today ? 'planHistory.startsWith' : 'planHistory.startedWith',
    { amount },
  );
  return {
    action: 'start',
    date: plan.startDate,
    icon: isRecurring ? 'flag-outline' : 'gift-outline',
    title: isRecurring ? startTitle : (plan.note ?? t('plan.once', { amount })),
    details: [
      isRecurring ? t('planHistory.dateAndDay', { date, day: plan.dayOfMonth }) : date,
      isRecurring && plan.intervalMonths !== 1 && t(`interval.${plan.intervalMonths}`),
      getShortSecurityName(context.portfolio, plan.symbol),
      isRecurring && plan.note,
      plan.fee && describeFee(plan.fee, context),
      plan.reinvestsDistributions && t('change.reinvests'),
    ],
  };
}

function buildChangeLine(
  plan: RecurringPlan,
  change: PlanChange,
  context: EditorContext,
): HistoryLine {
  const { t, formatMonth } = context.i18n;
  const month = change.effectiveMonth;
  const [title = '', ...otherTerms] = listChangedTerms(plan, change, context.portfolio, context);
  const icons = {
    raised: 'trending-up',
    lowered: 'trending-down',
    unchanged: 'pencil-outline',
  } as const;
  const details = [...otherTerms, t('planHistory.from', { month: formatMonth(month) })];
  return {
    action: 'change',
    month,
    date: month,
    icon: icons[getAmountStep(plan, change)],
    title,
    details,
  };
}

/** Lists the newest line first. Each one opens the form that corrects it. */
export function listHistoryLines(plan: Plan, context: EditorContext): HistoryLine[] {
  const { t, formatDate } = context.i18n;
  if (plan.kind === 'oneoff') return [buildStartLine(plan, context)];

  const lines = plan.changes.map((change) => buildChangeLine(plan, change, context));
  for (const pause of plan.pauses) {
    const month = pause.firstMonth;
    const details = [describePausePeriod(pause, context)];
    lines.push({
      action: 'pause',
      month,
      date: month,
      icon: 'pause',
      title: t('planHistory.paused'),
      details,
    });
  }
  if (plan.endDate) {
    const title = t(hasEnded(plan, context.today) ? 'planHistory.ended' : 'planHistory.ends');
    lines.push({
      action: 'end',
      date: plan.endDate,
      icon: 'stop-circle-outline',
      title,
      details: [formatDate(plan.endDate)],
    });
  }
  return [...sortByDate(lines).reverse(), buildStartLine(plan, context)];
}
