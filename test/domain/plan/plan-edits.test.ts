import * as fc from 'fast-check';

import { changeAmount } from '@/domain/plan/amount-changes';
import { planSchema } from '@/domain/plan/plan';
import {
  applyPlanEdit,
  copyPlan,
  correctPlan,
  findNextEffectiveDate,
  needsEffectiveDate,
} from '@/domain/plan/plan-edits';
import { listScheduledPurchases } from '@/domain/plan/schedule';

import { assertProperty, recurringPlanArbitrary } from '../../support/arbitraries';
import { buildAmountChanges, buildPlan } from '../../support/builders';

const today = '2026-06-10';

function buildEdit(storedPlan, editedFields, newAmountCents = null) {
  return { storedPlan, editedPlan: { ...storedPlan, ...editedFields }, newAmountCents, today };
}

function applyFromNextPurchase(edit) {
  return applyPlanEdit(edit, findNextEffectiveDate(edit), 'successor');
}

function listPurchases(plans, untilDate) {
  return plans.flatMap((plan) =>
    listScheduledPurchases(plan, untilDate).map((purchase) => ({
      ...purchase,
      symbol: plan.symbol,
    })),
  );
}

describe('changing the amount from 2026-04-01', () => {
  it.each([
    [
      'keeps a later raise',
      { '2026-05-01': 20_000 },
      15_000,
      { '2026-04-01': 15_000, '2026-05-01': 20_000 },
    ],
    ['replaces a change on the same date', { '2026-04-01': 0 }, 15_000, { '2026-04-01': 15_000 }],
    ['records nothing when the amount stays the same', { '2026-04-01': 0 }, 10_000, {}],
    [
      'carries the amount across a later pause',
      { '2026-05-01': 0, '2026-06-01': 10_000 },
      15_000,
      { '2026-04-01': 15_000, '2026-05-01': 0, '2026-06-01': 15_000 },
    ],
  ])('%s', (_name, changes, amountCents, expectedChanges) => {
    const plan = buildPlan({ amountChanges: buildAmountChanges(changes) });

    expect(changeAmount(plan, '2026-04-01', amountCents).amountChanges).toEqual(
      buildAmountChanges(expectedChanges),
    );
  });
});

it('keeps later raises when the first amount is corrected', () => {
  const amountChanges = buildAmountChanges({ '2026-05-01': 20_000 });

  expect(correctPlan(buildEdit(buildPlan({ amountChanges }), {}, 5000))).toMatchObject({
    amountCents: 5000,
    amountChanges,
  });
});

it.each([
  [
    'pays no month twice when the day moves later',
    1,
    25,
    ['2026-05-01', '2026-06-01', '2026-07-25'],
  ],
  ['skips no month when the day moves earlier', 15, 1, ['2026-05-15', '2026-06-15', '2026-07-01']],
])('%s', (_name, previousDay, dayOfMonth, expectedDates) => {
  const edit = buildEdit(buildPlan({ startDate: '2026-05-01', dayOfMonth: previousDay }), {
    dayOfMonth,
  });

  const plans = applyFromNextPurchase({ ...edit, today: '2026-06-20' });

  expect(listPurchases(plans, '2026-07-31').map(({ date }) => date)).toEqual(expectedDates);
});

it('keeps a paused plan paused when its fund changes', () => {
  const edit = buildEdit(buildPlan({ amountChanges: buildAmountChanges({ '2026-05-01': 0 }) }), {
    symbol: 'SPY',
  });

  const [, successor] = applyFromNextPurchase(edit);

  expect(listScheduledPurchases(successor, '2027-01-01')).toEqual([]);
});

describe('any edit from the next purchase', () => {
  const editArbitrary = fc
    .tuple(
      recurringPlanArbitrary,
      recurringPlanArbitrary,
      fc.subarray(['symbol', 'dayOfMonth', 'intervalMonths']),
      fc.boolean(),
    )
    .map(([storedPlan, other, fields, changesAmount]) =>
      buildEdit(
        storedPlan,
        Object.fromEntries(fields.map((field) => [field, other[field]])),
        changesAmount ? other.amountCents : null,
      ),
    )
    .filter((edit) => needsEffectiveDate(edit) && findNextEffectiveDate(edit) !== undefined);

  it('leaves past purchases as they were', () => {
    assertProperty(editArbitrary, (edit) => {
      expect(listPurchases(applyFromNextPurchase(edit), today)).toEqual(
        listPurchases([edit.storedPlan], today),
      );
    });
  });

  it('gives plans that the schema accepts', () => {
    assertProperty(editArbitrary, (edit) => {
      expect(planSchema.array().safeParse(applyFromNextPurchase(edit)).error).toBeUndefined();
    });
  });
});

it('drops a past end date from a copy', () => {
  expect(copyPlan(buildPlan({ endDate: '2026-05-31' }), today)).toMatchObject({
    startDate: today,
    endDate: null,
  });
});

it.each([
  [
    'keeps the month of a yearly plan whose fund changes',
    { intervalMonths: 12 },
    { symbol: 'SPY' },
    ['2026-03-15', '2027-03-15'],
  ],
  [
    'keeps the month of a yearly plan whose new day has passed',
    { startDate: '2025-06-15', intervalMonths: 12 },
    { dayOfMonth: 5 },
    ['2025-06-15', '2026-06-15', '2027-06-05'],
  ],
  [
    'does not pay the current month again',
    { startDate: '2026-06-01', dayOfMonth: 1, endDate: '2026-07-31' },
    { dayOfMonth: 15 },
    ['2026-06-01', '2026-07-15'],
  ],
  [
    'starts a new interval at once',
    { intervalMonths: 12 },
    { intervalMonths: 6 },
    ['2026-03-15', '2026-06-15', '2026-12-15', '2027-06-15'],
  ],
])('a change from today %s', (_name, storedFields, editedFields, expectedDates) => {
  const plans = applyPlanEdit(buildEdit(buildPlan(storedFields), editedFields), today, 'successor');

  expect(listPurchases(plans, '2027-06-30').map(({ date }) => date)).toEqual(expectedDates);
});

it('applies a pending raise to a purchase that moves to an earlier day', () => {
  const edit = buildEdit(
    buildPlan({ amountChanges: buildAmountChanges({ '2026-07-15': 15_000 }) }),
    { dayOfMonth: 1 },
  );

  const [, successor] = applyFromNextPurchase({ ...edit, today: '2026-06-20' });

  expect(successor).toMatchObject({ startDate: '2026-07-01', amountCents: 15_000 });
});

it('adds no purchases for the gap when an ended plan restarts', () => {
  const edit = buildEdit(buildPlan({ endDate: '2026-03-31' }), { endDate: null });

  expect(listPurchases(applyFromNextPurchase(edit), '2026-06-30').map(({ date }) => date)).toEqual([
    '2026-03-15',
    '2026-06-15',
  ]);
});

it('keeps the past when a new amount comes with a later start date', () => {
  const edit = buildEdit(buildPlan(), { startDate: '2026-07-01' }, 15_000);

  expect(applyFromNextPurchase(edit)).toEqual([
    buildPlan({ amountChanges: buildAmountChanges({ '2026-07-15': 15_000 }) }),
  ]);
});
