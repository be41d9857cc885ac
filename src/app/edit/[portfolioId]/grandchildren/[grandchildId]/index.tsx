import type { ReactNode } from 'react';

import { GrandchildRoute } from '@/components/navigation/grandchild-route';
import { GrandchildEditorScreen } from '@/features/editor/grandchild/grandchild-editor-screen';
import { EditRoute } from '@/features/lock/edit-guard';

export default function GrandchildEditorRoute(): ReactNode {
  return (
    <EditRoute>
      {(portfolio) => <GrandchildRoute portfolio={portfolio} screen={GrandchildEditorScreen} />}
    </EditRoute>
  );
}
