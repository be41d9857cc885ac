import {
  removeDuplicateDistributions,
  removeOversizedDistributions,
  rescaleDistributions,
} from '@/market-data/repair/distributions';

import { buildSeries, FUND, getDayDate, listAmounts } from '../../support/price-series';

describe('removeOversizedDistributions', () => {
  it.each([
    ['drops one above 15% of a close that did not fall', [100, 99], 16, []],
    ['keeps one of 15%', [100, 99], 15, [15]],
    ['keeps one of half the close when the close fell', [100, 52], 50, [50]],
  ])('%s', (_name, closes, amount, expectedAmounts) => {
    expect(listAmounts(removeOversizedDistributions(buildSeries(closes, { 1: amount })))).toEqual(
      expectedAmounts,
    );
  });
});

describe('removeDuplicateDistributions', () => {
  it.each([
    ['counts the same amount within three days once', { 0: 2.2, 3: 2.2 }, [2.2]],
    ['keeps the same amount a week later', { 0: 2.2, 7: 2.2 }, [2.2, 2.2]],
    ['keeps another amount on the next day', { 0: 2.2, 1: 0.4 }, [2.2, 0.4]],
  ])('%s', (_name, distributions, expectedAmounts) => {
    expect(listAmounts(removeDuplicateDistributions(buildSeries([100], distributions)))).toEqual(
      expectedAmounts,
    );
  });
});

describe('rescaleDistributions', () => {
  const context = { ...FUND, splits: [{ date: getDayDate(90), ratio: 10 }] };

  it.each([
    ['divides an unadjusted amount on the date of a split', 5, 0.5],
    ['keeps an adjusted amount on the date of a split', 0.7, 0.7],
  ])('%s', (_name, amount, expectedAmount) => {
    const series = buildSeries([100], { 1: 0.4, 90: amount, 180: 0.6 });

    expect(listAmounts(rescaleDistributions(series, context))).toEqual([0.4, expectedAmount, 0.6]);
  });

  it('divides an oversized amount in pence by 100', () => {
    const minorUnit = { countPerMajorUnit: 100, isQuoteUnit: false };

    const series = rescaleDistributions(buildSeries([24, 24], { 1: 35.5 }), { ...FUND, minorUnit });

    expect(listAmounts(series)).toEqual([0.355]);
  });
});
