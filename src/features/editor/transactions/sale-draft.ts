import { listDetachedPlans } from '@/domain/portfolio/sale-plans';
import {
  listSameDayTransactions,
  type FundSwitch,
  type Withdrawal,
} from '@/domain/portfolio/transaction';
import { replacePlans } from '@/domain/portfolio/transaction-edits';
import type { IsoDate } from '@/domain/util/iso-date';
import { computePositionBefore } from '@/domain/valuation/position-before';

import type { TransactionProps } from './components/transaction-form';
import { readAmountInput, TRANSACTION_RANGE } from '../input/amount-input';
import { checkNotInFuture } from '../input/date-validation';
import { formatHundredthsInput } from '../input/number-input';

/** What a withdrawal and a fund switch have in common. */
export type SaleDraft = {
  symbol: string;
  date: IsoDate;
  closesPosition: boolean;
  /** Null until the user types. A closing sale then shows the computed value. */
  amountText: string | null;
  /** Whether the running plans end or move with the sale. */
  affectsPlans: boolean;
};

export type SaleReading = {
  errors: { date?: string; amount?: string };
  amountText: string;
  /** Of the position before the sale; undefined without prices. */
  valueCents: number | undefined;
  /** Undefined while a field is invalid. */
  amountCents: number | undefined;
};

export function createSaleDraft(
  { context, grandchild, stored }: TransactionProps<Withdrawal | FundSwitch>,
  symbol: string,
  closesPosition: boolean,
): SaleDraft {
  return {
    symbol,
    // A stale security was usually merged or liquidated at its last close.
    date: stored?.date ?? context.marketData.priceHistories[symbol]?.staleSince ?? context.today,
    closesPosition,
    amountText: stored
      ? formatHundredthsInput(stored.amountCents, context.i18n.decimalSeparator)
      : null,
    affectsPlans: !stored || listDetachedPlans(grandchild, stored).length > 0,
  };
}

export function readSaleDraft(
  draft: SaleDraft,
  { context, grandchild, id, stored }: TransactionProps,
): SaleReading {
  const { t, decimalSeparator, formatMoney } = context.i18n;
  const { symbol, date, closesPosition } = draft;
  const { valueCents } = computePositionBefore(
    { id, kind: 'withdrawal', date, symbol },
    replacePlans(grandchild, listDetachedPlans(grandchild, stored)),
    context,
  );
  const presetText =
    closesPosition && valueCents ? formatHundredthsInput(valueCents, decimalSeparator) : '';
  const amountText = draft.amountText ?? presetText;
  const amount = readAmountInput(amountText, context, TRANSACTION_RANGE);

  function checkAmount(): string | undefined {
    if (!amount.ok) return amount.error;
    if (closesPosition || !valueCents || amount.value <= valueCents) return undefined;
    return t('withdrawal.tooLarge', { value: formatMoney(valueCents, context.currency) });
  }

  function checkDate(): string | undefined {
    if (valueCents === 0) return t('transactionEditor.nothingHeld');
    // A statement applies last on its date, so it would restore the sold units.
    const isContradicted =
      closesPosition &&
      listSameDayTransactions(grandchild.transactions, { id, symbol, date }).some(
        (other) => other.kind === 'statement' && other.units > 0,
      );
    return isContradicted
      ? t('transactionEditor.statementOnSameDay')
      : checkNotInFuture(date, context);
  }

  const errors = { date: checkDate(), amount: checkAmount() };
  const amountCents = amount.ok && !errors.date && !errors.amount ? amount.value : undefined;
  return { errors, amountText, valueCents, amountCents };
}
