import { listPlanSecurities } from '@/domain/plan/plan';
import { listPlans, listSymbols, type Portfolio } from '@/domain/portfolio/portfolio';
import { findCatalogEntry, type SecurityIdentity } from '@/domain/security/catalog';

import { getChosenSecurity, type ChosenSecurity } from './chosen-security';

/** A security that was entered by its ticker has no stored ISIN. */
export function findIsin(security: SecurityIdentity): string | null {
  return security.isin ?? findCatalogEntry(security)?.isin ?? null;
}

/** True for two listings of one ISIN too. */
export function isSameSecurity(left: SecurityIdentity, right: SecurityIdentity): boolean {
  const isin = findIsin(left);
  return left.symbol === right.symbol || (isin !== null && isin === findIsin(right));
}

export function listPortfolioSecurities(portfolio: Portfolio): ChosenSecurity[] {
  const planSecurities = listPlans(portfolio.grandchildren).flatMap(listPlanSecurities);
  return listSymbols(portfolio.grandchildren).map((symbol) => {
    const isin =
      planSecurities.find((other) => other.symbol === symbol && other.isin)?.isin ?? null;
    return getChosenSecurity(portfolio, { symbol, isin });
  });
}

/** Lists the securities of `portfolios`, without those that an earlier portfolio has in any listing. */
export function listKnownSecurities(portfolios: Portfolio[]): ChosenSecurity[] {
  const securities: ChosenSecurity[] = [];
  for (const portfolio of portfolios) {
    const knownSymbols = new Set(securities.map(({ symbol }) => symbol));
    // The first filter spares most catalogue searches.
    const newSecurities = listPortfolioSecurities(portfolio)
      .filter(({ symbol }) => !knownSymbols.has(symbol))
      .filter((security) => !securities.some((other) => isSameSecurity(security, other)));
    securities.push(...newSecurities);
  }
  return securities;
}
