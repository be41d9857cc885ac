import { rescaleLevelShifts } from '@/market-data/repair/level-shifts';

import {
  buildSeries,
  FUND,
  getDayDate,
  listAmounts,
  listCloses,
  repeatClose,
  SHARE,
} from '../../support/price-series';

const gap = repeatClose(null, 30);

function withSplit(context, ratio, dayIndex = 1) {
  return { ...context, splits: [{ date: getDayDate(dayIndex), ratio }] };
}

it.each([
  ['by the ratio of a split event', [700, 103], withSplit(FUND, 7), [100, 103]],
  ['by the ratio of a 3:2 split event', [150, 101], withSplit(FUND, 1.5), [100, 101]],
  ['by a usual split ratio within 4%', [320, 4.1], FUND, [4, 4.1]],
  ['of a share that rises by a factor of 182', [50, 9100], SHARE, [9100, 9100]],
  ['by a usual reverse split ratio', [2, 20.4], FUND, [20, 20.4]],
  ['by the factor itself without a matching ratio', [1300, 1350, 100], FUND, [96.2963, 100, 100]],
  ['for a factor of 4 across a gap', [400, ...gap, 100], FUND, [100, 100]],
  ['of a share by a reverse split event', [2, 24], withSplit(SHARE, 1 / 15), [30, 24]],
  [
    'of a share whose split is partly applied',
    [10, 101, 102, 10.3],
    withSplit(SHARE, 10, 3),
    [10, 10.1, 10.2, 10.3],
  ],
])('rescales the earlier closes %s', (_name, closes, context, expectedCloses) => {
  expect(listCloses(rescaleLevelShifts(buildSeries(closes), context))).toEqual(expectedCloses);
});

it('rescales only the distributions before the shift', () => {
  const series = buildSeries([100, 100, 10, 10], { 1: 2, 3: 0.3 });

  expect(listAmounts(rescaleLevelShifts(series, FUND))).toEqual([0.2, 0.3]);
});

it.each([
  ['a fall of 31% in a fund', buildSeries([100, 69]), FUND],
  ['a fall of 49% in a leveraged fund', buildSeries([100, 51]), { instrument: 'leveraged_fund' }],
  ['a fall of 89% in a share', buildSeries([100, 11]), SHARE],
  ['a fund that triples across a gap', buildSeries([100, ...gap, 300]), FUND],
  ['a fall by the distribution of that day', buildSeries([110, 55], { 1: 55 }), FUND],
  [
    'a special distribution with a consolidation',
    buildSeries([110, 55], { 1: 55 }),
    withSplit(SHARE, 0.5),
  ],
  ['a fall of 30% on the date of an applied split', buildSeries([100, 70]), withSplit(SHARE, 2)],
  ['a fall of 50% a year before a split', buildSeries([100, 50]), withSplit(SHARE, 2, 365)],
])('keeps %s', (_name, series, context) => {
  expect(rescaleLevelShifts(series, context)).toBe(series);
});

it('keeps distributions that the provider has restated already', () => {
  const series = buildSeries([100, 100, 10, 10], { 1: 0.2, 3: 0.3 });

  expect(listAmounts(rescaleLevelShifts(series, FUND))).toEqual([0.2, 0.3]);
});

it('rescales the latest exchange rates when they are 100 times too high', () => {
  const series = buildSeries([0.9, 0.91, 0.92, 93, 94]);

  expect(listCloses(rescaleLevelShifts(series, { instrument: 'currency' }))).toEqual([
    0.9, 0.91, 0.92, 0.93, 0.94,
  ]);
});

it('rescales distributions whose seasonal variation is as large as the split', () => {
  const closes = [...repeatClose(100, 5), ...repeatClose(50, 5)];
  const series = buildSeries(closes, {
    1: 0.4,
    2: 0.8,
    3: 0.4,
    4: 0.4,
    6: 0.2,
    7: 0.4,
    8: 0.2,
    9: 0.2,
  });

  expect(listAmounts(rescaleLevelShifts(series, withSplit(FUND, 2, 5))).slice(0, 4)).toEqual([
    0.2, 0.4, 0.2, 0.2,
  ]);
});
