import * as z from 'zod';

/** A provider symbol such as VWCE.DE, BRK-B or M&M.NS. */
export const SYMBOL_PATTERN = /^[A-Z0-9][A-Z0-9.&_-]{0,23}$/;

export const symbolSchema = z.string().regex(SYMBOL_PATTERN);

export const ISIN_PATTERN = /^[A-Z]{2}[A-Z0-9]{9}\d$/;

/** The German securities number: six characters without I and O. A digit tells it from a ticker. */
const WKN_PATTERN = /^(?=.*\d)[A-HJ-NP-Z0-9]{6}$/;

export type IdentifierKind = 'isin' | 'wkn' | 'ticker';

/** Upper-cases `query` and removes whitespace, invisible characters and a copied label ("ISIN: "). */
export function normalizeSecurityQuery(query: string): string {
  return query
    .toUpperCase()
    .replace(/^\s*(ISIN|WKN|TICKER|SYMBOL)[\s:]+/, '')
    .replace(/[\s\u00AD\u200B-\u200F\u2060]/g, '');
}

export function getIdentifierKind(normalizedQuery: string): IdentifierKind {
  if (ISIN_PATTERN.test(normalizedQuery)) return 'isin';
  return WKN_PATTERN.test(normalizedQuery) ? 'wkn' : 'ticker';
}
