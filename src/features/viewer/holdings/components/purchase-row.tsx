import type { ReactNode } from 'react';

import { TreeTile } from '@/components/portfolio/grandchild-tree';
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
  const { plan, grandchild } = location;
  return (
    <ListRow
      leading={<TreeTile portfolio={portfolio} grandchild={grandchild} />}
      details={[
        plan.note,
        getShortSecurityName(portfolio, purchase.symbol),
        t('holdings.unitsFor', { units: formatUnits(purchase.units), name: grandchild.name }),
      ]}
    >
      <WrappingRow gap="sm" justify="space-between">
        <ThemedText variant="bodyStrong">{formatDate(purchase.date, 'dayMonth')}</ThemedText>
        <FittedText>{formatMoney(purchase.amountCents, portfolio.currency)}</FittedText>
      </WrappingRow>
    </ListRow>
  );
}
