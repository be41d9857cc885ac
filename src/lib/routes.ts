import type { Href } from 'expo-router';

/** Either planId, or grandchildId with an optional copyOfPlanId. */
export type PlanEditorParams = { planId?: string; grandchildId?: string; copyOfPlanId?: string };

export const routes = {
  start: '/',
  portfolioList: '/portfolios',
  newPortfolio: '/edit/new',
  scan: '/scan',
  restore: '/restore',
  settings: '/settings',
  about: '/settings/about',
  setPin: '/lock/set-pin',
  turnOffLock: '/lock/turn-off',
  startEditMode: '/lock/edit-mode',
  forgotPin: '/lock/forgot-pin',
} satisfies Record<string, Href>;

export function getOverviewRoute(portfolioId: string): Href {
  return { pathname: '/portfolios/[portfolioId]', params: { portfolioId } };
}

export function getHoldingsRoute(portfolioId: string): Href {
  return { pathname: '/portfolios/[portfolioId]/holdings', params: { portfolioId } };
}

export function getGrandchildRoute(portfolioId: string, grandchildId: string): Href {
  return {
    pathname: '/portfolios/[portfolioId]/grandchildren/[grandchildId]',
    params: { portfolioId, grandchildId },
  };
}

export function getPortfolioEditorRoute(portfolioId: string): Href {
  return { pathname: '/edit/[portfolioId]', params: { portfolioId } };
}

export function getPlanEditorRoute(portfolioId: string, params: PlanEditorParams): Href {
  return { pathname: '/edit/[portfolioId]/plan', params: { portfolioId, ...params } };
}

export function getShareRoute(portfolioId: string): Href {
  return { pathname: '/edit/[portfolioId]/share', params: { portfolioId } };
}

export function getImportRoute(encodedPayload: string): Href {
  return { pathname: '/import/[encodedPayload]', params: { encodedPayload } };
}
