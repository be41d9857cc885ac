import { buildLedger, type Ledger, type LedgerEntry } from './ledger';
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
    /** The sum of the entries' amounts for each kind. */
    cashFlows: Record<LedgerEntry['kind'], number>;
    /** The units that distributions have bought. */
    reinvestedUnits: number;
    /** The date of the first entry that is no distribution. */
    firstDate: IsoDate | undefined;
    priceAge: PriceAge | undefined;
    /** True when a repair of the provider's data affects it. */
    isRepaired: boolean;
  };

function sumEntries(entries: LedgerEntry[]): Pick<Position, 'cashFlows' | 'reinvestedUnits'> {
  const cashFlows = {
    purchase: 0,
    switch_in: 0,
    withdrawal: 0,
    switch_out: 0,
    statement: 0,
    distribution: 0,
  };
  let reinvestedUnits = 0;
  for (const { kind, amountCents, units } of entries) {
    cashFlows[kind] += amountCents;
    if (kind === 'distribution') reinvestedUnits += units;
  }
  return { cashFlows, reinvestedUnits };
}

export function computePositions(
  grandchild: Grandchild,
  getQuotes: GetQuotes,
  today: IsoDate,
): Position[] {
  return [...listPositionEvents(grandchild, getQuotes, today)].map(
    ([symbol, { quotes, events, ...uncounted }]) => {
      const ledger = buildLedger(events);
      const firstDate = ledger.entries.find(({ kind }) => kind !== 'distribution')?.date;
      return {
        ...ledger,
        ...uncounted,
        ...sumEntries(ledger.entries),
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
