import { removePlan, upsertPlan } from '@/domain/portfolio/portfolio-edits';
import { removeTransaction, upsertTransaction } from '@/domain/portfolio/transaction-edits';
import { findTransactionConflict } from '@/domain/valuation/transaction-conflicts';

import {
  buildFundSwitch,
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
  buildStatement,
  buildValuationInput,
  buildWithdrawal,
} from '../../support/builders';

// Every close is €100, so buildPlan() has bought 3 units by 15 May.
const closes = { '2026-03-01': 100, '2026-06-09': 100 };
const market = buildValuationInput([], { closes }, { symbol: 'IQQH.DE', closes });
const STATEMENT = buildStatement({ units: 3 });
const OPENING_BALANCE = buildStatement({
  id: 'opening',
  date: '2026-04-30',
  units: 10,
  additionalPaidInCents: 30_000,
});

function buildFamily(plans, transactions) {
  return buildPortfolio({
    grandchildren: [buildGrandchild('Emma', plans, { transactions }), buildGrandchild('Noah')],
  });
}

function findFalseGainCents(portfolio, edit) {
  return findTransactionConflict([portfolio], edit(portfolio), market)?.gainCents;
}

function createPlanEdit(plan, grandchildId = 'emma') {
  return (portfolio) => upsertPlan(portfolio, grandchildId, plan);
}

function createTransactionEdit(transaction) {
  return (portfolio) => upsertTransaction(portfolio, 'emma', transaction);
}

function createTransactionRemoval(id) {
  return (portfolio) => removeTransaction(portfolio, 'emma', id, []);
}

it.each([
  ['its plan is deleted', (portfolio) => removePlan(portfolio, 'plan'), 30_000],
  ['its plan moves to a sibling', createPlanEdit(buildPlan(), 'noah'), 30_000],
  ['its plan gets another security', createPlanEdit(buildPlan({ symbol: 'IQQH.DE' })), 30_000],
  ['its plan starts a month later', createPlanEdit(buildPlan({ startDate: '2026-04-10' })), 10_000],
  ['a gift is added before it', createPlanEdit(buildOneOffPlan()), -10_000],
  [
    'everything is sold before it',
    createTransactionEdit(
      buildWithdrawal({ date: '2026-04-20', amountCents: 20_000, closesPosition: true }),
    ),
    20_000,
  ],
])('finds a statement contradicted when %s', (_name, edit, expectedCents) => {
  expect(findFalseGainCents(buildFamily([buildPlan()], [STATEMENT]), edit)).toBe(expectedCents);
});

it('finds a statement contradicted when the switch into its security is removed', () => {
  const portfolio = buildFamily(
    [buildPlan()],
    [buildFundSwitch({ amountCents: 30_000 }), { ...STATEMENT, symbol: 'IQQH.DE' }],
  );

  expect(findFalseGainCents(portfolio, createTransactionRemoval('switch'))).toBe(30_000);
});

it('finds a withdrawal contradicted when its opening balance is removed', () => {
  const portfolio = buildFamily([], [OPENING_BALANCE, buildWithdrawal()]);

  expect(findFalseGainCents(portfolio, createTransactionRemoval('opening'))).toBe(10_000);
});

it('finds a statement contradicted by a switch into a security without prices', () => {
  const fundSwitch = buildFundSwitch({
    date: '2026-04-20',
    targetSymbol: 'EUNL.DE',
    amountCents: 20_000,
  });

  expect(
    findFalseGainCents(buildFamily([buildPlan()], [STATEMENT]), createTransactionEdit(fundSwitch)),
  ).toBe(20_000);
});

it('finds an opening balance contradicted by an earlier sale of everything', () => {
  const edit = createTransactionEdit(buildFundSwitch({ date: '2026-04-20', amountCents: 20_000 }));

  expect(findFalseGainCents(buildFamily([buildPlan()], [OPENING_BALANCE]), edit)).toBe(20_000);
});

it.each([
  [
    'an earlier statement is added',
    STATEMENT,
    createTransactionEdit(buildStatement({ id: 'earlier', date: '2026-04-20', units: 1 })),
  ],
  ['a gift is added before an opening balance', OPENING_BALANCE, createPlanEdit(buildOneOffPlan())],
  [
    'an edit explains the units of a statement',
    buildStatement({ units: 4 }),
    createPlanEdit(buildOneOffPlan()),
  ],
  [
    'a gift follows the statement',
    STATEMENT,
    createPlanEdit(buildOneOffPlan({ startDate: '2026-05-16' })),
  ],
  [
    'the difference grows by 1% of the statement',
    STATEMENT,
    createPlanEdit(buildPlan({ amountCents: 10_100 })),
  ],
  [
    'the statement itself is corrected',
    STATEMENT,
    createTransactionEdit({ ...STATEMENT, units: 30 }),
  ],
])('finds no conflict when %s', (_name, statement, edit) => {
  expect(findFalseGainCents(buildFamily([buildPlan()], [statement]), edit)).toBeUndefined();
});
