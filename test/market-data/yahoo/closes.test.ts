import {
  buildDailyCloses,
  fetchClosesFromChart,
  fetchHistoryFromChart,
} from '../../support/yahoo-responses';

it.each([null, 0, -1, 'Infinity'])(
  'skips the close %p and keeps the other dates',
  async (close) => {
    const { points } = await fetchHistoryFromChart({ closes: buildDailyCloses(100, close, 102) });

    expect(points).toEqual([
      { date: '2026-03-02', close: 100 },
      { date: '2026-03-04', close: 102 },
    ]);
  },
);

it('removes the noise of 32-bit floats', async () => {
  const closes = buildDailyCloses(173.55999755859375, 171.89999389648438);

  expect(await fetchClosesFromChart({ closes })).toEqual([173.56, 171.9]);
});

it('ignores malformed fields that it does not need', async () => {
  const chart = {
    meta: { fiftyTwoWeekHigh: 'Infinity', currentTradingPeriod: [] },
    columns: { volume: 'none' },
  };

  expect(await fetchClosesFromChart(chart)).toEqual([100, 101]);
});

it('rejects monthly bars', async () => {
  const request = fetchHistoryFromChart({ meta: { dataGranularity: '1mo' } });

  await expect(request).rejects.toMatchObject({ code: 'invalid_response' });
});

it.each([
  ['no timestamps', { closes: {} }],
  ['a single quote', { closes: buildDailyCloses(100) }],
  ['only null closes', { closes: buildDailyCloses(null, null) }],
  ['a null currency', { meta: { currency: null } }],
  ['no close in the range', { closes: { '2025-03-03T08:00Z': 100, '2025-03-04T08:00Z': 101 } }],
])('rejects a chart with %s as no_history', async (_, chart) => {
  await expect(fetchHistoryFromChart(chart)).rejects.toMatchObject({ code: 'no_history' });
});

describe('outliers', () => {
  it.each([
    ['drops a close far above both adjacent closes', [95, 128, 97], [95, 97]],
    ['drops a close far below both adjacent closes', [95, 70, 97], [95, 97]],
    ['keeps the close between two outliers', [95, 128, 96, 129, 97], [95, 96, 97]],
    ['keeps a one-day move below the factor 1.25', [100, 124, 100], [100, 124, 100]],
    ['keeps a lasting fall', [100, 60, 61], [100, 60, 61]],
    ['keeps a jump in the last close', [100, 101, 140], [100, 101, 140]],
  ])('%s', async (_, closes, expectedCloses) => {
    expect(await fetchClosesFromChart({ closes: buildDailyCloses(...closes) })).toEqual(
      expectedCloses,
    );
  });
});
