import type { ReactNode } from 'react';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { describeTransaction } from '@/components/portfolio/transaction-text';
import { usePlanTextContext } from '@/components/portfolio/use-plan-text-context';
import { GroupedList } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/heading';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { isOpeningBalance } from '@/domain/portfolio/transaction';
import { sortByDate } from '@/domain/util/dated-points';

import { ViewerPlanRow } from './viewer-plan-row';

/** The plans, and the transactions that moved money. */
export function EntryList({ portfolio, grandchild }: GrandchildProps): ReactNode {
  const context = usePlanTextContext(portfolio.currency);
  const transactions = sortByDate(grandchild.transactions)
    .filter((transaction) => transaction.kind !== 'statement' || isOpeningBalance(transaction))
    .reverse();
  if (grandchild.plans.length + transactions.length === 0) return null;
  return (
    <>
      <SectionHeading>{context.i18n.t('grandchild.plans')}</SectionHeading>
      <GroupedList>
        {grandchild.plans.map((plan) => (
          <ViewerPlanRow key={plan.id} portfolio={portfolio} plan={plan} />
        ))}
        {transactions.map((transaction) => {
          const { icon, ...texts } = describeTransaction(transaction, portfolio, context);
          return <ListRow key={transaction.id} leading={<IconTile icon={icon} />} {...texts} />;
        })}
      </GroupedList>
    </>
  );
}
