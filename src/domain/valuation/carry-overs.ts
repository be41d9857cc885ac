import { computeUnexplainedCents } from './entry-values';
import type { LedgerEntry } from './ledger';
import { selectQuotes } from './quotes';
import type { Valuation, ValuationInput } from './valuation';
import type { IsoDate } from '../util/iso-date';

/** Payments and gains from before `date` that the history can show only from `date` on. */
export type CarryOver = { date: IsoDate; paidInCents: number; gainCents: number };

/** True for an opening balance, and for a transaction that gives money at cost its value. */
function carriesOver({ kind, amountCents, atCostCents }: LedgerEntry): boolean {
  return atCostCents < 0 || (kind === 'statement' && amountCents > 0);
}

export function listCarryOvers(
  { marketData, currency, today }: Omit<ValuationInput, 'grandchildren'>,
  { positions }: Valuation,
): CarryOver[] {
  return positions
    .filter(({ atCostDates, cashFlows }) => atCostDates.length > 0 || cashFlows.statement > 0)
    .flatMap(({ symbol, entries }) => {
      const quotes = selectQuotes(marketData, symbol, currency, today);
      return entries.filter(carriesOver).map((entry) => ({
        date: entry.date,
        paidInCents: entry.kind === 'statement' ? entry.amountCents : 0,
        gainCents: computeUnexplainedCents(entry, quotes),
      }));
    });
}
