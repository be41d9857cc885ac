import type { IconName } from '@/components/ui/icon';
import type { AmountChange, Plan } from '@/domain/plan/plan';
import type { PortfolioChange } from '@/domain/portfolio/differences';
import { getShortSecurityName } from '@/domain/portfolio/portfolio';
import {
  describeAmount,
  describeAmountChange,
  describeEnd,
  describeStart,
  type PlanTextContext,
} from '@/lib/plan-text';
import type { Tone } from '@/theme/colors';

type Line = string | null | undefined | false;

type ChangeText = { icon: IconName; tone?: Tone; title: string; details?: Line[] };

function listMissingChanges(changes: AmountChange[], from: AmountChange[]): AmountChange[] {
  return changes.filter(
    (change) =>
      !from.some(
        (other) =>
          other.effectiveDate === change.effectiveDate && other.amountCents === change.amountCents,
      ),
  );
}

function listPlanDifferences(previous: Plan, plan: Plan, context: PlanTextContext): Line[] {
  const { t, formatShortMoney } = context.i18n;
  const hasChanged = (field: keyof Plan): boolean => previous[field] !== plan[field];
  return [
    hasChanged('amountCents') &&
      t('change.amount', {
        amount: formatShortMoney(plan.amountCents, context.currency),
        previous: formatShortMoney(previous.amountCents, context.currency),
      }),
    ...listMissingChanges(plan.amountChanges, previous.amountChanges).map((change) =>
      describeAmountChange(change, context),
    ),
    ...listMissingChanges(previous.amountChanges, plan.amountChanges).map((change) =>
      t('change.withdrawn', { change: describeAmountChange(change, context) }),
    ),
    hasChanged('intervalMonths') && t('change.interval', { amount: describeAmount(plan, context) }),
    hasChanged('dayOfMonth') && t('change.day', { day: plan.dayOfMonth ?? '' }),
    hasChanged('endDate') && (describeEnd(plan, context) ?? t('change.noEnd')),
    hasChanged('note') &&
      (plan.note === null ? t('change.noNote') : t('change.note', { note: plan.note })),
    hasChanged('reinvestsDistributions') &&
      t(plan.reinvestsDistributions ? 'change.reinvests' : 'change.paysOut'),
    hasChanged('isin') && t('change.isin'),
  ];
}

/** `securityNames` must cover the plans of both the stored and the incoming portfolio. */
export function describeChange(
  change: PortfolioChange,
  securityNames: Record<string, string>,
  context: PlanTextContext,
): ChangeText {
  const { t } = context.i18n;
  const describePlan = (plan: Plan): Line[] => [
    describeAmount(plan, context),
    plan.note,
    getShortSecurityName({ securityNames }, plan.symbol),
    describeStart(plan, context),
  ];

  switch (change.type) {
    case 'portfolio_renamed':
    case 'grandchild_renamed':
      return {
        icon: 'pencil-outline',
        title: t('change.renamed', { name: change.name }),
        details: [t('change.before', { previous: change.previousName })],
      };
    case 'currency_changed':
      return {
        icon: 'cash-multiple',
        title: t('change.currency', { currency: t(`currency.${change.currency}`) }),
        details: [t('change.before', { previous: t(`currency.${change.previousCurrency}`) })],
      };
    case 'grandchild_added':
      return {
        icon: 'account-plus-outline',
        title: t('change.grandchildAdded', { name: change.name }),
      };
    case 'grandchild_removed':
      return {
        icon: 'account-minus-outline',
        tone: 'warning',
        title: t('change.grandchildRemoved', { name: change.name }),
        details: [change.planCount > 0 && t('change.withPlans', { count: change.planCount })],
      };
    case 'plan_added':
      return {
        icon: change.plan.kind === 'oneoff' ? 'gift-outline' : 'plus',
        title: t(`planAdded.${change.plan.kind}`, { name: change.grandchildName }),
        details: describePlan(change.plan),
      };
    case 'plan_removed':
      return {
        icon: 'minus',
        tone: 'warning',
        title: t(`planRemoved.${change.plan.kind}`, { name: change.grandchildName }),
        details: describePlan(change.plan),
      };
    case 'plan_changed':
      return {
        icon: 'pencil-outline',
        title: t(`planChanged.${change.plan.kind}`, { name: change.grandchildName }),
        details: [
          ...listPlanDifferences(change.previousPlan, change.plan, context),
          getShortSecurityName({ securityNames }, change.plan.symbol),
        ],
      };
  }
}
