import type { PurchaseTerms } from '@/domain/plan/plan';
import { getSecurityName, type Portfolio } from '@/domain/portfolio/portfolio';

type SecurityId = Pick<PurchaseTerms, 'symbol' | 'isin'>;

/** What a form holds of the security that the user chose. */
export type ChosenSecurity = SecurityId & { name: string };

export function getChosenSecurity(
  portfolio: Portfolio,
  { symbol, isin }: SecurityId,
): ChosenSecurity {
  return { symbol, isin, name: getSecurityName(portfolio, symbol) };
}
