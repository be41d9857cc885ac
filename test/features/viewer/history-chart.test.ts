import { computeChartGeometry } from '@/features/viewer/history-chart/chart-geometry';
import { downsampleHistory } from '@/features/viewer/history-chart/downsample';
import { computeValueAxis } from '@/features/viewer/history-chart/value-axis';

describe('the value axis', () => {
  it.each([
    [5000, 1_218_420, [0, 500_000, 1_000_000, 1_500_000]],
    [960_000, 1_218_420, [900_000, 1_000_000, 1_100_000, 1_200_000, 1_300_000]],
    [10_000, 10_000, [9900, 10_000, 10_100]],
  ])('covers %i to %i cents with round ticks', (lowestCents, highestCents, expectedTicks) => {
    expect(computeValueAxis(lowestCents, highestCents).ticks).toEqual(expectedTicks);
  });
});

describe('downsampling eighteen years', () => {
  const points = Array.from({ length: 4500 }, (_, index) => ({
    valueCents: { 777: 1, 3001: 999_999 }[index] ?? 1000 + (index % 13),
  }));

  it('keeps at most 100 points', () => {
    expect(downsampleHistory(points).length).toBeLessThanOrEqual(100);
  });

  it.each([
    ['first', 0],
    ['lowest', 777],
    ['highest', 3001],
    ['last', 4499],
  ])('keeps the %s point', (_name, index) => {
    expect(downsampleHistory(points)).toContain(points[index]);
  });
});

it('draws a single point at the right edge, halfway up', () => {
  const point = { date: '2026-06-10', valueCents: 10_000, paidInCents: 10_000 };

  const { getX, getY } = computeChartGeometry([point], {
    width: 300,
    fontScale: 1,
    formatTick: String,
  });

  expect([getX(point.date), getY(point.valueCents)]).toEqual([292, 102]);
});

it.each([
  ['leaves a distant paid-in line out of a range', false, false],
  ['keeps the paid-in line since the start', true, true],
])('%s', (_name, isSinceStart, showsPaidIn) => {
  const points = [
    { date: '2026-05-10', valueCents: 1_200_000, paidInCents: 600_000, withdrawnCents: 0 },
    { date: '2026-06-10', valueCents: 1_230_000, paidInCents: 605_000, withdrawnCents: 0 },
  ];

  expect(
    computeChartGeometry(points, { isSinceStart, width: 300, fontScale: 1, formatTick: String }),
  ).toMatchObject({ showsPaidIn });
});
