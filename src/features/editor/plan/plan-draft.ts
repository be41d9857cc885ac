import { MAX_DAY_OF_MONTH, type Plan } from '@/domain/plan/plan';
import { getCurrentTerms } from '@/domain/plan/schedule';
import {
  countFullYears,
  getAnniversary,
  UPCOMING_OCCASION_DAYS,
} from '@/domain/portfolio/birthdays';
import { listPlans, type Grandchild } from '@/domain/portfolio/portfolio';
import { addCalendarDays, type IsoDate } from '@/domain/util/iso-date';

import { hasDistributingSecurity } from './reinvestment-choice';
import { createTermsDraft, type TermsDraft } from './terms-draft';
import type { EditorContext } from '../hooks/use-editor-context';
import { getChosenSecurity } from '../security-search/chosen-security';

const CHRISTMAS_EVE = '2000-12-24';

export const FREQUENCIES = ['monthly', 'yearly', 'oneoff'] as const;

export type Frequency = (typeof FREQUENCIES)[number];
export type Occasion = 'birthday' | 'christmas';

export type PlanDraft = Omit<TermsDraft, 'dayOfMonth'> &
  Pick<Plan, 'kind' | 'startDate'> & {
    /** Each of them gets a plan of their own. */
    grandchildIds: string[];
    /** Null follows the start date. */
    dayOfMonth: number | null;
    endDate: IsoDate | null;
    occasion: Occasion | null;
    /** What clearing the occasion restores. */
    beforeOccasion?: Pick<PlanDraft, 'kind' | 'startDate' | 'dayOfMonth' | 'noteText'>;
    /** By grandchild id. For a birthday, these replace the date that the birth date gives. */
    birthdayDates: Record<string, IsoDate>;
    noteText: string;
    /** Null until the user selects an option. */
    reinvestsDistributions: boolean | null;
  };

export function getDayOfMonth({
  dayOfMonth,
  startDate,
}: Pick<PlanDraft, 'dayOfMonth' | 'startDate'>): number {
  return dayOfMonth ?? Math.min(Number(startDate.slice(8)), MAX_DAY_OF_MONTH);
}

/** A recurring plan that starts after the 28th starts on that day, so that it buys in that month. */
export function isDayMoved({ kind, dayOfMonth, startDate }: PlanDraft): boolean {
  return kind === 'monthly' && dayOfMonth === null && Number(startDate.slice(8)) > MAX_DAY_OF_MONTH;
}

export function getFrequency({ kind, intervalMonths }: PlanDraft): Frequency {
  return kind === 'monthly' && intervalMonths === 12 ? 'yearly' : kind;
}

function clearOccasion({ beforeOccasion }: PlanDraft): Partial<PlanDraft> {
  return { ...beforeOccasion, occasion: null, beforeOccasion: undefined };
}

export function selectFrequency(draft: PlanDraft, frequency: Frequency): Partial<PlanDraft> {
  if (frequency === getFrequency(draft)) return {};
  if (frequency === 'oneoff') return { kind: 'oneoff' };
  if (frequency === 'yearly') return { kind: 'monthly', intervalMonths: 12, dayOfMonth: null };
  return { ...clearOccasion(draft), kind: 'monthly', intervalMonths: 1 };
}

/** Returns the latest anniversary of `date`, or the next one if it is near. */
function getNearestAnniversary(date: IsoDate, today: IsoDate): IsoDate {
  return getAnniversary(date, countFullYears(date, addCalendarDays(today, UPCOMING_OCCASION_DAYS)));
}

function getAnniversaryOnOrAfter(date: IsoDate, earliestDate: IsoDate): IsoDate {
  return getAnniversary(
    date,
    Math.max(countFullYears(date, addCalendarDays(earliestDate, -1)) + 1, 0),
  );
}

/** Returns the anniversary of `date` in the year of a start date that the user has entered. */
function findAnniversaryInEnteredYear(
  date: IsoDate,
  startDate: IsoDate,
  today: IsoDate,
): IsoDate | undefined {
  return startDate === today
    ? undefined
    : getAnniversaryOnOrAfter(date, `${startDate.slice(0, 4)}-01-01`);
}

/** Keeps an entered year and note. Selecting the current occasion again clears it. */
export function toggleOccasion(
  draft: PlanDraft,
  occasion: Occasion,
  { i18n, today }: EditorContext,
): Partial<PlanDraft> {
  if (occasion === draft.occasion) return clearOccasion(draft);
  const { kind, startDate, dayOfMonth, noteText } = draft.beforeOccasion ?? draft;
  const christmasDate =
    findAnniversaryInEnteredYear(CHRISTMAS_EVE, startDate, today) ??
    getNearestAnniversary(CHRISTMAS_EVE, today);
  return {
    occasion,
    beforeOccasion: { kind, startDate, dayOfMonth, noteText },
    noteText: noteText || i18n.t(`occasion.${occasion}`),
    kind: getFrequency(draft) === 'yearly' ? 'monthly' : 'oneoff',
    dayOfMonth: null,
    startDate: occasion === 'christmas' ? christmasDate : startDate,
  };
}

/** True when `draft` is for several grandchildren and starts before this one's birth. */
export function startsBeforeBirth(draft: PlanDraft, { birthDate }: Grandchild): boolean {
  return draft.grandchildIds.length > 1 && birthDate !== null && draft.startDate < birthDate;
}

function getBirthdayDate(draft: PlanDraft, birthDate: IsoDate, today: IsoDate): IsoDate {
  const getDefaultDate = draft.kind === 'oneoff' ? getNearestAnniversary : getAnniversaryOnOrAfter;
  return (
    findAnniversaryInEnteredYear(birthDate, draft.startDate, today) ??
    getDefaultDate(birthDate, today)
  );
}

/** Returns undefined for a birthday that is not known. */
export function getStartDate(
  draft: PlanDraft,
  grandchild: Grandchild,
  today: IsoDate,
): IsoDate | undefined {
  const { id, birthDate } = grandchild;
  if (draft.occasion === 'birthday')
    return (
      draft.birthdayDates[id] ?? (birthDate ? getBirthdayDate(draft, birthDate, today) : undefined)
    );
  if (!birthDate || draft.kind === 'oneoff' || !startsBeforeBirth(draft, grandchild))
    return draft.startDate;
  return getFrequency(draft) === 'yearly'
    ? getAnniversaryOnOrAfter(draft.startDate, birthDate)
    : birthDate;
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
    // Without a distributing security, `false` is a default and not a choice.
    reinvestsDistributions:
      reinvestsDistributions || (hasDistributingSecurity(plan, context) ? false : null),
  };
}
