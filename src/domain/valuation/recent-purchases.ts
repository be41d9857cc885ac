import type { LedgerEntry } from './ledger';
import type { Position } from './positions';
import type { Valuation } from './valuation';
import { countPointsUntil } from '../util/dated-points';
import { compareDates } from '../util/iso-date';

export type Purchase = LedgerEntry & Pick<Position, 'grandchildId' | 'symbol'>;

/** Returns the latest `count` purchases, newest first. */
export function listRecentPurchases({ positions }: Valuation, count: number): Purchase[] {
  let purchases: Purchase[] = [];
  for (const { entries, grandchildId, symbol } of positions) {
    const candidates = entries
      .slice(countPointsUntil(entries, purchases[count - 1]?.date ?? ''))
      .filter((entry) => entry.kind === 'purchase')
      .slice(-count)
      .map((entry) => ({ ...entry, grandchildId, symbol }));
    purchases = [...purchases, ...candidates]
      .sort((left, right) => compareDates(right.date, left.date))
      .slice(0, count);
  }
  return purchases;
}
