import { mergeSeries } from '@/market-data/repair/merge-series';

import {
  buildSeries,
  FUND,
  listAmounts,
  listCloses,
  repeatClose,
} from '../../support/price-series';

it.each([
  ['prefers the response on a common date', [100, 101], [100, 102], [100, 102]],
  ['keeps early closes that the response lacks', [100, 101], [null, 101, 102], [100, 101, 102]],
  ['fills a gap in the response', [100, 101, 102], [100, null, 102], [100, 101, 102]],
  ['keeps a latest close that turned null', [100, 101], [100, null], [100, 101]],
  ['rescales kept closes after a restatement', [150, 153], [null, 102, 103], [100, 102, 103]],
  [
    'does not rescale by one wrong close',
    [100, 101, 102, 103],
    [null, 135, 102, 103],
    [100, 102, 103],
  ],
  [
    'rescales across a split without a common date',
    [100, 101],
    [null, null, 10.2, 10.3],
    [10, 10.1, 10.2, 10.3],
  ],
  ['does not restore a cached outlier', [100, 134], [100, null, 101], [100, 101]],
])('%s', (_name, cachedCloses, responseCloses, expectedCloses) => {
  const merged = mergeSeries(buildSeries(cachedCloses), buildSeries(responseCloses), FUND);

  expect(listCloses(merged)).toEqual(expectedCloses);
});

it('does not restore cached repetitions once the series moves again', () => {
  const closes = [90, 91, 92, 93, 94, 95, 96, 97, 98, 99, 100];
  const cached = buildSeries([...closes, ...repeatClose(100, 20)]);
  const response = buildSeries([...closes, ...repeatClose(null, 20), 105]);

  expect(listCloses(mergeSeries(cached, response, FUND))).toEqual([...closes, 105]);
});

it.each([
  ['keeps a missing distribution, rescaled like the closes', {}, [0.2]],
  ['keeps an equal distribution of the previous month', { 31: 0.2 }, [0.2, 0.2]],
  ['prefers a corrected amount', { 1: 0.3 }, [0.3]],
  ['counts a distribution with a corrected ex-date once', { 8: 0.2 }, [0.2]],
])('%s', (_name, responseDistributions, expectedAmounts) => {
  const merged = mergeSeries(
    buildSeries([100, 100], { 1: 2 }),
    buildSeries([10, 10], responseDistributions),
    FUND,
  );

  expect(listAmounts(merged)).toEqual(expectedAmounts);
});

it('keeps cached closes that the response replaces by repetitions', () => {
  const closes = [50, 51, 52, 53, 54, 55, 56, 57, 58, 59, 60];

  expect(
    listCloses(mergeSeries(buildSeries(closes), buildSeries(repeatClose(50, 20)), FUND)),
  ).toEqual(closes);
});
