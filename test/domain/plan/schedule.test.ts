import { findNextPurchase, listScheduledPurchases } from '@/domain/plan/schedule';

import { buildOneOffPlan, buildPlan } from '../../support/builders';

function listDates(plan, untilDate = '2026-06-10') {
  return listScheduledPurchases(plan, untilDate).map(({ date }) => date);
}

it('starts in the next month when the day has passed at the start', () => {
  expect(listDates(buildPlan({ startDate: '2026-04-16' }))).toEqual(['2026-05-15']);
});

it('includes the start date and the end date', () => {
  expect(listDates(buildPlan({ startDate: '2025-12-15', endDate: '2026-01-15' }))).toEqual([
    '2025-12-15',
    '2026-01-15',
  ]);
});

it('includes today', () => {
  expect(listDates(buildOneOffPlan({ startDate: '2026-06-10' }))).toEqual(['2026-06-10']);
});

it('has no purchase before a future start', () => {
  expect(listDates(buildOneOffPlan({ startDate: '2026-06-11' }))).toEqual([]);
});

it.each([
  [1, '2024-05-15'],
  [2, '2024-06-15'],
  [3, '2024-07-15'],
  [6, '2024-10-15'],
  [12, '2025-04-15'],
])(
  'counts an interval of %i months from the first scheduled date',
  (intervalMonths, expectedSecondDate) => {
    expect(listDates(buildPlan({ startDate: '2024-03-20', intervalMonths })).slice(0, 2)).toEqual([
      '2024-04-15',
      expectedSecondDate,
    ]);
  },
);

it('counts a new interval from its month', () => {
  const plan = buildPlan({ changes: [{ effectiveMonth: '2026-04', intervalMonths: 3 }] });

  expect(listDates(plan, '2026-08-31')).toEqual(['2026-03-15', '2026-04-15', '2026-07-15']);
});

it('skips the dates of a pause', () => {
  const plan = buildPlan({
    pauses: [{ firstMonth: '2026-04', lastMonth: '2026-04' }],
  });

  expect(listDates(plan)).toEqual(['2026-03-15', '2026-05-15']);
});

describe('the next purchase', () => {
  it('follows a pause of several years', () => {
    const plan = buildPlan({
      intervalMonths: 12,
      pauses: [{ firstMonth: '2026-04', lastMonth: '2030-03' }],
    });

    expect(findNextPurchase(plan, '2026-06-10').date).toBe('2031-03-15');
  });

  it('does not exist on the date of a one-off', () => {
    expect(
      findNextPurchase(buildOneOffPlan({ startDate: '2026-06-10' }), '2026-06-10'),
    ).toBeUndefined();
  });

  it('does not exist after the end', () => {
    expect(findNextPurchase(buildPlan({ endDate: '2026-06-14' }), '2026-06-10')).toBeUndefined();
  });
});

it('finds the next purchase between a long pause and an open one', () => {
  const pauses = [
    { firstMonth: '2026-06', lastMonth: '2028-05' },
    { firstMonth: '2029-01', lastMonth: null },
  ];

  expect(findNextPurchase(buildPlan({ pauses }), '2026-06-10').date).toBe('2028-06-15');
});
