import * as fc from 'fast-check';

import { findPauseInMonth, planSchema } from '@/domain/plan/plan';
import {
  addChange,
  addPause,
  copyPlan,
  findOverlappingPause,
  getFirstIdleMonth,
  removeChange,
  removePause,
  resumePlan,
} from '@/domain/plan/plan-edits';
import { listScheduledPurchases } from '@/domain/plan/schedule';

import { assertProperty } from '../../support/arbitraries';
import { buildPlan } from '../../support/builders';
import { listPurchases } from '../../support/purchases';

const LAST_DATE = '2028-12-31';
const MONTHS = Array.from({ length: 36 }, (_, index) =>
  new Date(Date.UTC(2026, index)).toISOString().slice(0, 7),
);
const FIRST_TERMS = { amountCents: 5000, dayOfMonth: 15, intervalMonths: 1 };
const initialPlan = buildPlan({ ...FIRST_TERMS, startDate: '2026-01-01' });

const month = fc.constantFrom(...MONTHS.slice(1));
const terms = fc.record(
  {
    amountCents: fc.integer({ min: 100, max: 50_000 }),
    dayOfMonth: fc.integer({ min: 1, max: 28 }),
    intervalMonths: fc.constantFrom(1, 2, 3, 6, 12),
  },
  { requiredKeys: [] },
);
const actions = fc.array(
  fc.record({
    type: fc.constantFrom('change', 'removeChange', 'pause', 'removePause', 'end', 'resume'),
    month,
    lastMonth: fc.option(month, { freq: 3 }),
    terms,
  }),
  { maxLength: 15, size: 'max' },
);

/** The model has one cell for each month: the terms that are set in it, and whether it is paused. */
function createModel() {
  return { endDate: null, cells: MONTHS.map((name) => ({ name, terms: {}, isPaused: false })) };
}

function listModelMonths({ cells }) {
  let current = FIRST_TERMS;
  let anchorIndex = 0;
  return cells.map((cell, index) => {
    current = { ...current, ...cell.terms };
    if (cell.terms.intervalMonths) anchorIndex = index;
    const date = `${cell.name}-${String(current.dayOfMonth).padStart(2, '0')}`;
    return {
      cell,
      date,
      amount: current.amountCents / 100,
      isDue: (index - anchorIndex) % current.intervalMonths === 0,
    };
  });
}

function setPaused({ cells }, { firstMonth, lastMonth }, isPaused) {
  for (const cell of cells)
    if (cell.name >= firstMonth && cell.name <= (lastMonth ?? LAST_DATE)) cell.isPaused = isPaused;
}

/** Applies `action` to `model` and returns the edited plan. An action that the editor refuses changes nothing. */
function applyAction(plan, model, action) {
  const getCell = (name) => model.cells.find((cell) => cell.name === name);
  const pause = { firstMonth: action.month, lastMonth: action.lastMonth };
  const isIdle = plan.endDate !== null || plan.pauses.at(-1)?.lastMonth === null;

  if (action.type === 'change') {
    Object.assign(getCell(action.month).terms, action.terms);
    return addChange(plan, { effectiveMonth: action.month, ...action.terms });
  }
  if (action.type === 'removeChange' && plan.changes[0]) {
    getCell(plan.changes[0].effectiveMonth).terms = {};
    return removeChange(plan, plan.changes[0].effectiveMonth);
  }
  if (
    action.type === 'pause' &&
    (pause.lastMonth ?? LAST_DATE) >= pause.firstMonth &&
    !findOverlappingPause(plan, pause)
  ) {
    setPaused(model, pause, true);
    return addPause(plan, pause);
  }
  if (action.type === 'removePause' && plan.pauses[0]) {
    setPaused(model, plan.pauses[0], false);
    return removePause(plan, plan.pauses[0].firstMonth);
  }
  if (action.type === 'end') {
    model.endDate = `${action.month}-10`;
    return { ...plan, endDate: model.endDate };
  }
  if (action.type === 'resume' && isIdle && action.month >= getFirstIdleMonth(plan, LAST_DATE)) {
    const interruptedPause = findPauseInMonth(plan, action.month);
    if (interruptedPause)
      setPaused(model, { ...interruptedPause, firstMonth: action.month }, false);
    for (const { cell, date } of listModelMonths(model))
      if (cell.name < action.month && date > (model.endDate ?? LAST_DATE)) cell.isPaused = true;
    model.endDate = null;
    return resumePlan(plan, action.month, LAST_DATE);
  }
  return plan;
}

