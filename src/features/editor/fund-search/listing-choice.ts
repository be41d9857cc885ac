import type { PriceHistory } from '@/domain/valuation/market-data';

/** Prefers the typed symbol, then the portfolio currency. A ticker search can also return other funds. */
export function preselectListing(
  listings: PriceHistory[],
  query: string,
  currency: string,
): PriceHistory | undefined {
  const tickerMatches = listings.filter(({ security }) => security.symbol.split('.')[0] === query);
  const candidates = tickerMatches.length > 0 ? tickerMatches : listings;
  return (
    listings.find(({ security }) => security.symbol === query) ??
    candidates.find(({ security }) => security.currency === currency) ??
    candidates[0]
  );
}
