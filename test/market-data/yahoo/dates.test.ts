import {
  buildDailyCloses,
  fetchClosesFromChart,
  fetchHistoryFromChart,
  toUnixSeconds,
} from '../../support/yahoo-responses';

afterEach(() => jest.useRealTimers());

it('dates a Sydney bar stamped 23:00 UTC on the next day', async () => {
  const { points } = await fetchHistoryFromChart({
    closes: { '2026-03-01T23:00Z': 100, '2026-03-02T23:00Z': 101 },
    meta: { gmtoffset: 39_600 },
  });

  expect(points.map(({ date }) => date)).toEqual(['2026-03-02', '2026-03-03']);
});

it('dates a summer bar stamped at local midnight when gmtoffset is the winter offset', async () => {
  const { points } = await fetchHistoryFromChart({
    closes: { '2026-07-05T23:00Z': 100, '2026-12-01T00:00Z': 101 },
    meta: { gmtoffset: 0 },
  });

  expect(points.map(({ date }) => date)).toEqual(['2026-07-06', '2026-12-01']);
});

it('keeps a trade just before midnight on its own date', async () => {
  const { points } = await fetchHistoryFromChart({
    closes: { '2026-03-02T00:00Z': 100, '2026-03-03T23:30Z': 101 },
    meta: { gmtoffset: 0, regularMarketTime: toUnixSeconds('2026-03-03T23:30Z') },
  });

  expect(points.map(({ date }) => date)).toEqual(['2026-03-02', '2026-03-03']);
});

it('keeps the later row of a duplicated date', async () => {
  const closes = { '2026-03-02T08:00Z': 100, '2026-03-03T08:00Z': 101, '2026-03-03T16:35Z': 102 };

  expect(await fetchClosesFromChart({ closes })).toEqual([100, 102]);
});

it('skips a row with a null timestamp', async () => {
  const closes = { '2026-03-02T08:00Z': 100, invalid: 101, '2026-03-04T08:00Z': 102 };

  expect(await fetchClosesFromChart({ closes })).toEqual([100, 102]);
});

it('omits closes outside the requested range', async () => {
  const closes = {
    '2025-12-31T08:00Z': 100,
    '2026-01-01T08:00Z': 101,
    '2026-12-31T08:00Z': 102,
    '2027-01-01T08:00Z': 103,
  };

  expect(await fetchClosesFromChart({ closes })).toEqual([101, 102]);
});

it.each([
  ['drops the last bar during its trading period', '2026-03-04T16:29Z', [100, 101]],
  ['keeps the last bar after its trading period', '2026-03-04T16:30Z', [100, 101, 102]],
])('%s', async (_, now, expectedCloses) => {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  const regular = {
    start: toUnixSeconds('2026-03-04T08:00Z'),
    end: toUnixSeconds('2026-03-04T16:30Z'),
  };

  const closes = await fetchClosesFromChart({
    closes: buildDailyCloses(100, 101, 102),
    meta: { currentTradingPeriod: { regular } },
  });

  expect(closes).toEqual(expectedCloses);
});
