import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TransactionScreen } from '@/features/editor/transactions/transaction-screen';
import { EditRoute } from '@/features/lock/edit-guard';
import type { TransactionParams } from '@/lib/routes';

export default function TransactionRoute(): ReactNode {
  const params = useLocalSearchParams<TransactionParams>();
  return (
    <EditRoute>
      {(portfolio) => <TransactionScreen portfolio={portfolio} params={params} />}
    </EditRoute>
  );
}
