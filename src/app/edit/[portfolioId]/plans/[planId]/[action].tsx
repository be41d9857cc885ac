import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlanActionScreen } from '@/features/editor/plan/plan-action-screen';
import { EditRoute } from '@/features/lock/edit-guard';
import type { PlanActionParams } from '@/lib/routes';

export default function PlanActionRoute(): ReactNode {
  const params = useLocalSearchParams<PlanActionParams>();
  return (
    <EditRoute>
      {(portfolio) => <PlanActionScreen portfolio={portfolio} params={params} />}
    </EditRoute>
  );
}
