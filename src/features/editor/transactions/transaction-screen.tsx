import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { listSymbols, type Portfolio } from '@/domain/portfolio/portfolio';
import type { TransactionParams } from '@/lib/routes';
import { useServices } from '@/services/services-context';

import { FundSwitchForm } from './components/fund-switch-form';
import { OpeningBalanceForm } from './components/opening-balance-form';
import { StatementForm } from './components/statement-form';
import { WithdrawalForm } from './components/withdrawal-form';
import { useEditorContext } from '../hooks/use-editor-context';

type TransactionScreenProps = { portfolio: Portfolio; params: TransactionParams };

export function TransactionScreen({ portfolio, params }: TransactionScreenProps): ReactNode {
  const context = useEditorContext(portfolio);
  const grandchild = portfolio.grandchildren.find(({ id }) => id === params.grandchildId);
  const [newId] = useState(useServices().crypto.createUuid);
  // Resolved once, so that saving or removing it does not change the form while it closes.
  const [stored] = useState(grandchild?.transactions.find(({ id }) => id === params.transactionId));
  if (!grandchild) return <NotFoundScreen />;

  const props = { context, grandchild, id: stored?.id ?? newId };
  const statement = stored?.kind === 'statement' ? stored : undefined;
  if (params.form === 'opening_balance')
    return <OpeningBalanceForm {...props} stored={statement} />;

  const symbol =
    stored?.symbol ?? listSymbols([grandchild]).find((entry) => entry === params.symbol);
  if (!symbol) return <NotFoundScreen />;
  if (params.form === 'withdrawal')
    return (
      <WithdrawalForm
        {...props}
        symbol={symbol}
        stored={stored?.kind === 'withdrawal' ? stored : undefined}
      />
    );
  if (params.form === 'fund_switch')
    return (
      <FundSwitchForm
        {...props}
        symbol={symbol}
        stored={stored?.kind === 'fund_switch' ? stored : undefined}
      />
    );
  return <StatementForm {...props} symbol={symbol} stored={statement} />;
}
