import type { ReactNode } from 'react';

import { GrandchildRoute } from '@/components/navigation/grandchild-route';
import { PortfolioRoute } from '@/components/navigation/portfolio-route';
import { PrintScreen } from '@/features/viewer/print/print-screen';

export default function PrintRoute(): ReactNode {
  return (
    <PortfolioRoute>
      {(portfolio) => <GrandchildRoute portfolio={portfolio} screen={PrintScreen} />}
    </PortfolioRoute>
  );
}
