import type { Grandchild } from '@/domain/portfolio/portfolio';
import {
  isClosingTransaction,
  listSameDayTransactions,
  type Statement,
} from '@/domain/portfolio/transaction';
import { findPointOnOrBefore } from '@/domain/util/dated-points';
import { addCalendarDays, type IsoDate } from '@/domain/util/iso-date';
import { getUnitValueCents, selectQuotes } from '@/domain/valuation/quotes';
import { getStatementScale, multiplyRatiosAfter } from '@/domain/valuation/statement-units';

import type { TransactionProps } from './components/transaction-form';
import type { EditorContext } from '../hooks/use-editor-context';
import { checkNotInFuture } from '../input/date-validation';
import { formatUnitsInput, readUnitsInput } from '../input/units-input';

export type StatementDraft = {
  date: IsoDate;
  unitsText: string;
  /** Today's units per unit on the statement. Undefined follows the announced splits. */
  splitRatio?: number;
};

export type StatementReading = {
  errors: { date?: string; units?: string };
  /** The product of the splits that the provider has announced since the date. */
  announcedRatio: number;
  splitRatio: number;
  /** Undefined while a field is invalid. `units` are today's units. */
  result?: { statement: Statement; units: number; valueCents: number | undefined };
};

/**
 * A statement sets the units at the end of its date, so one of today would absorb whatever else
 * happens today. Only a sale that is already entered for today is assumed to be on it.
 */
function getDefaultDate({ transactions }: Grandchild, today: IsoDate): IsoDate {
  const hasSaleToday = transactions.some(
    ({ kind, date }) => kind !== 'statement' && date === today,
  );
  return hasSaleToday ? today : addCalendarDays(today, -1);
}

export function createStatementDraft({
  context,
  grandchild,
  stored,
}: TransactionProps<Statement>): StatementDraft {
  const { marketData, currency, today, i18n } = context;
  if (!stored) return { date: getDefaultDate(grandchild, today), unitsText: '' };
  return {
    date: stored.date,
    unitsText: formatUnitsInput(stored.units, i18n.decimalSeparator),
    splitRatio: getStatementScale(stored, selectQuotes(marketData, stored.symbol, currency, today)),
  };
}

export function readStatementDraft(
  draft: StatementDraft,
  { id, symbol, grandchild }: { id: string; symbol: string | undefined; grandchild: Grandchild },
  context: EditorContext,
): StatementReading {
  const { marketData, currency, today, i18n } = context;
  const { date } = draft;
  const history = marketData.priceHistories[symbol ?? ''];
  const announcedRatio = multiplyRatiosAfter(date, history?.splits ?? []);
  const splitRatio = draft.splitRatio ?? announcedRatio;
  const point = history && findPointOnOrBefore(history.points, date);

  const units = readUnitsInput(draft.unitsText, i18n);

  function checkDate(): string | undefined {
    if (!symbol) return undefined;
    if (!history) return i18n.t('statement.noPrices');
    if (!point)
      return i18n.t('planError.start_before_first_close', {
        firstCloseDate: i18n.formatDate(history.points[0]!.date),
      });
    // Whether such a close is already restated cannot be told.
    if (multiplyRatiosAfter(point.date, history.splits) !== announcedRatio)
      return i18n.t('statement.splitPending');
    const others = listSameDayTransactions(grandchild.transactions, { id, symbol, date });
    if (others.some(({ kind }) => kind === 'statement')) return i18n.t('statement.dateTaken');
    const restoresSoldUnits = units.ok && units.value > 0 && others.some(isClosingTransaction);
    return restoresSoldUnits ? i18n.t('statement.soldOnSameDay') : undefined;
  }

  const errors = {
    date: checkNotInFuture(date, context) ?? checkDate(),
    units: units.ok ? undefined : units.error,
  };
  if (!symbol || !point || !units.ok || errors.date) return { errors, announcedRatio, splitRatio };

  const close = point.close * splitRatio;
  const statement: Statement = {
    id,
    kind: 'statement',
    date,
    symbol,
    units: units.value,
    close,
    additionalPaidInCents: 0,
  };
  const currentUnits = units.value * splitRatio;
  const unitValueCents = getUnitValueCents(selectQuotes(marketData, symbol, currency, today), date);
  const valueCents = unitValueCents && Math.round(currentUnits * unitValueCents);
  return {
    errors,
    announcedRatio,
    splitRatio,
    result: { statement, units: currentUnits, valueCents },
  };
}
