import type { CatalogEntry } from '@/domain/security/catalog';
import type { LookupResult } from '@/store/market/market-store';

import { isOptimalListing, type ListingPreferences } from './listing-choice';

type Lookups = Record<'lookupSecurities' | 'lookupSymbol', (text: string) => Promise<LookupResult>>;

/** Fails only when a request failed and no other one found a listing. */
function mergeResults(results: LookupResult[]): LookupResult {
  const histories = results.flatMap((result) => (result.ok ? result.value : []));
  const failure = results.find((result) => !result.ok);
  if (histories.length === 0 && failure) return failure;
  const historiesBySymbol = new Map(histories.map((history) => [history.security.symbol, history]));
  return { ok: true, value: [...historiesBySymbol.values()] };
}

/** Requests the bundled listings, and those that the provider finds for the ISIN. */
export async function loadAllListings(
  { isin, listings }: CatalogEntry,
  { lookupSecurities, lookupSymbol }: Lookups,
): Promise<LookupResult> {
  const requests = [...listings.map(({ symbol }) => lookupSymbol(symbol)), lookupSecurities(isin)];
  return mergeResults(await Promise.all(requests));
}

/** Requests one bundled listing, and the others only if that one is missing or not optimal. */
export async function loadPreferredListings(
  entry: CatalogEntry,
  preferences: ListingPreferences,
  lookups: Lookups,
): Promise<LookupResult> {
  const { listings } = entry;
  const firstListing =
    listings.find(({ symbol }) => symbol === preferences.queryText) ??
    listings.find(({ currency }) => currency === preferences.currency) ??
    listings[0]!;
  const result = await lookups.lookupSymbol(firstListing.symbol);
  if (!result.ok || result.value.some((history) => isOptimalListing(history, preferences)))
    return result;

  const otherListings = listings.filter((listing) => listing !== firstListing);
  return mergeResults([
    result,
    await loadAllListings({ ...entry, listings: otherListings }, lookups),
  ]);
}
