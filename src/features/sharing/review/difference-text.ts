import { describeTransaction } from '@/components/portfolio/transaction-text';
import type { IconName } from '@/components/ui/icon';
import type { Plan } from '@/domain/plan/plan';
import { getCurrentSymbol } from '@/domain/plan/schedule';
import type { Difference } from '@/domain/portfolio/differences';
import {
  getShortSecurityName,
  type Grandchild,
  type SecurityNames,
} from '@/domain/portfolio/portfolio';
import type { Transaction } from '@/domain/portfolio/transaction';
import type { Pair } from '@/domain/util/pairing';
import { describeAmount, describeStart, type PlanTextContext } from '@/lib/plan-text';

import { listPlanDifferences, type Line } from './plan-difference-text';

type DifferenceText = { icon: IconName; title: string; details: Line[] };

/** `securityNames` must cover both the stored and the incoming portfolio. */
export type DifferenceContext = PlanTextContext & SecurityNames;

function describeGrandchildPair(
  { previous, next }: Pair<Grandchild>,
  { i18n }: DifferenceContext,
): DifferenceText {
  const { t, formatDate } = i18n;
  const { name, birthDate, plans, transactions } = next ?? previous!;
  const birthLine = birthDate && t('editor.born', { date: formatDate(birthDate) });
  const count = plans.length + transactions.length;
  const entriesLine = count > 0 && t('change.withEntries', { count });
  if (!previous)
    return {
      icon: 'account-plus-outline',
      title: t('change.grandchildAdded', { name }),
      details: [birthLine, entriesLine],
    };
  if (!next) {
    return {
      icon: 'account-minus-outline',
      title: t('change.grandchildRemoved', { name }),
      details: [entriesLine],
    };
  }
  const isRenamed = previous.name !== name;
  return {
    icon: 'pencil-outline',
    title: t(isRenamed ? 'change.renamed' : 'change.birthDate', { name }),
    details: [
      isRenamed && t('change.before', { previous: previous.name }),
      previous.birthDate !== birthDate && (birthLine ?? t('change.noBirthDate')),
    ],
  };
}

function describePlanPair(
  { previous, next }: Pair<Plan>,
  name: string,
  context: DifferenceContext,
): DifferenceText {
  const { t } = context.i18n;
  const plan = next ?? previous!;
  const symbol = getCurrentSymbol(plan, context.today);
  const securityName = getShortSecurityName(context, symbol);
  if (previous && next) {
    const details = [
      ...listPlanDifferences(previous, next, context, context),
      previous.symbol === next.symbol && securityName,
    ];
    return { icon: 'pencil-outline', title: t(`planChanged.${plan.kind}`, { name }), details };
  }
  const details = [
    describeAmount(plan, context),
    plan.note,
    securityName,
    describeStart(plan, context),
  ];
  if (!next) return { icon: 'minus', title: t(`planRemoved.${plan.kind}`, { name }), details };
  return {
    icon: plan.kind === 'oneoff' ? 'gift-outline' : 'plus',
    title: t(`planAdded.${plan.kind}`, { name }),
    details,
  };
}

export function describeInOneLine(transaction: Transaction, context: DifferenceContext): string {
  const { title, details } = describeTransaction(transaction, context, context);
  const isEverything = transaction.kind === 'withdrawal' && transaction.closesPosition;
  return [
    title,
    ...details,
    ...(isEverything ? [context.i18n.t('withdrawal.everything')] : []),
  ].join(' · ');
}

function describeTransactionPair(
  { previous, next }: Pair<Transaction>,
  name: string,
  context: DifferenceContext,
): DifferenceText {
  const { t } = context.i18n;
  if (!next)
    return {
      icon: 'minus',
      title: t('change.entryRemoved', { name }),
      details: [describeInOneLine(previous!, context)],
    };
  return {
    icon: describeTransaction(next, context, context).icon,
    title: t(previous ? 'change.entryChanged' : 'change.entryAdded', { name }),
    details: [
      describeInOneLine(next, context),
      previous && t('change.before', { previous: describeInOneLine(previous, context) }),
    ],
  };
}

export function describeDifference(
  difference: Difference,
  context: DifferenceContext,
): DifferenceText {
  const { t } = context.i18n;
  switch (difference.subject) {
    case 'name':
      return {
        icon: 'pencil-outline',
        title: t('change.renamed', { name: difference.next }),
        details: [t('change.before', { previous: difference.previous })],
      };
    case 'currency':
      return {
        icon: 'cash-multiple',
        title: t('change.currency', { currency: t(`currency.${difference.next}`) }),
        details: [t('change.before', { previous: t(`currency.${difference.previous}`) })],
      };
    case 'grandchild':
      return describeGrandchildPair(difference, context);
    case 'plan':
      return describePlanPair(difference, difference.grandchildName, context);
    case 'transaction':
      return describeTransactionPair(difference, difference.grandchildName, context);
  }
}
