import type { RecurringTerms } from '@/domain/plan/plan';

import type { EditorContext } from '../hooks/use-editor-context';
import { readAmountInput } from '../input/amount-input';
import { formatFeeInput, readFeeInput, type FeeInput } from '../input/fee-input';
import { formatHundredthsInput } from '../input/number-input';
import { getChosenSecurity, type ChosenSecurity } from '../security-search/chosen-security';

export type TermsDraft = Pick<RecurringTerms, 'dayOfMonth' | 'intervalMonths'> & {
  security: ChosenSecurity | null;
  amountText: string;
  fee: FeeInput;
};

/** The message for each invalid field. */
export type TermsErrors = { security?: string; amount?: string; fee?: string };

export function createTermsDraft(
  terms: RecurringTerms,
  { portfolio, i18n }: EditorContext,
): TermsDraft {
  return {
    security: getChosenSecurity(portfolio, terms),
    amountText: formatHundredthsInput(terms.amountCents, i18n.decimalSeparator),
    fee: formatFeeInput(terms.fee, i18n.decimalSeparator),
    dayOfMonth: terms.dayOfMonth,
    intervalMonths: terms.intervalMonths,
  };
}

/** `terms` is undefined while a field is invalid. */
export function readTermsDraft(
  draft: TermsDraft,
  context: EditorContext,
): { terms?: RecurringTerms; errors: TermsErrors } {
  const { security, dayOfMonth, intervalMonths } = draft;
  const amount = readAmountInput(draft.amountText, context);
  const fee = readFeeInput(draft.fee, context);
  if (security && amount.ok && fee.ok) {
    const { symbol, isin } = security;
    return {
      terms: {
        symbol,
        isin,
        amountCents: amount.value,
        fee: fee.value,
        dayOfMonth,
        intervalMonths,
      },
      errors: {},
    };
  }
  return {
    errors: {
      security: security ? undefined : context.i18n.t('planError.fund_missing'),
      amount: amount.ok ? undefined : amount.error,
      fee: fee.ok ? undefined : fee.error,
    },
  };
}
