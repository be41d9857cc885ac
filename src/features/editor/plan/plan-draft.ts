import { MAX_DAY_OF_MONTH, type Plan } from '@/domain/plan/plan';
import { getCurrentTerms } from '@/domain/plan/schedule';
import {
  countFullYears,
  getAnniversary,
  UPCOMING_OCCASION_DAYS,
} from '@/domain/portfolio/birthdays';
import { listPlans, type Grandchild } from '@/domain/portfolio/portfolio';
import { addCalendarDays, type IsoDate } from '@/domain/util/iso-date';

import { createTermsDraft, type TermsDraft } from './terms-draft';
import { getChosenSecurity } from '../fund-search/chosen-security';
import type { EditorContext } from '../hooks/use-editor-context';

const CHRISTMAS_EVE = '2000-12-24';

export const RHYTHMS = ['monthly', 'yearly', 'oneoff'] as const;

export type Rhythm = (typeof RHYTHMS)[number];
export type Occasion = 'birthday' | 'christmas';

export type PlanDraft = Omit<TermsDraft, 'dayOfMonth'> &
  Pick<Plan, 'kind' | 'startDate'> & {
    /** Each of them gets a plan of their own. */
    grandchildIds: string[];
    /** Null follows the start date. */
    dayOfMonth: number | null;
    endDate: IsoDate | null;
    occasion: Occasion | null;
    /** By grandchild id. For a birthday, these replace the date that the birth date gives. */
    birthdayDates: Record<string, IsoDate>;
    noteText: string;
    /** Null until the user answers. */
    reinvestsDistributions: boolean | null;
  };

export function getDayOfMonth({
  dayOfMonth,
  startDate,
}: Pick<PlanDraft, 'dayOfMonth' | 'startDate'>): number {
  return dayOfMonth ?? Math.min(Number(startDate.slice(8)), MAX_DAY_OF_MONTH);
}

export function getRhythm({ kind, intervalMonths }: PlanDraft): Rhythm {
  return kind === 'monthly' && intervalMonths === 12 ? 'yearly' : kind;
}

export function selectRhythm(draft: PlanDraft, rhythm: Rhythm): Partial<PlanDraft> {
  if (rhythm === getRhythm(draft)) return {};
  if (rhythm === 'oneoff') return { kind: 'oneoff' };
  if (rhythm === 'yearly') return { kind: 'monthly', intervalMonths: 12, dayOfMonth: null };
  return {
    kind: 'monthly',
    intervalMonths: 1,
    occasion: null,
    noteText: draft.occasion ? '' : draft.noteText,
  };
}

/** Returns the latest anniversary of `date`, or the next one if it is near. */
function getNearestAnniversary(date: IsoDate, today: IsoDate): IsoDate {
  return getAnniversary(date, countFullYears(date, addCalendarDays(today, UPCOMING_OCCASION_DAYS)));
}

/** Selecting the current occasion again clears it. */
export function toggleOccasion(
  draft: PlanDraft,
  occasion: Occasion,
  { i18n, today }: EditorContext,
): Partial<PlanDraft> {
  if (occasion === draft.occasion) return { occasion: null, noteText: '' };
  return {
    occasion,
    noteText: i18n.t(`occasion.${occasion}`),
    kind: getRhythm(draft) === 'yearly' ? 'monthly' : 'oneoff',
    dayOfMonth: null,
    startDate:
      occasion === 'christmas' ? getNearestAnniversary(CHRISTMAS_EVE, today) : draft.startDate,
  };
}

/** Returns undefined for a birthday that is not known. */
export function getStartDate(
  draft: PlanDraft,
  { id, birthDate }: Grandchild,
  today: IsoDate,
): IsoDate | undefined {
  if (draft.occasion !== 'birthday') return draft.startDate;
  return (
    draft.birthdayDates[id] ?? (birthDate ? getNearestAnniversary(birthDate, today) : undefined)
  );
}

/** Presets the security of the grandchild's latest recurring plan, or else of a sibling's. */
export function createEmptyDraft(
  grandchild: Grandchild,
  { portfolio, today }: EditorContext,
): PlanDraft {
  const latestPlan = [...listPlans(portfolio.grandchildren), ...grandchild.plans]
    .filter((plan) => plan.kind === 'monthly')
    .at(-1);
  return {
    grandchildIds: [grandchild.id],
    security: latestPlan ? getChosenSecurity(portfolio, getCurrentTerms(latestPlan, today)) : null,
    kind: 'monthly',
    amountText: '',
    fee: { kind: 'flat', text: '' },
    dayOfMonth: null,
    intervalMonths: 1,
    startDate: today,
    endDate: null,
    occasion: null,
    birthdayDates: {},
    noteText: '',
    reinvestsDistributions: null,
  };
}

/** The draft holds the first terms of `plan`, not its current ones. */
export function createDraftFromPlan(
  plan: Plan,
  grandchildId: string,
  context: EditorContext,
): PlanDraft {
  const { kind, startDate, note, reinvestsDistributions } = plan;
  return {
    ...createTermsDraft({ dayOfMonth: 1, intervalMonths: 1, ...plan }, context),
    grandchildIds: [grandchildId],
    kind,
    startDate,
    dayOfMonth: plan.kind === 'monthly' ? plan.dayOfMonth : null,
    endDate: plan.kind === 'monthly' ? plan.endDate : null,
    occasion: null,
    birthdayDates: {},
    noteText: note ?? '',
    reinvestsDistributions,
  };
}
