import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { getOverviewRoute, routes } from '@/lib/routes';
import { usePortfolios } from '@/store/hooks/store-hooks';
import { useLayout } from '@/theme/layout';

import { PortfolioList } from './components/portfolio-list';

export function PortfolioListScreen(): ReactNode {
  const [firstPortfolio] = usePortfolios();
  const { isInSplitView } = useLayout();
  if (!firstPortfolio) return <Redirect href={routes.start} />;
  // The left column already shows the list.
  if (isInSplitView) return <Redirect href={getOverviewRoute(firstPortfolio.id)} />;
  return <PortfolioList />;
}
