import type { LedgerEntry } from './ledger';
import type { Position } from './positions';
import type { Valuation } from './valuation';
import { compareDates } from '../util/iso-date';

export type Purchase = LedgerEntry & Pick<Position, 'grandchildId' | 'symbol'>;

/** Returns the latest `count` purchases of each position, newest first. */
export function listRecentPurchases({ positions }: Valuation, count: number): Purchase[] {
  return positions
    .flatMap(({ entries, grandchildId, symbol }) =>
      entries
        .filter((entry) => entry.kind === 'purchase')
        .slice(-count)
        .map((entry) => ({ ...entry, grandchildId, symbol })),
    )
    .sort((left, right) => compareDates(right.date, left.date));
}
