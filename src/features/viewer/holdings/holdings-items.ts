import { compareDates } from '@/domain/util/iso-date';
import type { Purchase } from '@/domain/valuation/purchases';
import type { Holding, SecurityAmount, Valuation } from '@/domain/valuation/valuation';

const RECENT_PURCHASE_COUNT = 20;

type RowContent =
  | { type: 'holding'; holding: Holding }
  | { type: 'unpriced'; unpricedAmount: SecurityAmount }
  | { type: 'purchase'; purchase: Purchase };

export type GroupPosition = { isFirst: boolean; isLast: boolean };

export type HoldingsItem = (RowContent & GroupPosition) | { type: 'purchasesHeading' };

function buildGroup(rows: RowContent[]): HoldingsItem[] {
  return rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

export function listHoldingsItems({
  holdings,
  unpricedAmounts,
  purchases,
}: Valuation): HoldingsItem[] {
  const securityItems = buildGroup([
    ...holdings.map((holding): RowContent => ({ type: 'holding', holding })),
    ...unpricedAmounts.map((unpricedAmount): RowContent => ({ type: 'unpriced', unpricedAmount })),
  ]);
  if (purchases.length === 0) return securityItems;
  const recentPurchases = [...purchases]
    .sort((left, right) => compareDates(right.priceDate, left.priceDate))
    .slice(0, RECENT_PURCHASE_COUNT);
  return [
    ...securityItems,
    { type: 'purchasesHeading' },
    ...buildGroup(recentPurchases.map((purchase) => ({ type: 'purchase', purchase }))),
  ];
}
