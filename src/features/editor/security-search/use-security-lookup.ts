import { useEffect, useRef, useState } from 'react';

import { findCatalogEntry, type CatalogEntry } from '@/domain/security/catalog';
import { findEntryByIdentifier } from '@/domain/security/catalog-search';
import { getTicker } from '@/domain/security/identifiers';
import { parseSecurityQuery, type SecurityQuery } from '@/domain/security/security-query';
import { useStores } from '@/store/hooks/store-hooks';
import type { LookupError, LookupResult } from '@/store/market/market-store';

import type { ChosenSecurity } from './chosen-security';
import { findIsin, isSameSecurity } from './known-securities';
import { groupListings, type Listing, type ListingPreferences } from './listing-choice';
import { loadAllListings, loadPreferredListings } from './listing-requests';

type LookupState =
  | { status: 'idle' | 'searching' | 'not_found' }
  | { status: 'loading_entry'; entry: CatalogEntry }
  | { status: 'failed'; error: LookupError | 'noPrices'; retryLookup: () => Promise<void> }
  | { status: 'found'; groups: Listing[][]; isExpanded: boolean };

export type SecurityLookup = {
  state: LookupState;
  /** Returns to 'idle' and ignores the response to any pending request. */
  resetLookup: () => void;
  searchProvider: (query: SecurityQuery) => Promise<void>;
  searchOtherListings: (security: ChosenSecurity) => Promise<void>;
  chooseEntry: (entry: CatalogEntry) => Promise<void>;
  /** Chooses the portfolio's listing of the same ISIN if there is one, else `listing`. */
  chooseSecurity: (listing: Listing) => void;
  chooseListing: (listing: Listing) => void;
};

/** Sends requests only when one of its functions is called, never while the user types. */
export function useSecurityLookup(
  preferences: ListingPreferences,
  onChoose: (security: ChosenSecurity) => void,
): SecurityLookup {
  const { portfolioSecurities } = preferences;
  const market = useStores().marketStore.getState();
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  const activeRequest = useRef<Promise<LookupResult>>(null);

  useEffect(
    () => () => {
      activeRequest.current = null;
    },
    [],
  );

  /** Resolves to undefined if `request` was superseded or the search was closed meanwhile. */
  async function awaitRequest(request: Promise<LookupResult>): Promise<LookupResult | undefined> {
    activeRequest.current = request;
    const result = await request;
    return activeRequest.current === request ? result : undefined;
  }

  function resetLookup(): void {
    activeRequest.current = null;
    setState({ status: 'idle' });
  }

  function chooseListing({ security, history }: Listing): void {
    void market.cacheLookupResult(history);
    onChoose(portfolioSecurities.find(({ symbol }) => symbol === security.symbol) ?? security);
  }

  function chooseSecurity(listing: Listing): void {
    const stored = portfolioSecurities.filter((other) => isSameSecurity(listing.security, other));
    const isListingStored = stored.some(({ symbol }) => symbol === listing.security.symbol);
    if (stored[0] && !isListingStored) onChoose(stored[0]);
    else chooseListing(listing);
  }

  async function chooseEntry(entry: CatalogEntry): Promise<void> {
    const stored = portfolioSecurities.find((security) => findCatalogEntry(security) === entry);
    if (stored) return onChoose(stored);

    setState({ status: 'loading_entry', entry });
    const result = await awaitRequest(loadPreferredListings(entry, preferences, market));
    if (!result) return;
    const [listings] = result.ok ? groupListings(result.value, entry.isin, preferences) : [];
    if (listings) return chooseSecurity(listings[0]!);
    const error = result.ok ? 'noPrices' : result.error;
    setState({ status: 'failed', error, retryLookup: () => chooseEntry(entry) });
  }

  async function searchProvider(query: SecurityQuery, isExpanded = false): Promise<void> {
    const { kind, text } = query;
    // The provider finds no WKN, and often only one listing of an ISIN.
    const entry = kind === 'isin' || kind === 'wkn' ? findEntryByIdentifier(query) : undefined;
    const isin = entry?.isin ?? (kind === 'isin' ? text : null);

    setState({ status: 'searching' });
    const result = await awaitRequest(
      entry ? loadAllListings(entry, market) : market.lookupSecurities(text),
    );
    if (!result) return;
    if (!result.ok) {
      const retryLookup = (): Promise<void> => searchProvider(query, isExpanded);
      return setState({ status: 'failed', error: result.error, retryLookup });
    }
    const groups = groupListings(result.value, isin, preferences);
    setState(groups.length > 0 ? { status: 'found', groups, isExpanded } : { status: 'not_found' });
  }

  function searchOtherListings(security: ChosenSecurity): Promise<void> {
    return searchProvider(
      parseSecurityQuery(findIsin(security) ?? getTicker(security.symbol)),
      true,
    );
  }

  return {
    state,
    resetLookup,
    searchProvider,
    searchOtherListings,
    chooseEntry,
    chooseSecurity,
    chooseListing,
  };
}
