import * as fc from 'fast-check';

import { getMoveFactor } from '@/domain/security/split-ratios';
import { roundPrice } from '@/market-data/repair/price-series';
import { repairSeries } from '@/market-data/repair/repair-series';

import { assertProperty } from '../../support/arbitraries';
import { buildSeries, FUND, getDayDate, listCloses, SHARE } from '../../support/price-series';

const dailyMove = fc
  .integer({ min: -1000, max: 1000 })
  .filter((basisPoints) => basisPoints !== 0)
  .map((basisPoints) => 1 + basisPoints / 10_000);

function createClosesArbitrary(move) {
  return fc
    .array(move, { minLength: 5, maxLength: 60, size: 'max' })
    .map((moves) =>
      moves.reduce((closes, factor) => [...closes, roundPrice(closes.at(-1) * factor)], [100]),
    );
}

const cleanCloses = createClosesArbitrary(dailyMove);

/** The value of investing 1 at each close. */
function computePlanValue(closes) {
  return closes.reduce((value, close) => value + closes.at(-1) / close, 0);
}

it('returns a clean series unchanged', () => {
  assertProperty(cleanCloses, fc.constantFrom(FUND, SHARE), (closes, context) => {
    const series = buildSeries(closes, { 3: closes[2] / 100 });

    expect(repairSeries(series, context)).toBe(series);
  });
});

it('changes nothing in a second repair', () => {
  const faultyCloses = createClosesArbitrary(
    fc.oneof(
      { arbitrary: dailyMove, weight: 6 },
      { arbitrary: fc.constant(1), weight: 6 },
      { arbitrary: fc.constantFrom(0.01, 0.1, 0.7, 1.4, 10, 100), weight: 1 },
    ),
  );
  const distributions = fc.dictionary(fc.nat(60).map(String), fc.constantFrom(0.5, 5, 500));
  const context = fc.constantFrom(
    FUND,
    { ...SHARE, splits: [{ date: getDayDate(3), ratio: 10 }] },
    {
      ...FUND,
      minorUnit: { countPerMajorUnit: 100, isQuoteUnit: true },
    },
  );

  assertProperty(faultyCloses, distributions, context, (closes, amounts, repairContext) => {
    const repaired = repairSeries(buildSeries(closes, amounts), repairContext);

    expect(repairSeries(repaired, repairContext)).toBe(repaired);
  });
});

it("keeps the value within that day's move across a split, applied or not", () => {
  const split = fc.record({
    position: fc.nat(),
    ratio: fc.constantFrom(0.1, 0.25, 3, 4, 7, 10, 80),
    isApplied: fc.boolean(),
    hasEvent: fc.boolean(),
  });

  assertProperty(cleanCloses, split, (closes, { position, ratio, isApplied, hasEvent }) => {
    const splitIndex = 1 + (position % (closes.length - 1));
    const reportedCloses = closes.map((close, index) =>
      index < splitIndex && !isApplied ? close * ratio : close,
    );
    const splits = hasEvent ? [{ date: getDayDate(splitIndex), ratio }] : [];

    const repairedCloses = listCloses(
      repairSeries(buildSeries(reportedCloses), { ...FUND, splits }),
    );

    // A split on the latest date withholds that close.
    const expectedValue = computePlanValue(
      closes.slice(0, Math.max(repairedCloses.length, closes.length - 1)),
    );
    // The nearest usual ratio can differ from the observed factor by another 4%.
    const maxError =
      getMoveFactor(closes[splitIndex - 1], closes[splitIndex]) * (hasEvent ? 1 : 1.04);
    expect(getMoveFactor(computePlanValue(repairedCloses), expectedValue)).toBeLessThanOrEqual(
      maxError,
    );
  });
});
