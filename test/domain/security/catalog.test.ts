import { CATALOG, findCatalogEntry } from '@/domain/security/catalog';
import { searchCatalog } from '@/domain/security/catalog-search';
import { hasValidCheckDigit, ISIN_PATTERN } from '@/domain/security/identifiers';
import { parseSecurityQuery } from '@/domain/security/security-query';

function searchWkns(text: string) {
  return searchCatalog(parseSecurityQuery(text)).map(({ wkn }) => wkn);
}

function listIdentifiers({ isin, wkn, listings }) {
  return [isin, wkn, ...listings.map(({ symbol }) => symbol)];
}

it('has a valid check digit in every ISIN', () => {
  const isins = CATALOG.map(({ isin }) => isin);

  expect(isins.filter((isin) => !ISIN_PATTERN.test(isin) || !hasValidCheckDigit(isin))).toEqual([]);
});

it('has no identifier twice', () => {
  const identifiers = CATALOG.flatMap(listIdentifiers);

  expect(new Set(identifiers).size).toBe(identifiers.length);
});

describe('searchCatalog', () => {
  it('ranks every entry first for each of its identifiers', () => {
    const failedIdentifiers = CATALOG.flatMap((entry) =>
      listIdentifiers(entry).filter((identifier) => searchWkns(identifier)[0] !== entry.wkn),
    );

    expect(failedIdentifiers).toEqual([]);
  });

  it('finds every entry by its full name', () => {
    expect(CATALOG.filter(({ name, wkn }) => !searchWkns(name).includes(wkn))).toEqual([]);
  });

  it.each([
    ['Vanguard All-World', 'A2PKXG'],
    ['world ALL vanguard', 'A2PKXG'],
    ['vang all wor', 'A2PKXG'],
    ['vanguard allworld', 'A2PKXG'],
    ['Vanguard FTSE All-World U.ETF Reg. Shs USD Acc. oN', 'A2PKXG'],
    ['vanguard all world ausschüttend', 'A1JX52'],
    ['WKN: a2p kxg', 'A2PKXG'],
    ['ie00 b3rb', 'A1JX52'],
    ['vwrl', 'A1JX52'],
    ['ishares sp500', 'A0YEDG'],
    ['ishares core em imi', 'A111X9'],
    ['life strategy 80', 'A2P7TF'],
  ])('ranks the match for %j first', (text, expectedWkn) => {
    expect(searchWkns(text)[0]).toBe(expectedWkn);
  });

  it('ranks both share classes of a complete name above longer names', () => {
    expect(searchWkns('xtrackers msci world').slice(0, 2)).toEqual(['A1XB5U', 'A1XEY2']);
  });

  it.each(['', '?!', 'vanguard nikkei', 'IE00BK5BQT81'])('has no match for %j', (text) => {
    expect(searchWkns(text)).toEqual([]);
  });
});

describe('findCatalogEntry', () => {
  it('identifies a bundled ticker on another exchange by its name', () => {
    const security = { symbol: 'VWRL.AS', name: 'Vanguard FTSE All-World UCITS ETF' };

    expect(findCatalogEntry(security).isin).toBe('IE00B3RBWM25');
  });

  it('ignores another security with a bundled ticker', () => {
    expect(findCatalogEntry({ symbol: 'ACWI', name: 'iShares MSCI ACWI ETF' })).toBeUndefined();
  });
});
