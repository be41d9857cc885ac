import type { LedgerEntry } from './ledger';
import { getUnitValueCents, type Quotes } from './quotes';
import { getLaterDate, type IsoDate } from '../util/iso-date';

/** As in the history, units from before the first close count at that close, and without any as 0. */
export function computeUnitsValueCents(units: number, date: IsoDate, quotes: Quotes): number {
  const priceDate = getLaterDate(date, quotes.points[0]?.date ?? date);
  return Math.round(units * (getUnitValueCents(quotes, priceDate) ?? 0));
}

/** Returns the change in value at a statement or a sale that its cash flow does not explain. */
export function computeUnexplainedCents(
  { kind, date, amountCents, units, atCostCents }: LedgerEntry,
  quotes: Quotes,
): number {
  const valueChangeCents = computeUnitsValueCents(units, date, quotes) + atCostCents;
  return kind === 'statement' ? valueChangeCents - amountCents : valueChangeCents + amountCents;
}
