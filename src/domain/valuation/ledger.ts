import type { Execution } from './quotes';
import type { IsoDate } from '../util/iso-date';

/** What happens to a position. An `execution` of null means that no price exists for it. */
export type PositionEvent = { date: IsoDate; sourceId: string; amountCents: number } & (
  | {
      kind: 'purchase' | 'switch_in';
      execution: Execution | null;
      feeCents: number;
      reinvests: boolean;
    }
  | { kind: 'withdrawal' | 'switch_out'; execution: Execution | null; closesPosition: boolean }
  | { kind: 'statement'; units: number; isPriced: boolean; reinvests: boolean }
  | { kind: 'distribution'; execution: Execution; amountPerUnit: number }
);

export type LedgerEntry = {
  kind: PositionEvent['kind'];
  /** The date on which it takes effect. */
  date: IsoDate;
  /** The id of its plan or transaction; for a distribution, the symbol. */
  sourceId: string;
  /** The cash flow, in the direction that `kind` implies. */
  amountCents: number;
  /** The change in units. */
  units: number;
  /** The change in the money that has no price and is carried at cost. */
  atCostCents: number;
};

export type Ledger = {
  entries: LedgerEntry[];
  units: number;
  /** The purchases since the last statement that were priced across a gap. */
  estimatedCents: number;
  /** The sum of the entries' amounts for each kind. */
  cashFlows: Record<LedgerEntry['kind'], number>;
  /** The part of `units` that distributions have bought. */
  reinvestedUnits: number;
  /** The dates of the entries that change the money at cost. */
  atCostDates: IsoDate[];
};

/** `reinvestingUnits` is the part of `units` whose distributions buy more units. */
type Balance = {
  units: number;
  reinvestingUnits: number;
  reinvestedUnits: number;
  atCostCents: number;
  estimatedCents: number;
};

export function roundUnits(units: number): number {
  return Math.round(units * 1e6) / 1e6;
}

function convertToUnits(cents: number, { close, fxRate }: Execution): number {
  return roundUnits(cents / 100 / fxRate / close);
}

function addUnits(balance: Balance, units: number, reinvests: boolean): void {
  balance.units += units;
  if (reinvests) balance.reinvestingUnits += units;
}

/** Removes all parts of the units in proportion, and never more than there are. */
function removeUnits(balance: Balance, units: number): void {
  const remainingUnits = Math.max(roundUnits(balance.units - units), 0);
  const remainingRatio = remainingUnits === 0 ? 0 : remainingUnits / balance.units;
  balance.reinvestingUnits *= remainingRatio;
  balance.reinvestedUnits *= remainingRatio;
  balance.units = remainingUnits;
}

/** Sells units first. The part of `amountCents` that they do not cover reduces `atCostCents`. */
function withdrawAmount(balance: Balance, amountCents: number, execution: Execution | null): void {
  let uncoveredCents = amountCents;
  if (execution) {
    const valueCents = Math.round(balance.units * execution.close * execution.fxRate * 100);
    uncoveredCents = Math.max(amountCents - valueCents, 0);
    removeUnits(balance, convertToUnits(amountCents, execution));
  }
  balance.atCostCents = Math.max(balance.atCostCents - uncoveredCents, 0);
}

/** A stated number of units supersedes everything that was estimated or unpriced before. */
function setUnits(balance: Balance, units: number, reinvests: boolean): void {
  if (units > balance.units) addUnits(balance, units - balance.units, reinvests);
  else removeUnits(balance, balance.units - units);
  balance.atCostCents = 0;
  balance.estimatedCents = 0;
}

/** Updates `balance` and returns the cash flow of `event` in cents. */
function applyEvent(balance: Balance, event: PositionEvent): number {
  switch (event.kind) {
    case 'purchase':
    case 'switch_in': {
      const { execution, amountCents, feeCents, reinvests } = event;
      if (execution)
        addUnits(balance, convertToUnits(amountCents - feeCents, execution), reinvests);
      else balance.atCostCents += amountCents;
      if (execution?.isEstimated) balance.estimatedCents += amountCents;
      return amountCents;
    }
    case 'withdrawal':
    case 'switch_out': {
      const { execution, amountCents, closesPosition } = event;
      if (closesPosition) setUnits(balance, 0, false);
      else withdrawAmount(balance, amountCents, execution);
      return amountCents;
    }
    case 'statement': {
      const { units, reinvests, isPriced, amountCents } = event;
      const costCents = balance.atCostCents + amountCents;
      setUnits(balance, units, reinvests);
      // Units without any price would be worth nothing, so the position stays at cost.
      if (!isPriced && units > 0) balance.atCostCents = costCents;
      return amountCents;
    }
    case 'distribution': {
      const { execution, amountPerUnit } = event;
      const { units, reinvestingUnits } = balance;
      const boughtUnits = roundUnits((reinvestingUnits * amountPerUnit) / execution.close);
      addUnits(balance, boughtUnits, true);
      balance.reinvestedUnits += boughtUnits;
      return Math.round(
        Math.max(units - reinvestingUnits, 0) * amountPerUnit * execution.fxRate * 100,
      );
    }
  }
}

/** `events` belong to one position and are in the order in which they take effect. */
export function buildLedger(events: PositionEvent[]): Ledger {
  const balance: Balance = {
    units: 0,
    reinvestingUnits: 0,
    reinvestedUnits: 0,
    atCostCents: 0,
    estimatedCents: 0,
  };
  const cashFlows = {
    purchase: 0,
    switch_in: 0,
    withdrawal: 0,
    switch_out: 0,
    statement: 0,
    distribution: 0,
  };
  const atCostDates: IsoDate[] = [];
  const entries = events.map((event) => {
    const { kind, date, sourceId } = event;
    const { units: unitsBefore, atCostCents: atCostCentsBefore } = balance;
    const amountCents = applyEvent(balance, event);
    const units = roundUnits(balance.units - unitsBefore);
    const atCostCents = balance.atCostCents - atCostCentsBefore;
    cashFlows[kind] += amountCents;
    if (atCostCents !== 0) atCostDates.push(date);
    return { kind, date, sourceId, amountCents, units, atCostCents };
  });
  const { estimatedCents, reinvestedUnits } = balance;
  return {
    entries,
    units: roundUnits(balance.units),
    estimatedCents,
    cashFlows,
    reinvestedUnits,
    atCostDates,
  };
}
