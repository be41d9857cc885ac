import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PortfolioRoute } from '@/components/navigation/portfolio-route';
import { GrandchildScreen } from '@/features/viewer/grandchild/grandchild-screen';

export default function GrandchildRoute(): ReactNode {
  const { grandchildId } = useLocalSearchParams<{ grandchildId: string }>();
  return (
    <PortfolioRoute>
      {(portfolio) => <GrandchildScreen portfolio={portfolio} grandchildId={grandchildId} />}
    </PortfolioRoute>
  );
}
