import { parseSecurityQuery } from '@/domain/security/security-query';

it.each([
  [' \u200E', 'empty', ''],
  ['ie00 bk5b qt80', 'isin', 'IE00BK5BQT80'],
  ['ISIN:IE00BK5BQT80', 'isin', 'IE00BK5BQT80'],
  ['isin IE00\u00ADBK5BQT80\n', 'isin', 'IE00BK5BQT80'],
  ['Vanguard All-World (WKN A2PKXG, ISIN IE00BK5BQT80)', 'isin', 'IE00BK5BQT80'],
  ['BRPETRACNPR6', 'isin', 'BRPETRACNPR6'],
  ['IE00BK5BQT81', 'mistyped_isin', 'IE00BK5BQT81'],
  ['IEOOBK5BQT80', 'mistyped_isin', 'IEOOBK5BQT80'],
  ['IEOOBK5BQT81', 'mistyped_isin', 'IEOOBK5BQT81'],
  ['WKN: a2pkxg', 'wkn', 'A2PKXG'],
  [' vwce.de ', 'ticker', 'VWCE.DE'],
  ['Ticker: brk-b', 'ticker', 'BRK-B'],
  [' Vanguard   All-World ', 'name', 'Vanguard All-World'],
  ['Euro Stoxx 600', 'name', 'Euro Stoxx 600'],
])('parses %j as %s', (input, kind, text) => {
  expect(parseSecurityQuery(input)).toEqual({ kind, text });
});
