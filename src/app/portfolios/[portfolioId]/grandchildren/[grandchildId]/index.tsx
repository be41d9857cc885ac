import type { ReactNode } from 'react';

import { GrandchildRoute } from '@/components/navigation/grandchild-route';
import { PortfolioRoute } from '@/components/navigation/portfolio-route';
import { GrandchildScreen } from '@/features/viewer/grandchild/grandchild-screen';

export default function GrandchildDetailRoute(): ReactNode {
  return (
    <PortfolioRoute>
      {(portfolio) => <GrandchildRoute portfolio={portfolio} screen={GrandchildScreen} />}
    </PortfolioRoute>
  );
}
