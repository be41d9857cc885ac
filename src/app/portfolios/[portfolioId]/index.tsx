import type { ReactNode } from 'react';

import { PortfolioRoute } from '@/components/navigation/portfolio-route';
import { OverviewScreen } from '@/features/viewer/overview/overview-screen';

export default function OverviewRoute(): ReactNode {
  return (
    <PortfolioRoute>
      {(portfolio) => <OverviewScreen key={portfolio.id} portfolio={portfolio} />}
    </PortfolioRoute>
  );
}
