import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditRoute } from '@/features/lock/edit-guard';
import { PlanEditorScreen } from '@/features/plan-editor/plan-editor-screen';
import type { PlanEditorParams } from '@/lib/routes';

export default function PlanEditorRoute(): ReactNode {
  const params = useLocalSearchParams<PlanEditorParams>();
  return (
    <EditRoute>
      {(portfolio) => <PlanEditorScreen portfolio={portfolio} params={params} />}
    </EditRoute>
  );
}
