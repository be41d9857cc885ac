import { buildDailyCloses, fetchHistoryFromChart } from '../../support/yahoo-responses';

it('returns no distributions for a chart without events', async () => {
  const { distributions } = await fetchHistoryFromChart({});

  expect(distributions).toEqual([]);
});

it('converts a dividend in pence to pounds', async () => {
  const { distributions } = await fetchHistoryFromChart({
    dividends: { '2026-03-03T08:00Z': 1.93 },
    meta: { currency: 'GBp' },
  });

  expect(distributions).toEqual([{ date: '2026-03-03', amountPerUnit: 0.0193 }]);
});

it('rescales each dividend like the close of its date', async () => {
  const { distributions } = await fetchHistoryFromChart({
    closes: buildDailyCloses(9.5, 9.6, 970, 980),
    dividends: { '2026-03-03T08:00Z': 0.05, '2026-03-04T08:00Z': 6 },
    meta: { currency: 'GBp' },
  });

  expect(distributions).toEqual([
    { date: '2026-03-03', amountPerUnit: 0.05 },
    { date: '2026-03-04', amountPerUnit: 0.06 },
  ]);
});

it('keeps different dividends with the same date', async () => {
  const { distributions } = await fetchHistoryFromChart({
    dividends: { '2026-03-03T08:00Z': 0.1, '2026-03-03T09:00Z': 0.2 },
  });

  expect(distributions).toEqual([
    { date: '2026-03-03', amountPerUnit: 0.1 },
    { date: '2026-03-03', amountPerUnit: 0.2 },
  ]);
});

it.each([null, 0, 'Infinity'])('skips a dividend with the amount %p', async (amount) => {
  const { distributions } = await fetchHistoryFromChart({
    dividends: { '2026-03-02T08:00Z': amount, '2026-03-03T08:00Z': 0.5 },
  });

  expect(distributions).toEqual([{ date: '2026-03-03', amountPerUnit: 0.5 }]);
});

it.each([
  ['reads a dividend in pounds as pounds', 'GBP', [{ date: '2026-03-03', amountPerUnit: 0.02 }]],
  ['leaves out a dividend in another currency', 'USD', []],
])('%s in a listing in pence', async (_name, currency, expectedDistributions) => {
  const { distributions } = await fetchHistoryFromChart({
    dividends: { '2026-03-03T08:00Z': { amount: 0.02, currency } },
    meta: { currency: 'GBp' },
  });

  expect(distributions).toEqual(expectedDistributions);
});