function runActions(actionList) {
  const model = createModel();
  return {
    model,
    plan: actionList.reduce((plan, action) => applyAction(plan, model, action), initialPlan),
  };
}

describe('any sequence of actions', () => {
  it('gives the purchases of a month-by-month model: at most one a month, and none in a pause', () => {
    assertProperty(actions, (actionList) => {
      const { model, plan } = runActions(actionList);
      const expectedMonths = listModelMonths(model).filter(
        ({ cell, date, isDue }) => isDue && !cell.isPaused && date <= (model.endDate ?? LAST_DATE),
      );

      expect(
        listScheduledPurchases(plan, LAST_DATE).map((purchase) => [
          purchase.date,
          purchase.terms.amountCents / 100,
        ]),
      ).toEqual(expectedMonths.map(({ date, amount }) => [date, amount]));
    });
  });

  it('gives a plan that the schema accepts', () => {
    assertProperty(actions, (actionList) => {
      expect(planSchema.safeParse(runActions(actionList).plan).error).toBeUndefined();
    });
  });

  it('can be followed by a change that leaves the earlier months alone', () => {
    assertProperty(actions, month, terms, (actionList, effectiveMonth, newTerms) => {
      const { plan } = runActions(actionList);
      const lastEarlierDate = `${MONTHS[MONTHS.indexOf(effectiveMonth) - 1]}-28`;

      const changedPlan = addChange(plan, { effectiveMonth, ...newTerms });

      expect(listPurchases([changedPlan], lastEarlierDate)).toEqual(
        listPurchases([plan], lastEarlierDate),
      );
    });
  });

  it('gives the same purchases when the schedule is read in two parts', () => {
    assertProperty(actions, month, (actionList, splitMonth) => {
      const plans = [runActions(actionList).plan];
      const splitDate = `${splitMonth}-14`;

      expect({
        ...listPurchases(plans, splitDate),
        ...listPurchases(plans, LAST_DATE, splitDate),
      }).toEqual(listPurchases(plans, LAST_DATE));
    });
  });
});

it('copies the current terms without the history', () => {
  const plan = buildPlan({
    changes: [{ effectiveMonth: '2026-05', amountCents: 7500, symbol: 'SPY', isin: null }],
    pauses: [{ firstMonth: '2026-06', lastMonth: null }],
  });

  expect(copyPlan(plan, '2026-06-10')).toEqual(
    buildPlan({ amountCents: 7500, symbol: 'SPY', startDate: '2026-06-15' }),
  );
});

it('keeps a planned pause when an ended plan is resumed before it', () => {
  const plan = buildPlan({ pauses: [{ firstMonth: '2026-10', lastMonth: '2026-12' }] });

  expect(resumePlan({ ...plan, endDate: '2026-06-10' }, '2026-06', '2026-06-10')).toEqual(plan);
});

it('keeps a future end date when a paused plan is resumed', () => {
  const plan = buildPlan({
    endDate: '2027-03-31',
    pauses: [{ firstMonth: '2026-05', lastMonth: null }],
  });

  expect(resumePlan(plan, '2026-07', '2026-06-10').endDate).toBe('2027-03-31');
});

it('keeps the purchase on the end date when an ended plan is resumed', () => {
  const plan = resumePlan(buildPlan({ endDate: '2026-04-15' }), '2026-07', '2026-06-10');

  expect(listPurchases([plan], '2026-07-31')).toEqual({
    '2026-03-15': 100,
    '2026-04-15': 100,
    '2026-07-15': 100,
  });
});

it('merges two changes of one month', () => {
  const plan = buildPlan({ changes: [{ effectiveMonth: '2026-05', amountCents: 7500 }] });

  expect(addChange(plan, { effectiveMonth: '2026-05', dayOfMonth: 1 }).changes).toEqual([
    { effectiveMonth: '2026-05', amountCents: 7500, dayOfMonth: 1 },
  ]);
});
