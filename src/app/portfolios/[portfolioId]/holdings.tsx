import type { ReactNode } from 'react';

import { PortfolioRoute } from '@/components/portfolio-route';
import { HoldingsScreen } from '@/features/holdings/holdings-screen';

export default function HoldingsRoute(): ReactNode {
  return <PortfolioRoute>{(portfolio) => <HoldingsScreen portfolio={portfolio} />}</PortfolioRoute>;
}
