import { listHoldingsItems } from '@/features/viewer/holdings/holdings-items';

it('lists the latest 20 purchases of all plans, newest first', () => {
  const years = Array.from({ length: 15 }, (_, index) => 2010 + index);
  const purchases = ['07', '01'].flatMap((month) =>
    years.map((year) => ({ priceDate: `${year}-${month}-15` })),
  );

  const dates = listHoldingsItems({ holdings: [], unpricedAmounts: [], purchases }).flatMap(
    ({ purchase }) => purchase?.priceDate ?? [],
  );

  expect(dates).toHaveLength(20);
  expect([dates[0], dates[1], dates[19]]).toEqual(['2024-07-15', '2024-01-15', '2015-01-15']);
});
