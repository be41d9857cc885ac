import {
  buildDailyCloses,
  fetchClosesFromChart,
  fetchHistoryFromChart,
  toUnixSeconds,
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

it('takes regularMarketPrice for a null close on the date of the latest trade', async () => {
  const meta = { regularMarketPrice: 102, regularMarketTime: toUnixSeconds('2026-03-04T16:30Z') };

  expect(await fetchClosesFromChart({ closes: buildDailyCloses(100, null, null), meta })).toEqual([
    100, 102,
  ]);
});

describe('a lasting fall by a factor of ten', () => {
  const closes = buildDailyCloses(100, 101, 10.2, 10.3);
  const share = { instrumentType: 'EQUITY', longName: 'Example Inc.' };

  it.each([
    ['in a fund', { meta: { instrumentType: 'MUTUALFUND', longName: 'Example' } }],
    ['in an ETF that is listed as EQUITY', { meta: { instrumentType: 'EQUITY' } }],
    ['in a share with a split event', { meta: share, splits: { '2026-03-04T08:00Z': 10 } }],
  ])('is repaired %s', async (_name, chart) => {
    expect(await fetchClosesFromChart({ closes, ...chart })).toEqual([10, 10.1, 10.2, 10.3]);
  });

  it('is kept in a share without a split event', async () => {
    expect(await fetchClosesFromChart({ closes, meta: share })).toEqual([100, 101, 10.2, 10.3]);
  });

  it('sets lastRepairDate to the last rescaled close', async () => {
    expect((await fetchHistoryFromChart({ closes })).lastRepairDate).toBe('2026-03-03');
  });
});
