import type { ReactNode } from 'react';

import { PortfolioEditorScreen } from '@/features/editor/portfolio/portfolio-editor-screen';
import { EditRoute } from '@/features/lock/edit-guard';

export default function PortfolioEditorRoute(): ReactNode {
  return <EditRoute>{(portfolio) => <PortfolioEditorScreen portfolio={portfolio} />}</EditRoute>;
}
