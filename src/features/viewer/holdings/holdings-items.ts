import { groupItems, sumBy } from '@/domain/util/collections';
import { getMonth, type IsoMonth } from '@/domain/util/iso-month';
import { listRecentPurchases, type Purchase } from '@/domain/valuation/recent-purchases';
import type { Holding, SecurityAmount, Valuation } from '@/domain/valuation/valuation';

const RECENT_PURCHASE_COUNT = 20;

type RowContent =
  | { type: 'holding'; holding: Holding }
  | { type: 'unpriced'; unpricedAmount: SecurityAmount }
  | { type: 'closed'; gainCents: number }
  | { type: 'purchase'; purchase: Purchase };

export type GroupPosition = { isFirst: boolean; isLast: boolean };

export type HoldingsItem =
  | (RowContent & GroupPosition)
  | { type: 'purchasesHeading' }
  | { type: 'monthHeading'; month: IsoMonth };

function buildGroup(rows: RowContent[]): HoldingsItem[] {
  return rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

export function listHoldingsItems(valuation: Valuation): HoldingsItem[] {
  const { holdings, unpricedAmounts } = valuation;
  // The gain of the securities that are no longer held, so that the rows add up to the Overview.
  const gainCents = valuation.gainCents - sumBy(holdings, (holding) => holding.gainCents);
  const securityItems = buildGroup([
    ...holdings.map((holding): RowContent => ({ type: 'holding', holding })),
    ...unpricedAmounts.map((unpricedAmount): RowContent => ({ type: 'unpriced', unpricedAmount })),
    ...(gainCents === 0 ? [] : [{ type: 'closed', gainCents } as const]),
  ]);
  const recentPurchases = listRecentPurchases(valuation, RECENT_PURCHASE_COUNT);
  if (recentPurchases.length === 0) return securityItems;
  return [
    ...securityItems,
    { type: 'purchasesHeading' },
    ...[...groupItems(recentPurchases, ({ date }) => getMonth(date))].flatMap(
      ([month, purchases]): HoldingsItem[] => [
        { type: 'monthHeading', month },
        ...buildGroup(purchases.map((purchase) => ({ type: 'purchase', purchase }))),
      ],
    ),
  ];
}
