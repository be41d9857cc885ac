import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import type { Grandchild, Portfolio } from '@/domain/portfolio/portfolio';
import { useLastDefined } from '@/lib/use-last-defined';

import { NotFoundScreen } from './not-found-screen';

export type GrandchildProps = { portfolio: Portfolio; grandchild: Grandchild };

type GrandchildRouteProps = { portfolio: Portfolio; screen: ComponentType<GrandchildProps> };

/** Resolves the route's grandchildId, so that no screen has to handle an unknown one. */
export function GrandchildRoute({ portfolio, screen: Screen }: GrandchildRouteProps): ReactNode {
  const { grandchildId } = useLocalSearchParams<{ grandchildId: string }>();
  const grandchild = useLastDefined(portfolio.grandchildren.find(({ id }) => id === grandchildId));
  return grandchild ? <Screen portfolio={portfolio} grandchild={grandchild} /> : <NotFoundScreen />;
}
