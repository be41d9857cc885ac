import { removePlan, upsertPlan } from '@/domain/portfolio/portfolio-edits';
import { upsertTransaction } from '@/domain/portfolio/transaction-edits';
import { keepOpeningTotals, sumRecordedPayments } from '@/domain/valuation/opening-balances';

import {
  buildFundSwitch,
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
  buildStatement,
  buildValuationInput,
} from '../../support/builders';

// buildPlan() has paid in €300 by the date of BALANCE.
const closes = { '2026-03-01': 100, '2026-06-05': 100, '2026-06-08': 100 };
const market = buildValuationInput([], { closes }, { symbol: 'IQQH.DE', closes });
const BALANCE = buildStatement({ additionalPaidInCents: 50_000 });

function computeAdditionalCents(plans, edit, usedMarket = market) {
  const portfolio = buildPortfolio({ plans, transactions: [BALANCE] });
  const [emma] = keepOpeningTotals([portfolio], edit(portfolio), usedMarket).grandchildren;
  return emma.transactions[0].additionalPaidInCents;
}

function createPlanEdit(plan) {
  return (portfolio) => upsertPlan(portfolio, 'emma', plan);
}

describe('the stored part of an opening balance', () => {
  it('shrinks by the earlier payments of a new plan', () => {
    expect(computeAdditionalCents([], createPlanEdit(buildPlan()))).toBe(20_000);
  });

  it('shrinks without any prices too', () => {
    expect(computeAdditionalCents([], createPlanEdit(buildPlan()), buildValuationInput([]))).toBe(
      20_000,
    );
  });

  it('is zero when a new plan records more than the total', () => {
    expect(computeAdditionalCents([], createPlanEdit(buildPlan({ amountCents: 20_000 })))).toBe(0);
  });

  it('grows by the earlier payments of a deleted plan', () => {
    expect(
      computeAdditionalCents([buildPlan()], (portfolio) => removePlan(portfolio, 'plan')),
    ).toBe(80_000);
  });

  it('stays as entered when the balance itself is corrected', () => {
    const edit = (portfolio) =>
      upsertTransaction(portfolio, 'emma', { ...BALANCE, date: '2026-04-20' });

    expect(computeAdditionalCents([buildPlan()], edit)).toBe(50_000);
  });
});

describe('the recorded payments', () => {
  it('include those that a switch brought in', () => {
    const emma = buildGrandchild('Emma', [buildPlan()], { transactions: [buildFundSwitch()] });

    expect(sumRecordedPayments({ ...BALANCE, symbol: 'IQQH.DE' }, emma, market)).toBe(30_000);
  });

  it("leave out Saturday's purchase from a balance of Sunday", () => {
    const emma = buildGrandchild('Emma', [buildOneOffPlan({ startDate: '2026-06-06' })]);

    expect(sumRecordedPayments({ ...BALANCE, date: '2026-06-07' }, emma, market)).toBe(0);
  });
});
