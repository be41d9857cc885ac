import { groupListings } from '@/features/editor/security-search/listing-choice';

import { buildPriceHistory } from '../../../support/builders';

const CLOSES = { '2019-07-25': 30, '2026-06-09': 120 };
const PREFERENCES = {
  portfolioSecurities: [],
  queryText: '',
  currency: 'EUR',
  startDate: '2021-03-01',
  today: '2026-06-10',
};

function listSymbols(groups) {
  return groups.map((group) => group.map(({ security }) => security.symbol));
}

/** Ranks a London listing in USD against a Xetra listing in EUR with `xetraFields`. */
function getPreferredSymbol(xetraFields = {}, preferences = {}) {
  const histories = [
    buildPriceHistory({ symbol: 'VWRA.L', currency: 'USD', closes: CLOSES }),
    buildPriceHistory({ symbol: 'VWCE.DE', closes: CLOSES, ...xetraFields }),
  ];
  const groups = groupListings(histories, 'IE00BK5BQT80', { ...PREFERENCES, ...preferences });
  return listSymbols(groups)[0][0];
}

it('prefers the listing in the portfolio currency', () => {
  expect(getPreferredSymbol()).toBe('VWCE.DE');
});

it.each([
  ['begins after the start date', { closes: { '2024-01-02': 90, '2026-06-09': 120 } }],
  ['needed a repair', { lastRepairDate: '2025-01-02' }],
  ['is stale', { closes: { '2019-07-25': 30, '2025-02-20': 100 } }],
])('prefers another currency to a history that %s', (_name, xetraFields) => {
  expect(getPreferredSymbol(xetraFields)).toBe('VWRA.L');
});

it('prefers the typed symbol to the portfolio currency', () => {
  expect(getPreferredSymbol({}, { queryText: 'VWRA.L' })).toBe('VWRA.L');
});

it('prefers the listing in the portfolio to the typed symbol', () => {
  const preferences = { queryText: 'VWCE.DE', portfolioSecurities: [{ symbol: 'VWRA.L' }] };

  expect(getPreferredSymbol({}, preferences)).toBe('VWRA.L');
});

it('separates share classes that have the same name at the provider', () => {
  const histories = ['VWCE.DE', 'VGWL.DE', 'VWRA.L', 'VWRL.AS'].map((symbol) => {
    const history = buildPriceHistory({ symbol, closes: CLOSES });
    return {
      ...history,
      security: { ...history.security, name: 'Vanguard FTSE All-World UCITS ETF' },
    };
  });

  expect(listSymbols(groupListings(histories, null, PREFERENCES))).toEqual([
    ['VWCE.DE'],
    ['VGWL.DE', 'VWRL.AS'],
    ['VWRA.L'],
  ]);
});
