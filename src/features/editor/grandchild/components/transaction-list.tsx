import type { ReactNode } from 'react';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { TransactionButton } from '@/components/portfolio/transaction-button';
import { describeTransaction } from '@/components/portfolio/transaction-text';
import { GroupedList, ListActions } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ThemedText } from '@/components/ui/themed-text';
import { listSymbols } from '@/domain/portfolio/portfolio';
import {
  isOpeningBalance,
  sortTransactions,
  type Transaction,
} from '@/domain/portfolio/transaction';
import { findContradictingValue } from '@/domain/valuation/position-before';
import { getTransactionRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useValuation } from '@/store/hooks/valuation-hooks';

import { useEditorContext } from '../../hooks/use-editor-context';

function TransactionRow({
  portfolio,
  grandchild,
  transaction,
}: GrandchildProps & { transaction: Transaction }): ReactNode {
  const context = useEditorContext(portfolio);
  const { t, formatMoney } = context.i18n;
  const { openRoute } = useNavigator();
  const { icon, title, details } = describeTransaction(transaction, portfolio, context);
  const valueCents = findContradictingValue(
    transaction,
    useValuation(portfolio, grandchild),
    context,
  );
  const form = isOpeningBalance(transaction) ? 'opening_balance' : transaction.kind;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={valueCents === undefined ? 'accent' : 'warning'} />}
      title={title}
      details={details}
      onPress={() =>
        openRoute(
          getTransactionRoute(portfolio.id, {
            grandchildId: grandchild.id,
            form,
            transactionId: transaction.id,
          }),
        )
      }
    >
      {valueCents !== undefined && (
        <ThemedText variant="labelStrong" color="warning">
          {t('grandchildEditor.checkAmount', {
            value: formatMoney(valueCents, portfolio.currency),
          })}
        </ThemedText>
      )}
    </ListRow>
  );
}

export function TransactionList({ portfolio, grandchild }: GrandchildProps): ReactNode {
  const { holdings } = useValuation(portfolio, grandchild);
  const symbol = holdings[0]?.symbol ?? listSymbols([grandchild])[0];
  const target = { portfolioId: portfolio.id, grandchildId: grandchild.id };
  return (
    <GroupedList>
      {sortTransactions(grandchild.transactions)
        .reverse()
        .map((transaction) => (
          <TransactionRow
            key={transaction.id}
            portfolio={portfolio}
            grandchild={grandchild}
            transaction={transaction}
          />
        ))}
      <ListActions>
        {symbol !== undefined && (
          <TransactionButton {...target} symbol={symbol} form="withdrawal" />
        )}
        {symbol !== undefined && (
          <TransactionButton {...target} symbol={symbol} form="fund_switch" />
        )}
        <TransactionButton {...target} form="opening_balance" />
      </ListActions>
    </GroupedList>
  );
}
