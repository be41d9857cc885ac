import * as z from 'zod';

import { SYMBOL_PATTERN } from '@/domain/security/identifiers';
import type { SecurityQuery } from '@/domain/security/security-query';
import { MAX_SECURITY_NAME_LENGTH } from '@/domain/util/limits';

import type { YahooRequest } from './request';

/** Search results have no currency, so each candidate costs a chart request. */
const MAX_CANDIDATE_COUNT = 5;
const SUPPORTED_QUOTE_TYPES = ['ETF', 'MUTUALFUND', 'EQUITY'];

const quoteSchema = z.object({ symbol: z.string().regex(SYMBOL_PATTERN), quoteType: z.string() });

const searchResponseSchema = z
  .object({ quotes: z.array(quoteSchema.nullable().catch(null)) })
  .transform(({ quotes }) => quotes.filter((quote) => quote !== null));

type SearchQuote = z.infer<typeof quoteSchema>;

/** Text that is longer than any name, such as an accidental paste, stays on the device. */
export function canSendQuery({ kind, text }: SecurityQuery): boolean {
  return kind !== 'empty' && text.length <= MAX_SECURITY_NAME_LENGTH;
}

export function buildSearchRequest({ text }: SecurityQuery): YahooRequest<SearchQuote[]> {
  return {
    path: `/v1/finance/search?q=${encodeURIComponent(text)}&quotesCount=10&newsCount=0`,
    bodySchema: searchResponseSchema,
  };
}

/** Returns the symbols to request: `text` first if it can be a symbol, then in Yahoo's order. */
export function selectCandidateSymbols(
  { kind, text }: SecurityQuery,
  quotes: SearchQuote[],
): string[] {
  const symbols = quotes
    .filter(({ quoteType }) => SUPPORTED_QUOTE_TYPES.includes(quoteType))
    .map(({ symbol }) => symbol);
  const isUnlistedTicker = kind === 'ticker' && !quotes.some(({ symbol }) => symbol === text);
  if (symbols.includes(text) || isUnlistedTicker) symbols.unshift(text);
  return [...new Set(symbols)].slice(0, MAX_CANDIDATE_COUNT);
}
