import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlanEditorScreen } from '@/features/editor/plan/plan-editor-screen';
import { EditRoute } from '@/features/lock/edit-guard';
import type { PlanEditorParams } from '@/lib/routes';

export default function PlanEditorRoute(): ReactNode {
  const params = useLocalSearchParams<PlanEditorParams>();
  return (
    <EditRoute>
      {(portfolio) => <PlanEditorScreen portfolio={portfolio} params={params} />}
    </EditRoute>
  );
}
