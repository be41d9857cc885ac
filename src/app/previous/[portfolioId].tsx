import type { ReactNode } from 'react';

import { PortfolioRoute } from '@/components/navigation/portfolio-route';
import { PreviousVersionScreen } from '@/features/sharing/backup/previous-version-screen';

export default function PreviousVersionRoute(): ReactNode {
  return (
    <PortfolioRoute>
      {(portfolio) => <PreviousVersionScreen key={portfolio.id} portfolio={portfolio} />}
    </PortfolioRoute>
  );
}
