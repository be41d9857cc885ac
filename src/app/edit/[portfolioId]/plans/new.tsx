import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewPlanScreen } from '@/features/editor/plan/new-plan-screen';
import { EditRoute } from '@/features/lock/edit-guard';
import type { NewPlanParams } from '@/lib/routes';

export default function NewPlanRoute(): ReactNode {
  const params = useLocalSearchParams<NewPlanParams>();
  return (
    <EditRoute>{(portfolio) => <NewPlanScreen portfolio={portfolio} params={params} />}</EditRoute>
  );
}
