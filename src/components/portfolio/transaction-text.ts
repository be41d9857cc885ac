import { getShortSecurityName, type SecurityNames } from '@/domain/portfolio/portfolio';
import { getStatedCents, type Transaction } from '@/domain/portfolio/transaction';
import type { PlanTextContext } from '@/lib/plan-text';

import type { IconName } from '../ui/icon';

type TransactionText = { icon: IconName; title: string; details: string[] };

export function describeTransaction(
  transaction: Transaction,
  names: SecurityNames,
  { currency, i18n }: PlanTextContext,
): TransactionText {
  const { t, formatDate, formatShortMoney, formatUnits } = i18n;
  const date = formatDate(transaction.date);
  switch (transaction.kind) {
    case 'withdrawal':
      return {
        icon: 'hand-coin-outline',
        title: t('transaction.withdrawal', {
          amount: formatShortMoney(transaction.amountCents, currency),
        }),
        details: [transaction.note ? `${transaction.note} · ${date}` : date],
      };
    case 'fund_switch':
      return {
        icon: 'swap-horizontal',
        title: t('transaction.fundSwitch', {
          amount: formatShortMoney(transaction.amountCents, currency),
        }),
        details: [
          t('transaction.target', { name: getShortSecurityName(names, transaction.targetSymbol) }),
          date,
        ],
      };
    case 'statement': {
      const { units } = transaction;
      const paidInCents = getStatedCents(transaction);
      const details = [`${t('holdings.units', { units: formatUnits(units) })} · ${date}`];
      if (paidInCents === 0)
        return { icon: 'file-check-outline', title: t('transaction.statement'), details };
      const title = t('transaction.openingBalance', {
        amount: formatShortMoney(paidInCents, currency),
      });
      return { icon: 'flag-outline', title, details };
    }
  }
}
