import { getLatestNewCloseDate, removeRepeatedCloses } from '@/market-data/repair/repeated-closes';

import { buildSeries, listCloses, repeatClose } from '../../support/price-series';

const movingCloses = [90, 91, 92, 93, 94, 95, 96, 97, 98, 99];

it('keeps only the first of ten equal closes inside a moving series', () => {
  const series = buildSeries([...movingCloses, ...repeatClose(100, 10), 105]);

  expect(listCloses(removeRepeatedCloses(series))).toEqual([...movingCloses, 100, 105]);
});

it.each([
  ['nine equal closes', [...movingCloses, ...repeatClose(100, 9), 105]],
  ['equal closes at the end', [...movingCloses, ...repeatClose(100, 30)]],
  ['a money market fund', [...repeatClose(1, 30), 1.01, ...repeatClose(1, 30)]],
])('keeps %s', (_name, closes) => {
  expect(listCloses(removeRepeatedCloses(buildSeries(closes)))).toEqual(closes);
});

it.each([
  [
    'the first of the equal closes at the end',
    [...movingCloses, ...repeatClose(100, 20)],
    '2026-03-11',
  ],
  ['the latest close of a money market fund', repeatClose(1, 30), '2026-03-30'],
])('counts %s as the latest new close', (_name, closes, expectedDate) => {
  expect(getLatestNewCloseDate(buildSeries(closes).points)).toBe(expectedDate);
});

it('drops a run that returns to the close of the previous run', () => {
  const series = buildSeries([...repeatClose(42, 20), 69, ...repeatClose(42, 20), 74]);

  expect(listCloses(removeRepeatedCloses(series))).toEqual([42, 69, 74]);
});
