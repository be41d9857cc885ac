import type { ReactNode } from 'react';

import { Avatar } from '@/components/portfolio/avatar';
import { FittedText } from '@/components/ui/fitted-text';
import { WrappingRow } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { ThemedText } from '@/components/ui/themed-text';
import { findPlan, getShortSecurityName, type Portfolio } from '@/domain/portfolio/portfolio';
import type { Purchase } from '@/domain/valuation/recent-purchases';
import { useI18n } from '@/lib/i18n/i18n-context';

export function PurchaseRow({
  portfolio,
  purchase,
}: {
  portfolio: Portfolio;
  purchase: Purchase;
}): ReactNode {
  const { t, formatDate, formatMoney, formatUnits } = useI18n();
  const location = findPlan(portfolio, purchase.sourceId);
  if (!location) return null;
  const { plan, grandchild, grandchildIndex } = location;
  return (
    <ListRow
      leading={<Avatar name={grandchild.name} sortOrder={grandchildIndex} size={44} />}
      details={[
        plan.note,
        getShortSecurityName(portfolio, purchase.symbol),
        t('holdings.unitsFor', { units: formatUnits(purchase.units), name: grandchild.name }),
      ]}
    >
      <WrappingRow gap="sm" justify="space-between">
        <ThemedText variant="bodyStrong">{formatDate(purchase.date, 'medium')}</ThemedText>
        <FittedText>{formatMoney(purchase.amountCents, portfolio.currency)}</FittedText>
      </WrappingRow>
    </ListRow>
  );
}
