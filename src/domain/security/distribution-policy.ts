import { findCatalogEntry, type DistributionPolicy, type SecurityIdentity } from './catalog';
import type { PriceHistory } from '../valuation/market-data';

/** Undefined for a share without distributions, and when only the missing `history` could tell. */
export function getDistributionPolicy(
  security: SecurityIdentity,
  history?: PriceHistory,
): DistributionPolicy | undefined {
  const entry = findCatalogEntry(security);
  if (entry) return entry.policy;
  if (history && history.distributions.length > 0) return 'distributing';
  if (/\bDist(ributing)?\b/i.test(security.name)) return 'distributing';
  if (/\bAcc(umulating|umulation)?\b/i.test(security.name)) return 'accumulating';
  return history && history.security.instrument !== 'share' ? 'accumulating' : undefined;
}

/** The catalog decides for a bundled ETF. For any other security, `history` and the name do. */
export function isDistributing(
  security: SecurityIdentity,
  history: PriceHistory | undefined,
): boolean {
  return getDistributionPolicy(security, history) === 'distributing';
}
