import { mergeFxHistory, mergePriceHistory } from '@/market-data/repair/merge-history';

import { buildPriceHistory } from '../../support/builders';
import { listCloses } from '../../support/price-series';

const cached = buildPriceHistory({ closes: { '2026-01-16': 87, '2026-01-19': 90 } });

it.each([
  [
    'a split event',
    { closes: { '2026-03-16': 31 }, splits: [{ date: '2026-03-16', ratio: 3 }] },
    [29, 30, 31],
  ],
  ['another currency', { closes: { '2026-03-16': 99 }, currency: 'USD' }, [95.7, 99, 99]],
])(
  'rescales the cache to a response with %s and no common date',
  (_name, response, expectedCloses) => {
    expect(
      listCloses(mergePriceHistory(cached, buildPriceHistory(response), '2026-03-17')),
    ).toEqual(expectedCloses);
  },
);

it.each([
  ['2026-02-02', null],
  ['2026-02-03', '2026-01-19'],
])('sets staleSince after a response of %s to %s', (responseDate, expectedDate) => {
  expect(mergePriceHistory(null, cached, responseDate).staleSince).toBe(expectedDate);
});

it('keeps a cached split that the response lacks', () => {
  const splits = [{ date: '2020-08-31', ratio: 4 }];

  expect(mergePriceHistory({ ...cached, splits }, cached, '2026-01-20').splits).toEqual(splits);
});

it('keeps a cached exchange rate that the response lacks', () => {
  const cachedPoint = { date: '2026-01-16', rate: 0.9 };
  const responsePoint = { date: '2026-01-19', rate: 0.91 };

  const { points } = mergeFxHistory(
    { points: [cachedPoint], staleSince: null },
    [responsePoint],
    '2026-01-20',
  );

  expect(points).toEqual([cachedPoint, responsePoint]);
});

it('keeps a split once when the response corrects its date', () => {
  const splits = [{ date: '2020-08-31', ratio: 4 }];
  const cachedSplits = [{ date: '2020-08-28', ratio: 4 }];

  expect(
    mergePriceHistory({ ...cached, splits: cachedSplits }, { ...cached, splits }, '2026-01-20')
      .splits,
  ).toEqual(splits);
});
