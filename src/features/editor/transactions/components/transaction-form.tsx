import { useState, type ReactNode } from 'react';

import type { Plan } from '@/domain/plan/plan';
import type { Grandchild } from '@/domain/portfolio/portfolio';
import { setSecurityName } from '@/domain/portfolio/portfolio-edits';
import { listDetachedPlans } from '@/domain/portfolio/sale-plans';
import type { Transaction } from '@/domain/portfolio/transaction';
import { removeTransaction, upsertTransaction } from '@/domain/portfolio/transaction-edits';
import type { PortfolioEdit } from '@/store/portfolio-store';

import { PlansSwitch } from './plans-switch';
import { EditorForm } from '../../components/editor-form';
import type { EditorContext } from '../../hooks/use-editor-context';
import type { ChosenSecurity } from '../../security-search/chosen-security';

export type TransactionProps<Stored extends Transaction = Transaction> = {
  context: EditorContext;
  grandchild: Grandchild;
  /** The id of `stored`, or a new one. */
  id: string;
  stored?: Stored;
};

type TransactionFormProps = TransactionProps & {
  title: string;
  /** Shown after the grandchild's name. */
  securityName?: string;
  saveLabel: string;
  draft: unknown;
  /** Undefined while a field is invalid. */
  transaction: Transaction | undefined;
  changedPlans?: Plan[];
  newSecurity?: ChosenSecurity | null;
  children: ReactNode;
};

export function TransactionForm(props: TransactionFormProps): ReactNode {
  const { context, grandchild, stored, transaction, changedPlans, newSecurity } = props;
  const { t } = context.i18n;
  const [restoresPlans, setRestoresPlans] = useState(true);
  const detachedPlans = listDetachedPlans(grandchild, stored);

  const edit: PortfolioEdit = (portfolio) => {
    // An import can replace the portfolio while this form is open beneath it.
    const isStillStored = !stored || grandchild.transactions.some(({ id }) => id === stored.id);
    if (!transaction || !isStillStored) return null;
    const edited = upsertTransaction(
      portfolio,
      grandchild.id,
      { ...stored, ...transaction },
      changedPlans,
    );
    return newSecurity ? setSecurityName(edited, newSecurity.symbol, newSecurity.name) : edited;
  };
  const removeStored: PortfolioEdit = (portfolio) =>
    removeTransaction(portfolio, grandchild.id, props.id, restoresPlans ? detachedPlans : []);
  const removal = stored && {
    label: t('transactionEditor.remove'),
    title: t('transactionEditor.removeTitle'),
    message: t('transactionEditor.removeMessage'),
    children: (
      <PlansSwitch
        context={context}
        label={t(
          stored.kind === 'withdrawal' ? 'withdrawal.restorePlans' : 'fundSwitch.restorePlans',
          { count: detachedPlans.length },
        )}
        plans={detachedPlans}
        isOn={restoresPlans}
        onChange={setRestoresPlans}
      />
    ),
    edit: removeStored,
  };

  return (
    <EditorForm
      portfolio={context.portfolio}
      title={props.title}
      subtitle={[grandchild.name, props.securityName].filter(Boolean).join(' · ')}
      saveLabel={props.saveLabel}
      draft={props.draft}
      edit={transaction && edit}
      removal={removal}
    >
      {props.children}
    </EditorForm>
  );
}
