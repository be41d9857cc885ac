import type { PositionEvent } from './ledger';
import { getAdditionalCents, getUnpricedCents, sumPaidInBefore } from './opening-balances';
import { isOutdated } from './price-freshness';
import { findExecution, type GetQuotes, type Quotes } from './quotes';
import {
  buildTransactionEvent,
  selectEffectiveTransactions,
  type EffectiveTransaction,
} from './transaction-events';
import { getFeeCents, listPlanSymbols, type Plan } from '../plan/plan';
import { listScheduledPurchases, type ScheduledPurchase } from '../plan/schedule';
import { listSymbols, type Grandchild } from '../portfolio/portfolio';
import { isClosingSale, listTransactionSymbols } from '../portfolio/transaction';
import { getEarlierDate, getWeekdayOnOrAfter, type IsoDate } from '../util/iso-date';

/** The order of events within one day. Those of equal rank keep the order of their transactions. */
const EVENT_RANKS = {
  distribution: 0,
  purchase: 1,
  switch_in: 2,
  switch_out: 2,
  withdrawal: 2,
  statement: 3,
};

/** Money that has fallen due and is in no total. */
export type UncountedAmounts = {
  /** The purchases whose close does not exist yet. */
  pendingCount: number;
  /** The part of the pending purchases that fell due more than a week ago. */
  overdueCents: number;
  /** The cache has no close or no exchange rate for it. */
  unpricedCents: number;
};

export type PositionEvents = UncountedAmounts & {
  quotes: Quotes;
  events: PositionEvent[];
  /** The sales of all units, in ascending order of date. */
  closingSales: EffectiveTransaction[];
  /** No purchase up to this date needs a price. Empty if every one does. */
  settledUntil: IsoDate;
};

function findSaleDate({ closingSales }: PositionEvents, date: IsoDate): IsoDate | undefined {
  return closingSales.find(({ transaction }) => transaction.date >= date)?.effectiveDate;
}

function addPurchase(
  position: PositionEvents,
  plan: Plan,
  { date, terms }: ScheduledPurchase,
  today: IsoDate,
): void {
  const { amountCents } = terms;
  const result = findExecution(position.quotes, date);
  const execution = typeof result === 'string' ? null : result;
  // A sale of everything includes each purchase that was due by its date, whenever that executes.
  const saleDate = execution?.priceDate === date ? undefined : findSaleDate(position, date);
  const awaitsClose =
    result === 'pending' &&
    !saleDate &&
    !isOutdated(date, today) &&
    getWeekdayOnOrAfter(date) > position.settledUntil;
  if (awaitsClose) {
    position.pendingCount += 1;
  } else if (execution || date <= position.settledUntil) {
    const priceDate = execution?.priceDate ?? date;
    position.events.push({
      kind: 'purchase',
      date: saleDate ? getEarlierDate(priceDate, saleDate) : priceDate,
      sourceId: plan.id,
      amountCents,
      execution,
      feeCents: getFeeCents(terms),
      reinvests: plan.reinvestsDistributions,
    });
  } else if (result === 'pending') {
    position.pendingCount += 1;
    position.overdueCents += amountCents;
  } else {
    position.unpricedCents += amountCents;
  }
}

function listDistributionEvents(symbol: string, quotes: Quotes): PositionEvent[] {
  return quotes.distributions.flatMap(({ date, amountPerUnit }) => {
    const execution = findExecution(quotes, date);
    if (typeof execution === 'string') return [];
    return {
      kind: 'distribution',
      date: execution.priceDate,
      sourceId: symbol,
      amountCents: 0,
      execution,
      amountPerUnit,
    };
  });
}

function compareEvents(left: PositionEvent, right: PositionEvent): number {
  if (left.date === right.date) return EVENT_RANKS[left.kind] - EVENT_RANKS[right.kind];
  return left.date < right.date ? -1 : 1;
}

/** Reduces each total to the part that no earlier event records. The events must be sorted. */
function setOpeningAmounts(
  positions: Map<string, PositionEvents>,
  transactions: EffectiveTransaction[],
): void {
  const eventLists = [...positions.values()].map(({ events }) => events);
  for (const { transaction } of transactions) {
    if (transaction.kind !== 'statement' || transaction.totalPaidInCents === undefined) continue;
    const { id, symbol } = transaction;
    const event = positions.get(symbol)!.events.find(({ sourceId }) => sourceId === id)!;
    event.amountCents = getAdditionalCents(transaction, sumPaidInBefore(id, eventLists));
  }
}

/** Expands the plans, transactions and distributions of `grandchild` into dated events, by symbol. */
export function listPositionEvents(
  grandchild: Grandchild,
  getQuotes: GetQuotes,
  today: IsoDate,
): Map<string, PositionEvents> {
  const { plans } = grandchild;
  const { transactions, settledUntil } = selectEffectiveTransactions(
    grandchild.transactions,
    getQuotes,
    today,
  );
  const closingSales = transactions.filter(({ transaction }) => isClosingSale(transaction));
  const positions = new Map<string, PositionEvents>();
  for (const symbol of listSymbols([grandchild])) {
    const quotes = getQuotes(symbol);
    const events = listDistributionEvents(symbol, quotes);
    positions.set(symbol, {
      quotes,
      events,
      closingSales: closingSales.filter(({ transaction }) => transaction.symbol === symbol),
      settledUntil: settledUntil.get(symbol) ?? '',
      pendingCount: 0,
      overdueCents: 0,
      unpricedCents: 0,
    });
  }

  for (const plan of plans) {
    listScheduledPurchases(plan, today).forEach((purchase) =>
      addPurchase(positions.get(purchase.terms.symbol)!, plan, purchase, today),
    );
  }

  const reinvestingSymbols = plans
    .filter((plan) => plan.reinvestsDistributions)
    .flatMap(listPlanSymbols);
  for (const effective of transactions) {
    for (const symbol of listTransactionSymbols(effective.transaction)) {
      const reinvests = reinvestingSymbols.includes(symbol);
      positions
        .get(symbol)!
        .events.push(buildTransactionEvent(effective, symbol, getQuotes, reinvests));
    }
  }

  const countedTransactions = new Set(transactions.map(({ transaction }) => transaction));
  for (const transaction of grandchild.transactions) {
    if (transaction.date > today || countedTransactions.has(transaction)) continue;
    if (transaction.kind === 'statement') {
      positions.get(transaction.symbol)!.unpricedCents += getUnpricedCents(transaction, grandchild);
    } else if (transaction.kind === 'fund_switch') {
      positions.get(transaction.targetSymbol)!.unpricedCents += transaction.amountCents;
    }
  }

  for (const { events } of positions.values()) events.sort(compareEvents);
  setOpeningAmounts(positions, transactions);
  return positions;
}
