import type { Plan } from '@/domain/plan/plan';
import type { CombineItem } from '@/domain/portfolio/combination';
import type { Difference } from '@/domain/portfolio/differences';
import type { Move } from '@/domain/portfolio/moved-entries';
import { getShortSecurityName } from '@/domain/portfolio/portfolio';
import type { Pair } from '@/domain/util/pairing';
import { describeFee, describePlanChange } from '@/lib/plan-history-text';
import { describeAmount, describeEnd } from '@/lib/plan-text';

import {
  describeDifference,
  describeInOneLine,
  type DifferenceContext,
} from '../review/difference-text';
import { describePause } from '../review/plan-difference-text';

type Lines = (string | undefined)[];
type VersionTexts = { subtitle?: string; stored: Lines; incoming: Lines };
type ChoiceTexts = VersionTexts & { title: string };

function listPlanLines(plan: Plan, context: DifferenceContext): Lines {
  const { t, formatDate } = context.i18n;
  const scheduleLines =
    plan.kind === 'monthly'
      ? [
          t('combine.day', { day: plan.dayOfMonth }),
          ...plan.changes.map((change) => describePlanChange(plan, change, context, context)),
          ...plan.pauses.map((pause) => describePause(pause, context)),
          describeEnd(plan, context) ?? t('combine.noEnd'),
        ]
      : [];
  return [
    describeAmount(plan.kind === 'monthly' ? { ...plan, changes: [] } : plan, context),
    getShortSecurityName(context, plan.symbol),
    plan.isin ?? undefined,
    formatDate(plan.startDate),
    plan.note ? t('change.note', { note: plan.note }) : t('combine.noNote'),
    describeFee(plan.fee, context),
    t(plan.reinvestsDistributions ? 'change.reinvests' : 'change.paysOut'),
    ...scheduleLines,
  ];
}

function keepDifferingLines<Entry>(
  { previous, next }: Pair<Entry>,
  listLines: (entry: Entry) => Lines,
): Pick<VersionTexts, 'stored' | 'incoming'> {
  const [stored, incoming] = [listLines(previous!), listLines(next!)];
  return {
    stored: stored.filter((line) => !incoming.includes(line)),
    incoming: incoming.filter((line) => !stored.includes(line)),
  };
}

/** Describes what tells the two versions of an entry apart. `difference` must have both. */
function describeVersions(difference: Difference, context: DifferenceContext): VersionTexts {
  const { t, formatDate } = context.i18n;
  switch (difference.subject) {
    case 'name':
      return keepDifferingLines(difference, (name) => [name]);
    case 'currency':
      return keepDifferingLines(difference, (currency) => [t(`currency.${currency}`)]);
    case 'grandchild':
      return keepDifferingLines(difference, ({ name, birthDate }) => [
        name,
        birthDate ? t('editor.born', { date: formatDate(birthDate) }) : undefined,
      ]);
    case 'plan': {
      const { symbol } = difference.previous!;
      return {
        subtitle:
          symbol === difference.next!.symbol ? getShortSecurityName(context, symbol) : undefined,
        ...keepDifferingLines(difference, (plan) => listPlanLines(plan, context)),
      };
    }
    case 'transaction':
      return keepDifferingLines(difference, (transaction) => [
        describeInOneLine(transaction, context),
      ]);
  }
}

/** Describes what only `version` has as an addition to the other version, never as a removal. */
export function listEntryLines(
  difference: Difference,
  version: 'stored' | 'incoming',
  context: DifferenceContext,
): string[] {
  const reversed = {
    ...difference,
    previous: difference.next,
    next: difference.previous,
  } as Difference;
  const { details } = describeDifference(version === 'stored' ? reversed : difference, context);
  return details.flatMap((line) => line || []);
}

/** "Plan for Emma" */
export function describeSubject(
  difference: Difference,
  { i18n: { t } }: DifferenceContext,
): string {
  switch (difference.subject) {
    case 'grandchild':
      return t('combineSubject.grandchild', {
        name: (difference.previous ?? difference.next!).name,
      });
    case 'plan':
      return t(`combineSubject.${(difference.previous ?? difference.next!).kind}`, {
        name: difference.grandchildName,
      });
    case 'transaction':
      return t('combineSubject.transaction', { name: difference.grandchildName });
    default:
      return t(`combineSubject.${difference.subject}`);
  }
}

/** Names the two grandchildren, and what the entry has in both versions. */
function describeMove(
  { removal, addition }: Move,
  versions: VersionTexts,
  context: DifferenceContext,
): ChoiceTexts {
  const { t } = context.i18n;
  const names = { stored: removal.grandchildName, incoming: addition.grandchildName };
  // What differs within a plan has items of its own.
  const { stored, incoming } = removal.subject === 'plan' ? { stored: [], incoming: [] } : versions;
  const storedLines = listEntryLines(removal, 'stored', context);
  const commonLines = listEntryLines(addition, 'incoming', context).filter((line) =>
    storedLines.includes(line),
  );
  return {
    title: describeSubject(
      { ...addition, grandchildName: t('combineChoice.eitherChild', names) },
      context,
    ),
    subtitle: commonLines.join('\n'),
    stored: [t('combineChoice.forChild', { name: names.stored }), ...stored],
    incoming: [t('combineChoice.forChild', { name: names.incoming }), ...incoming],
  };
}

/** `item` must have two versions. */
export function describeChoice(
  { difference, move }: CombineItem,
  context: DifferenceContext,
): ChoiceTexts {
  const versions = describeVersions(difference, context);
  return move
    ? describeMove(move, versions, context)
    : { title: describeSubject(difference, context), ...versions };
}
