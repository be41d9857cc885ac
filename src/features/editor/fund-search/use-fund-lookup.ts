import { useRef, useState } from 'react';

import { getIdentifierKind, normalizeSecurityQuery } from '@/domain/security/identifiers';
import type { PriceHistory } from '@/domain/valuation/market-data';
import { useStores } from '@/store/hooks/store-hooks';

import type { ChosenSecurity } from './chosen-security';
import { preselectListing } from './listing-choice';

type LookupState =
  | { status: 'idle' }
  | { status: 'searching' | 'not_found' | 'unreachable' | 'busy'; query: string }
  | { status: 'found'; query: string; listings: PriceHistory[] };

export type FundLookup = {
  text: string;
  state: LookupState;
  changeText: (text: string) => void;
  /** Does nothing when the text has been looked up already, unless that lookup failed. */
  searchFund: () => void;
  selectListing: (listing: PriceHistory, query: string) => void;
  selectKnownFund: (fund: ChosenSecurity) => void;
};

/** A lookup costs up to six requests, so it waits for the user or for a complete ISIN. */
export function useFundLookup(
  initialFund: ChosenSecurity | null,
  currency: string,
  onFundChange: (fund: ChosenSecurity | null) => void,
): FundLookup {
  const { marketStore } = useStores();
  const [text, setText] = useState(initialFund?.symbol ?? '');
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  const activeQuery = useRef(text);

  function selectListing(listing: PriceHistory, query: string): void {
    const { symbol, name } = listing.security;
    void marketStore.getState().cacheLookupResult(listing);
    if (symbol === initialFund?.symbol) onFundChange(initialFund);
    else onFundChange({ symbol, isin: getIdentifierKind(query) === 'isin' ? query : null, name });
  }

  async function runLookup(query: string): Promise<void> {
    if (query === '' || query === activeQuery.current) return;
    activeQuery.current = query;
    setState({ status: 'searching', query });

    const result = await marketStore.getState().lookupSecurities(query);
    if (activeQuery.current !== query) return;
    if (!result.ok) {
      activeQuery.current = '';
      return setState({ status: result.error, query });
    }
    const listings = result.value;
    const listing = preselectListing(listings, query, currency);
    setState(listing ? { status: 'found', query, listings } : { status: 'not_found', query });
    if (listing) selectListing(listing, query);
  }

  function resetLookup(fund: ChosenSecurity | null): void {
    activeQuery.current = fund?.symbol ?? '';
    setState({ status: 'idle' });
    onFundChange(fund);
  }

  return {
    text,
    state,
    changeText: (newText) => {
      setText(newText);
      const query = normalizeSecurityQuery(newText);
      if (query === normalizeSecurityQuery(text)) return;
      resetLookup(null);
      if (getIdentifierKind(query) === 'isin') void runLookup(query);
    },
    searchFund: () => void runLookup(normalizeSecurityQuery(text)),
    selectListing,
    selectKnownFund: (fund) => {
      setText(fund.symbol);
      resetLookup(fund);
    },
  };
}
