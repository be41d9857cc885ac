import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PortfolioRoute } from '@/components/portfolio-route';
import { GrandchildScreen } from '@/features/grandchild/grandchild-screen';

export default function GrandchildRoute(): ReactNode {
  const { grandchildId } = useLocalSearchParams<{ grandchildId: string }>();
  return (
    <PortfolioRoute>
      {(portfolio) => <GrandchildScreen portfolio={portfolio} grandchildId={grandchildId} />}
    </PortfolioRoute>
  );
}
