import type { ReactNode } from 'react';

import { EditRoute } from '@/features/lock/edit-guard';
import { PortfolioEditorScreen } from '@/features/portfolio-editor/portfolio-editor-screen';

export default function PortfolioEditorRoute(): ReactNode {
  return <EditRoute>{(portfolio) => <PortfolioEditorScreen portfolio={portfolio} />}</EditRoute>;
}
