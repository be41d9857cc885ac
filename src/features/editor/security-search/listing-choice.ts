import { findCatalogEntry } from '@/domain/security/catalog';
import { getTicker } from '@/domain/security/identifiers';
import { shortenSecurityName } from '@/domain/security/security-name';
import { groupItems } from '@/domain/util/collections';
import type { IsoDate } from '@/domain/util/iso-date';
import type { PriceHistory } from '@/domain/valuation/market-data';
import { isStaleOn } from '@/domain/valuation/price-freshness';
import { isTooEarlyToPrice } from '@/domain/valuation/quotes';

import type { ChosenSecurity } from './chosen-security';

/** `security` is what choosing the listing gives to the form. */
export type Listing = { security: ChosenSecurity; history: PriceHistory };

export type ListingPreferences = {
  portfolioSecurities: ChosenSecurity[];
  /** The search text, which may be the symbol of one listing. */
  queryText: string;
  currency: string;
  startDate: IsoDate;
  today: IsoDate;
};

type Criterion = (history: PriceHistory, preferences: ListingPreferences) => boolean;

const isInPortfolio: Criterion = ({ security }, { portfolioSecurities }) =>
  portfolioSecurities.some(({ symbol }) => symbol === security.symbol);
const isTypedSymbol: Criterion = ({ security }, { queryText }) => security.symbol === queryText;
const hasCurrentClose: Criterion = ({ points }, { today }) =>
  !isStaleOn(points.at(-1)!.date, today);
const coversStartDate: Criterion = ({ points }, { startDate }) =>
  !isTooEarlyToPrice(startDate, points[0]!.date);
const hasNoRepair: Criterion = ({ lastRepairDate }) => lastRepairDate === null;
const hasPortfolioCurrency: Criterion = ({ security }, { currency }) =>
  security.currency === currency;

/** Both lists are in descending priority. */
const QUALITY_CRITERIA = [hasCurrentClose, coversStartDate, hasNoRepair, hasPortfolioCurrency];
const RANKING_CRITERIA = [isInPortfolio, isTypedSymbol, ...QUALITY_CRITERIA];

/** True when no listing outside the portfolio could rank higher than `history`. */
export function isOptimalListing(history: PriceHistory, preferences: ListingPreferences): boolean {
  return (
    isTypedSymbol(history, preferences) ||
    QUALITY_CRITERIA.every((isMet) => isMet(history, preferences))
  );
}

function compareListings(left: Listing, right: Listing, preferences: ListingPreferences): number {
  for (const isMet of RANKING_CRITERIA) {
    const isMetByLeft = isMet(left.history, preferences);
    if (isMetByLeft !== isMet(right.history, preferences)) return isMetByLeft ? -1 : 1;
  }
  return 0;
}

/** The catalog's name replaces the provider's, which often omits the share class. */
function buildListing(history: PriceHistory, isin: string | null): Listing {
  const { symbol, name } = history.security;
  const entry = findCatalogEntry({ symbol, name, isin });
  return { history, security: { symbol, isin: entry?.isin ?? isin, name: entry?.name ?? name } };
}

/** Share classes can have the same name at the provider, so a name alone identifies no security. */
function getSecurityKey({ security }: Listing): string {
  return security.isin ?? `${getTicker(security.symbol)} ${shortenSecurityName(security.name)}`;
}

/** Returns one group per security, with its preferred listing first. `isin` is that of all `histories`, if known. */
export function groupListings(
  histories: PriceHistory[],
  isin: string | null,
  preferences: ListingPreferences,
): Listing[][] {
  const listings = histories.map((history) => buildListing(history, isin));
  return [...groupItems(listings, getSecurityKey).values()].map((group) =>
    group.sort((left, right) => compareListings(left, right, preferences)),
  );
}
