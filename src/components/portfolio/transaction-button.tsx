import type { ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';
import { getTransactionRoute, type TransactionParams } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

import { Button, type ButtonProps } from '../ui/button';

const ICONS = {
  statement: 'file-check-outline',
  opening_balance: 'flag-outline',
  withdrawal: 'hand-coin-outline',
  fund_switch: 'swap-horizontal',
} as const;

type TransactionButtonProps = TransactionParams &
  Pick<ButtonProps, 'variant'> & { portfolioId: string };

/** Opens the form for a new transaction. */
export function TransactionButton({
  portfolioId,
  variant,
  ...params
}: TransactionButtonProps): ReactNode {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  return (
    <Button
      label={t(`transactionAction.${params.form}`)}
      icon={ICONS[params.form]}
      variant={variant}
      isCompact
      onPress={() => openRoute(getTransactionRoute(portfolioId, params))}
    />
  );
}
