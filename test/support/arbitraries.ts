import * as fc from 'fast-check';

import { INTERVALS_IN_MONTHS } from '@/domain/plan/plan';
import { PORTFOLIO_CURRENCIES } from '@/domain/portfolio/currency';
import { sanitizeLine } from '@/domain/util/text';

import { buildOneOffPlan, buildPlan, buildPortfolio, buildValuationInput } from './builders';

export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 20_270_109, numRuns: 150 });
}

export function assertAsyncProperty(...propertyArguments) {
  return fc.assert(fc.asyncProperty(...propertyArguments), { seed: 20_270_109, numRuns: 60 });
}

const date = fc
  .date({ min: new Date('2024-01-01'), max: new Date('2026-08-01'), noInvalidDate: true })
  .map((value) => value.toISOString().slice(0, 10));

function createSeriesArbitrary(value, maxKeys) {
  return fc
    .dictionary(date, value, { maxKeys, size: 'max' })
    .map((valuesByDate) => Object.fromEntries(Object.entries(valuesByDate).sort()));
}

function createTextArbitrary(maxLength) {
  return fc
    .string({ unit: 'grapheme', minLength: 1 })
    .map(sanitizeLine)
    .filter((text) => text !== '' && text.length <= maxLength);
}

function createHundredthsArbitrary(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

const amountCents = fc.integer({ min: 100, max: 10_000_000 });

const symbol = fc.constantFrom('VWCE.DE', 'SPY');
const note = fc.option(createTextArbitrary(40));
const months = fc
  .uniqueArray(
    date.map((value) => value.slice(0, 7)),
    { maxLength: 4 },
  )
  .map((values) => values.sort());

const purchaseTerms = {
  symbol,
  isin: fc.constantFrom(null, 'IE00BK5BQT80'),
  amountCents,
  fee: fc.constantFrom(
    null,
    { kind: 'flat', amountCents: 99 },
    { kind: 'percentage', basisPoints: 150 },
  ),
};
const recurringTerms = {
  ...purchaseTerms,
  dayOfMonth: fc.integer({ min: 1, max: 28 }),
  intervalMonths: fc.constantFrom(...INTERVALS_IN_MONTHS),
};

const commonPlanFields = {
  ...purchaseTerms,
  id: fc.uuid(),
  startDate: date,
  note,
  reinvestsDistributions: fc.boolean(),
};

const recurringPlanArbitrary = fc
  .record({
    ...commonPlanFields,
    ...recurringTerms,
    endDate: fc.option(date, { freq: 2 }),
    changes: months.chain((values) =>
      fc.tuple(
        ...values.map((month) =>
          fc.record(
            { ...recurringTerms, effectiveMonth: fc.constant(month) },
            { requiredKeys: ['effectiveMonth'] },
          ),
        ),
      ),
    ),
    // Two months make one pause, and a remaining month an open one.
    pauses: months.map((values) =>
      values.flatMap((firstMonth, index) =>
        index % 2 === 0 ? { firstMonth, lastMonth: values[index + 1] ?? null } : [],
      ),
    ),
  })
  .filter(({ startDate, endDate }) => endDate === null || endDate >= startDate)
  .map(buildPlan);

const plans = fc.array(
  fc.oneof(recurringPlanArbitrary, fc.record(commonPlanFields).map(buildOneOffPlan)),
  { maxLength: 6 },
);

const transactionFields = { id: fc.uuid(), date, symbol };

export const transactionsArbitrary = fc.array(
  fc.oneof(
    fc.record({
      ...transactionFields,
      kind: fc.constant('withdrawal'),
      amountCents,
      closesPosition: fc.boolean(),
      note,
    }),
    fc
      .record({
        ...transactionFields,
        kind: fc.constant('fund_switch'),
        amountCents,
        targetSymbol: symbol,
      })
      .filter((entry) => entry.symbol !== entry.targetSymbol),
    fc.record({
      ...transactionFields,
      kind: fc.constant('statement'),
      units: createHundredthsArbitrary(0, 500),
      close: createHundredthsArbitrary(1, 2000),
      additionalPaidInCents: fc.oneof(fc.constant(0), amountCents),
    }),
    fc.record({
      ...transactionFields,
      kind: fc.constant('statement'),
      units: createHundredthsArbitrary(0, 500),
      close: createHundredthsArbitrary(1, 2000),
      additionalPaidInCents: fc.constant(0),
      totalPaidInCents: amountCents,
    }),
  ),
  { maxLength: 4 },
);

export const portfolioArbitrary = fc
  .record({
    shareId: fc.uuid(),
    name: createTextArbitrary(40),
    currency: fc.constantFrom(...PORTFOLIO_CURRENCIES),
    versionVector: fc.dictionary(
      fc.stringMatching(/^[0-9a-f]{6}$/),
      fc.integer({ min: 1, max: 1000 }),
      { minKeys: 1, maxKeys: 4, noNullPrototype: true },
    ),
    lastShare: fc.option(fc.record({ date, revision: fc.constant(1) })),
    grandchildren: fc.uniqueArray(
      fc.record({
        id: fc.uuid(),
        name: createTextArbitrary(30),
        birthDate: fc.option(date),
        colorIndex: fc.integer({ min: 0, max: 20 }),
        plans,
        transactions: transactionsArbitrary,
      }),
      { maxLength: 4, selector: ({ name }) => name.toLowerCase() },
    ),
  })
  .map(buildPortfolio);

/** A value every one to five days from late 2023 on, so that no price is estimated. */
function createGaplessSeriesArbitrary(value) {
  return fc
    .tuple(fc.integer({ min: 1, max: 5 }), fc.array(value, { minLength: 7 }))
    .map(([step, values]) =>
      Object.fromEntries(
        Array.from({ length: 950 / step }, (_, index) => [
          new Date(Date.UTC(2023, 11, 20 + index * step)).toISOString().slice(0, 10),
          values[index % values.length],
        ]),
      ),
    );
}

/** Plans on a EUR and a USD security whose series have different trading days. */
function createValuationInputArbitrary(createSeries) {
  const prices = {
    closes: createSeries(createHundredthsArbitrary(1, 2000)),
    distributions: createSeriesArbitrary(createHundredthsArbitrary(0.01, 1), 5),
  };
  const rates = createSeries(createHundredthsArbitrary(0.5, 2));
  return fc
    .tuple(plans, fc.record(prices), fc.record({ ...prices, rates }))
    .map(([planList, eurSecurity, usdSecurity]) =>
      buildValuationInput(planList, eurSecurity, {
        ...usdSecurity,
        symbol: 'SPY',
        currency: 'USD',
      }),
    );
}

export const valuationInputArbitrary = createValuationInputArbitrary((value) =>
  createSeriesArbitrary(value, 40),
);

export const gaplessValuationInputArbitrary = createValuationInputArbitrary(
  createGaplessSeriesArbitrary,
);
