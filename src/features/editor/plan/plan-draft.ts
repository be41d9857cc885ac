import { MAX_DAY_OF_MONTH, type Plan } from '@/domain/plan/plan';
import type { IsoDate } from '@/domain/util/iso-date';

import { createTermsDraft, type TermsDraft } from './terms-draft';
import type { EditorContext } from '../hooks/use-editor-context';

export type PlanDraft = TermsDraft &
  Pick<Plan, 'kind' | 'startDate' | 'reinvestsDistributions'> & {
    grandchildId: string;
    endDate: IsoDate | null;
    noteText: string;
  };

function getDayOfMonth(date: IsoDate): number {
  return Math.min(Number(date.slice(8)), MAX_DAY_OF_MONTH);
}

export function createEmptyDraft(grandchildId: string, today: IsoDate): PlanDraft {
  return {
    grandchildId,
    security: null,
    kind: 'monthly',
    amountText: '',
    fee: { kind: 'flat', text: '' },
    dayOfMonth: 1,
    intervalMonths: 1,
    startDate: today,
    endDate: null,
    noteText: '',
    reinvestsDistributions: false,
  };
}

/** The draft holds the first terms of `plan`, not its current ones. */
export function createDraftFromPlan(
  plan: Plan,
  grandchildId: string,
  context: EditorContext,
): PlanDraft {
  const { kind, startDate, note, reinvestsDistributions } = plan;
  const fields = {
    dayOfMonth: getDayOfMonth(startDate),
    intervalMonths: 1 as const,
    endDate: null,
    ...plan,
  };
  return {
    ...createTermsDraft(fields, context),
    grandchildId,
    kind,
    startDate,
    endDate: fields.endDate,
    noteText: note ?? '',
    reinvestsDistributions,
  };
}
