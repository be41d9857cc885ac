import { addCalendarDays } from '@/domain/util/iso-date';
import { computeValuation } from '@/domain/valuation/valuation';
import { buildDemoMarketData } from '@/features/demo/demo-market-data';
import { buildDemoPortfolio } from '@/features/demo/demo-portfolio';
import { createTranslator } from '@/lib/i18n/translator';

const dates = Array.from({ length: 12 }, (_, index) => addCalendarDays('2027-01-01', index * 47));

it.each(
  dates.flatMap((date) => [
    [date, 'EUR'],
    [date, 'USD'],
  ]),
)('has two grandchildren at a gain and one at a loss on %s in %s', (today, currency) => {
  const marketData = buildDemoMarketData(currency, today);
  const { grandchildren } = buildDemoPortfolio(currency, today, createTranslator('en'));

  const gains = grandchildren.map(
    (grandchild) =>
      computeValuation({ grandchildren: [grandchild], currency, marketData, today }).gainCents,
  );

  expect(gains.map(Math.sign)).toEqual([1, 1, -1]);
});
