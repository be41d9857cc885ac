import { removePlan, upsertPlan } from '@/domain/portfolio/portfolio-edits';
import { findTransactionConflict } from '@/domain/portfolio/transaction-conflicts';
import { removeTransaction, upsertTransaction } from '@/domain/portfolio/transaction-edits';

import {
  buildFundSwitch,
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
  buildStatement,
  buildWithdrawal,
} from '../../support/builders';

const OPENING_BALANCE = buildStatement({
  id: 'opening',
  date: '2026-04-30',
  additionalPaidInCents: 30_000,
});

function buildFamily(plans, transactions, noahsTransactions = []) {
  return buildPortfolio({
    grandchildren: [
      buildGrandchild('Emma', plans, { transactions }),
      buildGrandchild('Noah', [], { transactions: noahsTransactions }),
    ],
  });
}

function findConflictKind(portfolio, edit) {
  return findTransactionConflict([portfolio], edit(portfolio))?.kind;
}

describe('a statement is unfunded', () => {
  it.each([
    ['is deleted', (portfolio) => removePlan(portfolio, 'plan')],
    ['moves to a sibling', (portfolio) => upsertPlan(portfolio, 'noah', buildPlan())],
    [
      'gets another security',
      (portfolio) => upsertPlan(portfolio, 'emma', buildPlan({ symbol: 'SPY' })),
    ],
    [
      'starts after it',
      (portfolio) => upsertPlan(portfolio, 'emma', buildPlan({ startDate: '2026-05-16' })),
    ],
  ])('when its only plan %s', (_name, edit) => {
    expect(findConflictKind(buildFamily([buildPlan()], [buildStatement()]), edit)).toBe('unfunded');
  });

  it('when the switch into its security is removed', () => {
    const portfolio = buildFamily(
      [buildPlan()],
      [buildFundSwitch(), buildStatement({ symbol: 'IQQH.DE' })],
    );

    expect(
      findConflictKind(portfolio, () => removeTransaction(portfolio, 'emma', 'switch', [])),
    ).toBe('unfunded');
  });
});

it('finds a withdrawal whose opening balance is removed', () => {
  const portfolio = buildFamily([], [OPENING_BALANCE, buildWithdrawal()]);

  expect(
    findConflictKind(portfolio, () => removeTransaction(portfolio, 'emma', 'opening', [])),
  ).toBe('unfunded');
});

describe('an opening balance counts twice', () => {
  it('when an earlier plan moves to its grandchild', () => {
    const portfolio = buildFamily([buildPlan()], [], [OPENING_BALANCE]);

    expect(findConflictKind(portfolio, () => upsertPlan(portfolio, 'noah', buildPlan()))).toBe(
      'counted_twice',
    );
  });

  it('when an earlier change sets its security', () => {
    const plan = buildPlan({ symbol: 'SPY' });
    const portfolio = buildFamily([plan], [OPENING_BALANCE]);
    const changes = [{ effectiveMonth: '2026-04', symbol: 'VWCE.DE', isin: null }];

    expect(
      findConflictKind(portfolio, () => upsertPlan(portfolio, 'emma', { ...plan, changes })),
    ).toBe('counted_twice');
  });
});

describe('there is no conflict', () => {
  it('while another plan funds the position', () => {
    const portfolio = buildFamily([buildPlan(), buildOneOffPlan()], [buildStatement()]);

    expect(findConflictKind(portfolio, () => removePlan(portfolio, 'gift'))).toBeUndefined();
  });

  it("when the first purchase is on the statement's date", () => {
    const portfolio = buildFamily([buildPlan()], [buildStatement()]);
    const plan = buildPlan({ startDate: '2026-05-15' });

    expect(findConflictKind(portfolio, () => upsertPlan(portfolio, 'emma', plan))).toBeUndefined();
  });

  it('when the statement was unfunded before the edit', () => {
    const portfolio = buildFamily([buildPlan({ symbol: 'SPY' })], [buildStatement()]);

    expect(findConflictKind(portfolio, () => removePlan(portfolio, 'plan'))).toBeUndefined();
  });

  it('when a plan that the opening balance leaves out is corrected', () => {
    const portfolio = buildFamily([buildPlan()], [OPENING_BALANCE]);
    const plan = buildPlan({ amountCents: 5000 });

    expect(findConflictKind(portfolio, () => upsertPlan(portfolio, 'emma', plan))).toBeUndefined();
  });

  it('when the opening balance itself is corrected', () => {
    const portfolio = buildFamily([buildPlan()], [{ ...OPENING_BALANCE, date: '2026-01-01' }]);

    expect(
      findConflictKind(portfolio, () => upsertTransaction(portfolio, 'emma', OPENING_BALANCE)),
    ).toBeUndefined();
  });
});
