import { preselectListing } from '@/features/editor/fund-search/listing-choice';

import { buildPriceHistory } from '../../../support/builders';

it.each([
  ['the exact symbol', 'QQQ', { 'QQQ.DE': 'EUR', QQQ: 'USD' }, 'QQQ'],
  ['the portfolio currency', 'IE00BK5BQT80', { 'VWRA.L': 'USD', 'VWCE.DE': 'EUR' }, 'VWCE.DE'],
  [
    'the typed ticker to another fund in the portfolio currency',
    'EQQQ',
    { 'QQQ3.MI': 'EUR', 'EQQQ.L': 'GBP' },
    'EQQQ.L',
  ],
])('prefers %s', (_name, query, currenciesBySymbol, expectedSymbol) => {
  const listings = Object.entries(currenciesBySymbol).map(([symbol, currency]) =>
    buildPriceHistory({ symbol, currency, closes: {} }),
  );

  expect(preselectListing(listings, query, 'EUR').security.symbol).toBe(expectedSymbol);
});
