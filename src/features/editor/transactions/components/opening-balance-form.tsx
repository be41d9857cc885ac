import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { Paragraph } from '@/components/ui/paragraph';
import type { Statement } from '@/domain/portfolio/transaction';
import { sumRecordedPayments } from '@/domain/valuation/position-before';

import { StatementFields } from './statement-fields';
import { TransactionForm, type TransactionProps } from './transaction-form';
import { AmountField } from '../../components/amount-field';
import { useDraft } from '../../hooks/use-draft';
import { readAmountInput, TRANSACTION_RANGE } from '../../input/amount-input';
import { formatHundredthsInput } from '../../input/number-input';
import { getChosenSecurity } from '../../security-search/chosen-security';
import { SecurityField } from '../../security-search/security-field';
import { createStatementDraft, readStatementDraft } from '../statement-draft';

export function OpeningBalanceForm(props: TransactionProps<Statement>): ReactNode {
  const { context, grandchild, id, stored } = props;
  const { portfolio, currency } = context;
  const { t, decimalSeparator, formatDate, formatMoney } = context.i18n;
  const [draft, updateDraft] = useDraft(() => ({
    ...createStatementDraft(props),
    security: stored ? getChosenSecurity(portfolio, { symbol: stored.symbol, isin: null }) : null,
    paidInText: stored
      ? formatHundredthsInput(
          stored.totalPaidInCents ??
            stored.additionalPaidInCents + sumRecordedPayments(stored, grandchild, context),
          decimalSeparator,
        )
      : '',
  }));
  const symbol = draft.security?.symbol;
  const reading = readStatementDraft(draft, { id, symbol, grandchild }, context);
  const { result } = reading;
  const paidIn = readAmountInput(draft.paidInText, context, TRANSACTION_RANGE);
  const recordedCents = symbol
    ? sumRecordedPayments({ id, symbol, date: draft.date }, grandchild, context)
    : 0;
  const recorded = { amount: formatMoney(recordedCents, currency) };
  const exceedsRecorded = paidIn.ok && paidIn.value > recordedCents;

  function checkPaidIn(): string | undefined {
    if (!paidIn.ok) return paidIn.error;
    return exceedsRecorded ? undefined : t('openingBalance.nothingMissing', recorded);
  }

  return (
    <TransactionForm
      {...props}
      title={t('openingBalance.title')}
      saveLabel={t('common.save')}
      draft={draft}
      transaction={
        result && exceedsRecorded
          ? { ...result.statement, totalPaidInCents: paidIn.value }
          : undefined
      }
      newSecurity={draft.security}
    >
      <Paragraph variant="label">{t('openingBalance.message')}</Paragraph>
      <SecurityField
        startDate={draft.date}
        portfolio={portfolio}
        value={draft.security}
        error={symbol ? undefined : t('planError.fund_missing')}
        onChange={(security) => updateDraft({ security, splitRatio: undefined })}
      />
      <StatementFields draft={draft} reading={reading} onChange={updateDraft} />
      <AmountField
        label={t('openingBalance.paidIn')}
        hint={recordedCents > 0 ? t('openingBalance.recorded', recorded) : undefined}
        currency={currency}
        value={draft.paidInText}
        error={checkPaidIn()}
        onChangeText={(paidInText) => updateDraft({ paidInText })}
      />
      {result?.valueCents !== undefined && (
        <Notice
          title={t('transactionEditor.worth', {
            value: formatMoney(result.valueCents, currency),
            date: formatDate(draft.date),
          })}
          message={t('statement.countsOn')}
        />
      )}
    </TransactionForm>
  );
}
