import type { ReactNode } from 'react';

import { EditRoute } from '@/features/lock/edit-guard';
import { ShareScreen } from '@/features/sharing/share/share-screen';

export default function ShareRoute(): ReactNode {
  return (
    <EditRoute acceptsReceived>{(portfolio) => <ShareScreen portfolio={portfolio} />}</EditRoute>
  );
}
