import type { Plan } from '@/domain/plan/plan';
import { getCurrentAmount } from '@/domain/plan/schedule';
import { getSecurityName, type Portfolio } from '@/domain/portfolio/portfolio';
import type { IsoDate } from '@/domain/util/iso-date';

import { formatAmountInput } from '../input/amount-input';

export type Fund = Pick<Plan, 'symbol' | 'isin'> & { name: string };

/** The form's values, which may be incomplete or invalid. */
export type PlanDraft = Pick<
  Plan,
  'kind' | 'startDate' | 'endDate' | 'intervalMonths' | 'amountChanges' | 'reinvestsDistributions'
> & {
  grandchildId: string;
  fund: Fund | null;
  amountText: string;
  dayOfMonth: number;
  noteText: string;
};

export function getFund(portfolio: Portfolio, { symbol, isin }: Plan): Fund {
  return { symbol, isin, name: getSecurityName(portfolio, symbol) };
}

export function createEmptyDraft(grandchildId: string, today: IsoDate): PlanDraft {
  return {
    grandchildId,
    fund: null,
    kind: 'monthly',
    amountText: '',
    dayOfMonth: 1,
    startDate: today,
    endDate: null,
    intervalMonths: 1,
    amountChanges: [],
    noteText: '',
    reinvestsDistributions: false,
  };
}

type DraftContext = {
  portfolio: Portfolio;
  grandchildId: string;
  today: IsoDate;
  decimalSeparator: string;
};

/** The amount field shows the current amount, which need not be the plan's first one. */
export function createDraftFromPlan(
  plan: Plan,
  { portfolio, grandchildId, today, decimalSeparator }: DraftContext,
): PlanDraft {
  return {
    grandchildId,
    fund: getFund(portfolio, plan),
    kind: plan.kind,
    amountText: formatAmountInput(getCurrentAmount(plan, today), decimalSeparator),
    dayOfMonth: plan.dayOfMonth ?? 1,
    startDate: plan.startDate,
    endDate: plan.endDate,
    intervalMonths: plan.intervalMonths,
    amountChanges: plan.amountChanges,
    noteText: plan.note ?? '',
    reinvestsDistributions: plan.reinvestsDistributions,
  };
}
