import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Portfolio } from '@/domain/portfolio/portfolio';
import { usePortfolio } from '@/store/hooks/store-hooks';

import { NotFoundScreen } from './not-found-screen';

/** Resolves the route's portfolioId, so that no screen has to handle an unknown one. */
export function PortfolioRoute({
  children,
}: {
  children: (portfolio: Portfolio) => ReactNode;
}): ReactNode {
  const { portfolioId } = useLocalSearchParams<{ portfolioId: string }>();
  const portfolio = usePortfolio(portfolioId);
  return portfolio ? children(portfolio) : <NotFoundScreen />;
}
