import { CATALOG_ROWS } from './catalog-rows';
import { getTicker } from './identifiers';
import { shortenSecurityName } from './security-name';

export type DistributionPolicy = 'accumulating' | 'distributing';

/** One share class of a bundled ETF. */
export type CatalogEntry = {
  isin: string;
  wkn: string;
  name: string;
  policy: DistributionPolicy;
  /** Xetra, then London if the ETF trades there in pounds. */
  listings: { symbol: string; currency: string }[];
};

export type SecurityIdentity = { symbol: string; name: string; isin?: string | null };

export const CATALOG: CatalogEntry[] = CATALOG_ROWS.map(
  ([isin, wkn, xetraTicker, londonTicker, policy, name]) => ({
    isin,
    wkn,
    name,
    policy: policy === 'acc' ? 'accumulating' : 'distributing',
    listings: [
      { symbol: `${xetraTicker}.DE`, currency: 'EUR' },
      ...(londonTicker ? [{ symbol: `${londonTicker}.L`, currency: 'GBP' }] : []),
    ],
  }),
);

/** Exchanges assign tickers independently, so a ticker with another suffix needs the same name too. */
export function findCatalogEntry({
  symbol,
  name,
  isin,
}: SecurityIdentity): CatalogEntry | undefined {
  if (isin) return CATALOG.find((entry) => entry.isin === isin);
  const symbolPrefix = `${getTicker(symbol)}.`;
  return CATALOG.find((entry) =>
    entry.listings.some(
      (listing) =>
        listing.symbol === symbol ||
        (listing.symbol.startsWith(symbolPrefix) &&
          shortenSecurityName(entry.name) === shortenSecurityName(name)),
    ),
  );
}
