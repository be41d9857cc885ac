import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlanHistoryScreen } from '@/features/editor/plan/plan-history-screen';
import { EditRoute } from '@/features/lock/edit-guard';

export default function PlanHistoryRoute(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return (
    <EditRoute>
      {(portfolio) => <PlanHistoryScreen portfolio={portfolio} planId={planId} />}
    </EditRoute>
  );
}
