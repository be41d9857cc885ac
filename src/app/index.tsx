import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useStartDemo } from '@/features/demo/hooks/use-start-demo';
import { WelcomeScreen } from '@/features/welcome/welcome-screen';
import { getOverviewRoute, routes } from '@/lib/routes';
import { usePortfolios } from '@/store/hooks/store-hooks';

export default function StartRoute(): ReactNode {
  const [firstPortfolio, secondPortfolio] = usePortfolios();
  const startDemo = useStartDemo();
  if (!firstPortfolio) return <WelcomeScreen onStartDemo={startDemo} />;
  return (
    <Redirect href={secondPortfolio ? routes.portfolioList : getOverviewRoute(firstPortfolio.id)} />
  );
}
