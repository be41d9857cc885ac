import type { DistributionPolicy } from '@/domain/security/catalog';
import { getDistributionPolicy } from '@/domain/security/distribution-policy';
import type { PriceHistory } from '@/domain/valuation/market-data';
import type { Localization } from '@/lib/i18n/localization';

import type { ChosenSecurity } from './chosen-security';

export function joinDetails(...details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function describePolicy(
  policy: DistributionPolicy | undefined,
  { t }: Localization,
): string | undefined {
  return policy && t(`distributionPolicy.${policy}`);
}

export function describeLatestClose(
  { security, points }: PriceHistory,
  i18n: Localization,
): string {
  const { close, date } = points.at(-1)!;
  return i18n.t('lookup.latestClose', {
    price: i18n.formatMoney(close * 100, security.currency),
    date: i18n.formatDate(date, 'medium'),
  });
}

/** Returns a line such as "Reinvests · VWCE.DE · EUR", and the latest close if `history` is loaded. */
export function describeListing(
  security: ChosenSecurity,
  history: PriceHistory | undefined,
  i18n: Localization,
): string[] {
  const policyText = describePolicy(getDistributionPolicy(security, history), i18n);
  const summary = joinDetails(policyText, security.symbol, history?.security.currency);
  return history ? [summary, describeLatestClose(history, i18n)] : [summary];
}

/** Returns the lines that tell listings of one security apart: the first close, and any repair. */
export function describeCoverage(
  { points, lastRepairDate }: PriceHistory,
  { t, formatDate }: Localization,
): string[] {
  const firstClose = t('lookup.firstClose', { date: formatDate(points[0]!.date, 'medium') });
  return lastRepairDate ? [firstClose, t('lookup.repaired')] : [firstClose];
}
