import * as z from 'zod';

import { getIdentifierKind, SYMBOL_PATTERN } from '@/domain/security/identifiers';

import type { YahooRequest } from './request';

/** Search results have no currency, so each candidate costs a chart request. */
const MAX_CANDIDATE_COUNT = 5;
const SUPPORTED_QUOTE_TYPES = ['ETF', 'MUTUALFUND', 'EQUITY'];

const quoteSchema = z.object({ symbol: z.string().regex(SYMBOL_PATTERN), quoteType: z.string() });

const searchResponseSchema = z
  .object({ quotes: z.array(quoteSchema.nullable().catch(null)) })
  .transform(({ quotes }) => quotes.filter((quote) => quote !== null));

type SearchQuote = z.infer<typeof quoteSchema>;

export function buildSearchRequest(query: string): YahooRequest<SearchQuote[]> {
  return {
    path: `/v1/finance/search?q=${encodeURIComponent(query)}&quotesCount=10&newsCount=0`,
    bodySchema: searchResponseSchema,
  };
}

/** Returns the symbols to request: `query` first if it can be a symbol, then in Yahoo's order. */
export function selectCandidateSymbols(query: string, quotes: SearchQuote[]): string[] {
  const symbols = quotes
    .filter(({ quoteType }) => SUPPORTED_QUOTE_TYPES.includes(quoteType))
    .map(({ symbol }) => symbol);
  const isUnlistedTicker =
    getIdentifierKind(query) === 'ticker' && !quotes.some(({ symbol }) => symbol === query);
  if (symbols.includes(query) || isUnlistedTicker) symbols.unshift(query);
  return [...new Set(symbols)].slice(0, MAX_CANDIDATE_COUNT);
}
