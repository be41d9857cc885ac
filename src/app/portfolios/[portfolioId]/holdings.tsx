import type { ReactNode } from 'react';

import { PortfolioRoute } from '@/components/navigation/portfolio-route';
import { HoldingsScreen } from '@/features/viewer/holdings/holdings-screen';

export default function HoldingsRoute(): ReactNode {
  return <PortfolioRoute>{(portfolio) => <HoldingsScreen portfolio={portfolio} />}</PortfolioRoute>;
}
