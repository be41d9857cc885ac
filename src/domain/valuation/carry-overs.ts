import type { LedgerEntry } from './ledger';
import { getUnitValueCents, selectQuotes, type Quotes } from './quotes';
import type { Valuation, ValuationInput } from './valuation';
import { getLaterDate, type IsoDate } from '../util/iso-date';

/** Payments and gains from before `date` that the history can show only from `date` on. */
export type CarryOver = { date: IsoDate; paidInCents: number; gainCents: number };

/** True for an opening balance, and for a transaction that gives money at cost its value. */
function carriesOver({ kind, amountCents, atCostCents }: LedgerEntry): boolean {
  return atCostCents < 0 || (kind === 'statement' && amountCents > 0);
}

function computeCarryOver(
  { kind, date, amountCents, units, atCostCents }: LedgerEntry,
  quotes: Quotes,
): CarryOver {
  // The history values units from before the first close at that close.
  const priceDate = getLaterDate(date, quotes.points[0]?.date ?? date);
  const valueChangeCents =
    Math.round(units * (getUnitValueCents(quotes, priceDate) ?? 0)) + atCostCents;
  return kind === 'statement'
    ? { date, paidInCents: amountCents, gainCents: valueChangeCents - amountCents }
    : { date, paidInCents: 0, gainCents: valueChangeCents + amountCents };
}

export function listCarryOvers(
  { marketData, currency, today }: Omit<ValuationInput, 'grandchildren'>,
  { positions }: Valuation,
): CarryOver[] {
  return positions
    .filter(({ atCostDates, cashFlows }) => atCostDates.length > 0 || cashFlows.statement > 0)
    .flatMap(({ symbol, entries }) => {
      const quotes = selectQuotes(marketData, symbol, currency, today);
      return entries.filter(carriesOver).map((entry) => computeCarryOver(entry, quotes));
    });
}
