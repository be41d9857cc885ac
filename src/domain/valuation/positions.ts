import { buildLedger, type Ledger } from './ledger';
import { listPositionEvents, type UncountedAmounts } from './position-events';
import { getPriceAge, type PriceAge } from './price-freshness';
import { getUnitValueCents, type GetQuotes } from './quotes';
import type { Grandchild } from '../portfolio/portfolio';
import type { IsoDate } from '../util/iso-date';

/** What one grandchild has, or once had, in one security. */
export type Position = Ledger &
  UncountedAmounts & {
    grandchildId: string;
    symbol: string;
    /** Rounded here and nowhere else, so that any grouping of positions adds up to the same total. */
    valueCents: number;
    /** The date of the first entry that is no distribution. */
    firstDate: IsoDate | undefined;
    priceAge: PriceAge | undefined;
    /** True when a repair of the provider's data affects it. */
    isRepaired: boolean;
  };

export function computePositions(
  grandchild: Grandchild,
  getQuotes: GetQuotes,
  today: IsoDate,
): Position[] {
  return [...listPositionEvents(grandchild, getQuotes, today)].map(
    ([symbol, { quotes, events, pendingCount, overdueCents, unpricedCents }]) => {
      const ledger = buildLedger(events);
      const firstDate = ledger.entries.find(({ kind }) => kind !== 'distribution')?.date;
      return {
        ...ledger,
        pendingCount,
        overdueCents,
        unpricedCents,
        grandchildId: grandchild.id,
        symbol,
        // Without a close or a rate no event adds units.
        valueCents: Math.round(ledger.units * (getUnitValueCents(quotes, today) ?? 0)),
        firstDate,
        priceAge: getPriceAge(quotes, today),
        isRepaired: firstDate !== undefined && firstDate <= (quotes.lastRepairDate ?? ''),
      };
    },
  );
}
