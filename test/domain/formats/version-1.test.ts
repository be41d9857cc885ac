import * as fc from 'fast-check';

import { migratePortfolio } from '@/domain/formats/migrations';
import { parseSharePayload } from '@/domain/formats/share-payload';

import { assertProperty } from '../../support/arbitraries';
import { listPurchases } from '../../support/purchases';
import { readVersion1Fixture } from '../../support/stored-records';

const LAST_DATE = '2027-12-31';
const [storedPortfolio] = JSON.parse(readVersion1Fixture('backup.json')).portfolios;

const date = fc
  .date({ min: new Date('2026-01-01'), max: new Date('2026-09-30'), noInvalidDate: true })
  .map((value) => value.toISOString().slice(0, 10));
const amountCents = fc.constantFrom(2500, 5000, 7500);

const version1Plan = fc
  .record({
    amountCents,
    dayOfMonth: fc.integer({ min: 1, max: 28 }),
    startDate: date,
    endDate: fc.option(date, { freq: 2 }),
    intervalMonths: fc.constantFrom(1, 1, 2, 3, 6, 12),
    amountChanges: fc.dictionary(date, fc.oneof(amountCents, fc.constant(0))).map((amounts) =>
      Object.entries(amounts)
        .sort()
        .map(([effectiveDate, cents]) => ({ effectiveDate, amountCents: cents })),
    ),
  })
  .filter(({ startDate, endDate }) => endDate === null || endDate >= startDate)
  .map((fields) => ({ ...storedPortfolio.grandchildren[0].plans[0], ...fields }));

/** The schedule as version 1 defines it. */
function listVersion1Purchases(plan) {
  const dates = Array.from({ length: 24 }, (_, index) =>
    new Date(Date.UTC(2026, index, plan.dayOfMonth)).toISOString().slice(0, 10),
  )
    .filter((candidate) => candidate >= plan.startDate && candidate <= (plan.endDate ?? LAST_DATE))
    .filter((_, index) => index % plan.intervalMonths === 0);
  const getAmount = (day) =>
    (plan.amountChanges.findLast((change) => change.effectiveDate <= day) ?? plan).amountCents /
    100;
  return Object.fromEntries(
    dates.map((day) => [day, getAmount(day)]).filter(([, amount]) => amount > 0),
  );
}

function migratePlan(plan) {
  const grandchildren = [{ id: 'emma', name: 'Emma', plans: [plan] }];
  return migratePortfolio({ ...storedPortfolio, grandchildren }, 1).grandchildren[0].plans[0];
}

it('keeps the purchases of any version 1 plan', () => {
  assertProperty(version1Plan, (plan) => {
    expect(listPurchases([migratePlan(plan)], LAST_DATE)).toEqual(listVersion1Purchases(plan));
  });
});

it('turns an amount of zero into a pause, and the other amounts into changes', () => {
  expect(migratePlan(storedPortfolio.grandchildren[0].plans[0])).toMatchObject({
    changes: [
      { effectiveMonth: '2026-02', amountCents: 7500 },
      { effectiveMonth: '2026-04', amountCents: 10_000 },
    ],
    pauses: [{ firstMonth: '2026-03', lastMonth: '2026-03' }],
  });
});

it('opens a plan with a change on the last possible date', () => {
  const amountChanges = [{ effectiveDate: '2100-12-31', amountCents: 100 }];

  expect(
    migratePlan({ ...storedPortfolio.grandchildren[0].plans[0], amountChanges }).changes,
  ).toEqual([]);
});

describe('the revision', () => {
  const migrateVector = (fields) =>
    migratePortfolio({ ...storedPortfolio, ...fields }, 1).versionVector;

  it('becomes the count of one fixed editor', () => {
    expect(migrateVector({ origin: 'own', revision: 7 })).toEqual({ v1: 7 });
  });

  it('counts the edits of a received copy under an editor of their own', () => {
    const lastShare = { date: '2026-06-01', revision: 5 };

    expect(migrateVector({ id: 'abcdef12', origin: 'imported', revision: 7, lastShare })).toEqual({
      v1: 5,
      abcdef: 2,
    });
  });

  it('adds no editor to a received copy without edits', () => {
    const lastShare = { date: '2026-06-01', revision: 5 };

    expect(migrateVector({ origin: 'imported', revision: 5, lastShare })).toEqual({ v1: 5 });
  });

  it('is clamped in stored data, which stays editable', () => {
    expect(migrateVector({ origin: 'own', revision: Number.MAX_SAFE_INTEGER })).toEqual({
      v1: 1_000_000,
    });
  });

  it.each([
    [7, true],
    [Number.MAX_SAFE_INTEGER, false],
  ])('%d in a link is accepted: %s', (r, expected) => {
    const payload = {
      v: 1,
      i: storedPortfolio.shareId,
      r,
      d: '2026-06-10',
      n: 'Oma',
      c: 'EUR',
      s: {},
      g: [],
    };

    expect(parseSharePayload(payload).ok).toBe(expected);
  });
});
